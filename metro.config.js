const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: { blockList: [/[\\/]server[\\/](\.venv|\.mypy_cache|var)[\\/]/, /[\\/]test-results[\\/]/] },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
