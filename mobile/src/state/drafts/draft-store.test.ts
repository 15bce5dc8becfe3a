import { waitFor } from '@testing-library/react-native';
import { AccountSpace } from '#/device/storage/account-space';
import { openFolder } from '#/device/storage/folders';
import { openStorage } from '#/device/storage/key-value';
import { emptyView } from '#/sync/lookbook-view';
import released from '../../../test/fixtures/drafts-0.1.json';
import { phone } from '../../../test/native/phone';
import { drawPhoto, expectTemporaryFiles } from '../../../test/support/photos';
import { draftPhoto, withPicked } from './draft';
import { DraftStore } from './draft-store';
import { blankFields, contentOfFields } from './fields';
import { followLookbooks } from './follow-lookbooks';
import { fieldsOf, newLookDraft } from './look-draft';
import { preparePhotos } from './prepare-photos';

const space = new AccountSpace({ openStorage, openFolder }, 'http://home', 'me');
const { drafts: storage, draftPhotos: folder } = space;
const DRAFT = { kind: 'new', id: 'draft' };

async function startApp({ preparing = true } = {}) {
  const store = new DraftStore(space);
  if (preparing) preparePhotos(store);
  await store.stored;
  await store.stored;
  return store;
}

const lookbookWith = (ownerId, lookIds, status = 'ready') => ({
  [ownerId]: {
    ...emptyView(ownerId, status),
    lookById: new Map(lookIds.map(id => [id, { id, photos: [{ id }] }])),
  },
});

const typed = (kind, value, place = {}) => ({
  ...{ kind, id: 'look', ownerId: 'client', lookId: 'look', startedAt: 1, value, photos: [] },
  ...place,
});

const pickedPhoto = async () => ({
  uri: phone.disk.writeTemporary(await drawPhoto(), '.jpg'),
  name: 'look.jpg',
  size: { width: 600, height: 800 },
});

async function draftWith(photos, fields = {}) {
  const picked = await Promise.all(Array.from({ length: photos }, pickedPhoto));
  const about = { ...DRAFT, ownerId: 'owner' };
  const draft = newLookDraft(about, blankFields('selfie'), picked.map(draftPhoto));
  return { ...draft, value: { ...draft.value, fields: { ...draft.value.fields, ...fields } } };
}

async function settled(store) {
  await waitFor(() => expect(store.photos.some(photo => photo.picked)).toBe(false));
  await store.stored;
  return store.find(DRAFT);
}

/** Leaves on the device what a kill would, straight after the photos were picked. */
async function killWhilePreparing(draft) {
  const store = await startApp({ preparing: false });
  store.add(draft);
  await store.stored;
}

test('photos that were waiting at a kill are prepared at the next start', async () => {
  await killWhilePreparing(await draftWith(3));

  const { photos } = await settled(await startApp());
  expect((await folder.list()).sort()).toEqual(photos.map(photo => photo.file).sort());
  await expectTemporaryFiles(0);
});

test('if the OS has purged them by then, each is marked and the draft stays', async () => {
  await killWhilePreparing(await draftWith(2));
  phone.disk.purge();
  await settled(await startApp());

  const { photos } = await settled(await startApp());
  expect(photos).toMatchObject([{ problem: 'missing' }, { problem: 'missing' }]);
});

test('a draft that was queued just before a kill is not offered again', async () => {
  const store = await startApp();
  store.add(await draftWith(1));
  const { photos } = await settled(store);

  followLookbooks(store, lookbookWith('owner', [photos[0].id]));
  await store.stored;
  expect(store.drafts).toEqual([]);
  expect(await folder.list()).toEqual([]);
});

test('a replaced photo leaves the folder', async () => {
  const store = await startApp();
  store.add(await draftWith(1));
  const [first] = (await settled(store)).photos;
  const picked = await pickedPhoto();
  store.updatePhoto(first.id, withPicked(picked));

  const [second] = (await settled(store)).photos;
  expect(second.file).not.toBe(first.file);
  expect(await folder.list()).toEqual([second.file]);
});

