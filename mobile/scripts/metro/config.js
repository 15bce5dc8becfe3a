// The app's own configuration, for a run that bundles one platform after the other.
module.exports = {
  ...require('../../metro.config'),
  transformerPath: require.resolve('./transform-once'),
  // Each further worker would load Babel and warm it up again.
  maxWorkers: 1,
};
