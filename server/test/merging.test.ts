import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { signUp, succeeded } from './support/caller';
import { pair } from './support/services';
import { useServer } from './support/use-server';

const server = useServer();

const merge = (person, [first, ...others], more = {}) =>
  person.post(`/looks/${first.id}/merge`, { lookIds: others.map(look => look.id), ...more });

it('joins wears one a day, photos, tags, pieces and notes, and answers a replay alike', async () => {
  const client = await signUp(server);
  const one = await client.addLook({ pieces: ['Scarf'], notes: 'Knot it', takenOn: '2024-01-01' });
  const two = await client.addLook({
    pieces: ['scarf', 'belt'],
    moodTags: ['cosy'],
    favourite: true,
  });
  for (const [look, day] of [
    [one, '01'],
    [two, '01'],
    [two, '02'],
  ]) {
    await client.logWear(look.id, `2024-01-${day}`);
  }
  const editId = randomUUID();
  const merged = succeeded(await merge(client, [one, two], { editId }));
  expect(merged).toMatchObject({
    id: one.id,
    imageKey: one.imageKey,
    pieces: ['Scarf', 'belt'],
    moodTags: ['cosy'],
    notes: 'Knot it',
    favourite: true,
    wearCount: 2,
    lastWornAt: '2024-01-02',
  });
  expect(succeeded(await merge(client, [one, two], { editId }))).toEqual(merged);

  const { photos, deletedLookIds } = succeeded(await client.get('/sync'));
  expect(deletedLookIds).toEqual([two.id]);
  expect(photos.map(photo => photo.lookId)).toEqual([one.id, one.id]);
  expect((await client.get(`/images/${two.imageKey}`)).status).toBe(200);
  succeeded(await client.delete(`/looks/${one.id}`));
  expect((await client.get(`/images/${two.imageKey}`)).status).toBe(404);
});

it("keeps a stylist's Look as the survivor, with the client's photo out of the stylist's hands", async () => {
  const { client, stylist } = await pair(server, 'in_progress');
  const styled = () => stylist.addLook({ ownerId: client.id, notes: 'Belt it' });
  const [own, first, second] = [await client.addLook(), await styled(), await styled()];
  expect((await merge(client, [first, second])).body.error.code).toBe('two_stylist_looks');
  expect(succeeded(await merge(client, [own, first]))).toMatchObject({
    id: first.id,
    serviceId: first.serviceId,
  });
  expect((await stylist.delete(`/looks/${first.id}`)).status).toBe(403);
});

it('past a limit changes nothing until it is told what stays', async () => {
  const client = await signUp(server);
  const looks = [
    await client.addLook({ customTags: [...'abcdefghij'], notes: 'a'.repeat(1500) }),
    await client.addLook({ customTags: ['k'], notes: 'b'.repeat(1500) }),
  ];
  const remove = { customTags: ['a'] };
  expect((await merge(client, looks)).body.error.field).toBe('customTags');
  expect((await merge(client, looks, { remove })).body.error.field).toBe('notes');
  expect((await merge(client, looks, { remove, notes: 'Short', baseNotes: 'Other' })).status).toBe(
    400,
  );
  expect(succeeded(await merge(client, looks, { remove, notes: 'Short' })).customTags).toEqual([
    ...'bcdefghijk',
  ]);
});

it("never takes in someone else's Look", async () => {
  const [client, stranger] = [await signUp(server), await signUp(server)];
  expect((await merge(client, [await client.addLook(), await stranger.addLook()])).status).toBe(
    404,
  );
});

it('lets a late write follow a renamed piece, and takes a whole list as written', async () => {
  const client = await signUp(server);
  const [first, second] = [await client.addLook({ pieces: ['coat'] }), await client.addLook()];
  succeeded(await client.patch('/pieces/coat', { name: 'mac' }));
  expect(
    succeeded(await client.patch('/pieces/coat', { priceCents: 1, currency: 'EUR' })).name,
  ).toBe('mac');
  const change = async (look, changes) =>
    succeeded(await client.patch(`/looks/${look.id}`, changes)).pieces;
  expect(await change(second, { add: { pieces: ['coat'] } })).toEqual(['mac']);
  expect(await change(first, { pieces: ['coat'] })).toEqual(['coat']);
});
