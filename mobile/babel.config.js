module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod is published with `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // Must come last.
    'react-native-worklets/plugin',
  ],
};
