import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { getCrashlytics } from '@react-native-firebase/crashlytics';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { deviceSettings } from '#/device/storage/settings';
import { changeServer, signOut, useAccount } from '#/state/session/account';
import { findServer } from '#/state/session/server-url';
import { session } from '#/state/session/session';
import { turnLocationOff, useLocation } from '#/state/weather/location';
import { phone } from '../native/phone';
import { drawPhoto } from '../support/photos';
import { killAndRestartApp, openSettings, press, renderApp, type } from '../support/render-app';
import { call, createClient, newEmail, PASSWORD, serverUrl } from '../support/server';

afterEach(() => jest.restoreAllMocks());

async function signIn({ email }) {
  await press('welcome-sign-in');
  await type('sign-in-email', email);
  await type('sign-in-password', PASSWORD);
  await press('sign-in-submit');
  await screen.findByTestId('header-menu');
}

const savedToken = () => JSON.parse([...phone.keychain.items.values()][0].password).token;

test('crash reports are on before anybody signs in', async () => {
  phone.crashlytics.link();
  await renderApp();
  await waitFor(() => expect(getCrashlytics).toHaveBeenCalled());
});

test('an export and the location choice end with the sign-in', async () => {
  const share = jest.spyOn(Share, 'share');
  const { fetch } = phone.network;
  let finishExport;
  jest.spyOn(phone.network, 'fetch').mockImplementation(async (url, options) => {
    if (!url.endsWith('/me/export')) return fetch(url, options);
    // The whole file arrives although the download was cancelled.
    const answer = await fetch(url, { ...options, signal: undefined });
    return new Promise(resolve => (finishExport = () => resolve(answer)));
  });
  await renderApp(await createClient());
  await openSettings();
  await act(turnLocationOff);
  await press('settings-export');
  await waitFor(() => expect(finishExport).toBeDefined());
  await act(signOut);

  await signIn(await createClient());
  finishExport();
  await openSettings();
  await waitFor(() => expect(useLocation.getState().status).toBe('unasked'));
  expect(screen.getByTestId('settings-export')).not.toBeBusy();
  await waitFor(() => expect(phone.disk.temporaryFiles()).toEqual([]));
  expect(share).not.toHaveBeenCalled();
  expect(screen.queryByTestId('toast')).not.toBeOnTheScreen();
});

test('the location switch of version 0.1 goes to whoever is signed in, and to nobody else', async () => {
  await deviceSettings().setMany({ locationOff: 'yes' });
  await renderApp(await createClient());
  await openSettings();
  await waitFor(() => expect(useLocation.getState().status).toBe('off'));
  expect(await deviceSettings().getAllKeys()).not.toContain('locationOff');
});

test('signing out offline ends the token at the next connection, and keeps no token', async () => {
  await renderApp(await createClient());
  const token = savedToken();
  phone.network.setOnline(false);
  await act(signOut);
  await call(token, 'GET', '/me');
  expect(phone.keychain.items.size).toBe(0);
  expect(String(await deviceSettings().getAllKeys())).not.toContain(token);
  phone.network.setOnline(true);
  await waitFor(() => expect(call(token, 'GET', '/me')).rejects.toThrow('401'));
  await waitFor(async () => expect(await deviceSettings().getAllKeys()).toEqual([]));
});

test('a device hears that its account was deleted elsewhere, and erases its drafts too', async () => {
  const client = await createClient();
  await renderApp(client);
  const { drafts } = session().space;
  await drafts.setMany({ sample: '{}' });
  await call(client.token, 'DELETE', '/me');
  await screen.findByTestId('welcome-deleted');
  await waitFor(async () => expect(await drafts.getAllKeys()).toEqual([]));
});

test('a keychain that keeps failing leaves a way to sign in, with what was waiting', async () => {
  const client = await createClient();
  await renderApp(client);
  await session().space.preferences.setMany({ 'choice.sample': '"typed"' });
  for (const method of ['get', 'set', 'delete']) {
    jest.spyOn(phone.keychain.items, method).mockImplementation(() => {
      throw new Error('The keystore is damaged');
    });
  }
  await killAndRestartApp();
  await press('storage-retry');
  await press('storage-sign-in');
  await signIn(client);
  expect(await session().space.preferences.getAllKeys()).toContain('choice.sample');
});

test('an Android release says that it needs HTTPS', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.replaceProperty(globalThis, '__DEV__', false);
  phone.network.setOnline(false);
  expect(await findServer('127.0.0.1:4000')).toEqual({
    problem: expect.stringContaining('needs HTTPS'),
  });
});

test('a server that has moved is followed with its waiting writes; another gets no token', async () => {
  const folder = mkdtempSync(join(process.env.LOOKBOOK_TEST_FOLDER, 'moving-'));
  async function serve() {
    const script = join(__dirname, '../support/serve.mts');
    const child = fork(script, [folder], { execArgv: ['--import', 'tsx'] });
    const [{ LOOKBOOK_TEST_SERVER: url }] = await once(child, 'message');
    return { url, stop: () => (child.disconnect(), once(child, 'exit')) };
  }
  let server = await serve();
  try {
    await renderApp();
    await act(() => changeServer(server.url));
    await press('welcome-sign-up');
    await type('sign-up-name', 'Sample Client');
    await type('sign-up-email', newEmail());
    await type('sign-up-password', PASSWORD);
    await press('sign-up-submit');
    await screen.findByTestId('lookbook-add-first');
    await session().space.preferences.setMany({ 'choice.sample': '"typed"' });
    await server.stop();
    phone.picker.choose(await drawPhoto({ width: 300, height: 400 }));
    await press('lookbook-add-first');
    await press('add-look-selfie');
    await press('look-form-tag-work');
    await waitFor(() => expect(screen.getByTestId('look-form-save')).toBeEnabled());
    await press('look-form-save');
    await screen.findByTestId(/^look-tile-/);
    server = await serve();

    const sent = jest.spyOn(phone.network, 'fetch');
    await openSettings();
    await press('settings-server');
    await type('server-dialog-address', serverUrl);
    await press('server-dialog-confirm');
    await screen.findByText(/can't show that it is yours/);
    const toOther = sent.mock.calls.filter(([url]) => url.startsWith(serverUrl));
    expect(toOther.map(([, { headers }]) => headers.get('authorization'))).toEqual([null, null]);

    await type('server-dialog-address', server.url);
    await press('server-dialog-confirm');
    const headers = { authorization: `Bearer ${savedToken()}` };
    const looks = async () =>
      (await (await fetch(`${server.url}/api/v1/looks`, { headers })).json()).looks;
    await waitFor(async () => expect(await looks()).toHaveLength(1));

    await killAndRestartApp();
    await screen.findByTestId('header-menu');
    expect(useAccount.getState()).toMatchObject({ status: 'signedIn', serverUrl: server.url });
    expect(await session().space.preferences.getAllKeys()).toContain('choice.sample');
    await act(signOut);
  } finally {
    await server.stop();
  }
});
