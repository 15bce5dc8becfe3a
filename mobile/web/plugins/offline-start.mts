import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Plugin } from 'vite';

const SOURCE = path.join(import.meta.dirname, '../service-worker.js');
/** Large and seldom needed: the HEIC decoder, and Inter beyond basic Latin. */
const ON_DEMAND = /\/(heic-to-|inter-(?!latin-\d))/;

/** Emits the service worker with the list of this build's files. */
export function offlineStart(): Plugin {
  return {
    name: 'offline-start',
    enforce: 'post',
    async generateBundle(_options, bundle) {
      const files = Object.keys(bundle)
        .filter(name => name.startsWith('assets/') && !ON_DEMAND.test(name))
        .map(name => `/${name}`)
        .sort();
      const list = JSON.stringify(files);
      const version = createHash('sha256').update(list).digest('hex').slice(0, 12);
      const constants = `const APP_FILES = ${list};\nconst VERSION = '${version}';\n`;
      const source = constants + (await readFile(SOURCE, 'utf8'));
      this.emitFile({ type: 'asset', fileName: 'service-worker.js', source });
    },
  };
}