test('discarding while photos are prepared leaves no file', async () => {
  const store = await startApp();
  store.add(await draftWith(3));
  await waitFor(() => expect(store.photos[0].picked?.next).not.toBe('keep'), { interval: 1 });
  store.discard(DRAFT);

  await waitFor(async () => expect(await folder.list()).toEqual([]));
  await expectTemporaryFiles(0);
});

test('nothing is written once the account has signed out', async () => {
  const store = await startApp();
  store.add(await draftWith(3));
  store.close();

  await expectTemporaryFiles(0);
  await store.stored;
  await waitFor(async () => expect(await folder.list()).toEqual([]));
  expect(await storage.getAllKeys()).toEqual([]);
});

test('on a full phone the draft stays in memory, and is stored once there is room', async () => {
  const store = await startApp();
  phone.disk.full = true;
  store.add(await draftWith(0, { notes: 'First' }));
  await store.stored;
  expect(store.state.getState().failure).toBeTruthy();

  phone.disk.full = false;
  store.update(DRAFT, () => ({ startedAt: 2 }));
  await store.stored;
  expect(store.state.getState().failure).toBeNull();
  expect((await startApp()).find(DRAFT).value.fields.notes).toBe('First');
});

test('a pasted book does not make the drafts unreadable', async () => {
  const store = await startApp();
  store.add(await draftWith(0, { notes: 'word '.repeat(1_000_000) }));
  await store.stored;

  expect((await startApp()).find(DRAFT).value.fields.notes).toMatch(/^word word/);
});

test('drafts from a newer version of the app are left untouched', async () => {
  const rows = { format: '99', 'draft.later': '{"shape":"unknown"}' };
  await storage.setMany(rows);
  const store = await startApp();
  store.add(await draftWith(0, { notes: 'In memory' }));
  await store.stored;

  expect(store.state.getState().failure).toBeTruthy();
  expect(await storage.getMany(await storage.getAllKeys())).toEqual(rows);
});

test('a damaged or misshapen row takes no other draft with it', async () => {
  const store = await startApp();
  store.add(typed('message', 'Which shoes?'));
  await store.stored;
  const misshapen = JSON.stringify({ ...typed('notes', { text: 7 }), photoIds: [] });
  await storage.setMany({ 'draft.quiz.me.quiz': '{"kind":', 'draft.notes.client.look': misshapen });

  expect((await startApp()).drafts).toEqual([typed('message', 'Which shoes?')]);
});

test('what is typed before the drafts have been read wins over what was stored', async () => {
  const earlier = await startApp();
  earlier.add(typed('message', 'Stored'));
  await earlier.stored;

  const store = new DraftStore(space);
  store.add(typed('message', 'Typed'));
  await store.stored;
  expect(store.drafts).toMatchObject([{ value: 'Typed' }]);
});

test('a deleted Look takes its drafts along, but one that is not fetched yet does not', async () => {
  const store = await startApp();
  store.add(typed('message', 'Which shoes?'));
  store.add(typed('notes', { text: 'New', base: 'Old' }));
  for (const lookbooks of [
    lookbookWith('client', []),
    lookbookWith('client', ['look']),
    lookbookWith('client', [], 'loading'),
  ]) {
    followLookbooks(store, lookbooks);
    expect(store.drafts).toHaveLength(2);
  }

  followLookbooks(store, lookbookWith('client', []));
  await store.stored;
  expect((await startApp()).drafts).toEqual([]);
});

