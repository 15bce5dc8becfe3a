import { randomUUID } from 'node:crypto';
import { LIMITS } from '@lookbook/core/limits';
import { compareLooks } from '@lookbook/core/looks/order';
import { beforeEach, describe, expect, it } from 'vitest';
import { copyLook } from './support/bulk';
import { type Person, signUp } from './support/caller';
import { storedSizes } from './support/photos';
import { useServer } from './support/use-server';

const server = useServer();
let client: Person;
beforeEach(async () => void (client = await signUp(server)));

const listed = async (query = '') => (await client.get(`/looks?${query}`)).body.looks;
const listedNotes = async query => (await listed(query)).map(look => look.notes).sort();
const refusal = (status, code) => ({ status, body: { error: { code } } });

describe('adding a Look', () => {
  it('answers a replay with the same Look, and stays deleted after a late one', async () => {
    const draft = await client.draftLook();
    const [a, b] = await Promise.all([client.post('/looks', draft), client.post('/looks', draft)]);
    expect([a.status, b.status].sort()).toEqual([200, 201]);
    expect(await listed()).toEqual([a.body]);
    await client.delete(`/looks/${draft.id}`);
    expect(await client.post('/looks', draft)).toMatchObject(refusal(410, 'look_deleted'));
  });

  it('tidies tags and pieces', async () => {
    const customTags = [' Date  night', 'date night', 'COSY', ''];
    expect(await client.addLook({ customTags, pieces: ['Coat', 'coat '] })).toMatchObject({
      customTags: ['Date night'],
      moodTags: ['cosy'],
      pieces: ['Coat'],
      lastWornAt: null,
      wearCount: 0,
    });
  });

  it('needs a tag, and the refused photo can still be used', async () => {
    const draft = await client.draftLook({ occasionTags: [], customTags: ['  '] });
    expect((await client.post('/looks', draft)).status).toBe(400);
    expect((await client.post('/looks', { ...draft, customTags: ['a'] })).status).toBe(201);
  });

  it.each([
    ['2024-03-01T01:00:00+02:00', '2024-02-29T23:00:00.000Z'],
    ['2999-01-01T00:00:00Z', '2025-01-01T00:00:00.000Z'],
    ['0000-01-01T00:00:00+14:00', '1970-01-01T00:00:00.000Z'],
    [null, '2025-01-01T00:00:00.000Z'],
  ])('stores a createdAt of %s as %s', async (createdAt, stored) => {
    server.clock.set('2025-01-01T00:00:00Z');
    expect((await client.addLook({ createdAt })).createdAt).toBe(stored);
  });

  it("refuses a photo that is unknown, attached already or someone else's", async () => {
    const attached = (await client.addLook()).imageKey;
    for (const imageKey of [randomUUID(), attached, await (await signUp(server)).newImageKey()]) {
      const answer = await client.post('/looks', await client.draftLook({ imageKey }));
      expect(answer).toMatchObject(refusal(404, 'image_missing'));
    }
    expect(await listed()).toHaveLength(1);
  });

  it("does not reveal or replace someone else's Look with the same id", async () => {
    const { id } = await (await signUp(server)).addLook();
    const answer = await client.post('/looks', await client.draftLook({ id }));
    expect(answer).toMatchObject(refusal(409, 'id_taken'));
  });

  it('stops at the limit of an account', async () => {
    await copyLook(server, await client.addLook(), LIMITS.looksPerAccount - 1);
    const { body } = await client.post('/looks', await client.draftLook());
    expect(body.error.message).toBe('A lookbook can hold at most 20,000 Looks.');
  });
});

