// Runs the server's tests on PostgreSQL and an S3 store. Arguments go to Vitest.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { ROOT } from '../setup.js';
import { createServices } from './services';

const VITEST = join(ROOT, 'node_modules/vitest/vitest.mjs');

const interrupted = new AbortController();
for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => interrupted.abort());
const { signal } = interrupted;

const services = createServices(signal);
try {
  const env = { ...process.env, ...(await services.start()) };
  const args = [VITEST, 'run', '--project', 'server', ...process.argv.slice(2)];
  const tests = spawn(process.execPath, args, { cwd: ROOT, env, signal, stdio: 'inherit' });
  const [status] = await once(tests, 'exit');
  process.exitCode = status ?? 1;
} finally {
  await services.stop();
}
