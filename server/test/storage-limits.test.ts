import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { signUp } from './support/caller';
import { drawPhoto } from './support/photos';
import { useServer } from './support/use-server';

const server = useServer({ storagePerAccountMb: 1 });
const images = () => server.context.db.updateTable('images');
const outcomes = async (person, count) => {
  const photo = await drawPhoto();
  const answers = await Promise.all(Array.from({ length: count }, () => person.upload(photo)));
  return answers.map(({ status, body }) => body.error?.code ?? status).sort();
};

it('an account has 200 unattached uploads at most, also when they arrive together', async () => {
  const client = await signUp(server);
  const draft = await client.draftLook();
  const waiting = { uploaderId: client.id, state: 'uploaded', createdAt: new Date().toISOString() };
  const rows = Array.from({ length: 198 }, () => ({ ...waiting, key: randomUUID() }));
  await server.context.db.insertInto('images').values(rows).execute();
  expect(await outcomes(client, 3)).toEqual([201, 'too_many_uploads', 'too_many_uploads']);
  expect(await outcomes(await signUp(server), 1)).toEqual([201]);
  await client.post('/looks', draft);
  expect(await outcomes(client, 1)).toEqual([201]);
});

it('a full account takes no photo until a Look is deleted, and all else goes on', async () => {
  const client = await signUp(server);
  const look = await client.addLook();
  await images().set({ bytes: 999_999 }).where('key', '=', look.imageKey).execute();
  const { status, body } = await client.upload(await drawPhoto());
  expect([status, body.error.message]).toEqual([413, expect.stringContaining('1 MB')]);
  await client.logWear(look.id, '2024-01-01');
  await client.delete(`/looks/${look.id}`);
  expect(await outcomes(client, 1)).toEqual([201]);
});

it('a photo stored before sizes were recorded is measured by a job', async () => {
  const { imageKey } = await (await signUp(server)).addLook();
  const size = () =>
    server.context.db
      .selectFrom('images')
      .select('bytes')
      .where('key', '=', imageKey)
      .executeTakeFirst();
  const recorded = await size();
  expect(recorded.bytes).toBeGreaterThan(0);
  await images().set({ bytes: null }).where('key', '=', imageKey).execute();
  await server.runJobs();
  expect(await size()).toEqual(recorded);
});
