import { LIMITS } from '@lookbook/core/limits';
import { describe, expect, test, vi } from 'vitest';
import { StorageError } from '#/device/storage/stored-format';
import { useServer } from '../../../server/test/support/use-server';
import {
  clientWithPhones,
  expectPhotoOnServer,
  serverLook,
  serverLooks,
  whileOffline,
} from './support/account';

const server = useServer();
const DAY = '2026-03-02';

describe('the app is killed', () => {
  test('at any disk operation from Save to confirmation: one Look, with its photo and wear', async () => {
    const { person, phone } = await clientWithPhones(server);
    let kills = 0;
    for (let survived = false; !survived;) {
      const draft = { ...phone.draft(), wornOn: DAY };
      let operations = 0;
      phone.killAt(() => operations++ === kills);
      const save = () => phone.editor.addLooks(person.id, [draft]);
      const saved = await save().then(
        () => true,
        () => false,
      );
      await phone.sync();
      survived = !phone.life.dead;
      phone.disk.onOperation = () => {};
      await phone.restart();
      // A Save that was not confirmed leaves the form's draft, which the user saves again.
      if (!saved) await save();
      await phone.sync();

      kills++;
      expect(phone.writes).toEqual([]);
      expect(await serverLooks(person)).toHaveLength(1 + kills);
      expect(phone.look(draft.id)).toMatchObject({ syncState: 'saved', wearCount: 1 });
      await expectPhotoOnServer(person, draft.id);
    }
    expect(kills).toBeGreaterThan(8);
    await vi.waitFor(() => expect(phone.disk.files('outbox')).toEqual([]), 30_000);
  });

  test('mid-upload: it resumes', async () => {
    const { person, phone } = await clientWithPhones(server);
    const held = phone.network.hold('POST /images');
    const lookId = await phone.addLook();
    await held;
    await phone.restart();
    await phone.sync();
    expect(await serverLooks(person)).toHaveLength(2);
    await expectPhotoOnServer(person, lookId);
  });

  test('after Save, before the form forgets its draft: saving again adds nothing', async () => {
    const { person, phone } = await clientWithPhones(server);
    const draft = phone.draft();
    await whileOffline(phone, async () => {
      await phone.editor.addLooks(person.id, [draft]);
      await phone.restart();
      await phone.editor.addLooks(person.id, [draft]);
    });
    expect(phone.writes).toHaveLength(1);
  });
});

test("the OS purges the picker's file: the upload still succeeds", async () => {
  const { person, phone } = await clientWithPhones(server);
  const lookId = await whileOffline(phone, () => phone.addLook());
  phone.disk.temporary.clear();
  await phone.restart();
  await phone.sync();
  await expectPhotoOnServer(person, lookId);
});

test('a photo that has gone from the outbox parks only its Look, until it is replaced', async () => {
  const { person, phone, lookId } = await clientWithPhones(server);
  await whileOffline(phone, async () => {
    await phone.addLook();
    await phone.editor.logWear(lookId, DAY);
  });
  await phone.space.photoFolders.outbox.clear();
  await phone.sync();
  expect(phone.problems).toEqual([{ kind: 'photoMissing' }]);
  expect((await serverLook(person, lookId)).wearCount).toBe(1);

  const parkedId = phone.writes[0].lookId;
  await phone.replaceCover(parkedId);
  await phone.sync();
  expect(phone.writes).toEqual([]);
  await expectPhotoOnServer(person, parkedId);
});

