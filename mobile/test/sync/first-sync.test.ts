import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { SYNC_PAGE_RECORDS } from '../../../server/src/sync/pages';
import { copyLook } from '../../../server/test/support/bulk';
import { signUp } from '../../../server/test/support/caller';
import { useServer } from '../../../server/test/support/use-server';
import { clientWithPhones, serverLooks } from './support/account';
import { Phone } from './support/phone';

const server = useServer();
const LOOKS = SYNC_PAGE_RECORDS + 500;

test('a long first sync tells its progress, shows what came if it fails, and goes on from there', async () => {
  const person = await signUp(server);
  await copyLook(server, await person.addLook(), LOOKS - 1);
  const phone = await new Phone(server.url, person).start();
  onTestFinished(() => phone.kill());
  vi.spyOn(phone.replica.photos, 'prefetch').mockResolvedValue(true);

  let loseSecondPage;
  phone.network.once('GET /sync', undefined);
  phone.network.once(
    'GET /sync',
    () => new Promise(fault => (loseSecondPage = () => fault('dropped'))),
  );
  const syncing = phone.sync();
  await expect.poll(() => phone.state.reached).toBeGreaterThan(0);
  expect(phone.state.reached).toBeLessThan(1);
  expect(phone.lookbook).toMatchObject({ status: 'loading', looks: [] });

  loseSecondPage();
  await syncing;
  expect(phone.lookbook.status).toBe('loading');
  expect(phone.lookbook.looks).toHaveLength(SYNC_PAGE_RECORDS);

  await phone.sync();
  expect([phone.lookbook.status, phone.lookbook.looks.length]).toEqual(['ready', LOOKS]);
  expect(phone.state.reached).toBeUndefined();
});

test('a later sync that fails between two pages leaves the lookbook partial, also after a restart', async () => {
  const { person, phone } = await clientWithPhones(server);
  vi.spyOn(phone.replica.photos, 'prefetch').mockResolvedValue(true);
  await copyLook(server, await person.addLook(), SYNC_PAGE_RECORDS);
  phone.network.once('GET /sync', undefined);
  phone.network.once('GET /sync', 'dropped');
  await phone.sync();
  await phone.restart();
  expect(phone.lookbook).toMatchObject({ status: 'ready', isPartial: true });

  vi.spyOn(phone.replica.photos, 'prefetch').mockResolvedValue(true);
  await phone.sync();
  expect(phone.lookbook.isPartial).toBe(false);
});

test('only a pull that brings an image, or follows a failed download, looks for thumbnails', async () => {
  const { person, phone, lookId } = await clientWithPhones(server);
  const prefetch = vi.spyOn(phone.replica.photos, 'prefetch');
  await phone.editor.logWear(lookId, '2026-05-30');
  await phone.sync();
  expect(prefetch).not.toHaveBeenCalled();

  const { imageKey } = await person.addLook();
  const photo = { ownerId: person.user.id, imageKey };
  const { carry } = phone.network;
  phone.network.carry = (call, name) =>
    name === 'GET image' ? Promise.reject(new Error()) : call();
  await phone.sync();
  await expect(prefetch.mock.results[0].value).resolves.toBe(false);
  phone.network.carry = carry;
  await phone.sync();
  await expect.poll(() => phone.replica.photos.savedUri(photo)).not.toBeNull();
});

test('a first sync shows its Looks with their thumbnails, or without them if those are slow', async () => {
  const { person, lookId } = await clientWithPhones(server);
  for (const isSlow of [false, true]) {
    const phone = await new Phone(server.url, person).start();
    onTestFinished(() => phone.kill());
    phone.network.carry = (call, name) =>
      isSlow && name === 'GET image' ? new Promise(() => {}) : call();
    vi.spyOn(phone.replica.photos, 'prefetch').mockResolvedValue(true);
    await phone.sync();
    const { photo } = phone.look(lookId);
    if (isSlow) expect(phone.replica.photos.knownThumbnail(photo)).toBeUndefined();
    else await expect.poll(() => phone.replica.photos.knownThumbnail(photo)).toBeDefined();
  }
});

describe("cut off before the photos' records", () => {
  /** One Look, whose cover is not the photo that it was made with. */
  async function cutOff() {
    const person = await signUp(server);
    const [first, cover] = [await person.addLook(), await person.addLook()];
    await person.post(`/looks/${first.id}/merge`, { lookIds: [cover.id] });
    await person.patch(`/looks/${first.id}`, { coverId: cover.id });
    const phone = await new Phone(server.url, person).start();
    onTestFinished(() => phone.kill());
    phone.network.once('GET /sync', undefined);
    phone.network.once('GET /sync', () => ((phone.network.offline = true), 'dropped'));
    await phone.sync();
    expect(phone.look(first.id).photos).toHaveLength(1);
    const isKept = async ({ imageKey }) => (await person.get(`/images/${imageKey}`)).status === 200;
    const reconnect = () => ((phone.network.offline = false), phone.sync());
    return { person, phone, first, cover, isKept, reconnect };
  }

  test('a new cover replaces the photo that was shown, and no other', async () => {
    const { phone, first, cover, isKept, reconnect } = await cutOff();
    await phone.replaceCover(first.id);
    await reconnect();
    expect([await isKept(first), await isKept(cover)]).toEqual([true, false]);
    expect(phone.look(first.id).photos.slice(1)).toMatchObject([{ id: first.id }]);
  });

  test('the lookbook says that it is partial until they come', async () => {
    const { phone, reconnect } = await cutOff();
    expect(phone.lookbook).toMatchObject({ status: 'ready', isPartial: true });
    await reconnect();
    expect(phone.lookbook.isPartial).toBe(false);
  });

  test('a delete asks about a photo that was not shown', async () => {
    const { phone, first, isKept, reconnect } = await cutOff();
    await phone.deleteLook(first.id);
    await reconnect();
    expect(await isKept(first)).toBe(true);
    expect(phone.state.writes).toMatchObject([{ problem: { kind: 'newPhotos' } }]);
  });

  test('a delete does not ask about the photo that was shown', async () => {
    const { person, phone, first, reconnect } = await cutOff();
    await person.delete(`/photos/${first.id}`);
    await phone.deleteLook(first.id);
    await reconnect();
    expect(await serverLooks(person)).toEqual([]);
  });
});
