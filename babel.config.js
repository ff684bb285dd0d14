module.exports = (api) => {
  api.cache(true);
  // Paper's plugin rewrites its imports so that only the parts in use are bundled.
  return { presets: ['babel-preset-expo'], plugins: ['react-native-paper/babel'] };
};
