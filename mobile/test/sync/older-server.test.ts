import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../../server/test/support/server';
import {
  clientWithPhones,
  expectPhotoOnServer,
  serverLook,
  serverLooks,
  serverWears,
  whileOffline,
} from './support/account';

/** A server whose data folder can be copied, and later put back, between two starts. */
async function rewindableServer() {
  const root = await mkdtemp(join(tmpdir(), 'lookbook-rewind-'));
  const [dataDir, copyDir] = [join(root, 'data'), join(root, 'copy')];
  let running = await startTestServer({ dataDir });
  const { url } = running;
  const whileStopped = async work => {
    await running.close();
    await work();
    running = await startTestServer({ dataDir, port: Number(new URL(url).port) });
    // The first call may pick a kept-alive connection to the server that stopped.
    await vi.waitFor(() => fetch(`${url}/api/v1/health`), 30_000);
  };
  onTestFinished(async () => {
    await running.close();
    await rm(root, { recursive: true });
  });
  return {
    url,
    copy: () => whileStopped(() => cp(dataDir, copyDir, { recursive: true })),
    goBack: () =>
      whileStopped(async () => {
        await rm(dataDir, { recursive: true });
        await cp(copyDir, dataDir, { recursive: true });
      }),
  };
}

const synced = phone =>
  vi.waitFor(async () => {
    await phone.sync();
    expect(phone.state.failure).toBeNull();
  }, 30_000);

/** After the copy: a new Look with a wear, and on the old Look a wear, new notes and a price. */
async function afterTheServerWentBack() {
  const server = await rewindableServer();
  const account = await clientWithPhones(server);
  const { phone, lookId } = account;
  await phone.edit(lookId, { pieces: ['Scarf'] });
  await phone.sync();
  await server.copy();

  const lostId = await phone.addLook({ notes: 'Only on the phone' });
  await phone.editor.logWear(lostId, '2026-03-01');
  await phone.addPhoto(lostId, { takenOn: '2026-03-01' });
  await phone.editor.logWear(lookId, '2026-03-02');
  await phone.edit(lookId, { notes: 'Newer notes' });
  await phone.editor.editPiece('Scarf', { priceCents: 4990, currency: 'EUR' });
  await synced(phone);
  await whileOffline(phone, async () => {
    await phone.editor.logWear(lookId, '2026-03-03');
    await phone.edit(lostId, { favourite: true });
  });
  phone.kill();
  await server.goBack();
  await phone.start();
  return { ...account, lostId };
}

const recovered = phone => phone.writes.filter(write => write.problem?.kind === 'recovered');

describe("the server's data goes back to an older copy", () => {
  test('the queue is kept and sent; what only the device has is offered, not resent', async () => {
    const { person, phone, lookId } = await afterTheServerWentBack();
    await synced(phone);

    expect(
      recovered(phone)
        .map(write => write.type)
        .sort(),
    ).toEqual(['addLook', 'addWear', 'editLook', 'editPiece']);
    expect(await serverLooks(person)).toMatchObject([{ id: lookId, notes: 'Roll the sleeves' }]);
    expect(await serverWears(person)).toMatchObject([{ wornOn: '2026-03-03' }]);
    expect(phone.lookbook.looks).toMatchObject([{ id: lookId, wearCount: 1, syncState: 'saved' }]);
    expect(phone.lookbook.prices.size).toBe(0);
  });

  test('restoring brings back plans and wear notes', async () => {
    const server = await rewindableServer();
    const { person, phone, lookId } = await clientWithPhones(server);
    await phone.editor.logWear(lookId, '2026-03-01');
    await phone.sync();
    await server.copy();
    await phone.editor.noteWear(lookId, '2026-03-01', 'Board meeting');
    await phone.editor.logWear(lookId, '2026-03-02', 'Dinner');
    await phone.editor.addPlan(lookId, '2099-01-01');
    await synced(phone);
    await server.goBack();
    await synced(phone);
    await phone.editor.retry(recovered(phone).map(write => write.id));
    await synced(phone);

    expect(await serverWears(person)).toMatchObject([
      { note: 'Dinner' },
      { note: 'Board meeting' },
    ]);
    expect((await person.get('/plans')).body.plans).toMatchObject([{ date: '2099-01-01' }]);
  });

  test('restoring brings back the Look with its photo, and the wears, edits and price', async () => {
    const { person, phone, lookId, lostId } = await afterTheServerWentBack();
    await synced(phone);
    await phone.restart();
    await phone.editor.retry(recovered(phone).map(write => write.id));
    await synced(phone);

    expect(phone.writes).toEqual([]);
    expect(await serverLook(person, lookId)).toMatchObject({ notes: 'Newer notes', wearCount: 2 });
    expect(await serverLook(person, lostId)).toMatchObject({
      notes: 'Only on the phone',
      favourite: true,
      wearCount: 1,
    });
    await expectPhotoOnServer(person, lostId);
    expect(phone.look(lostId).photos.map(photo => photo.takenOn)).toEqual([null, '2026-03-01']);
    expect(phone.lookbook.prices.get('scarf').priceCents).toBe(4990);
  });

  test('a kill in the middle of the resync offers nothing twice', async () => {
    const { person, phone } = await afterTheServerWentBack();
    phone.killAt(({ place, name }) => name === 'setMany' && place.endsWith(`copy.${person.id}`));
    await vi.waitFor(async () => {
      await phone.sync();
      expect(phone.life.dead).toBe(true);
    }, 30_000);
    await phone.start();
    await synced(phone);
    expect(recovered(phone)).toHaveLength(4);
  });

  test('edits are offered even if the Look has been worn or edited elsewhere since', async () => {
    const { phone, other, lookId } = await afterTheServerWentBack();
    await synced(other);
    await other.editor.logWear(lookId, '2026-03-04');
    await other.edit(lookId, { moodTags: ['cosy'] });
    await synced(other);
    await synced(phone);
    expect(other.writes).toEqual([]);
    const edits = recovered(phone).filter(write => write.type === 'editLook');
    expect(edits.map(write => write.changes)).toEqual([{ notes: 'Newer notes' }]);
  });

  test('discarding the offers leaves nothing behind', async () => {
    const { phone } = await afterTheServerWentBack();
    await synced(phone);
    for (const write of recovered(phone)) await phone.editor.discard(write);
    expect(phone.writes).toEqual([]);
    expect(phone.disk.files('outbox')).toEqual([]);
  });
});
