import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import { signUp } from '../../server/test/support/caller';
import { ROOT } from '../setup.js';
import { shareSqlite } from './share-sqlite';

// As in an operator's shell: nothing of this test run's npm, Vitest or storage settings.
const INHERITED = /^(npm_(?!config_)|npm_config_local_prefix|INIT_CWD|NODE_ENV|DATABASE_URL|S3_)/;
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !INHERITED.test(name)),
);

beforeAll(async () => {
  const folder = await mkdtemp(join(tmpdir(), 'lookbook-sqlite-'));
  Object.assign(env, shareSqlite(folder));
  return () => rm(folder, { recursive: true });
});

const run = async (cwd: string, program: string, ...args: string[]) =>
  (await promisify(execFile)(program, args, { cwd, env })).stdout.trim();

const SOURCES = {
  'a tarball': async (folder: string) =>
    join(folder, await run(ROOT, 'npm', 'pack', '--silent', '--pack-destination', folder)),
  'a git URL': async () => `git+${pathToFileURL(ROOT).href.replace(/\/$/, '')}`,
};

async function serve(cwd: string): Promise<string> {
  // In a process group of its own, since npx puts a shell between itself and the server.
  const args = ['--no', 'lookbook', 'serve', '--port', '0'];
  const child = spawn('npx', args, { cwd, env, detached: true, stdio: ['ignore', 'pipe', 2] });
  const closed = once(child, 'close');
  const [greeting] = await Promise.race([once(child.stdout!, 'data'), closed]);
  onTestFinished(async () => {
    if (child.exitCode === null) process.kill(-child.pid!);
    await closed;
  });
  expect(String(greeting)).toContain('http://127.0.0.1:');
  return String(greeting)
    .trim()
    .replace(/^.*http/, 'http');
}

it.each(Object.entries(SOURCES))('installs from %s and serves', async (_name, sourceIn) => {
  const folder = await mkdtemp(join(tmpdir(), 'lookbook-install-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  await writeFile(join(folder, 'package.json'), '{}');
  await run(folder, 'npm', 'install', await sourceIn(folder));
  const installed = await readdir(join(folder, 'node_modules'), { recursive: true });
  expect(installed.filter(path => /(^|node_modules\/)@?react/.test(path))).toEqual([]);

  const url = await serve(folder);
  const page = await (await fetch(url)).text();
  const script = await fetch(new URL(/<script[^>]+src="([^"]+)"/.exec(page)?.[1] ?? '', url));
  expect(script.headers.get('content-type')).toContain('javascript');

  const terms = ['--price', '150.00', '--currency', 'USD', '--looks', '5'];
  const inviteCode = await run(folder, 'npx', '--no', 'lookbook', 'invite', ...terms);
  expect((await signUp({ url }, { role: 'stylist', inviteCode })).user.role).toBe('stylist');
  const client = await signUp({ url });
  const { imageKey } = await client.addLook();
  for (const path of [`/images/${imageKey}`, '/openapi.json']) {
    expect((await client.get(path)).status).toBe(200);
  }

  expect(installed).toContainEqual(expect.stringMatching(/reader\/NOTICES\.txt$/));
  const similar = async () => (await client.get(`/images/${imageKey}/similar`)).body;
  await expect
    .poll(similar, { timeout: 120_000, interval: 500 })
    .toMatchObject({ hasPerson: false });
});
