import { execFileSync } from 'node:child_process';
import { mkdir, open, readdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { backUp } from '../../src/backup/back-up';
import { blobName } from '../../src/images/store';
import { filled } from '../support/backups';
import { newInstallation } from '../support/command';
import { storedSizes } from '../support/photos';
import { AT_SCALE } from '../support/storage';

const PATIENTLY = { timeout: 30_000 };

/** Whoever reads this image waits for a writer, which stops a command at a known place. */
async function replaceByPipe(dataDir, name) {
  const path = join(dataDir, 'images', name.slice(0, 2), name);
  await mkdir(dirname(path), { recursive: true });
  await rm(path, { force: true });
  execFileSync('mkfifo', [path]);
  return path;
}

describe.skipIf(AT_SCALE)('a backup that is interrupted', () => {
  async function stuckBackup() {
    const scene = await filled();
    const { installation, folder, file, look } = scene;
    const pipe = await replaceByPipe(installation.dataDir, blobName(look.imageKey, 'thumb'));
    const { child, ended } = installation.start(['backup', file]);
    const writer = await open(pipe, 'w');
    await rm(pipe);
    const drafts = async () => (await readdir(folder)).filter(name => name.endsWith('.part'));
    async function stop(signal) {
      child.kill(signal);
      await writer.close();
      return ended;
    }
    return { ...scene, drafts, stop };
  }

  it('by a closed terminal leaves nothing behind', async () => {
    const { drafts, stop } = await stuckBackup();
    expect(await drafts()).toHaveLength(1);
    await stop('SIGHUP');
    expect(await drafts()).toEqual([]);
  });

  it.each([
    ['job', ({ server }) => server.runJobs()],
    ['backup', ({ server, folder }) => backUp(server.context, join(folder, 'another name'))],
  ])('by a kill has its draft removed by the next %s, and not before', async (_name, next) => {
    const scene = await stuckBackup();
    await next(scene);
    expect(await scene.drafts()).toHaveLength(1);
    await scene.stop('SIGKILL');
    await next(scene);
    expect(await scene.drafts()).toEqual([]);
  });
});

it('the images of a restore that is killed go with the next job', async () => {
  const { server, file, look } = await filled();
  await backUp(server.context, file);
  const target = await newInstallation({ atScale: false });
  const pipe = await replaceByPipe(target.dataDir, blobName(look.imageKey, 'thumb'));
  const { child, ended } = target.start(['restore', file]);
  await expect
    .poll(() => readdir(dirname(pipe)), PATIENTLY)
    .toContain(blobName(look.imageKey, 'full'));
  child.kill('SIGKILL');
  await ended;
  await rm(pipe);

  const reopened = await target.open();
  await reopened.runJobs();
  expect(await storedSizes(reopened, look.imageKey)).toEqual([]);
});
