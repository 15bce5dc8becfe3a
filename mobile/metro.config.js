const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { toolchain } = require('./toolchain');

const root = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists packages to the workspace root, outside Metro's project folder.
  watchFolders: [path.join(root, 'node_modules'), path.join(root, 'core')],
  cacheVersion: toolchain,
  // The default is an absolute path, which would give each checkout a cache of its own.
  transformer: { asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire' },
});
