import { describe, expect, test } from 'vitest';
import { copyLook } from '../../../server/test/support/bulk';
import { useServer } from '../../../server/test/support/use-server';
import { clientWithPhones, serverLook, serverLooks, whileOffline } from './support/account';

const server = useServer();
const DAY = '2026-03-02';
const EUR = priceCents => ({ priceCents, currency: 'EUR' });

/** Both act offline from the same start, and `first` reaches the server first. */
async function apart(start, first, second) {
  const account = await clientWithPhones(server);
  const { phone, other, lookId } = account;
  await start(phone, lookId);
  await phone.sync();
  await other.sync();
  await whileOffline(other, async () => {
    await second(other, lookId);
    await first(phone, lookId);
    await phone.sync();
  });
  await other.sync();
  await phone.sync();
  expect(other.lookbook.looks.map(look => look.photos)).toEqual(
    phone.lookbook.looks.map(look => look.photos),
  );
  return { ...account, look: phone.look(lookId) };
}

const nothing = () => {};
const edit = changes => (phone, lookId) => phone.edit(lookId, changes);
const fingerprints = look => look.photos.map(photo => photo.fingerprint);

describe('tags and pieces', () => {
  test('what each device adds stands', async () => {
    const { look, other } = await apart(
      nothing,
      edit({ customTags: ['Paris'], occasionTags: ['work', 'event'], pieces: ['scarf'] }),
      edit({ customTags: ['Rome'], occasionTags: ['work', 'travel'], pieces: ['belt'] }),
    );
    expect(look).toMatchObject({
      customTags: ['Paris', 'Rome'],
      occasionTags: ['work', 'event', 'travel'],
      pieces: ['scarf', 'belt'],
    });
    expect(other.writes).toEqual([]);
  });

  test('a form that was open meanwhile removes nothing that it did not show', async () => {
    const { person, phone, other, lookId } = await clientWithPhones(server);
    const from = phone.look(lookId);
    await other.edit(lookId, { customTags: ['Rome'], notes: 'Theirs' });
    await other.sync();
    await phone.sync();
    await phone.editor.editLooks(person.id, [
      { lookId, from, changes: { ...from, customTags: ['Paris'] } },
    ]);
    await phone.sync();
    expect(await serverLook(person, lookId)).toMatchObject({
      customTags: ['Rome', 'Paris'],
      notes: 'Theirs',
    });
  });

  test('when two removals would leave no tag, only the second tag waits', async () => {
    const { look, other } = await apart(
      edit({ weatherTags: ['cool'] }),
      edit({ occasionTags: [] }),
      (phone, lookId) => {
        const { photoUri } = phone.draft();
        const changes = { weatherTags: [], pieces: ['belt'], kind: 'selfie' };
        return phone.editor.editLooks(phone.user.id, [
          { lookId, changes, photoUri, fingerprint: 'new' },
        ]);
      },
    );
    expect(look).toMatchObject({ weatherTags: ['cool'], pieces: ['belt'], kind: 'selfie' });
    expect(fingerprints(look)).toEqual(['new']);
    expect(other.writes).toMatchObject([
      {
        changes: { remove: { weatherTags: ['cool'] } },
        problem: { message: 'A Look needs at least one tag.' },
      },
    ]);
  });

  test('past a limit, only the names that do not fit wait', async () => {
    const { look, other } = await apart(
      nothing,
      edit({ customTags: [...'abcdefghi'] }),
      edit({ customTags: ['x', 'y'], moodTags: ['cosy'] }),
    );
    expect([look.customTags.at(-1), look.moodTags]).toEqual(['x', ['cosy']]);
    expect(other.writes.map(write => write.changes.add)).toEqual([{ customTags: ['y'] }]);
  });
});

