import { expect, test } from 'vitest';
import { useServer } from '../../../server/test/support/use-server';
import { clientWithPhones, serverLook, whileOffline } from './support/account';

const server = useServer();

test('a copy whose cursor skipped a type opens offline, and then fetches that type', async () => {
  const { person, phone, lookId } = await clientWithPhones(server);
  await phone.addPhoto(lookId, { takenOn: '2026-03-01' });
  await phone.sync();
  const copy = phone.disk.store(`copy.${person.id}`);
  const { versions: _versions, ...progress } = JSON.parse(copy.get('progress'));
  copy.set('progress', JSON.stringify(progress)).delete('photos.0');

  await whileOffline(phone, () => phone.restart());
  expect([phone.lookbook.status, phone.look(lookId).photos.length]).toEqual(['ready', 1]);
  await phone.sync();
  expect(phone.look(lookId).photos.map(photo => photo.takenOn)).toEqual([null, '2026-03-01']);
  phone.network.calls = [];
  await phone.sync();
  expect(phone.network.calls).toEqual(['GET /sync']);
});

test('nothing is sent to a server that lacks one of the types', async () => {
  const { person, phone, lookId } = await clientWithPhones(server);
  await whileOffline(phone, () => phone.edit(lookId, { customTags: ['Paris'] }));
  phone.network.once('GET /sync', 'withoutPhotos');
  await phone.sync();
  expect(phone.state.failure.message).toMatch(/older than this app/);
  expect([phone.writes.length, (await serverLook(person, lookId)).customTags]).toEqual([1, []]);
});
