import { screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../../support/render-app';
import { addLook, call, createClient } from '../../support/server';

test('a client makes a Look from their own pieces, without a gesture', async () => {
  const client = await createClient();
  await addLook(client, { pieces: ['shirt', 'jeans', 'boots'] });
  await renderApp(client);
  await screen.findByTestId(/^look-tile-/);
  for (const id of ['lookbook-add', 'add-look-board', 'board-piece-shirt', 'board-piece-jeans']) {
    await press(id);
  }
  for (const id of ['board-item-jeans', 'board-smaller', 'board-left']) await press(id);
  await waitFor(() => expect(screen.getAllByTestId('board-drawn')).toHaveLength(2));
  for (const id of ['board-next', 'look-form-tag-casual', 'look-form-save']) await press(id);

  await waitFor(async () =>
    expect((await call(client.token, 'GET', '/looks')).looks).toContainEqual(
      expect.objectContaining({ kind: 'flatlay', pieces: ['shirt', 'jeans'] }),
    ),
  );
});
