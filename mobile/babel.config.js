module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod is published with `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // On the libraries too, this would take over a third of Babel's time.
      exclude: file => /node_modules/.test(file),
      plugins: [['module-resolver', { cwd: __dirname, alias: { '#': './src' } }]],
    },
  ],
  // Metro handles `import()` itself; Jest needs it turned into `require`.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
