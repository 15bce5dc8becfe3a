import { expect, it, onTestFinished, vi } from 'vitest';
import { blobName } from '../../src/images/store';
import { createReadingJob, IDLE_MS } from '../../src/recognition/job';
import { catchUp, claim, RETRY_AFTER_MS } from '../../src/recognition/queue';
import { startReader } from '../../src/recognition/reader-process';
import { signUp } from '../support/caller';
import { newInstallation } from '../support/command';
import { readPhotos } from '../support/recognition';
import { startTestServer } from '../support/server';

async function withLooks(count: number) {
  const server = await startTestServer();
  onTestFinished(server.close);
  const client = await signUp(server);
  const keys = [];
  while (keys.length < count) keys.push((await client.addLook()).imageKey);
  const errors = vi.spyOn(server.context.log, 'error').mockImplementation(() => {});
  const duplicates = () => client.get('/duplicates');
  return { server, context: server.context, client, keys, errors, duplicates };
}

function jobWith(context, program?: string) {
  const readers = [];
  const job = createReadingJob(context, () => readers[readers.push(startReader(program)) - 1]);
  onTestFinished(job.stop);
  return { ...job, readers };
}

it('takes a fresh capture first, then the shortest wait, then the rest', async () => {
  const { server, context, client, keys, duplicates } = await withLooks(3);
  const [idle, hurried] = [await signUp(server), await signUp(server)];
  const [unasked, single] = [await idle.addLook(), await hurried.addLook()];
  await client.newImageKey();
  await catchUp(context);
  expect(await duplicates()).toMatchObject({ status: 202, body: { waiting: 3 } });
  await hurried.get('/duplicates');
  const capture = await client.newImageKey();
  const asked = await client.get(`/images/${capture}/similar`);
  expect(asked).toMatchObject({ status: 202, body: { looks: [], hasPerson: null, waiting: 4 } });

  const order = [];
  for (let lease = await claim(context); lease; lease = await claim(context)) order.push(lease.key);
  const backlog = expect.toBeOneOf(keys);
  expect(order).toEqual([capture, single.imageKey, backlog, backlog, backlog, unasked.imageKey]);
});

it('leases a photo to one instance, and to another once that has died', async () => {
  const { server, context, keys, duplicates } = await withLooks(2);
  await duplicates();
  const leases = await Promise.all([1, 2, 3, 4].map(() => claim(context)));
  expect(leases.flatMap(lease => lease?.key ?? []).sort()).toEqual(keys.toSorted());

  await readPhotos(server);
  expect((await duplicates()).status).toBe(202);
  server.clock.advance({ ms: 60_000 });
  await readPhotos(server);
  expect((await duplicates()).body.groups).toHaveLength(1);
});

it('gives up on a photo that takes the server down every time', async () => {
  const { server, context, duplicates } = await withLooks(1);
  await duplicates();
  while (await claim(context)) server.clock.advance({ ms: 60_000 });
  expect((await duplicates()).status).toBe(200);
});

it('answers without a photo that cannot be read, and tries it again later', async () => {
  const { server, context, client, keys, errors, duplicates } = await withLooks(3);
  const name = blobName(keys[0], 'full');
  const photo = await context.blobs.get(name);
  await context.blobs.put(name, Buffer.from('not a photo'));
  const job = jobWith(context);
  await duplicates();
  await job.readDue();
  expect(String(errors.mock.lastCall)).toContain('unsupported image format');
  expect((await duplicates()).body.groups[0].lookIds).toHaveLength(2);
  const asked = await client.get(`/images/${keys[0]}/similar`);
  expect(asked).toMatchObject({ status: 200, body: { looks: [], hasPerson: null } });

  await context.blobs.put(name, photo);
  server.clock.advance({ ms: RETRY_AFTER_MS });
  await job.readDue();
  expect((await duplicates()).body.groups[0].lookIds).toHaveLength(3);
});

it('keeps nobody waiting for a reader that cannot start', async () => {
  const { context, errors, duplicates } = await withLooks(2);
  await duplicates();
  await jobWith(context, `${context.incomingDir}/missing.js`).readDue();
  expect(errors).toHaveBeenCalledOnce();
  expect(await duplicates()).toMatchObject({ status: 200, body: { groups: [] } });
});

it('starts a reader only for work, keeps it warm, and ends it when idle', async () => {
  const { server, context, duplicates } = await withLooks(1);
  const { readDue, readers } = jobWith(context);
  await readDue();
  expect(readers).toEqual([]);
  await duplicates();
  await readDue();
  expect(readers.map(reader => reader.hasEnded())).toEqual([false]);
  server.clock.advance({ ms: IDLE_MS });
  await readDue();
  expect(readers.map(reader => reader.hasEnded())).toEqual([true]);
});

it('catches up on an existing lookbook, unasked, when the built server starts', async () => {
  const installation = await newInstallation();
  const earlier = await installation.open();
  const { imageKey } = await (await signUp(earlier)).addLook();
  await installation.serve();
  const readings = () =>
    earlier.context.db.selectFrom('readings').select(['imageKey', 'state']).execute();
  await expect
    .poll(readings, { timeout: 50_000, interval: 200 })
    .toEqual([{ imageKey, state: 'no_person' }]);
});