describe('device storage', () => {
  const failOn = (phone, names) => {
    phone.disk.onOperation = ({ name }) => {
      if (names.includes(name)) throw new Error('Disk failure');
    };
  };

  test('full: the edit fails visibly and is not shown, and what waited is still sent', async () => {
    const { person, phone, lookId } = await clientWithPhones(server);
    await whileOffline(phone, () => phone.edit(lookId, { favourite: true }));
    failOn(phone, ['setMany', 'keep']);
    await expect(phone.editor.logWear(lookId, DAY)).rejects.toThrow(StorageError);
    await expect(phone.addLook()).rejects.toThrow(StorageError);
    await phone.sync();
    expect(phone.state.failure).toBeInstanceOf(StorageError);
    expect(phone.look(lookId)).toMatchObject({ wearCount: 0, favourite: true });

    failOn(phone, []);
    await phone.sync();
    expect(phone.writes).toEqual([]);
    expect((await serverLook(person, lookId)).favourite).toBe(true);
  });

  test('unreadable: the app does not open, and the queue is not overwritten', async () => {
    const { person, phone } = await clientWithPhones(server);
    const lookId = await whileOffline(phone, () => phone.addLook());
    failOn(phone, ['getMany']);
    await expect(phone.restart()).rejects.toThrow(StorageError);
    failOn(phone, []);
    await phone.restart();
    await phone.sync();
    await expectPhotoOnServer(person, lookId);
  });

  test.each(['{"type":"addL', '{"type":"addLook","id":"a","position":1,"ownerId":"b"}'])(
    'the queue entry %s is reported and left, with its photo, and the rest go on',
    async damaged => {
      const { person, phone, lookId } = await clientWithPhones(server);
      await whileOffline(phone, async () => {
        await phone.addLook();
        await phone.editor.logWear(lookId, DAY);
      });
      const damagedId = phone.writes[0].id;
      phone.disk.store('queue').set(damagedId, damaged);
      await phone.restart();
      await phone.sync();
      expect(phone.state.unreadableWrites).toBe(1);
      expect(phone.disk.store('queue').get(damagedId)).toBe(damaged);
      expect(phone.disk.files('outbox')).toHaveLength(1);
      expect((await serverLook(person, lookId)).wearCount).toBe(1);
    },
  );

  test('a damaged saved copy is fetched again', async () => {
    const { person, phone, lookId } = await clientWithPhones(server);
    phone.disk.store(`copy.${person.id}`).set('looks.0', '[[');
    await phone.restart();
    await phone.sync();
    expect(phone.look(lookId).notes).toBe('Roll the sleeves');
  });

  test('data from a newer app is refused and left untouched', async () => {
    const { phone } = await clientWithPhones(server);
    await whileOffline(phone, () => phone.addLook());
    phone.disk.store('queue').set('format', '3');
    await expect(phone.restart()).rejects.toThrow(/newer version/);
    expect(phone.disk.store('queue').size).toBe(2);
  });

  test('no value passes 500 KB with the largest Looks that the limits allow', async () => {
    const { person, phone } = await clientWithPhones(server);
    // JSON writes a control character as six bytes, more than any other takes.
    const names = (count, length) =>
      Array.from({ length: count }, (_, index) => 'abcdefghijkl'[index].padEnd(length, '\u0001'));
    const largest = {
      notes: '\u0001'.repeat(LIMITS.notes),
      customTags: names(LIMITS.customTagsPerLook, LIMITS.customTagLength),
      pieces: names(LIMITS.piecesPerLook, LIMITS.pieceNameLength),
    };
    for (let added = 0; added < 60; added++) await person.addLook(largest);
    await phone.sync();
    await phone.restart();
    expect(phone.lookbook.looks).toHaveLength(61);
  });
});

test('started with no connection, the whole lookbook has its thumbnails and history', async () => {
  const { person, phone, lookId } = await clientWithPhones(server);
  for (let added = 0; added < 10; added++) await person.addLook();
  await person.logWear(lookId, DAY);
  await phone.sync();
  await vi.waitFor(() => expect(phone.disk.files('thumbnails')).toHaveLength(11), 30_000);

  phone.network.offline = true;
  await phone.restart();
  expect(phone.lookbook.status).toBe('ready');
  expect(phone.look(lookId).wears).toMatchObject([{ wornOn: DAY }]);
  const uris = phone.lookbook.looks.map(look => phone.replica.photos.uri(look.photo, 'thumb'));
  expect(await Promise.all(uris)).toEqual(Array(11).fill(expect.stringContaining('thumbnails')));
});
