// Metro transforms every file anew for each platform, although it uses the platform only to inline
// `Platform.OS` and `Platform.select`. A file that never says `Platform` is transformed once.
const { createHash } = require('node:crypto');
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const metro = require(require('../../metro.config').transformerPath);

exports.getCacheKey = metro.getCacheKey;

exports.transform = async (config, projectRoot, filename, source, options) => {
  const transform = () => metro.transform(config, projectRoot, filename, source, options);
  if (options.type === 'asset' || /\bPlatform\b/.test(source)) return transform();

  const key = createHash('sha256')
    .update(JSON.stringify([filename, { ...options, platform: null }]))
    .update(source);
  const kept = path.join(process.env.SHARED_TRANSFORMS, key.digest('hex'));
  if (existsSync(kept)) return JSON.parse(readFileSync(kept, 'utf8'));
  const result = await transform();
  writeFileSync(kept, JSON.stringify(result));
  return result;
};
