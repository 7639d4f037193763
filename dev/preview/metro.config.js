const {mergeConfig} = require('@react-native/metro-config');
const appConfig = require('../../metro.config');

module.exports = mergeConfig(appConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    // The renderer is the one module that the preview maps.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: {getModulesRunBeforeMainModule: () => [], getPolyfills: () => []},
  transformer: {assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry'},
});
