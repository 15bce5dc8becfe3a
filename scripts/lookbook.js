// The operator's command in a checkout: the same build that the package ships, run in this
// process so that signals reach it, and in the folder from which npm was called.
import { pathToFileURL } from 'node:url';
import { ensureInstalled, ensureServerBuild, ensureWebBuild, SERVER_BUILD } from './setup.js';

ensureInstalled();
ensureServerBuild();
if (process.argv[2] === 'serve') ensureWebBuild();
process.chdir(process.env.INIT_CWD ?? '.');
await import(pathToFileURL(SERVER_BUILD).href);
