module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles only the Paper components that are used.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
