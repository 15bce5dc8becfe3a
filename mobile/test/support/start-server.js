const { fork } = require('node:child_process');
const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

/** One real server for the whole run. It has its own process, away from Jest's Babel. */
module.exports = async function startServer() {
  const folder = mkdtempSync(path.join(tmpdir(), 'lookbook-phone-'));
  const server = fork(path.join(__dirname, 'serve.mts'), [path.join(folder, 'data')], {
    execArgv: ['--import', 'tsx'],
  });
  process.env.LOOKBOOK_TEST_FOLDER = folder;
  const addresses = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', code => reject(new Error(`The server exited with code ${code}.`)));
  });
  Object.assign(process.env, addresses);
  globalThis.lookbookServer = server;
};
