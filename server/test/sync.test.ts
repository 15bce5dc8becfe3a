import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { newEpoch } from '../src/database/epoch';
import { SYNC_PAGE_RECORDS } from '../src/sync/pages';
import { copyLook } from './support/bulk';
import { signUp, succeeded } from './support/caller';
import { pair } from './support/services';
import { useServer } from './support/use-server';

const server = useServer();
const sync = async (person, cursor = '') => succeeded(await person.get(`/sync?cursor=${cursor}`));

/** Puts a lookbook's counter back, as a copy made at that position would hold it. */
async function rewind(ownerId: string, position: number) {
  const { db } = server.context;
  await db.updateTable('lookbooks').set({ position }).where('ownerId', '=', ownerId).execute();
  const writes = db.deleteFrom('lookbookWrites').where('ownerId', '=', ownerId);
  await writes.where('lastPosition', '>', position).execute();
  const looks = db.deleteFrom('looks').where('ownerId', '=', ownerId);
  await looks.where('position', '>', position).execute();
}

describe('sync', () => {
  it('carries only what changed since the cursor, and a wear brings its Look', async () => {
    const client = await signUp(server);
    const [worn, deleted] = [await client.addLook(), await client.addLook()];
    await client.addLook();
    const undone = await client.logWear(worn.id, '2024-01-02');
    const { cursor } = await sync(client);
    const wear = await client.logWear(worn.id, '2024-01-01');
    await client.delete(`/wears/${undone.id}`);
    await client.delete(`/looks/${deleted.id}`);
    const deletions = { deletedLookIds: [deleted.id], deletedWearIds: [undone.id] };
    expect(await sync(client, cursor)).toMatchObject({
      looks: [{ id: worn.id, wearCount: 1 }],
      wears: [wear],
      ...deletions,
      hasMore: false,
      reset: false,
    });
    expect(await sync(client)).toMatchObject({ ...deletions, reset: false });
  });

  it('answers in under 1 KB, headers included, when nothing is new', async () => {
    const client = await signUp(server);
    await client.addLook();
    const { cursor } = await sync(client);
    const { headers, body } = await client.get(`/sync?cursor=${cursor}`);
    expect(body).toMatchObject({ looks: [], cursor });
    expect(JSON.stringify([[...headers], body]).length).toBeLessThan(1000);
  });

  it('pages through one large transaction, and loses no edit made meanwhile', async () => {
    const client = await signUp(server);
    const edited = await client.addLook();
    await copyLook(server, edited, SYNC_PAGE_RECORDS + 10);
    const first = await sync(client);
    expect([first.looks.length + first.photos.length, first.hasMore]).toEqual([
      SYNC_PAGE_RECORDS,
      true,
    ]);
    await client.patch(`/looks/${edited.id}`, { notes: 'Between pages' });
    const second = await sync(client, first.cursor);
    const copy = new Map([...first.looks, ...second.looks].map(look => [look.id, look.notes]));
    expect(second).toMatchObject({ hasMore: false, reset: false });
    expect(copy.size).toBe(SYNC_PAGE_RECORDS + 11);
    expect(copy.get(edited.id)).toBe('Between pages');
  });

  it('keeps prices from the stylist', async () => {
    const { client, stylist } = await pair(server, 'in_progress');
    await client.addLook({ pieces: ['coat'] });
    await client.patch('/pieces/coat', { priceCents: 31_400, currency: 'USD' });
    expect((await sync(client)).pieces).toHaveLength(1);
    const { body } = await stylist.get(`/sync?ownerId=${client.id}`);
    expect(body).toMatchObject({ looks: [{ pieces: ['coat'] }], pieces: [] });
  });

  it('starts over under a new epoch', async () => {
    const client = await signUp(server);
    const look = await client.addLook();
    const { cursor } = await sync(client);
    const epoch = newEpoch();
    await server.context.db.updateTable('installation').set({ epoch }).execute();
    const full = await sync(client, cursor);
    expect(full).toMatchObject({ reset: true, epoch, looks: [look] });
    expect((await sync(client, full.cursor)).reset).toBe(false);
  });

  it('starts over when the data went back by hand, even once it has caught up', async () => {
    const client = await signUp(server);
    await client.addLook();
    const older = await sync(client);
    await client.addLook();
    const { cursor } = await sync(client);
    await rewind(client.id, 2);
    expect((await sync(client, cursor)).reset).toBe(true);
    await client.addLook();
    await client.addLook();
    expect((await sync(client, cursor)).reset).toBe(true);
    expect((await sync(client, older.cursor)).reset).toBe(false);
  });

  it('takes a cursor that is a year old', async () => {
    const client = await signUp(server);
    await client.addLook();
    const { cursor } = await sync(client);
    // In steps, so that the sign-in stays in use.
    for (const days of [150, 150, 65]) {
      server.clock.advance({ days });
      await client.get('/me');
    }
    const look = await client.addLook();
    await server.runJobs();
    expect(await sync(client, cursor)).toMatchObject({ reset: false, looks: [look] });
  });

  it.each(['/sync', '/looks', '/wears'])('%s refuses a made-up cursor', async path => {
    const { body } = await (await signUp(server)).get(`${path}?cursor=${randomUUID()}`);
    expect(body.error).toMatchObject({ code: 'invalid', field: 'cursor' });
  });
});
