import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Reading } from './reader/read-photo';

/** The same path from this file and from the bundled command. */
const READER_PROGRAM = fileURLToPath(new URL('../../dist/reader/main.js', import.meta.url));

const START_LIMIT_MS = 120_000;
export const READ_LIMIT_MS = 25_000;
const LAST_WORDS = 2000;

export interface Reader {
  pid: number | undefined;
  /** Resolves when the models are loaded. */
  ready: Promise<unknown>;
  /** One at a time. A photo that cannot be read, or takes too long, ends the process. */
  read(photo: Uint8Array): Promise<Reading>;
  hasEnded(): boolean;
  end(): Promise<void>;
}

export function startReader(program = READER_PROGRAM): Reader {
  const child = fork(program, {
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    // A small young heap is collected often, and with it the models' large arrays.
    execArgv: ['--max-semi-space-size=8'],
    // None of the server's secrets, and no pool of freed memory for each of sharp's threads.
    env: { MALLOC_ARENA_MAX: '1' },
  });
  let printed = '';
  child.stderr?.on(
    'data',
    (text: Buffer) => (printed = (printed + String(text)).slice(-LAST_WORDS)),
  );
  child.on('error', error => (printed += error.message));
  const ending = new AbortController();
  const ended = new Promise<void>(resolve => child.once('close', () => resolve(ending.abort())));

  function end() {
    child.kill('SIGKILL');
    return ended;
  }

  async function answer(limitMs: number): Promise<unknown> {
    const timer = setTimeout(() => void end(), limitMs);
    try {
      return (await once(child, 'message', { signal: ending.signal }))[0];
    } catch {
      await end();
      throw new Error(`The photo reader ended (${child.signalCode ?? child.exitCode}): ${printed}`);
    } finally {
      clearTimeout(timer);
      printed = '';
    }
  }

  return {
    pid: child.pid,
    ready: answer(START_LIMIT_MS),
    read(photo) {
      child.send(photo);
      return answer(READ_LIMIT_MS) as Promise<Reading>;
    },
    hasEnded: () => ending.signal.aborted,
    end,
  };
}
