const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_CONFIG_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Firebase fails the build without its config file, so a platform that lacks the file does not link it.
const unlinkedPlatforms = Object.fromEntries(
  Object.entries(FIREBASE_CONFIG_FILES)
    .filter(([, filePath]) => !existsSync(path.join(__dirname, filePath)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms: unlinkedPlatforms },
    '@react-native-firebase/crashlytics': { platforms: unlinkedPlatforms },
  },
};
