const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's SQLite is WebAssembly.
config.resolver.assetExts.push('wasm');

// Paper asks for its own icon font, which nothing here draws. The app ships one icon font.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.endsWith('/MaterialCommunityIcons') ? '@expo/vector-icons/MaterialIcons' : name,
    platform,
  );

// A module is evaluated at its first use instead of at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
