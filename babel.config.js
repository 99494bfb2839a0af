module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites Paper's imports by path, so that release builds hold only the components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
