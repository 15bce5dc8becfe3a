import { randomUUID } from 'node:crypto';
import { addDays } from '@lookbook/core/dates';
import { act, screen, waitFor } from '@testing-library/react-native';
import { today } from '#/state/session/today';
import { phone } from '../../../test/native/phone';
import { drawPhoto } from '../../../test/support/photos';
import { press, renderApp, type } from '../../../test/support/render-app';
import { call, createClient, serverUrl } from '../../../test/support/server';

const daysAgo = days => addDays(today(), -days);
const daysOnServer = async ({ token }) =>
  (await call(token, 'GET', '/wears')).wears.map(wear => wear.wornOn);

async function clientWhoWore(...days) {
  const client = await createClient();
  const { token } = client;
  // The global FormData is the phone's, which Node's fetch cannot send.
  const form = await new Response('file=', {
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
  }).formData();
  form.set('file', new Blob([await drawPhoto()]));
  const headers = { authorization: `Bearer ${token}` };
  const upload = await fetch(`${serverUrl}/api/v1/images`, { method: 'POST', headers, body: form });
  const { imageKey } = await upload.json();
  const lookId = randomUUID();
  const content = { kind: 'flatlay', occasionTags: ['work'], pieces: ['black blazer'] };
  await call(token, 'POST', '/looks', { id: lookId, imageKey, ...content });
  const wearIds = days.map(() => randomUUID());
  for (const [index, id] of wearIds.entries()) {
    await call(token, 'POST', '/wears', { id, lookId, wornOn: daysAgo(days[index]) });
  }
  return { client, lookId, wearIds };
}

test('a wear is removed without a swipe, and Undo logs it again', async () => {
  const { client, wearIds } = await clientWhoWore(1, 4);
  await renderApp(client);
  await press('nav-worn');

  await press('worn-edit');
  await press(`wear-remove-${wearIds[0]}`);
  await waitFor(async () => {
    expect(await daysOnServer(client)).toEqual([daysAgo(4)]);
    expect(screen.queryByTestId(`wear-row-${wearIds[0]}`)).not.toBeOnTheScreen();
  });

  await press('toast-undo');
  await waitFor(async () => expect(await daysOnServer(client)).toEqual([daysAgo(1), daysAgo(4)]));
});

test('a day filled in on the calendar while offline is sent on reconnect', async () => {
  const { client, lookId } = await clientWhoWore();
  await renderApp(client);
  await press('nav-worn');
  await press('worn-calendar');
  await screen.findByTestId('calendar-summary');
  await act(async () => phone.network.setOnline(false));

  await press(`calendar-day-${today()}`);
  await press(`look-tile-${lookId}`);
  await screen.findByText('1 day logged this month.');
  expect(await daysOnServer(client)).toEqual([]);

  await act(async () => phone.network.setOnline(true));
  await waitFor(async () => expect(await daysOnServer(client)).toEqual([today()]));
});

test('insights lead to a piece, whose price outlasts a full disk and gives cost per wear', async () => {
  const { client } = await clientWhoWore(1, 4, 7, 10);
  await renderApp(client);
  await press('nav-worn');
  await press('worn-insights');
  expect(await screen.findByTestId('rotation-gap')).toHaveTextContent(/^3 days/);

  await press('top-piece-black blazer');
  await press('piece-price');
  await type('price-amount', '49,90');
  phone.disk.full = true;
  await press('price-save');
  await screen.findByTestId('price-failure');

  phone.disk.full = false;
  await press('price-save');
  await screen.findByText('$12.48');
});

test("a wear's note that a full disk refused is logged as a fault, and saved by Done again", async () => {
  const { client, wearIds } = await clientWhoWore(1);
  phone.crashlytics.link();
  await renderApp(client);
  await press('nav-worn');
  await press('worn-edit');
  await press(`wear-note-edit-${wearIds[0]}`);
  await type('wear-note-text', 'board meeting');
  phone.disk.full = true;
  await press('wear-note-done');
  await screen.findByTestId('wear-note-text-error');
  await waitFor(() => expect(phone.crashlytics.errors.join()).toContain('shown'));

  phone.disk.full = false;
  await press('wear-note-done');
  expect(await screen.findByTestId(`wear-note-of-${wearIds[0]}`)).toHaveTextContent(
    'board meeting',
  );
});
