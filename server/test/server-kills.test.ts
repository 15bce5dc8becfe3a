import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { ensureServerBuild, SERVER_BUILD } from '../../scripts/setup.js';
import { caller, signUp, succeeded } from './support/caller';
import { AT_SCALE } from './support/storage';

const KILLS = Number(process.env.KILLS ?? 3);
const WRITERS = 4;
const NO_TIMEOUT = 0;

ensureServerBuild();

async function serve(dataDir) {
  const flags = ['serve', '--port', '0', '--data', dataDir];
  const child = spawn(process.execPath, [SERVER_BUILD, ...flags], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const kill = () => child.kill('SIGKILL');
  onTestFinished(() => void kill());
  const [greeting] = await Promise.race([once(child.stdout, 'data'), exited]);
  return { url: String(greeting).match(/http\S+/)[0], kill, exited };
}

/** Writes from several callers at once, and kills the server at that many acknowledgements. */
async function writeUntilKilled(server, api, killAfter) {
  const acknowledged = { imageKeys: [], lookIds: [], wearIds: [] };
  let count = 0;
  const note = (list, value) => {
    list.push(value);
    if (++count === killAfter) server.kill();
    return value;
  };
  const write = async () => {
    const imageKey = note(acknowledged.imageKeys, await api.newImageKey());
    const look = { id: randomUUID(), imageKey, kind: 'selfie', moodTags: ['cosy'] };
    const lookId = note(acknowledged.lookIds, succeeded(await api.post('/looks', look)).id);
    for (const day of ['2026-03-01', '2026-03-02']) {
      note(acknowledged.wearIds, (await api.logWear(lookId, day)).id);
    }
  };
  const keepWriting = async () => {
    try {
      for (;;) await write();
    } catch (error) {
      if (count < killAfter) throw error;
    }
  };
  await Promise.all(Array.from({ length: WRITERS }, keepWriting));
  await server.exited;
  return acknowledged;
}

async function everything(api, kind) {
  const records = [];
  for (let query = ''; query !== null;) {
    const page = succeeded(await api.get(`/${kind}${query}`));
    records.push(...page[kind]);
    query = page.nextCursor && `?cursor=${page.nextCursor}`;
  }
  return records;
}

test.skipIf(AT_SCALE)(
  `every acknowledged write and image survives ${KILLS} kills of the server`,
  async () => {
    const dataDir = await mkdtemp(join(tmpdir(), 'lookbook-kills-'));
    onTestFinished(() => rm(dataDir, { recursive: true, force: true }));
    let server = await serve(dataDir);
    const { token } = await signUp(server);
    const acknowledgedIds = [];

    for (const killAfter of fc.sample(fc.integer({ min: 1, max: 60 }), {
      seed: 1,
      numRuns: KILLS,
      unbiased: true,
    })) {
      const { imageKeys, lookIds, wearIds } = await writeUntilKilled(
        server,
        caller(server, token),
        killAfter,
      );
      acknowledgedIds.push(...lookIds, ...wearIds);
      server = await serve(dataDir);
      const api = caller(server, token);

      const [looks, wears] = [await everything(api, 'looks'), await everything(api, 'wears')];
      const storedIds = new Set([...looks, ...wears].map(record => record.id));
      expect(acknowledgedIds.filter(id => !storedIds.has(id))).toEqual([]);
      expect(looks.reduce((sum, look) => sum + look.wearCount, 0)).toBe(wears.length);
      for (const path of imageKeys.flatMap(key => [
        `/images/${key}`,
        `/images/${key}?size=thumb`,
      ])) {
        const pixels = await sharp(succeeded(await api.get(path)))
          .raw()
          .toBuffer();
        expect(pixels).toHaveLength(60 * 80 * 3);
      }
    }
    server.kill();
    await server.exited;
  },
  NO_TIMEOUT,
);
