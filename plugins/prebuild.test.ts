import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

// Prebuild only writes text here, and needs no native SDK.
const folder = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path) => readFileSync(join(folder, path), 'utf8');
const appFile = (name) => {
  const project = readdirSync(join(folder, 'ios')).find((each) => each.endsWith('.xcodeproj'));
  return read(`ios/${project.replace('.xcodeproj', '')}/${name}`);
};
const [major, minor, patch] = JSON.parse(readFileSync('app.json', 'utf8'))
  .expo.version.split('.')
  .map(Number);
const buildNumber = major * 1e6 + minor * 1e3 + patch;
let manifest;

beforeAll(async () => {
  for (const path of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(path, join(folder, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  execSync('npx expo prebuild --no-install', {
    cwd: folder,
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(folder, 'android/app/src/main/AndroidManifest.xml'),
  ));
});
afterAll(() => rmSync(folder, { recursive: true }));

test('iOS starts in a scene, answers the link scheme and asks for no permission', () => {
  const plist = appFile('Info.plist');
  expect(plist).toMatch(
    /UIApplicationSceneManifest.*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/s,
  );
  expect(plist).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>savingtracker/);
  expect(plist).toMatch(new RegExp(`CFBundleVersion</key>\\s*<string>${buildNumber}<`));
  expect(plist).not.toContain('UsageDescription');
  expect(appFile('AppDelegate.swift')).not.toContain('UIWindow(frame:');
});

test('Android answers the link scheme, and asks only for billing, its connection and vibration', () => {
  const named = (removed) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].split('.').at(-1))
      .sort();
  expect(named(false)).toEqual(['BILLING', 'INTERNET', 'VIBRATE']);
  expect(named(true)).toEqual([
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(JSON.stringify(manifest.application[0].activity)).toContain(
    '"android:scheme":"savingtracker"',
  );
});

test('Android carries the data in a direct transfer, never to the cloud, with room for a long history', async () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  const { 'data-extraction-rules': rules } = await XML.parseXMLAsync(
    read('android/app/src/main/res/xml/data_extraction_rules.xml'),
  );
  const database = { $: { domain: 'database', path: '.' } };
  expect(rules['cloud-backup']).toEqual([{ exclude: expect.arrayContaining([database]) }]);
  expect(rules['device-transfer']).toEqual([{ include: [database] }]);
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=256');
});

test('an Android release is numbered from the version, and signed with the key that the environment names', () => {
  const gradle = read('android/app/build.gradle');
  expect(gradle).toContain(`versionCode ${buildNumber}`);
  expect(gradle).toContain('buildTypes.release.signingConfig = signingConfigs.upload');
  expect(gradle).toContain("System.getenv('ANDROID_KEYSTORE_PASSWORD')");
  expect(gradle.match(/signingConfigs\.debug/g)).toHaveLength(1);
});
