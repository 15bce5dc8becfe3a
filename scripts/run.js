// node scripts/run.js ENTRY [ARGUMENTS...]
// Installs what is missing, then runs a TypeScript entry in this same process, so that signals
// reach it, and in the folder from which npm was called, so that relative paths mean what they say.
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { ensureInstalled, ROOT } from './setup.js';

ensureInstalled();
const { register } = await import('tsx/esm/api');
register();

const entry = join(ROOT, process.argv[2]);
process.argv.splice(1, 2, entry);
process.chdir(process.env.INIT_CWD ?? '.');
await import(pathToFileURL(entry).href);
