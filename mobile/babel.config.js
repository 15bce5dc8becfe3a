module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { cwd: __dirname, alias: { '#': './src' } }],
    // zod is published with `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  // Metro handles `import()` itself; Jest needs it turned into `require`.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
