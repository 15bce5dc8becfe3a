import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { App } from '#/App';
import { useAccount } from '#/state/session/account';
import { closeSession } from '#/state/session/session';
import { launchCamera, launchImageLibrary } from '../native/image-picker';
import { phone } from '../native/phone';
import { drawPhoto, expectTemporaryFiles } from '../support/photos';
import { press, renderApp, type } from '../support/render-app';
import { call, createClient } from '../support/server';

let client;

beforeEach(async () => {
  client = await createClient();
  await renderApp(client);
  await press('lookbook-add-first');
});

afterEach(() => jest.restoreAllMocks());

async function save(screenName = 'look-form') {
  await waitFor(() => expect(screen.getByTestId(`${screenName}-save`)).toBeEnabled());
  await press(`${screenName}-save`);
}

const expectOnServer = looks =>
  waitFor(async () =>
    expect((await call(client.token, 'GET', '/looks')).looks).toMatchObject(looks),
  );

/** The next camera never answers: the app is ended behind it, and started again. */
async function dieBehindCamera(testID) {
  const opened = launchCamera.mock.calls.length;
  launchCamera.mockImplementationOnce(() => new Promise(() => {}));
  await press(testID);
  await waitFor(() => expect(launchCamera).toHaveBeenCalledTimes(opened + 1));
  screen.unmount();
  await closeSession();
  useAccount.setState({ status: 'loading' });
  render(<App />);
}

test.each([
  ['selfie', 'permission', /camera is switched off/, true, 'library'],
  ['library', 'permission', /photos are switched off/, true, 'flatlay'],
  ['flatlay', 'camera_unavailable', /No camera is available/, false, 'library'],
  ['selfie', 'others', /camera didn't give a photo \(It is busy\)/, false, 'library'],
  ['library', 'others', /library didn't give a photo \(It is busy\)/, false, 'selfie'],
])(
  '%s failing with %s is explained, and the other source still works',
  async (source, code, message, linksToSettings, other) => {
    phone.picker.fail(code, 'It is busy');
    await press(`add-look-${source}`);
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.queryByTestId('draft-continue')).not.toBeOnTheScreen();
    if (linksToSettings) await press('pick-open-settings');
    else expect(screen.queryByTestId('pick-open-settings')).not.toBeOnTheScreen();
    expect(Linking.openSettings).toHaveBeenCalledTimes(Number(linksToSettings));

    phone.picker.choose(await drawPhoto());
    await press(`add-look-${other}`);
    await press('look-form-tag-work');
    await save();
    await expectOnServer([{ occasionTags: ['work'] }]);
  },
);

test('on iOS a cancelled capture brings the hint, as that is how a denied camera looks', async () => {
  await press('add-look-flatlay');
  expect(await screen.findByText(/showed only black/)).toBeOnTheScreen();
  expect(screen.getByTestId('pick-open-settings')).toBeOnTheScreen();
  expect(launchCamera).toHaveBeenCalledWith(expect.objectContaining({ cameraType: 'back' }));
});

test('a cancelled library, or a cancelled capture on Android, says nothing', async () => {
  await press('add-look-library');
  await waitFor(() => expect(launchImageLibrary).toHaveBeenCalled());
  await press('lookbook-add-first');
  expect(screen.queryByTestId('pick-problem')).not.toBeOnTheScreen();

  jest.replaceProperty(Platform, 'OS', 'android');
  await press('add-look-selfie');
  await waitFor(() => expect(launchCamera).toHaveBeenCalled());
  await press('lookbook-add-first');
  expect(screen.queryByTestId('pick-problem')).not.toBeOnTheScreen();
  expect(screen.queryByTestId('draft-continue')).not.toBeOnTheScreen();
});

test('the picker opens only once the sheet has gone', async () => {
  let sheetAtLaunch;
  launchCamera.mockImplementationOnce(async () => {
    sheetAtLaunch = !!screen.queryByTestId('add-look-sheet');
    return { didCancel: true };
  });
  await press('add-look-selfie');
  await screen.findByTestId('pick-problem');
  expect(sheetAtLaunch).toBe(false);
});

test('says that photos are on their way until the library has handed them over', async () => {
  let answer;
  launchImageLibrary.mockImplementationOnce(() => new Promise(resolve => (answer = resolve)));
  await press('add-look-library');
  expect(await screen.findByText('Getting your photos…')).toBeOnTheScreen();
  await act(async () => answer({ didCancel: true }));
  await waitFor(() => expect(screen.queryByText('Getting your photos…')).not.toBeOnTheScreen());
});

test('a denied retake keeps the photo and what was typed', async () => {
  phone.picker.choose(await drawPhoto());
  await press('add-look-library');
  await type('look-form-tag-custom-input', 'gallery');
  phone.picker.fail('permission');
  await press('look-form-camera');
  expect(await screen.findByTestId('pick-open-settings')).toBeOnTheScreen();

  await save();
  await expectOnServer([{ customTags: ['gallery'] }]);
});

test('dying behind the first capture leaves a draft that says what happened', async () => {
  await dieBehindCamera('add-look-flatlay');
  await press('draft-continue');
  expect(await screen.findByText(/closed while the camera was open/)).toBeOnTheScreen();

  phone.picker.choose(await drawPhoto());
  await press('look-form-camera');
  await press('look-form-tag-work');
  await save();
  await expectOnServer([{ kind: 'flatlay' }]);
});

test('dying behind a retake loses neither the earlier photo nor the last keystroke', async () => {
  phone.picker.choose(await drawPhoto());
  await press('add-look-selfie');
  await press('look-form-tag-evening');
  await screen.findByTestId('look-form-photo');
  await type('look-form-notes', 'Try the silver shoes');
  await dieBehindCamera('look-form-camera');
  phone.disk.purge();

  await press('draft-continue');
  await save();
  await expectOnServer([{ occasionTags: ['evening'], notes: 'Try the silver shoes' }]);
});

test('a failed Save is shown and loses nothing', async () => {
  phone.picker.choose(await drawPhoto());
  await press('add-look-selfie');
  await press('look-form-tag-work');
  await screen.findByTestId('look-form-photo');
  phone.disk.full = true;
  await save();
  expect(await screen.findByText(/couldn't store that/)).toBeOnTheScreen();

  await act(async () => (phone.disk.full = false));
  await save();
  await expectOnServer([{ occasionTags: ['work'] }]);
});

test('an import leaves out a broken file and no temporary one behind', async () => {
  phone.picker.choose(
    await drawPhoto(),
    Buffer.from('no picture'),
    await drawPhoto({ width: 500 }),
  );
  await press('add-look-library');
  expect(await screen.findByText(/isn't a picture/)).toBeOnTheScreen();
  await press('import-tag-casual');
  await save('import');

  await expectOnServer([{ occasionTags: ['casual'] }, { occasionTags: ['casual'] }]);
  await expectTemporaryFiles(0);
});
