import { randomUUID } from 'node:crypto';
import { addDays } from '@lookbook/core/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import { type Person, signUp } from './support/caller';
import { pair } from './support/services';
import { useServer } from './support/use-server';

const server = useServer();
let client: Person;
let lookId: string;
beforeEach(async () => {
  client = await signUp(server);
  lookId = (await client.addLook()).id;
});

const wear = (wornOn, id = randomUUID()) => client.post('/wears', { id, lookId, wornOn });
const look = async () => (await client.get(`/looks/${lookId}`)).body;

describe('wears', () => {
  it('keep the latest date and the count, as entries come and go', async () => {
    const latest = (await wear('2024-01-10')).body.wear;
    const { status, body } = await wear('2024-01-01');
    expect(status).toBe(201);
    expect(body.look).toMatchObject({ lastWornAt: '2024-01-10', wearCount: 2 });
    await client.delete(`/wears/${latest.id}`);
    expect(await look()).toMatchObject({ lastWornAt: '2024-01-01', wearCount: 1 });
    await client.delete(`/wears/${body.wear.id}`);
    expect(await look()).toMatchObject({ lastWornAt: null, wearCount: 0 });
  });

  it('are one a day: a replay succeeds, and another id is shown the standing entry', async () => {
    const { body } = await wear('2024-01-01');
    expect(await wear('2024-01-01', body.wear.id)).toMatchObject({ status: 200, body });
    expect(await wear('2024-01-01')).toMatchObject({
      status: 409,
      body: { error: { code: 'already_logged', message: 'Already logged today' }, wear: body.wear },
    });
  });

  it('are counted exactly when many arrive at once', async () => {
    const days = Array.from({ length: 40 }, (_, index) => addDays('2024-01-01', index % 20));
    const answers = await Promise.all(days.map(day => wear(day)));
    expect(answers.filter(({ status }) => status === 201)).toHaveLength(20);
    expect(answers.filter(({ status }) => status === 409)).toHaveLength(20);
    expect(await look()).toMatchObject({ lastWornAt: '2024-01-20', wearCount: 20 });
  });

  it('stay removed, whether the removal came after the entry or before it', async () => {
    for (const id of [(await wear('2024-01-01')).body.wear.id, randomUUID()]) {
      expect((await client.delete(`/wears/${id}`)).status).toBe(204);
      expect((await client.delete(`/wears/${id}`)).status).toBe(204);
      expect((await wear('2024-01-01', id)).body.error.code).toBe('wear_deleted');
    }
    expect((await wear('2024-01-01')).status).toBe(201);
  });

  it("cannot be blocked by someone else's removal", async () => {
    const id = randomUUID();
    await (await signUp(server)).delete(`/wears/${id}`);
    expect((await wear('2024-01-01', id)).status).toBe(201);
  });

  it('are refused on a deleted Look', async () => {
    await client.delete(`/looks/${lookId}`);
    const body = { error: { code: 'look_deleted' } };
    expect(await wear('2024-01-01')).toMatchObject({ status: 410, body });
  });

  it('take any day that has begun somewhere on Earth', async () => {
    server.clock.set('2025-06-01T09:59:59.999Z');
    expect((await wear('2025-06-02')).status).toBe(400);
    server.clock.advance({ ms: 1 });
    expect((await wear('2025-06-02')).status).toBe(201);
    expect((await wear('2023-02-29')).status).toBe(400);
  });

  it('are listed newest first, across pages', async () => {
    for (const day of ['2024-01-05', '2024-01-10', '2024-01-01']) await wear(day);
    const first = (await client.get('/wears?limit=2')).body;
    const second = (await client.get(`/wears?limit=2&cursor=${first.nextCursor}`)).body;
    const days = [...first.wears, ...second.wears].map(entry => entry.wornOn);
    expect(days).toEqual(['2024-01-10', '2024-01-05', '2024-01-01']);
    expect(second.nextCursor).toBeNull();
  });
});

it('shows a stylist each wear once, however its note changes', async () => {
  const { client, stylist } = await pair(server, 'in_progress');
  const { id } = await client.addLook();
  const sync = async (query = '') => (await stylist.get(`/sync?ownerId=${client.id}${query}`)).body;
  const setNote = note => client.patch(`/looks/${id}/wears/2024-01-10`, { note });
  const logged = await client.logWear(id, '2024-01-10');
  const { cursor } = await sync();
  for (const note of ['Gala', 'Too warm']) expect((await setNote(note)).status).toBe(200);
  expect((await sync(`&cursor=${cursor}`)).wears).toEqual([]);
  expect((await sync()).wears).toEqual([logged]);
});
