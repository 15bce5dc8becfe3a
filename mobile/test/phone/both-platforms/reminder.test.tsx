import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '#/state/session/account';
import { phone } from '../../native/phone';
import { killAndRestartApp, openSettings, press, renderApp } from '../../support/render-app';
import { addLook, createClient } from '../../support/server';

const MORNING = new Date(new Date().setHours(7, 0, 0, 0));
const at = (daysAhead, hour) =>
  new Date(MORNING.getFullYear(), MORNING.getMonth(), MORNING.getDate() + daysAhead, hour);

const expectDue = (count, first?) =>
  waitFor(() => {
    expect(phone.notifications.due).toHaveLength(count);
    expect(phone.notifications.due[0]).toEqual(first);
  });

beforeEach(() => {
  const now = Date.now;
  const shift = MORNING.getTime() - now();
  jest.spyOn(Date, 'now').mockImplementation(() => now() + shift);
});
afterEach(() => jest.restoreAllMocks());

async function switchOn() {
  const client = await createClient();
  const look = await addLook(client);
  await renderApp(client);
  await openSettings();
  await press('settings-reminder');
  return look;
}

test('the reminder keeps its hour, skips a logged day, and ends with the sign-in', async () => {
  phone.notifications.willAllow();
  const look = await switchOn();
  await expectDue(14, at(0, 20));
  await press('settings-reminder-time');
  await press('reminder-hour-21');
  await expectDue(14, at(0, 21));

  await killAndRestartApp();
  await press(`look-wear-${look.id}`);
  await expectDue(13, at(1, 21));
  await press('toast-undo');
  await expectDue(14, at(0, 21));

  await act(signOut);
  await expectDue(0);
});

test('a refusal is explained, and allowing it in the settings starts the reminder', async () => {
  await switchOn();
  await screen.findByTestId('settings-reminder-allow');
  await act(async () => phone.appState.change('background'));
  phone.notifications.allowInSettings();
  await act(async () => phone.appState.change('active'));
  await expectDue(14, at(0, 20));

  await press('settings-reminder');
  await expectDue(0);
});
