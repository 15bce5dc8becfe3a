// Bundles the operator's command and the photo reader, each with its libraries, into a file each.
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { build } from 'esbuild';
import { ROOT, SERVER_BUILD } from '../setup.js';

const manifest = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
const { resolve } = createRequire(join(ROOT, 'server/package.json'));

const BANNER = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

const READER_FOLDER = join(ROOT, 'server/dist/reader');
/** 16 MB of the 100 MB that their packages hold. This build of the runtime suits every processor. */
const READER_FILES = [
  '@litertjs/core/wasm/litert_wasm_compat_internal.js',
  '@litertjs/core/wasm/litert_wasm_compat_internal.wasm',
  '@mediapipe/pose/pose_landmark_full.tflite',
  '@mediapipe/selfie_segmentation/selfie_segmentation.tflite',
];

/** Another command may be starting from the old file at this moment. */
function replace(path, contents, mode = 0o644) {
  const draft = `${path}.${process.pid}`;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(draft, contents, { mode });
  renameSync(draft, path);
}

async function bundle(entry, outfile) {
  const { outputFiles } = await build({
    entryPoints: [join(ROOT, entry)],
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
  replace(outfile, outputFiles[0].contents, 0o755);
}

for (const file of READER_FILES)
  replace(join(READER_FOLDER, basename(file)), readFileSync(resolve(file)));
replace(
  join(READER_FOLDER, 'NOTICES.txt'),
  readFileSync(new URL('reader-notices.txt', import.meta.url)),
);
await bundle('server/src/recognition/reader/main.ts', join(READER_FOLDER, 'main.js'));
// Last, since its time is what says that the build is current.
await bundle('server/src/cli/main.ts', SERVER_BUILD);
