import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import sharp from 'sharp';
import { useReplicaState } from '#/state/lookbook/replica-state';
import { session } from '#/state/session/session';
import { phone } from '../../native/phone';
import { expectTemporaryFiles } from '../../support/photos';
import { press, renderApp } from '../../support/render-app';
import { addLook, call, createClient } from '../../support/server';

/** Red for a face along the top, then blue on the left and green on the right. */
const portrait = () =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
      <rect width="600" height="800" fill="#00f"/><rect x="300" width="300" height="800" fill="#0f0"/>
      <rect width="600" height="70" fill="#f00"/>
    </svg>`),
  )
    .withExif({ IFD2: { DateTimeOriginal: '2025:03:14 08:00:00' } })
    .jpeg()
    .toBuffer();

const shownLook = ({ user }, id) => useReplicaState.getState().lookbooks[user.id].lookById.get(id);
const allSent = () => waitFor(() => expect(useReplicaState.getState().writes).toEqual([]));

afterEach(() => jest.restoreAllMocks());

test('a photo that is cropped and turned takes the place of the one with the face', async () => {
  jest.spyOn(Image, 'getSize').mockImplementation((uri, found) => {
    void sharp(fileURLToPath(uri))
      .metadata()
      .then(({ width, height }) => found(width, height));
  });
  const client = await createClient();
  const { id } = await addLook(client, { kind: 'selfie' });
  await renderApp(client);
  await press(`look-tile-${id}`);
  await press('look-photos-open');
  phone.picker.choose(await portrait());
  await press('photo-add');
  await press('photo-add-library');
  await screen.findByText(/^Photo added, and logged for/);
  await allSent();
  const [, added] = shownLook(client, id).photos;

  await press(`look-photos-${added.id}`);
  await press('photo-crop');
  await screen.findByTestId('crop-stage');
  for (const step of ['crop-trim', 'crop-trim', 'crop-rotate', 'crop-save']) await press(step);
  await screen.findByText('Photo replaced');
  await allSent();

  const { photos, lastWornAt } = shownLook(client, id);
  expect([photos.map(photo => photo.takenOn), lastWornAt]).toEqual([
    [null, '2025-03-14'],
    '2025-03-14',
  ]);
  const uri = await session().replica.photos.uri(photos[1].photo, 'full');
  const cut = sharp(readFileSync(fileURLToPath(uri)));
  const { data, info } = await cut.raw().toBuffer({ resolveWithObject: true });
  const colourAt = (x, y) => [0, 1, 2].map(channel => +(data[3 * (y * 720 + x) + channel] > 128));
  expect(info).toMatchObject({ width: 720, height: 600 });
  expect([colourAt(715, 100), colourAt(5, 500)]).toEqual([
    [0, 0, 1],
    [0, 1, 0],
  ]);
  expect(await session().replica.photos.uri(added.photo, 'full')).toBeNull();
  await expectTemporaryFiles(0);
});

test('a merge waits for its Undo, and is sent when the app goes to the background', async () => {
  const client = await createClient();
  const looks = [await addLook(client), await addLook(client)];
  const onServer = async () => (await call(client.token, 'GET', '/looks')).looks.length;
  await renderApp(client);
  await press('selection-start');
  for (const { id } of looks) await press(`look-tile-${id}`);
  await press('selection-merge');
  await screen.findByText('2 Looks are now one');
  await session().replica.sync();
  expect(await onServer()).toBe(2);

  await act(async () => phone.appState.change('background'));
  await waitFor(async () => expect(await onServer()).toBe(1));
  expect(screen.queryByTestId('toast-undo')).not.toBeOnTheScreen();
});
