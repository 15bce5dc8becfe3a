import { ensureWebBuild } from './setup.js';

if (process.argv.includes('serve')) ensureWebBuild();
await import('../server/src/cli/main');
