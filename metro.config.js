const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's SQLite is WebAssembly.
config.resolver.assetExts.push('wasm');

function substitute(name, importer) {
  // Paper asks for its own icon font, which nothing here draws. The app ships one icon font.
  if (name.endsWith('/MaterialCommunityIcons')) return '@expo/vector-icons/MaterialIcons';
  if (name === 'react-native-web/dist/index' && importer.includes('@react-native-picker'))
    return require.resolve('./plugins/picker-web-imports');
  return name;
}

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, substitute(name, context.originModulePath), platform);

// A module is evaluated at its first use instead of at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
