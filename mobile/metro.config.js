const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const root = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists packages to the workspace root, outside Metro's project folder.
  watchFolders: [path.join(root, 'node_modules'), path.join(root, 'core')],
});
