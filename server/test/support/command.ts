import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { ensureServerBuild, SERVER_BUILD } from '../../../scripts/setup.js';
import { startTestServer } from './server';
import { createStorage } from './storage';

ensureServerBuild();

/** Storage that lasts for the current test, with the built `lookbook` command pointed at it. */
export async function newInstallation(options?: Parameters<typeof createStorage>[0]) {
  const storage = await createStorage(options);
  onTestFinished(storage.remove);

  function start(args: string[], settings = {}) {
    const env = { ...storage.env, ...settings };
    const data = args.includes('--data') ? [] : ['--data', storage.dataDir];
    const child = spawn(process.execPath, [SERVER_BUILD, ...args, ...data], { env });
    const output = { stdout: '', stderr: '' };
    child.stdout.on('data', text => (output.stdout += text));
    child.stderr.on('data', text => (output.stderr += text));
    const ended = once(child, 'close').then(([status]) => ({ status, ...output }));
    onTestFinished(async () => void (child.kill('SIGKILL') && (await ended)));
    return { child, ended };
  }

  async function serve(settings = {}) {
    const { child, ended } = start(['serve', '--port', '0'], settings);
    const greeting = await Promise.race([
      once(child.stdout, 'data'),
      ended.then(end => end.stderr),
    ]);
    const url = /at (http\S+)/.exec(String(greeting))?.[1];
    if (!url) throw new Error(`The server did not start: ${greeting}`);
    const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended);
    return { url, pid: child.pid, stop };
  }

  /** A server inside the test's own process, for its context and clock. */
  async function open(serverOptions = {}) {
    const server = await startTestServer({ ...storage, ...serverOptions });
    let closing: Promise<void> | undefined;
    const close = () => (closing ??= server.close());
    onTestFinished(close);
    return { ...server, close };
  }

  const run = (args: string[], settings = {}) => start(args, settings).ended;
  return { ...storage, start, run, serve, open };
}
