import { sampleForecast } from '../../../demo/forecast';
import { ensureServerBuild } from '../../../scripts/setup.js';
import { startServer } from '../../../server/src/start';
import { startIdentityProvider } from '../../../server/test/support/identity-provider';
import { UNLIMITED } from '../../../server/test/support/server';

// For the operator's commands.
ensureServerBuild();

const provider = await startIdentityProvider();
const server = await startServer({
  dataDir: process.argv[2],
  jobs: false,
  rates: UNLIMITED,
  forecasts: sampleForecast,
  ...provider.settings,
});
// A test that is compiling a screen would not notice its idle connection being closed.
server.app.server.keepAliveTimeout = 0;
process.send({ LOOKBOOK_TEST_SERVER: server.url, LOOKBOOK_TEST_PROVIDER: provider.origin });
// Also when Jest is killed.
process.on('disconnect', () => server.close().finally(() => process.exit()));
