const { withAppBuildGradle } = require('expo/config-plugins');

// Gradle reads the key from the environment as it builds, so no secret is written to a file.
// With no key named, a release build fails instead of being signed with the debug key.
const SIGNING = `
android {
    signingConfigs {
        upload {
            storeFile file(System.getenv('ANDROID_KEYSTORE') ?: 'set-ANDROID_KEYSTORE')
            storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias System.getenv('ANDROID_KEY_ALIAS')
            keyPassword System.getenv('ANDROID_KEY_PASSWORD')
        }
    }
    buildTypes.release.signingConfig = signingConfigs.upload
}
`;

const DEBUG_KEY_IN_RELEASE = /(\brelease \{[^}]*?)\n\s*signingConfig =? ?signingConfigs\.debug/;

module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(SIGNING))
      mod.modResults.contents = contents.replace(DEBUG_KEY_IN_RELEASE, '$1') + SIGNING;
    return mod;
  });
