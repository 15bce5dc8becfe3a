// Bundles the operator's command, with the server and its libraries, into one file.
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { build } from 'esbuild';
import { ROOT, SERVER_BUILD as outfile } from '../setup.js';

const manifest = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));

const BANNER = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

const { outputFiles } = await build({
  entryPoints: [join(ROOT, 'server/src/cli/main.ts')],
  outfile,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Node keeps the whole text in memory. Names stay, for readable stack traces.
  minifyWhitespace: true,
  lineLimit: 200,
  // The package installs only those with native code.
  external: [...Object.keys(manifest.dependencies), 'pg-native'],
  banner: { js: BANNER },
  write: false,
});

// Another command may be starting from the old file at this moment.
const draft = `${outfile}.${process.pid}`;
mkdirSync(dirname(outfile), { recursive: true });
writeFileSync(draft, outputFiles[0].contents, { mode: 0o755 });
renameSync(draft, outfile);
