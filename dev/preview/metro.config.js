const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../metro.config');

/** react-native-web is the preview's renderer. No other module is redirected. */
function resolveRequest(context, moduleName, platform) {
  const webModuleName =
    moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    webModuleName,
    platform,
  );
}

module.exports = mergeConfig(appConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    babelTransformerPath: require.resolve('./babelTransformer'),
  },
});
