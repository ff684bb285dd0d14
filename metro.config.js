const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's SQLite is WebAssembly.
config.resolver.assetExts.push('wasm');

function redirect(name, platform) {
  // Paper asks for its own icon font, which nothing here draws. The app ships one icon font.
  if (name.endsWith('/MaterialCommunityIcons')) return '@expo/vector-icons/MaterialIcons';
  // The slider's own build would bring all of react-native-web with it.
  if (name === '@react-native-community/slider' && platform === 'web') return `${name}/src/Slider`;
  return name;
}

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, redirect(name, platform), platform);

// A module is evaluated at its first use instead of at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
