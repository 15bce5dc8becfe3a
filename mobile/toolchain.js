const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const hashOf = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');

/** What compiled code depends on besides its source. It holds no path, so checkouts share a cache. */
const toolchain = hashOf(
  ...['./babel.config.js', '../package-lock.json'].map(file => readFileSync(require.resolve(file))),
);

module.exports = { hashOf, toolchain };
