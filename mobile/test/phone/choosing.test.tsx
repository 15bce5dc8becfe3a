import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { LookGrid } from '#/components/looks/LookGrid';
import { phone } from '../native/phone';
import { press, renderApp, type } from '../support/render-app';
import { addLook, call, createClient, serverUrl } from '../support/server';

// A toast can be gone before a busy machine looks for it, but it is also read out.
const expectToast = message =>
  waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(message),
  );

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

async function openLookbook() {
  const client = await createClient();
  const work = await addLook(client, { occasionTags: ['work'] });
  const casual = await addLook(client, { occasionTags: ['casual'] });
  await renderApp(client);
  await screen.findByTestId(`look-tile-${casual.id}`);
  const expectOnServer = (look, fields) =>
    waitFor(async () =>
      expect(await call(client.token, 'GET', `/looks/${look.id}`)).toMatchObject(fields),
    );
  return { work, casual, expectOnServer };
}

test('a chip filters the grid, and a wear is logged once', async () => {
  const { work, casual, expectOnServer } = await openLookbook();
  await press('filter-chip-work');
  expect(screen.getByRole('checkbox', { name: 'Work, 1' })).toBeChecked();
  expect(screen.queryByTestId(`look-tile-${casual.id}`)).not.toBeOnTheScreen();

  await press(`look-wear-${work.id}`);
  await expectToast('Logged for today');
  await press(`look-wear-${work.id}`);
  await expectToast('Already logged today');
  await expectOnServer(work, { wearCount: 1 });
});

test('pulling to refresh lets a worn tile move to its place', async () => {
  const { work } = await openLookbook();
  await press(`look-wear-${work.id}`);
  await expectToast('Logged for today');
  const grid = () => screen.UNSAFE_getByType(LookGrid).props;
  expect(grid().looks[0].id).toBe(work.id);
  await act(async () => grid().onRefresh());
  await waitFor(() => expect(grid().looks[1].id).toBe(work.id));
});

test('the detail logs yesterday, and saves notes when the app goes to the background', async () => {
  const { work, expectOnServer } = await openLookbook();
  await press(`look-tile-${work.id}`);
  await press('look-wore-it-on');
  await press('wore-it-on-yesterday');
  await screen.findByText('Last worn yesterday');

  await press('look-notes-edit');
  await type('look-notes-field', 'Roll the sleeves');
  await act(async () => phone.appState.change('background'));
  await expectOnServer(work, { wearCount: 1, notes: 'Roll the sleeves' });
});

test('a long press selects Looks to archive', async () => {
  const { work, casual, expectOnServer } = await openLookbook();
  await act(async () => fireEvent(screen.getByTestId(`look-tile-${work.id}`), 'longPress'));
  await press('selection-archive');
  await expectOnServer(work, { archived: true });
  await expectOnServer(casual, { archived: false });
});

test('a server address is checked before it is kept', async () => {
  await renderApp();
  await press('welcome-server');
  await type('server-address', 'my server');
  await press('server-submit');
  await screen.findByText('Enter an address such as lookbook.example.com.');

  await type('server-address', `${serverUrl}/elsewhere`);
  await press('server-submit');
  await screen.findByText(/No Lookbook server answers at/);

  await type('server-address', ` ${serverUrl.replace('http://', '')}/ `);
  await press('server-submit');
  await waitFor(() => expect(screen.queryByTestId('server-address')).not.toBeOnTheScreen());
  expect(screen.getByTestId('welcome-server')).toHaveTextContent(`Server: ${serverUrl}`);
});

test("a server behind iOS's Local Network prompt is reached once the user allows it", async () => {
  await renderApp();
  await press('welcome-server');
  await type('server-address', serverUrl);
  phone.network.online = false;
  await press('server-submit');
  await act(async () => phone.appState.change('inactive'));
  await screen.findByText(/No Lookbook server answers at/);

  phone.network.online = true;
  await act(async () => phone.appState.change('active'));
  await waitFor(() => expect(screen.queryByTestId('server-address')).not.toBeOnTheScreen());
});
