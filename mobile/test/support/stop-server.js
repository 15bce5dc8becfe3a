const { once } = require('node:events');
const { rm } = require('node:fs/promises');

module.exports = async function stopServer() {
  const exited = once(globalThis.lookbookServer, 'exit');
  globalThis.lookbookServer.disconnect();
  await exited;
  await rm(process.env.LOOKBOOK_TEST_FOLDER, { recursive: true, force: true });
};
