module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Imports each Paper component from its own file, so the unused ones stay out of the bundle.
    production: { plugins: ['react-native-paper/babel'] },
    // Metro handles import() itself; Jest does not.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
