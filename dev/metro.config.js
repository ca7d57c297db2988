const { mergeConfig } = require('@react-native/metro-config');

const phoneConfig = require('../metro.config');

/** @type {import('@react-native/metro-config').MetroConfig} */
const previewConfig = {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    // React Native's default is an absolute path, which would give each checkout its own transform cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
};

module.exports = mergeConfig(phoneConfig, previewConfig);
