// Babel compiles the app as it does for the phone, and the libraries that hold Flow or worklets.
// The rest only need to become CommonJS, which esbuild does many times quicker.
const { readFileSync } = require('node:fs');
const path = require('node:path');
const babelJest = require('babel-jest');
const esbuild = require('esbuild');
const { hashOf, toolchain } = require('../../toolchain');

// An absolute path, so that the config also applies to `core` and to hoisted packages.
const configFile = require.resolve('../../babel.config.js');
const babel = babelJest.createTransformer({ configFile });

const ROOT = path.join(__dirname, '../../..');
const thisFile = readFileSync(__filename, 'utf8');

const FLOW = /@(no)?flow\b/;
const MAY_HOLD_WORKLETS = /['"](worklet|react-native-reanimated)['"]/;
/** Their own worklets are only ever called as plain functions here. */
const WORKLET_RUNTIME = /\/react-native-(reanimated|worklets)\//;

const needsBabel = (source, file) =>
  !file.includes('/node_modules/') ||
  FLOW.test(source) ||
  (MAY_HOLD_WORKLETS.test(source) && !WORKLET_RUNTIME.test(file));

module.exports = {
  // Without Jest's own settings, so that the two platforms share what has been compiled.
  getCacheKey: (source, file, { instrument }) =>
    hashOf(toolchain, thisFile, path.relative(ROOT, file), source, instrument),

  process(source, file, options) {
    if (needsBabel(source, file)) return babel.process(source, file, options);
    const { code } = esbuild.transformSync(source, {
      loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });
    return { code };
  },
};
