import { startServer } from '../../../server/src/start';

const server = await startServer({ dataDir: process.argv[2], jobs: false });
process.send(server.url);
// Also when Jest is killed.
process.on('disconnect', () => server.close().finally(() => process.exit()));
