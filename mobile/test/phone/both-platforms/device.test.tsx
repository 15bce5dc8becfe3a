import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { launchCamera } from '../../native/image-picker';
import { phone } from '../../native/phone';
import { pinch, swipe } from '../../support/gestures';
import { drawPhoto } from '../../support/photos';
import { killAndRestartApp, press, renderApp } from '../../support/render-app';
import { addLook, call, createClient, createPair } from '../../support/server';

const expectGone = testID =>
  waitFor(() => expect(screen.queryByTestId(testID)).not.toBeOnTheScreen());

/** Signs in to a lookbook of two Looks, whose notes say their places in the grid. */
async function openLookbook() {
  const client = await createClient();
  const [first, second] = [
    await addLook(client, { notes: 'The first', weatherTags: ['mild'] }),
    await addLook(client, { notes: 'The second' }),
  ];
  const wear = { id: randomUUID(), lookId: second.id, wornOn: '2024-05-01' };
  await call(client.token, 'POST', '/wears', wear);
  await renderApp(client);
  await screen.findByTestId(`look-tile-${second.id}`);
  return { client, first, second };
}

test('a swipe turns to the next Look, but not while a pinch has zoomed the photo', async () => {
  const { first } = await openLookbook();
  await press(`look-tile-${first.id}`);
  await screen.findByTestId('look-next');

  await pinch('look-photo', 2);
  await expectGone('look-next');
  await swipe('look-photo', -400);
  await pinch('look-photo', 0.4);
  await screen.findByTestId('look-next');
  expect(screen.getByText('The first')).toBeOnTheScreen();

  await swipe('look-photo', -400);
  expect(await screen.findByText('The second')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Back closes a sheet, then the screen, then the menu, and only then the app', async () => {
    const { first } = await openLookbook();
    const back = () => act(async () => phone.android.pressBack());
    await press(`look-tile-${first.id}`);
    await press('look-wore-it-on');
    await screen.findByTestId('wore-it-on-yesterday');

    await back();
    await expectGone('wore-it-on-yesterday');
    expect(screen.getByTestId('look-detail')).toBeOnTheScreen();
    await back();
    await expectGone('look-detail');

    // The drawer shows its content through animated props, which Jest does not apply.
    const menu = () => screen.queryByTestId('menu', { includeHiddenElements: true });
    await press('header-menu');
    await waitFor(() => expect(menu()).toBeOnTheScreen());
    await back();
    await waitFor(() => expect(menu()).not.toBeOnTheScreen());
    expect(phone.android.hasLeftApp).toBe(false);
    await back();
    expect(phone.android.hasLeftApp).toBe(true);
  });
}

test('a denied location leads to the system settings, and the filters still work', async () => {
  const { first } = await openLookbook();
  await screen.findByText('Use location');
  await press('weather-hint');
  await screen.findByText('Location off');
  await press('weather-hint');
  await press('location-open-settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  await press('filter-chip-work');
  expect(screen.getByRole('checkbox', { name: 'Work, 2' })).toBeChecked();
  expect(screen.getByTestId(`look-tile-${first.id}`)).toBeOnTheScreen();
});

test('a denied camera, then the app killed behind it, still end in a saved Look', async () => {
  const client = await createClient();
  await renderApp(client);
  await press('lookbook-add-first');
  phone.picker.fail('permission');
  await press('add-look-flatlay');
  await screen.findByTestId('pick-open-settings');

  launchCamera.mockImplementationOnce(() => new Promise(() => {}));
  await press('add-look-flatlay');
  await waitFor(() => expect(launchCamera).toHaveBeenCalledTimes(2));
  await killAndRestartApp();

  await press('draft-continue');
  phone.picker.choose(await drawPhoto({ width: 3000, height: 4000 }));
  await press('look-form-camera');
  await press('look-form-tag-work');
  await waitFor(() => expect(screen.getByTestId('look-form-save')).toBeEnabled());
  await press('look-form-save');
  await waitFor(async () =>
    expect((await call(client.token, 'GET', '/looks')).looks).toMatchObject([{ kind: 'flatlay' }]),
  );
});

test('after its socket died in the background, the app catches up and is live again', async () => {
  const { client, first, second } = await openLookbook();
  await act(async () => phone.appState.change('background'));
  phone.network.dropSocketsSilently();
  await call(client.token, 'DELETE', `/looks/${first.id}`);

  await act(async () => phone.appState.change('active'));
  await expectGone(`look-tile-${first.id}`);
  await call(client.token, 'DELETE', `/looks/${second.id}`);
  await expectGone(`look-tile-${second.id}`);
});

test("a client's photos and records leave the stylist's phone with the client", async () => {
  const files = () =>
    [phone.disk.documents, phone.disk.cache]
      .flatMap(folder => readdirSync(folder, { recursive: true, withFileTypes: true }))
      .filter(entry => entry.isFile())
      .map(entry => entry.name);
  const { client, stylist } = await createPair();
  await addLook(client, { notes: 'Private notes' });
  await renderApp(stylist);
  await press(`client-row-${client.user.id}`);
  await waitFor(() => {
    expect(phone.storage.dump()).toContain('Private notes');
    expect(files()).not.toEqual([]);
  });

  await call(client.token, 'DELETE', '/me');
  await waitFor(() => {
    expect(phone.storage.dump()).not.toContain('Private notes');
    expect(files()).toEqual([]);
  });
});
