import { describe, expect, test } from 'vitest';
import { pair } from '../../../server/test/support/services';
import { useServer } from '../../../server/test/support/use-server';
import {
  clientWithPhones,
  phoneOf,
  serverLook,
  serverWears,
  whileOffline,
} from './support/account';

const server = useServer();
const [PAST, SOON, LATER] = ['2026-03-02', '2099-01-01', '2099-01-08'];

const syncAll = async (...phones) => {
  for (const phone of [...phones, ...phones]) await phone.sync();
};
const planned = phone => phone.lookbook.plans.map(plan => [plan.lookId, plan.date]);
const noteOn = (phone, lookId) => phone.look(lookId).wears[0].note;

describe('plans', () => {
  test('are made offline, outlast a restart, reach the other phone and count as no wear', async () => {
    const { phone, other, lookId } = await clientWithPhones(server);
    await whileOffline(phone, async () => {
      await phone.editor.addPlan(lookId, SOON);
      await phone.restart();
      expect(planned(phone)).toEqual([[lookId, SOON]]);
    });
    await syncAll(phone, other);
    expect(planned(other)).toEqual([[lookId, SOON]]);
    expect(other.look(lookId).wearCount).toBe(0);
    await other.editor.removePlan(lookId, SOON);
    await syncAll(other, phone);
    expect(planned(phone)).toEqual([]);
  });

  test("Undo leaves another phone's plan for that day", async () => {
    const { phone, other, lookId } = await clientWithPhones(server);
    const made = await whileOffline(other, () => other.editor.addPlan(lookId, SOON));
    await phone.editor.addPlan(lookId, SOON);
    await syncAll(phone, other);
    await made.undo();
    await syncAll(other, phone);
    expect(planned(phone)).toEqual([[lookId, SOON]]);
  });

  test('follow a merge, one a day, and go with a deleted Look', async () => {
    const { phone, other, lookId } = await clientWithPhones(server);
    const twin = await phone.addLook();
    await phone.editor.addPlan(lookId, SOON);
    for (const day of [SOON, LATER]) await phone.editor.addPlan(twin, day);
    await syncAll(phone, other);
    const joined = [SOON, LATER].map(day => [lookId, day]);
    await whileOffline(phone, () => phone.merge(lookId, twin));
    expect(planned(phone)).toEqual(joined);
    await syncAll(phone, other);
    expect(planned(other)).toEqual(joined);
    await phone.deleteLook(lookId);
    await syncAll(phone, other);
    expect([planned(phone), planned(other)]).toEqual([[], []]);
  });

  test('for a past day arrive only if they were made before it', async () => {
    const { phone, lookId } = await clientWithPhones(server);
    await phone.editor.addPlan(lookId, PAST, '2026-03-01T20:00:00.000Z');
    await phone.editor.addPlan(lookId, '2026-02-01', '2026-03-01T20:00:00.000Z');
    await phone.sync();
    expect(planned(phone)).toEqual([[lookId, PAST]]);
    expect(phone.problems).toMatchObject([{ message: expect.stringContaining('has passed') }]);
  });
});