describe('a piece is renamed', () => {
  const priceAndRename = async phone => {
    await phone.editor.editPiece('blazer', EUR(200));
    await phone.editor.editPiece('blazer', { name: 'navy blazer' });
  };

  test('a late edit leaves one piece, with its price', async () => {
    const { look, phone } = await apart(
      edit({ pieces: ['blazer'] }),
      priceAndRename,
      async (other, lookId) => {
        await other.edit(lookId, { pieces: ['blazer', 'belt'] });
        await other.addLook({ pieces: ['Blazer'] });
      },
    );
    expect(look.pieces).toEqual(['navy blazer', 'belt']);
    expect(phone.lookbook.looks.at(-1).pieces).toEqual(['navy blazer']);
    expect([...phone.lookbook.prices.values()]).toEqual([{ name: 'navy blazer', ...EUR(200) }]);
  });

  test('a late price and a late removal follow it', async () => {
    const { look, phone } = await apart(
      edit({ pieces: ['blazer'] }),
      priceAndRename,
      async (other, lookId) => {
        await other.editor.editPiece('blazer', EUR(300));
        await other.edit(lookId, { pieces: [] });
      },
    );
    expect(look.pieces).toEqual([]);
    expect([...phone.lookbook.prices.values()]).toEqual([{ name: 'navy blazer', ...EUR(300) }]);
  });

  test('whoever knows of the rename can use the old name for another piece', async () => {
    const again = async (phone, lookId) => {
      await priceAndRename(phone);
      await phone.edit(lookId, { add: { pieces: ['blazer'] } });
      await phone.editor.editPiece('blazer', EUR(50));
    };
    const { look, phone } = await apart(edit({ pieces: ['blazer'] }), nothing, again);
    expect(look.pieces).toEqual(['navy blazer', 'blazer']);
    expect(
      ['navy blazer', 'blazer'].map(name => phone.lookbook.prices.get(name).priceCents),
    ).toEqual([200, 50]);
  });

  test('to the name of a piece that no Look has any more, it keeps its own price', async () => {
    const start = async (phone, lookId) => {
      await phone.edit(lookId, { pieces: ['coat', 'jacket'] });
      await phone.editor.editPiece('coat', EUR(200));
      await phone.editor.editPiece('jacket', EUR(15));
      await phone.edit(lookId, { pieces: ['coat'] });
    };
    const { phone } = await apart(start, nothing, other =>
      other.editor.editPiece('coat', { name: 'jacket' }),
    );
    expect([...phone.lookbook.prices.values()]).toEqual([{ name: 'jacket', ...EUR(200) }]);
  });
});

describe('photos', () => {
  const replace = fingerprint => (phone, lookId) => phone.replaceCover(lookId, { fingerprint });

  test('when both replace the cover, both are kept', async () => {
    const { look, person } = await apart(nothing, replace('first'), replace('second'));
    expect(fingerprints(look)).toEqual(['second', 'first']);
    for (const { photo } of look.photos) {
      expect((await person.get(`/images/${photo.imageKey}`)).status).toBe(200);
    }
  });

  test('deleting a Look that has gained a photo asks first', async () => {
    const { look, other, person } = await apart(nothing, replace('unseen'), (phone, id) =>
      phone.deleteLook(id),
    );
    expect(fingerprints(look)).toEqual(['unseen']);
    expect(other.problems).toEqual([{ kind: 'newPhotos' }]);
    await other.editor.retry([other.writes[0].id]);
    await other.sync();
    expect(await serverLooks(person)).toEqual([]);
  });

  test('deleting a Look whose replaced photo has not been sent asks nothing', async () => {
    const { person, phone, lookId } = await clientWithPhones(server);
    await whileOffline(phone, async () => {
      await phone.replaceCover(lookId);
      await phone.deleteLook(lookId);
    });
    await phone.sync();
    expect([phone.writes, await serverLooks(person)]).toEqual([[], []]);
  });

  test.each([
    ['answerLost', [{ kind: 'newPhotos' }], [true]],
    ['dropped', [], []],
  ])(
    'a deletion that asks first keeps the edits of a new Look (%s)',
    async (fault, asked, kept) => {
      const { person, phone, other } = await clientWithPhones(server);
      const lookId = await whileOffline(phone, () => phone.addLook());
      phone.network.once('POST /looks', () => ((phone.network.offline = true), fault));
      await phone.sync();
      await phone.edit(lookId, { favourite: true });
      await phone.deleteLook(lookId);
      await other.sync();
      if (other.look(lookId)) await other.addPhoto(lookId);
      await other.sync();

      phone.network.offline = false;
      await phone.sync();
      expect(phone.problems).toEqual(asked);
      const left = (await serverLooks(person)).filter(look => look.id === lookId);
      expect(left.map(look => look.favourite)).toEqual(kept);
    },
  );

  test("one split off offline looks the same once sent, and takes its day's wear", async () => {
    const { phone, lookId } = await clientWithPhones(server);
    const shown = () =>
      phone.lookbook.looks.map(look => [look.id, fingerprints(look), look.lastWornAt]);
    const splitId = await whileOffline(phone, async () => {
      await phone.addPhoto(lookId, { takenOn: DAY, wornOn: DAY, fingerprint: 'other' });
      await phone.editor.chooseCover(phone.user.id, lookId, phone.look(lookId).photos[1].id);
      return phone.editor.splitPhoto(lookId, phone.look(lookId).photos[0].id);
    });
    const expected = [
      [lookId, [null], null],
      [splitId, ['other'], DAY],
    ];
    expect(shown()).toEqual(expected);
    await phone.sync();
    expect([phone.writes, shown()]).toEqual([[], expected]);
  });
});

