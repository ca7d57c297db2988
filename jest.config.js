const ESM_PACKAGES = [
  '@notifee',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  // Metro resolves these sources too. In the CommonJS build, Babel cannot workletize the gesture callbacks.
  moduleNameMapper: {
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
    '^react-native-gesture-handler/(ReanimatedSwipeable)$': 'react-native-gesture-handler/src/components/$1',
  },
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.ts'],
  // A file's first test also transforms React Native's lazily loaded modules.
  testTimeout: 60_000,
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  // A worker otherwise grows past 1.5 GB, and then takes longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '400MB',
};
