import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { describe, expect, it, vi } from 'vitest';
import { backUp } from '../../src/backup/back-up';
import { asRunningBackup } from '../../src/backup/running';
import { currentEpoch } from '../../src/database/epoch';
import { TABLE_NAMES } from '../../src/database/tables';
import { blobName } from '../../src/images/store';
import { copyLook } from '../support/bulk';
import { caller, signUp, succeeded } from '../support/caller';
import { newInstallation } from '../support/command';
import { contentsOf, fillEveryTable } from '../support/contents';
import { storedSizes } from '../support/photos';
import { AT_SCALE } from '../support/storage';

async function filled(options?) {
  const installation = await newInstallation(options);
  const server = await installation.open();
  const file = join(installation.dataDir, 'backup.gz');
  return { installation, server, file, ...(await fillEveryTable(server)) };
}

async function restored(file, options?) {
  const installation = await newInstallation(options);
  expect(await installation.run(['restore', file])).toMatchObject({ status: 0, stderr: '' });
  return installation.open();
}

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
      const contents = await contentsOf(copy);
      expect(contents).toEqual(await contentsOf(server));
      expect(Object.keys(contents).filter(table => contents[table].length === 0)).toEqual([]);
      expect(await currentEpoch(copy.context.db)).not.toBe(await currentEpoch(server.context.db));
      const { looks } = succeeded(await caller(copy, client.token).get(`/sync?cursor=${cursor}`));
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
    expect(await contentsOf(await restored(file))).toEqual(before);
    await server.runJobs();
    expect(await storedSizes(server, look.imageKey)).toEqual([]);
  });

  it('that was killed holds up the erasing of photos for less than a day', async () => {
    const { server, client, look } = await filled();
    await new Promise<void>(
      started => void asRunningBackup(server.context, () => new Promise(() => started())),
    );
    await client.delete(`/looks/${look.id}`);
    expect(await storedSizes(server, look.imageKey)).toHaveLength(2);
    server.clock.advance({ days: 0.9 });
    await server.runJobs();
    expect(await storedSizes(server, look.imageKey)).toEqual([]);
  });

  it('leaves out an upload under way, and reports a photo that storage has lost', async () => {
    const { installation, server, file, client, look } = await filled();
    const unfinished = await client.newImageKey();
    for (const key of [unfinished, look.imageKey])
      await server.context.blobs.remove(blobName(key, 'full'));
    expect(await installation.run(['backup', file])).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`missing from storage: 1, such as ${look.imageKey}`),
    });
    const { images, looks } = await contentsOf(await restored(file));
    expect([images.length, looks.length]).toEqual([1, 1]);
  });

  it('that fails keeps the previous file, and never replaces any other kind of file', async () => {
    const { installation, server, file } = await filled();
    await backUp(server.context, file);
    const previous = await readFile(file);
    const blobs = { ...server.context.blobs, get: vi.fn().mockRejectedValue(new Error('No disk')) };
    await expect(backUp({ ...server.context, blobs }, file)).rejects.toThrow('No disk');
    expect(await readFile(file)).toEqual(previous);
    expect((await readdir(installation.dataDir)).filter(name => name.endsWith('.part'))).toEqual(
      [],
    );
    await backUp(server.context, file);
    await writeFile(file, 'A letter');
    await expect(backUp(server.context, file)).rejects.toThrow('is not a Lookbook backup');
  });
});

describe('a restore', () => {
  async function backupAndOtherData() {
    const source = await filled();
    await backUp(source.server.context, source.file);
    const target = await newInstallation();
    const server = await target.open();
    const oldLook = await (await signUp(server)).addLook();
    return { source, target, server, oldLook };
  }

  it('replaces data only when asked, and only while no server uses it', async () => {
    const { source, target, server, oldLook } = await backupAndOtherData();
    const restore = (...flags) => target.run(['restore', source.file, ...flags]);
    expect(await restore('--force')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('in use'),
    });
    await server.close();
    expect(await restore()).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('--force'),
    });
    expect((await restore('--force')).status).toBe(0);
    const reopened = await target.open();
    expect(await contentsOf(reopened)).toEqual(await contentsOf(source.server));
    expect(await storedSizes(reopened, oldLook.imageKey)).toEqual([]);
  });

  it('of a bad file names the cause and changes nothing', async () => {
    const { source, target, server } = await backupAndOtherData();
    const before = await contentsOf(server);
    await server.close();
    const good = await readFile(source.file);
    const edited = (from, to) => gzipSync(gunzipSync(good).toString().replace(from, to));
    const flipped = good.map((byte, at) => (at === good.length - 200 ? ~byte : byte));
    for (const [bytes, cause] of [
      ['', 'not a Lookbook backup'],
      [gzipSync('{}\n'), 'not a Lookbook backup'],
      [good.subarray(0, -4), 'damaged'],
      [flipped, 'damaged'],
      [edited('{"type":"end"}\n', ''), 'damaged'],
      [edited(/"name":"/, '"name":"../'), 'damaged'],
      [edited(/"schema":"/, '"schema":"9'), 'newer version'],
      [edited('"lookbookBackup":1', '"lookbookBackup":2'), 'newer version'],
      // This one fails only after the images and most rows are in.
      [edited('"table":"messages"', '"table":"letters"'), 'letters'],
    ]) {
      await writeFile(source.file, bytes);
      const stderr = expect.stringContaining(cause as string);
      expect(await target.run(['restore', source.file, '--force'])).toMatchObject({
        status: 1,
        stderr,
      });
    }
    const reopened = await target.open();
    expect(await contentsOf(reopened)).toEqual(before);
    expect(await storedSizes(reopened, source.look.imageKey)).toEqual([]);
  });

  it('migrates a backup of an earlier schema after loading it', async () => {
    const { server, file } = await filled();
    await backUp(server.context, file);
    const older = gunzipSync(await readFile(file))
      .toString()
      .replace(/"schema":"[^"]+"/, '"schema":"05-chat"')
      .replace(/^{"type":"rows","table":"(forecasts|platformIdentities)"[^\n]*\n/gm, '');
    await writeFile(file, gzipSync(older));
    const expected = { ...(await contentsOf(server)), forecasts: [], platformIdentities: [] };
    expect(await contentsOf(await restored(file))).toEqual(expected);
  });
});