test('a photo that was split off and deleted leaves a device that missed the split', async () => {
  const { phone, other, lookId } = await clientWithPhones(server);
  await phone.addPhoto(lookId, { fingerprint: 'second' });
  await phone.sync();
  await other.sync();
  const splitId = await phone.editor.splitPhoto(lookId, phone.look(lookId).photos[1].id);
  await phone.sync();
  await phone.deleteLook(splitId);
  await phone.sync();
  await other.sync();
  expect(fingerprints(other.look(lookId))).toEqual([null]);
});

test('deleting an unsent Look spares a photo that was split off it', async () => {
  const { phone } = await clientWithPhones(server);
  const splitId = await whileOffline(phone, async () => {
    const lookId = await phone.addLook();
    await phone.addPhoto(lookId, { fingerprint: 'kept' });
    const id = await phone.editor.splitPhoto(lookId, phone.look(lookId).photos[1].id);
    await phone.deleteLook(lookId);
    return id;
  });
  await phone.sync();
  expect([phone.writes, phone.lookbook.looks.length]).toEqual([[], 2]);
  expect(fingerprints(phone.look(splitId))).toEqual(['kept']);
});

describe('merging', () => {
  const twin = async phone => {
    const id = await phone.addLook({
      moodTags: ['cosy'],
      pieces: ['belt'],
      notes: 'Tuck it',
      favourite: true,
    });
    await phone.editor.logWear(id, DAY);
  };
  const ids = phone => phone.lookbook.looks.map(look => look.id);

  test('late writes to the merged Look follow it, and its deletion takes nothing', async () => {
    const { look, phone } = await apart(
      twin,
      device => device.merge(...ids(device)),
      async device => {
        const [, twinId] = ids(device);
        await device.editor.logWear(twinId, '2026-03-05');
        await device.edit(twinId, { customTags: ['Rome'] });
        await device.deleteLook(twinId);
      },
    );
    expect(ids(phone)).toEqual([look.id]);
    expect(look).toMatchObject({
      moodTags: ['cosy'],
      customTags: ['Rome'],
      pieces: ['belt'],
      notes: 'Roll the sleeves\n\nTuck it',
      favourite: true,
      wearCount: 2,
    });
    expect(look.photos).toHaveLength(2);
  });

  test('it shows at once, and Undo leaves no trace', async () => {
    const { person, phone } = await clientWithPhones(server);
    await twin(phone);
    await phone.sync();
    const before = phone.lookbook.looks;
    const merge = await phone.editor.mergeLooks([{ lookIds: ids(phone) }]);
    await phone.sync();
    expect(phone.lookbook.looks).toMatchObject([{ wearCount: 1, pieces: ['belt'] }]);
    expect(await merge.undo()).toBe(true);
    await phone.sync();
    expect(phone.lookbook.looks).toEqual(before);
    expect(await serverLooks(person)).toHaveLength(2);
  });
});

test('many edits or deletions take a call a hundred, and one refusal parks only itself', async () => {
  const { person, phone, lookId } = await clientWithPhones(server);
  await copyLook(server, await serverLook(person, lookId), 249);
  await phone.sync();
  phone.disk.clock = () => 0;
  const ids = phone.lookbook.looks.map(look => look.id);
  phone.network.calls = [];
  await phone.editor.editLooks(
    person.id,
    ids.map(id => ({ lookId: id, changes: { moodTags: ['cosy'] } })),
  );
  await phone.sync();
  expect(phone.network.calls.filter(call => call !== 'GET /sync')).toEqual(
    Array(3).fill('POST /looks/batch'),
  );
  expect(phone.network.calls.length).toBeLessThanOrEqual(6);

  await whileOffline(phone, () => phone.editor.deleteLooks(person.id, ids));
  await person.post(`/looks/${ids[120]}/photos`, {
    id: crypto.randomUUID(),
    imageKey: await person.newImageKey(),
  });
  await phone.sync();
  expect(phone.problems).toEqual([{ kind: 'newPhotos' }]);
  expect(await serverLooks(person)).toMatchObject([{ id: ids[120], moodTags: ['cosy'] }]);
});
