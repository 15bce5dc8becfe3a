import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { backUp } from '../../src/backup/back-up';
import { asRunningBackup } from '../../src/backup/running';
import { currentEpoch } from '../../src/database/epoch';
import { TABLE_NAMES } from '../../src/database/tables';
import { blobName } from '../../src/images/store';
import { failure, filled, restored, signIn } from '../support/backups';
import { copyLook } from '../support/bulk';
import { caller, succeeded } from '../support/caller';
import { newInstallation } from '../support/command';
import { contentsOf, signedOut } from '../support/contents';
import { storedSizes } from '../support/photos';
import { AT_SCALE } from '../support/storage';

const ROUTES = [
  [false, false],
  ...(AT_SCALE
    ? [
        [false, true],
        [true, true],
        [true, false],
      ]
    : []),
];

describe('a backup', () => {
  it.each(ROUTES)(
    'of a running server comes back whole (PostgreSQL and S3: %s to %s)',
    async (from, to) => {
      const { installation, server, file, client, look } = await filled({ atScale: from });
      await copyLook(server, look, 600);
      const { cursor } = succeeded(await client.get('/sync'));
      expect((await installation.run(['backup', file])).status).toBe(0);
      expect((await stat(file)).mode & 0o777).toBe(0o600);

      const copy = await restored(file, { atScale: to });
      const contents = await contentsOf(server);
      expect(await contentsOf(copy)).toEqual(signedOut(contents));
      expect(Object.keys(contents).filter(table => contents[table].length === 0)).toEqual([]);
      expect(await currentEpoch(copy.context.db)).not.toBe(await currentEpoch(server.context.db));
      const { token } = succeeded(await signIn(copy, client));
      const { looks } = succeeded(await caller(copy, token).get(`/sync?cursor=${cursor}`));
      expect(looks).toHaveLength(601);
    },
  );

  it('covers every table that the migrations make', async () => {
    const { context } = await (await newInstallation()).open();
    const tables = await context.db.introspection.getTables();
    expect(tables.map(table => table.name).sort()).toEqual(TABLE_NAMES.toSorted());
  });

  it('shows one moment, although Looks and photos come and go meanwhile', async () => {
    const { server, file, client, look } = await filled();
    const before = await contentsOf(server);
    const { blobs } = server.context;
    let changes;
    const get = async name => {
      await (changes ??= client
        .delete(`/looks/${look.id}`)
        .then(succeeded)
        .then(() => client.addLook())
        .then(server.runJobs));
      return blobs.get(name);
    };
    await backUp({ ...server.context, blobs: { ...blobs, get } }, file);
    expect(await contentsOf(await restored(file))).toEqual(signedOut(before));
    await server.runJobs();
    expect(await storedSizes(server, look.imageKey)).toEqual([]);
  });

  it('holds up the erasing of photos for as long as it runs, and minutes if it is killed', async () => {
    const { server, client, look } = await filled();
    vi.useFakeTimers({ toFake: ['setInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    await new Promise<void>(
      started => void asRunningBackup(server.context, () => new Promise(() => started())),
    );
    await client.delete(`/looks/${look.id}`);
    const claim = () => server.context.db.selectFrom('runningBackups').selectAll().execute();
    const first = await claim();
    server.clock.advance({ days: 1 });
    vi.advanceTimersToNextTimer();
    await expect.poll(claim).not.toEqual(first);
    await server.runJobs();
    expect(await storedSizes(server, look.imageKey)).toHaveLength(2);

    server.clock.advance({ ms: 3 * 60_000 });
    await server.runJobs();
    expect(await storedSizes(server, look.imageKey)).toEqual([]);
  });

  it('leaves out an upload under way', async () => {
    const { server, file, client } = await filled();
    const unfinished = await client.newImageKey();
    await server.context.blobs.remove(blobName(unfinished, 'full'));
    await backUp(server.context, file);
    expect((await contentsOf(await restored(file))).images.join()).not.toContain(unfinished);
  });

  it('that lacks images gets another name, and says so when made and when restored', async () => {
    const { installation, server, folder, file, client, look } = await filled();
    const second = await client.addLook();
    await backUp(server.context, file);
    const good = await readFile(file);
    const lose = ({ imageKey }) => server.context.blobs.remove(blobName(imageKey, 'full'));
    const lack = `missing from storage: 1, such as ${look.imageKey}`;

    await lose(look);
    expect(await installation.run(['backup', file])).toMatchObject(failure(lack));
    expect(await (await newInstallation()).run(['restore', `${file}.partial`])).toMatchObject({
      status: 0,
      stderr: expect.stringContaining(lack),
    });
    expect((await backUp(server.context, file)).path).toBe(`${file}.partial`);
    await lose(second);
    expect((await backUp(server.context, file)).path).toBe(`${file}.partial-2`);
    expect(await readFile(file)).toEqual(good);
    expect(await readdir(folder)).toHaveLength(3);
  });

  it('makes no new images folder in the way of one that was moved', async () => {
    const { installation, file } = await filled({ atScale: false });
    const images = join(installation.dataDir, 'images');
    await rename(images, `${images}.moved`);
    expect(await installation.run(['backup', file])).toMatchObject(failure('.partial lacks'));
    expect([existsSync(images), existsSync(file)]).toEqual([false, false]);
  });

  it("never replaces another installation's, whichever version wrote that", async () => {
    const { installation, file } = await filled();
    const refused = failure('another installation');
    await backUp((await filled()).server.context, file);
    const theirs = await readFile(file);
    expect(await installation.run(['backup', file])).toMatchObject(refused);
    expect(await readFile(file)).toEqual(theirs);

    await copyFile(join(import.meta.dirname, 'releases/0.1.0/lookbook.backup'), file);
    expect(await installation.run(['backup', file])).toMatchObject(refused);
    const successor = await restored(file);
    expect(await backUp(successor.context, file)).toMatchObject({ path: file });
  });

  it('sets aside a previous one whose changes a restore has undone', async () => {
    const { server, folder, file, client } = await filled();
    const earlier = join(folder, 'earlier.gz');
    await backUp(server.context, earlier);
    await client.addLook();
    await backUp(server.context, file);
    const later = await readFile(file);
    const { context } = await restored(earlier);
    expect(await readFile((await backUp(context, file)).setAside)).toEqual(later);
    expect((await backUp(context, file)).setAside).toBeUndefined();
    expect((await backUp(context, earlier)).setAside).toBeUndefined();
  });

  it('is made of a data folder in which SQLite cannot write its side files', async () => {
    const { installation, server, folder, file } = await filled({ atScale: false });
    const before = await contentsOf(server);
    await server.close();
    // This fails as a read-only disk does, and stops root too.
    await mkdir(join(installation.dataDir, 'lookbook.sqlite-shm'));
    expect(await installation.run(['backup', file])).toMatchObject({ status: 0, stderr: '' });
    expect(await readdir(folder)).toEqual(['backup.gz']);
    expect(await contentsOf(await restored(file))).toEqual(signedOut(before));
  });

  it('that fails keeps the previous file, and never replaces any other kind of file', async () => {
    const { server, folder, file } = await filled();
    await backUp(server.context, file);
    const previous = await readFile(file);
    const blobs = { ...server.context.blobs, get: vi.fn().mockRejectedValue(new Error('No disk')) };
    await expect(backUp({ ...server.context, blobs }, file)).rejects.toThrow('No disk');
    expect(await readFile(file)).toEqual(previous);
    expect(await readdir(folder)).toEqual(['backup.gz']);
    await backUp(server.context, file);
    await writeFile(file, 'A letter');
    await expect(backUp(server.context, file)).rejects.toThrow('is not a Lookbook backup');
  });
});