describe('listing Looks', () => {
  it('puts the never worn first, then the least recently worn, across pages', async () => {
    const days = ['2024-01-10', null, '2024-01-01', null, '2024-01-05', '2024-01-05', null];
    for (const [index, day] of days.entries()) {
      const { id } = await client.addLook({ createdAt: `2023-01-0${1 + (index % 2)}T00:00:00Z` });
      if (day) await client.logWear(id, day);
    }
    const paged = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await client.get(`/looks?limit=2&cursor=${cursor}`);
      paged.push(...body.looks);
      cursor = body.nextCursor;
    }
    const lastWorn = paged.map(look => look.lastWornAt?.slice(8) ?? null);
    expect(lastWorn).toEqual([null, null, null, '01', '05', '05', '10']);
    expect(paged).toEqual((await listed()).reverse().sort(compareLooks.leastRecentlyWorn));
  });

  it('filters by AND across categories and OR within one', async () => {
    await client.addLook({ notes: 'a', moodTags: ['confident'] });
    await client.addLook({ notes: 'b', occasionTags: ['casual'], moodTags: ['confident'] });
    await client.addLook({ notes: 'c' });
    expect(await listedNotes('occasion=work&mood=confident')).toEqual(['a']);
    expect(await listedNotes('occasion=work&occasion=casual&mood=confident')).toEqual(['a', 'b']);
    expect((await client.get('/looks?occasion=brunch')).status).toBe(400);
  });

  it('matches a custom tag whole, without case and without wildcards', async () => {
    const tags = ['Été', 'été chic', '100%', '100 wool', 'a_b!', 'a-b!', 'a\\'];
    for (const tag of tags) await client.addLook({ notes: tag, customTags: [tag] });
    for (const tag of tags) {
      expect(await listedNotes(`custom=${encodeURIComponent(tag.toUpperCase())}`)).toEqual([tag]);
    }
  });

  it('leaves out archived Looks unless asked', async () => {
    await client.addLook({ notes: 'away', archived: true });
    await client.addLook({ notes: 'here' });
    expect(await listedNotes('')).toEqual(['here']);
    expect(await listedNotes('archived=true')).toEqual(['away']);
    expect(await listedNotes('archived=all')).toEqual(['away', 'here']);
  });
});

describe('editing and deleting a Look', () => {
  async function editable(fields = {}) {
    const look = await client.addLook(fields);
    const path = `/looks/${look.id}`;
    return { look, path, edit: changes => client.patch(path, changes) };
  }

  it('keeps simultaneous edits of different fields, and ignores fields of the server', async () => {
    const { path, edit } = await editable();
    await Promise.all([{ notes: 'Tuck it' }, { favourite: true }, { wearCount: 9 }].map(edit));
    const merged = { notes: 'Tuck it', favourite: true, wearCount: 0 };
    expect((await client.get(path)).body).toMatchObject(merged);
    expect((await edit({ occasionTags: [] })).status).toBe(400);
  });

  it('shows the current notes to an edit that started from older ones', async () => {
    const { edit } = await editable({ notes: 'First' });
    await edit({ notes: 'Second', baseNotes: 'First' });
    expect(await edit({ notes: 'Third', baseNotes: 'First' })).toMatchObject({
      status: 409,
      body: { error: { code: 'notes_changed' }, notes: 'Second' },
    });
    expect((await edit({ notes: 'Second', baseNotes: 'First' })).status).toBe(200);
  });

  it('applies an edit once, even one that changed nothing at the time', async () => {
    const { edit } = await editable();
    const first = { favourite: false, editId: randomUUID() };
    await edit(first);
    await edit({ favourite: true });
    server.clock.advance({ days: 89 });
    await server.runJobs();
    expect(await edit(first)).toMatchObject({ status: 200, body: { favourite: true } });
  });

  it('erases a replaced photo', async () => {
    const { look, edit } = await editable();
    const imageKey = await client.newImageKey();
    await edit({ imageKey });
    expect(await edit({ imageKey })).toMatchObject({ status: 200, body: { imageKey } });
    expect(await storedSizes(server, look.imageKey)).toEqual([]);
  });

  it('deletes the wears and the photo at once, and wins over later edits', async () => {
    const { look, path, edit } = await editable();
    await client.logWear(look.id, '2024-01-01');
    expect((await client.delete(path)).status).toBe(204);
    expect((await client.delete(path)).status).toBe(204);
    expect((await client.get('/wears')).body.wears).toEqual([]);
    expect(await storedSizes(server, look.imageKey)).toEqual([]);
    expect(await edit({ notes: 'Late' })).toMatchObject(refusal(410, 'look_deleted'));
  });

  it('can be deleted before it arrives, in the named lookbook alone', async () => {
    const draft = await client.draftLook();
    expect((await client.delete(`/looks/${draft.id}`)).status).toBe(404);
    expect((await client.delete(`/looks/${draft.id}?ownerId=${client.id}`)).status).toBe(204);
    expect((await client.post('/looks', draft)).status).toBe(410);
    expect((await (await signUp(server)).addLook({ id: draft.id })).id).toBe(draft.id);
  });
});
