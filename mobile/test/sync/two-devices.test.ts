import { describe, expect, test, vi } from 'vitest';
import { useServer } from '../../../server/test/support/use-server';
import { clientWithPhones, serverLook, serverWears, whileOffline } from './support/account';

const server = useServer();
const DAY = '2026-03-02';

async function elsewhere(other, work) {
  await work();
  await other.sync();
}

describe('two devices log the same Look and day', () => {
  test('there is one entry, without an error, and either can remove it', async () => {
    const { person, phone, other, lookId } = await clientWithPhones(server);
    await whileOffline(phone, () => phone.editor.logWear(lookId, DAY));
    await elsewhere(other, () => other.editor.logWear(lookId, DAY));
    await phone.sync();
    expect(phone.writes).toEqual([]);
    expect(phone.look(lookId).wears).toEqual(await serverWears(person));
    expect(phone.look(lookId).wearCount).toBe(1);

    await phone.editor.removeWear(lookId, DAY);
    await phone.sync();
    expect(await serverWears(person)).toEqual([]);
  });

  test.each(['undoWear', 'removeWear'])(
    "a mis-tap and %s offline leave the other's wear",
    async takeBack => {
      const { person, phone, other, lookId } = await clientWithPhones(server);
      await whileOffline(phone, async () => {
        await phone.editor.logWear(lookId, DAY);
        await phone.editor[takeBack](lookId, DAY);
      });
      await elsewhere(other, () => other.editor.logWear(lookId, DAY));
      await phone.sync();
      expect(await serverWears(person)).toMatchObject([{ wornOn: DAY }]);
      expect(phone.look(lookId).wearCount).toBe(1);
    },
  );

  test('the day stays until both have undone it, whichever came first', async () => {
    const { person, phone, other, lookId } = await clientWithPhones(server);
    await whileOffline(phone, () => phone.editor.logWear(lookId, DAY));
    await elsewhere(other, () => other.editor.logWear(lookId, DAY));
    await phone.sync();
    await elsewhere(other, () => other.editor.undoWear(lookId, DAY));
    expect(await serverWears(person)).toMatchObject([{ wornOn: DAY }]);
    await elsewhere(phone, () => phone.editor.undoWear(lookId, DAY));
    expect(await serverWears(person)).toEqual([]);
  });
});

test('one device edits notes, the other tags and favourite: both survive', async () => {
  const { phone, other, lookId } = await clientWithPhones(server);
  await whileOffline(phone, () =>
    phone.edit(lookId, { ...phone.look(lookId), notes: 'Add a belt' }),
  );
  await elsewhere(other, () => other.edit(lookId, { moodTags: ['cosy'], favourite: true }));
  await phone.sync();
  await other.sync();
  for (const device of [phone, other]) {
    expect(device.look(lookId)).toMatchObject({
      notes: 'Add a belt',
      moodTags: ['cosy'],
      favourite: true,
    });
  }
});

describe('both devices edit the notes', () => {
  async function clash() {
    const account = await clientWithPhones(server);
    const { phone, other, lookId } = account;
    await whileOffline(phone, async () => {
      await phone.edit(lookId, { notes: 'Mine, first try', favourite: true });
      await phone.edit(lookId, { notes: 'Mine' });
    });
    await elsewhere(other, () => other.edit(lookId, { notes: 'Theirs' }));
    await phone.sync();
    return account;
  }

  test('the later one has both texts, once, and the rest of its edit goes through', async () => {
    const { person, phone, lookId } = await clash();
    expect(phone.writes).toMatchObject([
      { changes: { notes: 'Mine' }, problem: { kind: 'notesChanged', theirNotes: 'Theirs' } },
    ]);
    expect(await serverLook(person, lookId)).toMatchObject({ notes: 'Theirs', favourite: true });
  });

  test.each(['Mine', 'Theirs'])('choosing "%s" settles it', async chosen => {
    const { person, phone, lookId } = await clash();
    await phone.editor.chooseNotes(phone.writes[0].id, chosen);
    await phone.sync();
    expect(phone.writes).toEqual([]);
    expect(phone.look(lookId).notes).toBe(chosen);
    expect((await serverLook(person, lookId)).notes).toBe(chosen);
  });

  test('a change that arrives while the user types is not overwritten unasked', async () => {
    const { person, phone, other, lookId } = await clientWithPhones(server);
    const baseNotes = phone.look(lookId).notes;
    await elsewhere(other, () => other.edit(lookId, { notes: 'Theirs' }));
    await phone.sync();
    await phone.editor.editLooks(person.id, [{ lookId, changes: { notes: 'Mine' }, baseNotes }]);
    await phone.sync();
    expect(phone.problems).toEqual([{ kind: 'notesChanged', theirNotes: 'Theirs' }]);
  });
});

test('a Look is deleted elsewhere while edits wait: the delete wins, and the user is told', async () => {
  const { person, phone, other, lookId } = await clientWithPhones(server);
  await vi.waitFor(() => expect(phone.disk.files()).toHaveLength(1), 30_000);
  await whileOffline(phone, () => phone.edit(lookId, { notes: 'Add a belt' }));
  await elsewhere(other, () => other.deleteLook(lookId));
  await phone.sync();

  expect(phone.look(lookId)).toBeUndefined();
  expect(await serverLook(person, lookId)).toBeUndefined();
  expect(phone.writes).toMatchObject([
    { changes: { notes: 'Add a belt' }, problem: { kind: 'lookDeleted' } },
  ]);
  const [write] = phone.writes;
  expect(write.subject.names).toEqual(['work']);
  expect(await phone.replica.photos.savedUri({ ...write, ...write.subject })).not.toBeNull();
  await phone.editor.discard(write);
  expect(phone.disk.files()).toEqual([]);
});

test('a piece renamed offline looks the same before and after it is sent', async () => {
  const { phone, other, lookId } = await clientWithPhones(server);
  await whileOffline(phone, async () => {
    await phone.edit(lookId, { pieces: ['Black blazer', 'blazer', '..'] });
    await phone.editor.editPiece('blazer', { priceCents: 12_000, currency: 'EUR' });
    await phone.editor.editPiece('BLAZER', { name: 'Black Blazer' });
    await phone.editor.editPiece('..', { name: '50%/50%' });
  });
  const shown = device => [device.look(lookId).pieces, [...device.lookbook.prices.values()]];
  const expected = [
    ['Black Blazer', '50%/50%'],
    [{ name: 'Black Blazer', priceCents: 12_000, currency: 'EUR' }],
  ];
  expect(shown(phone)).toEqual(expected);
  await phone.sync();
  await other.sync();
  expect(phone.writes).toEqual([]);
  expect([shown(phone), shown(other)]).toEqual([expected, expected]);
});

test.each([-5, 5])(
  "a clock that is %i years wrong does not affect sync or a batch's order",
  async years => {
    const { person, phone, other, lookId } = await clientWithPhones(server);
    phone.disk.clockOffsetMs = years * 365 * 86_400_000;
    await elsewhere(other, () => other.edit(lookId, { moodTags: ['cosy'] }));
    const drafts = [phone.draft(), phone.draft(), phone.draft()];
    await phone.editor.addLooks(person.id, drafts);
    await phone.edit(lookId, { moodTags: ['playful'] });
    await phone.sync();
    await other.sync();

    const ids = device => device.lookbook.looks.map(look => look.id);
    expect(ids(other)).toEqual(ids(phone));
    expect(ids(other).filter(id => id !== lookId)).toEqual(drafts.map(draft => draft.id));
    expect(other.look(lookId).moodTags).toEqual(['cosy', 'playful']);
  },
);
