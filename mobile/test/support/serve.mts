import { startServer } from '../../../server/src/start';
import { startIdentityProvider } from '../../../server/test/support/identity-provider';

const provider = await startIdentityProvider();
const server = await startServer({ dataDir: process.argv[2], jobs: false, ...provider.settings });
process.send({ LOOKBOOK_TEST_SERVER: server.url, LOOKBOOK_TEST_PROVIDER: provider.origin });
// Also when Jest is killed.
process.on('disconnect', () => server.close().finally(() => process.exit()));