test("a merged Look's drafts go to the survivor, once the merge can no longer be undone", async () => {
  const store = await startApp();
  store.add(typed('notes', { text: 'Old, and new', base: 'Old' }));
  store.add(typed('message', 'Which shoes?'));
  store.add(typed('message', 'Hello', { id: 'kept', lookId: 'kept' }));
  followLookbooks(store, lookbookWith('client', ['look', 'kept']));
  followLookbooks(store, lookbookWith('client', ['look', 'kept']));

  const kept = { id: 'kept', notes: 'Its own\n\nOld', photos: [{ id: 'kept' }, { id: 'look' }] };
  const { client } = lookbookWith('client', []);
  const merged = { client: { ...client, looks: [kept], lookById: new Map([['kept', kept]]) } };
  followLookbooks(store, merged, [{ type: 'mergeLooks', lookIds: ['kept', 'look'] }]);
  expect(store.drafts.map(({ id }) => id)).toEqual(['kept', 'look', 'look']);

  followLookbooks(store, merged);
  await store.stored;
  const { drafts } = await startApp();
  expect(Object.fromEntries(drafts.map(one => [`${one.kind} ${one.id}`, one.value]))).toEqual({
    'notes kept': { text: 'Its own\n\nOld, and new', base: kept.notes },
    'message kept': 'Hello\nWhich shoes?',
  });
});

test.each([
  ['open', store => followLookbooks(store, lookbookWith('client', [], 'ended'))],
  ['closed', () => space.clearEditDraftsOf('client')],
])("when access ends, only the stylist's own work stays in an app that is %s", async (_, end) => {
  const store = await startApp();
  store.add({ ...(await draftWith(0, { notes: 'My own idea' })), ownerId: 'client' });
  store.add(typed('message', 'About your coat'));
  store.add(typed('notes', { text: 'New', base: 'Theirs' }));
  store.add(typed('message', 'To another client', { id: 'x', ownerId: 'other' }));
  await store.stored;
  expect(await space.looksBeingEdited('client')).toEqual(['look']);

  await end(store);
  await store.stored;
  expect((await startApp()).drafts.map(({ id }) => id)).toEqual(['draft', 'x']);
});

test('drafts and forms that version 0.1 stored open whole, also after an expired sign-in', async () => {
  await storage.setMany(released.drafts);
  await space.preferences.setMany(released.preferences);
  const { uri } = await pickedPhoto();
  for (const place of ['draftPhotos', 'messagePhotos']) {
    for (const file of released[place]) await space[place].keep(file, uri);
  }
  await space.clearCopies();
  await startApp();

  const store = await startApp();
  const of = kind => store.drafts.find(draft => draft.kind === kind);
  const looksOf = ({ value, photos }) => photos.map(one => contentOfFields(fieldsOf(value, one)));
  expect(looksOf(of('new'))).toMatchObject([
    { occasionTags: ['work'], pieces: ['tan be'], notes: 'With the tan belt' },
  ]);
  expect(of('new').value.fields.wornOn).toBe('2027-01-10');
  expect(looksOf(of('import'))).toMatchObject(
    [[], ['rainy'], []].map(weatherTags => ({ occasionTags: ['travel'], weatherTags })),
  );
  expect(of('edit').value).toMatchObject({
    start: { notes: 'Plain' },
    fields: { notes: 'Half a thought' },
  });
  expect(of('message')).toMatchObject({ value: 'Which shoes?', lookId: of('edit').lookId });
  expect(of('quiz').value).toEqual({ step: 1, answers: { fit: ['oversized'] } });
  expect(of('profile').value).toEqual({ bio: 'Quiet clothes.', specialties: '' });

  const files = [...released.draftPhotos, ...released.messagePhotos].sort();
  expect(store.photos.flatMap(photo => photo.file ?? []).sort()).toEqual(files);
  expect((await folder.list()).sort()).toEqual(files);
  expect([await space.preferences.getAllKeys(), await space.messagePhotos.list()]).toEqual([
    [],
    [],
  ]);

  followLookbooks(store, lookbookWith('client', [of('message').lookId]));
  expect(of('message').ownerId).toBe('client');
});