describe("a wear's note", () => {
  test('is edited, and keeps what another phone wrote for that day unseen', async () => {
    const { phone, other, lookId } = await clientWithPhones(server);
    await whileOffline(other, async () => {
      await other.editor.logWear(lookId, PAST, 'Lunch');
      await other.editor.noteWear(lookId, PAST, 'Long lunch');
    });
    await phone.editor.logWear(lookId, PAST);
    await phone.editor.noteWear(lookId, PAST, 'Board meeting');
    await syncAll(phone, other);
    expect(noteOn(phone, lookId)).toBe('Board meeting\nLong lunch');
    await phone.editor.noteWear(lookId, PAST, '');
    await syncAll(phone, other);
    expect(noteOn(await other.restart(), lookId)).toBe('');
  });

  test('is kept whole through a merge, a removal with its Undo, and a split', async () => {
    const { person, phone, lookId } = await clientWithPhones(server);
    const twin = await phone.addLook();
    const notes = ['a', 'b'].map(letter => letter.repeat(200));
    await phone.editor.logWear(lookId, PAST, notes[0]);
    await phone.editor.logWear(twin, PAST, notes[1]);
    await phone.addPhoto(lookId, { takenOn: PAST });
    await whileOffline(phone, () => phone.merge(lookId, twin));
    expect(noteOn(phone, lookId)).toBe(notes.join('\n'));
    await phone.sync();
    const note = noteOn(phone, lookId);
    await phone.editor.removeWear(lookId, PAST);
    await phone.editor.logWear(lookId, PAST, note);
    const photo = phone.look(lookId).photos.find(each => each.takenOn);
    const splitId = await phone.editor.splitPhoto(lookId, photo.id);
    await phone.sync();
    expect(await serverWears(person)).toMatchObject([{ lookId: splitId, note: notes.join('\n') }]);
  });

  test('past 200 characters waits for the user', async () => {
    const { phone, lookId } = await clientWithPhones(server);
    await phone.editor.logWear(lookId, PAST, 'a'.repeat(201));
    await phone.sync();
    expect(phone.problems).toMatchObject([{ message: expect.stringContaining('200') }]);
  });
});

test('a stylist gets neither plans nor wear notes', async () => {
  const { client, stylist } = await pair(server, 'in_progress');
  const { id: lookId } = await client.addLook();
  const phone = await phoneOf(server, client);
  await phone.editor.logWear(lookId, PAST, 'Job interview');
  for (const day of [SOON, LATER]) await phone.editor.addPlan(lookId, day);
  await phone.editor.removePlan(lookId, LATER);
  await phone.sync();
  const seen = async path => (await stylist.get(`${path}?ownerId=${client.id}`)).body;
  const wears = [{ wornOn: PAST, note: '' }];
  expect(await seen('/sync')).toMatchObject({ wears, plans: [], deletedPlanIds: [] });
  expect(await seen('/wears')).toMatchObject({ wears });
});

describe('a resting Look', () => {
  const resting = { archived: true, restsUntil: SOON };
  const back = { archived: false, restsUntil: null };

  test("comes back on the phone's own day, offline, and can be archived again", async () => {
    const { person, phone, other, lookId } = await clientWithPhones(server);
    await phone.edit(lookId, { restsUntil: SOON });
    await syncAll(phone, other);
    await whileOffline(phone, async () => {
      phone.today = SOON;
      await phone.replica.showToday();
      expect(phone.lookbook.looks).toMatchObject([back]);
      expect((await phone.restart()).look(lookId)).toMatchObject(back);
    });
    expect(other.look(lookId)).toMatchObject(resting);
    expect((await person.get('/looks')).body.looks).toEqual([]);
    expect((await person.get(`/looks?today=${SOON}`)).body.looks).toMatchObject([back]);

    await phone.edit(lookId, { archived: true });
    await phone.sync();
    expect(phone.look(lookId)).toMatchObject({ archived: true, restsUntil: null });
  });

  test.each([true, false])('loses its day when archived is set to %s', async archived => {
    const { person, lookId } = await clientWithPhones(server);
    await person.patch(`/looks/${lookId}`, resting);
    await person.patch(`/looks/${lookId}`, { archived });
    expect(await serverLook(person, lookId)).toMatchObject({ archived, restsUntil: null });
  });

  test('merged with others comes back with the first of them', async () => {
    const { person, phone, lookId } = await clientWithPhones(server);
    const twins = [await phone.addLook(resting), await phone.addLook({ archived: true })];
    await phone.edit(lookId, { restsUntil: LATER });
    await phone.merge(lookId, ...twins);
    await phone.sync();
    expect(await serverLook(person, lookId)).toMatchObject(resting);
  });
});
