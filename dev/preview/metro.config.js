const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { createPreviewMiddleware } = require('./createPreviewMiddleware');

const projectRoot = path.resolve(__dirname, '../..');
const defaultConfig = getDefaultConfig(projectRoot);

module.exports = mergeConfig(defaultConfig, {
  projectRoot,
  // Only errors are printed, so that the addresses of `npm run dev` stay in view.
  reporter: { update: ({ error }) => error && console.error(error.message) },
  resolver: {
    platforms: ['web'],
    sourceExts: [...defaultConfig.resolver.sourceExts, 'mjs'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    blockList: new RegExp(
      `^${projectRoot}/(\\.dev-data|android|build|ios|screenshots|server|test-results)/`,
    ),
    // The preview's only rule: react-native-web is the renderer.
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
    // The default is an absolute path, which keeps two checkouts from sharing the cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
  server: {
    enhanceMiddleware: metroMiddleware =>
      createPreviewMiddleware(process.env.SERVER_URL).use(metroMiddleware),
  },
});
