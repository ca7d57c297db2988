const { fixupConfigRules } = require('@eslint/compat');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

// Each directory of src/ may import only the directories after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'redux', 'services', 'platform'];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-firebase/*',
  'react-native-date-picker',
  'react-native-device-info',
  'react-native-encrypted-storage',
  'react-native-image-picker',
  'react-native-linear-gradient',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
  'react-native-video',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
}));

module.exports = [
  { ignores: ['android/', 'ios/', 'server/', 'build/', 'src/services/generated/'] },
  // React Native's Flow plugin calls rule context methods that ESLint 9 has removed.
  ...fixupConfigRules(reactNativeConfig),
  importPlugin.flatConfigs.typescript,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['src/**/*.{ts,tsx}', 'index.js'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-console': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./src/i18n', './src/theme', './src/types', './src/utils'],
              from: './src',
              except: ['./i18n', './theme', './types', './utils', './services/generated'],
            },
            { target: ['./src', './index.js'], from: './dev' },
            { target: ['./src/*.tsx', './src/!(platform)/**'], from: './src/platform/native' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/platform/native/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: DEVICE_LIBRARIES }] },
  },
];
