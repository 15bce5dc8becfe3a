import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { phone } from '../native/phone';
import { drawPhoto } from '../support/photos';
import { press, renderApp, type } from '../support/render-app';
import { call, createClient, newEmail, PASSWORD } from '../support/server';

const looksOn = async ({ token }) => (await call(token, 'GET', '/looks')).looks;

async function addWorkLook() {
  phone.picker.choose(await drawPhoto({ width: 3000, height: 4000 }));
  await press('lookbook-add-first');
  await press('add-look-selfie');
  await press('look-form-wearing');
  await press('look-form-tag-work');
  await waitFor(() => expect(screen.getByTestId('look-form-save')).toBeEnabled());
  await press('look-form-save');
  const tile = await screen.findByTestId(/^look-tile-/);
  return tile.props.testID.replace('look-tile-', '');
}

async function expectPictureFromDisk(lookId) {
  await waitFor(() => {
    const { source } = within(screen.getByTestId(`look-tile-${lookId}`)).UNSAFE_getByType(
      Image,
    ).props;
    expect(existsSync(fileURLToPath(source.uri))).toBe(true);
  });
}

test('a new client signs up, adds a Look and wears it', async () => {
  const email = newEmail();
  await renderApp();
  await press('welcome-sign-up');
  await type('sign-up-name', 'Sample Client');
  await type('sign-up-email', email);
  await type('sign-up-password', PASSWORD);
  await press('sign-up-submit');

  const lookId = await addWorkLook();
  expect(screen.getByText('Never worn')).toBeOnTheScreen();
  await press(`look-wear-${lookId}`);

  const elsewhere = await call(null, 'POST', '/auth/sign-in', { email, password: PASSWORD });
  await waitFor(async () =>
    expect(await looksOn(elsewhere)).toMatchObject([
      { id: lookId, kind: 'selfie', occasionTags: ['work'], wearCount: 1 },
    ]),
  );
  await expectPictureFromDisk(lookId);

  // Only the socket can tell the open app about this.
  await call(elsewhere.token, 'DELETE', `/looks/${lookId}`);
  expect(await screen.findByTestId('lookbook-empty')).toBeOnTheScreen();
});

test("a Look added offline is sent later, although the OS purged the picker's file", async () => {
  const client = await createClient();
  await renderApp(client);
  await screen.findByTestId('lookbook-empty');
  await act(async () => phone.network.setOnline(false));

  const lookId = await addWorkLook();
  phone.disk.purge();
  expect(await screen.findByTestId(`look-pending-${lookId}`)).toBeOnTheScreen();
  await expectPictureFromDisk(lookId);
  expect(await looksOn(client)).toEqual([]);

  await act(async () => phone.network.setOnline(true));
  await waitFor(() => expect(screen.queryByTestId(`look-pending-${lookId}`)).not.toBeOnTheScreen());
  expect(await looksOn(client)).toMatchObject([{ id: lookId }]);
});
