/** Excludes the Facebook and Firebase SDKs from a native build that lacks their keys. */
const { existsSync } = require('node:fs');
const { join } = require('node:path');

// CocoaPods and Gradle also evaluate this file outside Expo CLI, which otherwise loads .env.
const envPath = join(module.path, '.env');
if (existsSync(envPath)) process.loadEnvFile(envPath);

/** Returns a dependency's configuration, in which `null` disables autolinking on a platform. */
function getLinkingConfig({ iosKey, androidKey }) {
  return { platforms: { ios: iosKey ? {} : null, android: androidKey ? {} : null } };
}

const { env } = process;
const firebaseConfig = getLinkingConfig({
  iosKey: env.FIREBASE_IOS_CONFIG_PATH,
  androidKey: env.FIREBASE_ANDROID_CONFIG_PATH,
});

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebaseConfig,
    '@react-native-firebase/crashlytics': firebaseConfig,
    'react-native-fbsdk-next': getLinkingConfig({
      iosKey: env.FACEBOOK_APP_ID,
      androidKey: env.FACEBOOK_APP_ID,
    }),
  },
};
