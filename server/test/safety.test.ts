import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { succeeded } from './support/caller';
import { book, pair, takeQuiz } from './support/services';
import { unzip } from './support/unzip';
import { useServer } from './support/use-server';

const server = useServer();
const write = (person, look, text = 'Hello') =>
  person.post(`/looks/${look.id}/messages`, { id: randomUUID(), text });

describe.each(['client', 'stylist'])('a block by the %s', side => {
  it.each(['requested', 'in_progress', 'closed'])(
    'ends a service that is %s, and all access, at once',
    async status => {
      const people = await pair(server, status);
      const { client, stylist } = people;
      const [blocker, blocked] = side === 'client' ? [client, stylist] : [stylist, client];
      const look = await client.addLook();
      await takeQuiz(stylist);
      await takeQuiz(client);
      const isMatched = async () =>
        (await client.get('/matches')).body.matches.some(match => match.stylistId === stylist.id);
      expect(await isMatched()).toBe(true);

      expect((await blocker.put(`/blocks/${blocked.id}`)).status).toBe(204);
      expect((await blocker.put(`/blocks/${blocked.id}`)).status).toBe(204);
      const [service] = (await client.get('/services')).body.services;
      expect(service.status).toBe(status === 'requested' ? 'declined' : 'closed');
      expect((await stylist.get('/clients')).body.clients).toEqual([]);
      expect([(await write(stylist, look)).status, (await write(client, look)).status]).toEqual([
        404, 403,
      ]);
      await blocked.delete(`/blocks/${blocker.id}`);
      expect(await isMatched()).toBe(false);
      expect((await client.post('/services', { stylistId: stylist.id })).status).toBe(409);
      expect((await blocked.get('/blocks')).body.blocks).toEqual([]);
      expect((await blocker.get('/blocks')).body.blocks).toMatchObject([{ userId: blocked.id }]);

      await blocker.delete(`/blocks/${blocked.id}`);
      for (const path of [`/sync?ownerId=${client.id}`, `/images/${look.imageKey}`]) {
        expect((await stylist.get(path)).status).toBe(404);
      }
      expect(await isMatched()).toBe(true);
      await book(client, stylist, 'accepted');
      expect((await stylist.get(`/images/${look.imageKey}`)).status).toBe(200);
      await stylist.patch('/me/profile', { available: false });
    },
  );
});

it('a report names only a message sent to the reporter, also after a block, and is exported', async () => {
  const [{ client, stylist }, others] = [
    await pair(server, 'accepted'),
    await pair(server, 'accepted'),
  ];
  const look = await client.addLook();
  const [theirs, own] = [
    succeeded(await write(stylist, look)),
    succeeded(await write(client, look)),
  ];
  const report = { id: randomUUID(), userId: stylist.id, messageId: theirs.id, reason: 'Rude' };
  await client.put(`/blocks/${stylist.id}`);
  const statusOf = async (person, changes = {}) =>
    (await person.post('/reports', { ...report, ...changes })).status;

  expect(await statusOf(others.client)).toBe(404);
  expect(await statusOf(client, { messageId: own.id })).toBe(404);
  expect(await statusOf(client, { reason: ' ' })).toBe(400);
  expect([await statusOf(client), await statusOf(client)]).toEqual([201, 200]);
  expect(await statusOf(others.client, { messageId: null })).toBe(409);

  const exported = async person =>
    JSON.parse(String((await unzip((await person.get('/me/export')).body))['account.json']));
  expect(await exported(client)).toMatchObject({
    reports: [report],
    blocks: [{ userId: stylist.id }],
  });
  expect(await exported(stylist)).toMatchObject({ reports: [], blocks: [] });
});
