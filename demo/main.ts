import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { ensureServerBuild, ensureWebBuild } from '../scripts/setup.js';
import { startServer } from '../server/src/start';
import { createClock } from '../server/test/support/server';
import { sampleForecast } from './forecast';
import { SAMPLE_PASSWORD } from './people';
import { seedDemo } from './seed';

function refuse(error: Error): never {
  console.error(`${error.message}\nUsage: npm run demo -- [--port 4000] [--host 127.0.0.1]`);
  process.exit(1);
}

// No --data, and no setting from the environment: sample accounts never reach real data.
async function start(dataDir: string) {
  const { host, port } = parseArgs({
    options: { host: { type: 'string' }, port: { type: 'string', default: '4000' } },
  }).values;
  // The photo reader runs from the server's build.
  ensureServerBuild();
  ensureWebBuild();
  const clock = createClock();
  const options = { dataDir, host, port: Number(port), now: clock.now, forecasts: sampleForecast };
  return { ...(await startServer({ ...options, logger: { level: 'warn' } })), clock };
}

const dataDir = await mkdtemp(join(tmpdir(), 'lookbook-demo-'));
process.on('exit', () => rmSync(dataDir, { recursive: true, force: true, maxRetries: 5 }));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

const server = await start(dataDir).catch(refuse);
console.error('Drawing the sample Looks...');
const { client, stylist, otherStylist, newcomer } = await seedDemo(server);

const signIns = [
  [client.email, 'a year of wears, a few repeats and a service under way'],
  [newcomer.email, 'a client with nothing yet'],
  [stylist.email, 'a stylist with a client in each state of a service'],
  [otherStylist.email, 'a stylist who is one Look from delivering'],
  ['client-b@example.com', "the stylists' other clients, up to client-g"],
].map(([email = '', about]) => `  ${email.padEnd(24)}${about}`);

console.log(`
The demo is at ${server.url}
Its data is thrown away when it stops. Every sample account has the password ${SAMPLE_PASSWORD}

${signIns.join('\n')}
`);
