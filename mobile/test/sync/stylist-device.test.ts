import { DAY_MS } from '@lookbook/core/dates';
import { expect, test, vi } from 'vitest';
import { draftKey } from '#/device/storage/account-space';
import { succeeded } from '../../../server/test/support/caller';
import { pair } from '../../../server/test/support/services';
import { useServer } from '../../../server/test/support/use-server';
import { phoneOf, whileOffline } from './support/account';

const server = useServer();

async function workspaceOnPhone(status) {
  const { client, stylist, service } = await pair(server, status);
  await client.addLook({ notes: 'Private notes' });
  const phone = await phoneOf(server, stylist);
  await phone.replica.openClient(client.id);
  await phone.sync();
  await vi.waitFor(() => expect(phone.disk.files('thumbnails')).not.toEqual([]), 30_000);
  expect(phone.disk.dump()).toContain('Private notes');
  return { client, stylist, service, phone };
}

async function startOfflineAfter(phone, days) {
  phone.network.offline = true;
  phone.disk.clockOffsetMs = days * DAY_MS;
  await phone.restart();
}

test("a client's records and photos leave on the first 404", async () => {
  const { client, phone } = await workspaceOnPhone('accepted');
  succeeded(await client.delete('/me'));
  await phone.sync();
  expect(phone.state.lookbooks[client.id]).toMatchObject({ status: 'ended', looks: [] });
  expect(phone.disk.dump()).not.toMatch(new RegExp(`Private notes|${client.id}`));
});

test("the stylist's unsent edit and new Look stay when the client leaves, without the old notes", async () => {
  const { client, stylist, phone } = await workspaceOnPhone('in_progress');
  const sent = await stylist.addLook({ ownerId: client.id, notes: 'Private advice' });
  await phone.sync();
  const edit = { lookId: sent.id, changes: { notes: 'Changed' }, baseNotes: sent.notes };
  const lookId = await whileOffline(phone, async () => {
    await phone.replica.editor.editLooks(client.id, [edit]);
    const added = await phone.addLook({ notes: 'Belt it' }, client.id);
    succeeded(await client.delete('/me'));
    return added;
  });
  await phone.sync();
  expect(phone.writes).toMatchObject([
    { type: 'editLook', changes: { notes: 'Changed' }, problem: { kind: 'clientGone' } },
    { type: 'addLook', lookId, problem: { kind: 'refused' } },
  ]);
  expect(phone.disk.dump()).not.toContain('Private');
});

test('an edit outlasts 30 days offline, and Retry overwrites no notes unasked', async () => {
  const { client, stylist, phone } = await workspaceOnPhone('in_progress');
  const sent = await stylist.addLook({ ownerId: client.id, notes: 'Private advice' });
  await phone.sync();
  const { editor } = phone.replica;
  phone.network.offline = true;
  await editor.editLooks(client.id, [
    { lookId: sent.id, changes: { moodTags: ['cosy'], notes: 'Changed' } },
  ]);
  await startOfflineAfter(phone, 30);
  expect(phone.writes.map(write => write.problem.kind)).toEqual(['clientGone', 'clientGone']);
  expect(phone.disk.dump()).not.toContain('Private');

  phone.network.offline = false;
  await phone.replica.editor.retry(phone.writes.map(write => write.id));
  await phone.sync();
  expect(phone.writes).toMatchObject([{ problem: { theirNotes: 'Private advice' } }]);
  await phone.replica.editor.chooseNotes(phone.writes[0].id, 'Changed');
  await phone.sync();
  const { looks } = succeeded(await client.get('/looks'));
  expect(looks.find(look => look.id === sent.id)).toMatchObject({
    moodTags: ['cosy'],
    notes: 'Changed',
  });
});

test('offline, they stay for 30 days after the last sync and no longer', async () => {
  const { client, phone } = await workspaceOnPhone('accepted');
  await startOfflineAfter(phone, 29);
  expect(phone.disk.dump()).toContain('Private notes');
  await startOfflineAfter(phone, 30);
  expect(phone.disk.dump()).not.toMatch(new RegExp(`Private notes|${client.id}`));
});

test('offline, they leave at the known deadline when that is sooner', async () => {
  const { phone } = await workspaceOnPhone('closed');
  phone.disk.clockOffsetMs = 20 * DAY_MS;
  await phone.sync();
  await startOfflineAfter(phone, 31);
  expect(phone.disk.dump()).not.toContain('Private notes');
});

test('a Look whose answer was lost is not reported as refused once the service has ended', async () => {
  const { client, service, phone } = await workspaceOnPhone('in_progress');
  const lookId = await whileOffline(phone, () => phone.addLook({ notes: 'Belt it' }, client.id));
  phone.network.once('POST /looks', 'answerLost');
  await phone.sync();
  succeeded(await client.post(`/services/${service.id}/close`));
  await phone.sync();
  expect(phone.writes).toEqual([]);
  expect(phone.state.lookbooks[client.id].lookById.get(lookId).syncState).toBe('saved');
});

test("of a saved board that was never sent, only the stylist's notes outlast the access", async () => {
  const { client, phone } = await workspaceOnPhone('in_progress');
  const board = { ...phone.draft({ notes: 'Belt it', pieces: ['Her red coat'] }), fromBoard: true };
  await whileOffline(phone, () => phone.editor.addLooks(client.id, [board]));
  await startOfflineAfter(phone, 30);
  expect(phone.writes).toMatchObject([
    { changes: { notes: 'Belt it' }, problem: { kind: 'boardErased' } },
  ]);
  expect(phone.disk.files('outbox')).toEqual([]);
  expect(phone.disk.dump()).not.toContain('red coat');
});

test("an unsent crop of a photo in the client's lookbook leaves with it, and a new photo stays", async () => {
  const { client, phone } = await workspaceOnPhone('in_progress');
  const [cropped, retaken] = [phone.draft({ notes: 'Belt it' }), phone.draft({ notes: 'Cuff it' })];
  await phone.editor.addLooks(client.id, [cropped, retaken]);
  await phone.sync();
  const replace = (lookId, isCut?) => {
    const [{ id: replaces }] = phone.state.lookbooks[client.id].lookById.get(lookId).photos;
    const { photoUri } = phone.draft();
    return phone.editor.addPhoto(client.id, lookId, { photoUri, replaces, isCut });
  };
  await whileOffline(phone, async () => {
    await replace(cropped.id, true);
    await replace(cropped.id, true);
    await replace(retaken.id, true);
    await replace(retaken.id);
  });
  await startOfflineAfter(phone, 30);
  expect(phone.writes).toMatchObject([
    { lookId: cropped.id, problem: { kind: 'cropErased' } },
    { lookId: retaken.id, problem: { kind: 'clientGone' } },
  ]);
  expect(phone.disk.files('outbox')).toHaveLength(1);
});

test('an unsaved edit that leaves with its client is told of once, wherever a kill falls', async () => {
  for (let kills = 0, survived = false; !survived; kills++) {
    const { client, phone } = await workspaceOnPhone('accepted');
    const [{ id: lookId }] = phone.state.lookbooks[client.id].looks;
    const { replica } = phone;
    await replica.local.space.drafts.setMany({ [draftKey('edit', lookId, client.id)]: '{}' });
    let operations = 0;
    phone.killAt(() => operations++ === kills);
    await replica.clients.drop(client.id).catch(() => {});
    survived = !phone.life.dead;
    phone.disk.onOperation = () => {};
    await startOfflineAfter(phone, 31);
    expect(phone.writes).toMatchObject([{ lookId, problem: { kind: 'draftErased' } }]);
  }
});
