import { execSync } from 'node:child_process';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const printed = execSync('npx expo config --type introspect --json', {
  env,
  stdio: ['ignore', 'pipe', 'ignore'],
}).toString();
const { android, ios } = JSON.parse(printed.slice(printed.indexOf('{"')))._internal.modResults;
const { manifest } = android.manifest;

test('Android keeps data out of cloud backup, with room for a long history', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  });
});

test('Android asks only for billing, its connection and vibration', () => {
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
});

test('both phones answer the URL scheme', () => {
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('savingtracker');
  expect(JSON.stringify(manifest.application[0].activity)).toContain(
    '"android:scheme":"savingtracker"',
  );
});
