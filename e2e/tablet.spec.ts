import { addLooks, expect, idsOnScreen, test } from './support';

test.use({ viewport: { width: 1180, height: 820 } });

test('a grid beneath text keeps to its column, four tiles across', async ({
  page,
  client,
  openAs,
}) => {
  const looks = await addLooks(client, Array(5).fill({ pieces: ['blazer'] }));
  await openAs(client, '/piece?name=blazer');
  await expect.poll(() => idsOnScreen(page)).toHaveLength(5);
  const boxOf = testId => page.getByTestId('piece-looks').getByTestId(testId).boundingBox();
  const [first, , , fourth, fifth] = await Promise.all(
    looks.map(({ id }) => boxOf(`look-tile-${id}`)),
  );
  expect(Math.abs(first.x - (await boxOf('piece-wears')).x)).toBeLessThanOrEqual(4);
  expect([fourth.y, fifth.x]).toEqual([first.y, first.x]);
});
