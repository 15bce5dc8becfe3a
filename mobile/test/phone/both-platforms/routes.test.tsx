import { randomUUID } from 'node:crypto';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';
import { routesFor } from '#/navigation/routes';
import { renderApp } from '../../support/render-app';
import { addLook, call, createPair } from '../../support/server';

/** Screens that only continue what another began, and leave when they are opened directly. */
const CONTINUATIONS = ['PickRole', 'MarkGarment'];
const NOTHING_TO_SHOW = /^(crashed|load-failed|piece-missing)$|-(gone|unavailable|ended|waiting)$/;

let people, pathParams;

/** What a screen needs besides the params in its path. */
const OTHER_PARAMS = { Piece: { name: 'Blue shirt' } };

beforeAll(async () => {
  people = await createPair();
  const { client, stylist } = people;
  const fields = { ownerId: client.user.id, notes: 'Roll the sleeves.', pieces: ['Blue shirt'] };
  const { id: lookId, serviceId } = await addLook(stylist, fields);
  const wornOn = new Date(Date.now() - 3 * 86_400_000).toISOString().slice(0, 10);
  await call(client.token, 'POST', '/wears', { id: randomUUID(), lookId, wornOn });
  const message = { id: randomUUID(), text: 'Which shoes?' };
  await call(client.token, 'POST', `/looks/${lookId}/messages`, message);
  pathParams = { lookId, serviceId, ownerId: client.user.id, figure: 'mostWorn', date: wornOn };
});

afterEach(() => jest.restoreAllMocks());

function paramsFor(audience, name, path) {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, key]) => {
    if (!(key in pathParams)) throw new Error(`${name} needs a sample ${key} in pathParams.`);
    return [key, pathParams[key]];
  });
  const owner = audience === 'stylist' && { ownerId: pathParams.ownerId };
  return { ...owner, ...Object.fromEntries(inPath), ...OTHER_PARAMS[name] };
}

const mounted = name =>
  screen.UNSAFE_root.findAll(({ props }) => props.navigation && props.route?.name === name).at(-1);

function expectShown(name) {
  expect(screen.queryByTestId('crashed')).not.toBeOnTheScreen();
  const content = within(mounted(name));
  const testIDs = content.getAllByTestId(/./).map(view => view.props.testID);
  expect(testIDs.filter(testID => NOTHING_TO_SHOW.test(testID))).toEqual([]);
  expect(content.UNSAFE_queryAllByType(ActivityIndicator)).toHaveLength(0);
}

test.each([
  ['signedOut', 'Welcome'],
  ['client', 'Lookbook'],
  ['stylist', 'Clients'],
])('every screen of the route table opens for %s', async (audience, home) => {
  const errors = jest.spyOn(console, 'error');
  await renderApp(people[audience]);
  const { navigation } = mounted(home).props;

  for (const [name, { path }] of routesFor(audience)) {
    if (CONTINUATIONS.includes(name)) continue;
    await act(async () => navigation.navigate(name, paramsFor(audience, name, path)));
    await waitFor(() => expectShown(name)).catch(cause => {
      throw new Error(`${name} did not open: ${cause.message}`);
    });
    await act(async () => navigation.popTo(home));
  }
  expect(errors.mock.calls).toEqual([]);
});
