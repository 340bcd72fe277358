const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const serveStatic = require('serve-static');
const phoneConfig = require('../metro.config');

const servePage = serveStatic(path.join(__dirname, 'public'));
const serveFont = serveStatic(
  path.dirname(require.resolve('@fontsource-variable/inter')),
);

/** Resolves modules for a browser. The only alias is the renderer. */
function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(phoneConfig, {
  cacheVersion: 'preview',
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  server: {
    enhanceMiddleware: serveBundle => (request, response, next) =>
      servePage(request, response, () =>
        serveFont(request, response, () =>
          serveBundle(request, response, next),
        ),
      ),
  },
});
