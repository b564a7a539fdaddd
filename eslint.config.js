const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');
const hermesParser = require('hermes-eslint');

const PHONE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@op-engineering/op-sqlite',
  '@react-native-community/*',
  '@react-native-documents/picker',
  '@shopify/react-native-skia',
  'react-native-blob-util',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-signature-canvas',
  'react-native-vision-camera',
  'react-native-webview',
];

// A directory of src/ may import from its own layer and from later layers.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'store'],
  ['sync'],
  ['api', 'storage', 'printing', 'imaging'],
  ['i18n', 'theme'],
  ['domain'],
];

function createImportRules(forbiddenDirectories) {
  const directories = [...forbiddenDirectories, 'native', 'dev', 'test'];
  const patterns = [
    {
      group: PHONE_ONLY_LIBRARIES,
      message: 'Import phone-only libraries in src/native/ and use `services`.',
    },
    {
      regex: `^(\\.\\.?/)+(${directories.join('|')})(/|$)`,
      message: 'Imports run one way; see LAYERS in eslint.config.js.',
    },
  ];
  return { 'no-restricted-imports': ['error', { patterns }] };
}

const layerConfigs = LAYERS.map((directories, index) => ({
  files: directories.map(directory => `src/${directory}/**/*.js`),
  ignores: ['**/*.test.js'],
  rules: createImportRules(LAYERS.slice(0, index).flat()),
}));

module.exports = [
  { ignores: ['android/', 'ios/', 'server/', 'build/', '**/*.gen.*'] },
  ...reactNativeConfig,
  {
    rules: {
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      'no-undef': 'error',
    },
  },
  {
    files: ['**/*.mjs', '*.config.js', 'bench/**', 'dev/**', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  {
    files: ['**/*.test.js', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  { files: ['specs/**'], languageOptions: { parser: hermesParser } },
  {
    files: ['src/*.js'],
    ignores: ['**/*.test.js'],
    rules: createImportRules([]),
  },
  ...layerConfigs,
];
