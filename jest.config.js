// Tests in these paths import React Native. All others run without its preset, which is faster.
const COMPONENT_TEST_PATTERN =
  '<rootDir>/(src/(components|hooks|native|navigation|screens|theme)/.*|src/App|dev/.*)\\.test\\.js$';

const UNTRANSPILED_PACKAGES = [
  '@dr.pogodin',
  '@op-engineering',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@rneui',
  '@shopify',
  '@ungap',
  'dejavu-fonts-ttf',
  'exifreader',
  'geolib',
  'immer',
  'react-native[^/]*',
  'react-redux',
  'uuid',
];

const sharedConfig = {
  roots: ['<rootDir>'],
  modulePathIgnorePatterns: ['<rootDir>/(android|build|ios|server)/'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: '<rootDir>/test/jest/logicEnvironment.mjs',
      testRegex: '\\.test\\.js$',
      testPathIgnorePatterns: ['/node_modules/', COMPONENT_TEST_PATTERN],
    },
    {
      ...sharedConfig,
      displayName: 'components',
      preset: '@react-native/jest-preset',
      testEnvironment: '<rootDir>/test/jest/componentEnvironment.mjs',
      testRegex: COMPONENT_TEST_PATTERN.replace('<rootDir>', __dirname),
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['<rootDir>/test/jest/mockNativeLibraries.js'],
      transform: {
        '\\.ttf$':
          require.resolve('@react-native/jest-preset/jest/assetFileTransformer'),
      },
    },
  ],
};
