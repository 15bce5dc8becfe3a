import { waitFor } from '@testing-library/react-native';
import { openFolder } from '#/device/storage/folders';
import { openStorage } from '#/device/storage/key-value';
import { phone } from '../../../test/native/phone';
import { drawPhoto, expectTemporaryFiles } from '../../../test/support/photos';
import { draftLook, newDraft } from './draft';
import { DraftStore } from './draft-store';
import { blankFields } from './fields';

const storage = openStorage('drafts');
const folder = openFolder('drafts');

async function startApp(wasSaved = () => false) {
  const store = new DraftStore(storage, folder, wasSaved);
  await store.stored;
  await store.stored;
  return store;
}

const pickedPhoto = async () => ({
  uri: phone.disk.writeTemporary(await drawPhoto(), '.jpg'),
  name: 'look.jpg',
  size: { width: 600, height: 800 },
});

async function draftWith(photos, fields = {}) {
  const picked = await Promise.all(Array.from({ length: photos }, pickedPhoto));
  const about = { id: 'draft', type: 'import', ownerId: 'owner' };
  const draft = newDraft(about, blankFields('selfie'), picked.map(draftLook));
  return { ...draft, fields: { ...draft.fields, ...fields } };
}

async function settled(store) {
  await waitFor(() => expect(store.find('draft')?.looks.some(look => look.picked)).toBeFalsy());
  await store.stored;
  return store.find('draft');
}

/** Leaves on the device what a kill would, straight after the photos were picked. */
async function killWhilePreparing(draft) {
  const store = await startApp();
  jest.spyOn(store, 'prepareAll').mockImplementation();
  store.add(draft);
  await store.stored;
}

test('photos that were waiting at a kill are prepared at the next start', async () => {
  await killWhilePreparing(await draftWith(3));

  const { looks } = await settled(await startApp());
  expect((await folder.list()).sort()).toEqual(looks.map(look => look.file).sort());
  await expectTemporaryFiles(0);
});

test('if the OS has purged them by then, each is marked and the draft stays', async () => {
  await killWhilePreparing(await draftWith(2));
  phone.disk.purge();
  await settled(await startApp());

  const { looks } = await settled(await startApp());
  expect(looks).toMatchObject([{ problem: 'missing' }, { problem: 'missing' }]);
});

test('a draft that was queued just before a kill is not offered again', async () => {
  const store = await startApp();
  store.add(await draftWith(1));
  await settled(store);

  expect((await startApp(() => true)).find('draft')).toBeUndefined();
  expect(await folder.list()).toEqual([]);
});

test('a replaced photo leaves the folder', async () => {
  const store = await startApp();
  store.add(await draftWith(1));
  const [first] = (await settled(store)).looks;
  const picked = await pickedPhoto();
  store.updateLook(first.id, () => ({ picked }));

  const [second] = (await settled(store)).looks;
  expect(second.file).not.toBe(first.file);
  expect(await folder.list()).toEqual([second.file]);
});

test('discarding while photos are prepared leaves no file', async () => {
  const store = await startApp();
  store.add(await draftWith(3));
  store.discard('draft');

  await waitFor(() => expect(store.preparing).toBe(false));
  await store.stored;
  expect(await folder.list()).toEqual([]);
  await expectTemporaryFiles(0);
});

test('nothing is written once the account has signed out', async () => {
  const store = await startApp();
  store.add(await draftWith(3));
  store.close();

  await waitFor(() => expect(store.preparing).toBe(false));
  await store.stored;
  expect([await folder.list(), await storage.getAllKeys()]).toEqual([[], []]);
  await expectTemporaryFiles(0);
});

test('on a full phone the draft stays in memory, and is stored once there is room', async () => {
  const store = await startApp();
  phone.disk.full = true;
  store.add(await draftWith(0, { notes: 'First' }));
  await store.stored;
  expect(store.state.getState().failure).toBeTruthy();

  phone.disk.full = false;
  store.update('draft', ({ fields }) => ({ fields: { ...fields, kind: 'flatlay' } }));
  await store.stored;
  expect(store.state.getState().failure).toBeNull();
  expect((await startApp()).find('draft').fields.notes).toBe('First');
});

test('a pasted book does not make the drafts unreadable', async () => {
  const store = await startApp();
  store.add(await draftWith(0, { notes: 'word '.repeat(1_000_000) }));
  await store.stored;

  expect((await startApp()).find('draft').fields.notes).toMatch(/^word word/);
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
