import { seedSelfies } from '../demo/seed-selfies';
import { readPhotos } from '../server/test/support/recognition';
import { daysAgo, expect, expectAccessible, test } from './support';
import { savedLooks } from './support/capture';

test('"Same outfit?" waits for the reader, merges what is ticked, and remembers the rest', async ({
  page,
  server,
  client,
  openAs,
}) => {
  test.slow();
  const [trio, pair, refused] = await seedSelfies(client, daysAgo(0));
  const stackTile = (id: string) => page.getByTestId(`stack-tile-${id}`);
  await openAs(client, '/same-outfit');
  await expect(page.getByTestId('same-outfit-reading')).toContainText('14 photos to go');
  await readPhotos(server);
  await expect(stackTile(trio[0])).toBeChecked();

  await page.goto('/');
  // Home asks one thing at a time, and yesterday comes first.
  await page.getByTestId('yesterday-nothing').tap();
  await page.getByTestId('repeats-open').tap();
  await expectAccessible(page);
  await page
    .getByRole('group')
    .filter({ has: stackTile(refused[0]) })
    .getByTestId(/^stack-not-the-same-/)
    .tap();
  await expect(page.getByTestId('same-outfit-confirm')).toHaveText('Merge these 2 outfits');
  await page.getByTestId('same-outfit-confirm').tap();
  await page.getByTestId('toast-undo').tap();
  await expect(stackTile(pair[1])).toBeChecked();
  await stackTile(trio[2]).tap();
  await expect(stackTile(trio[2])).not.toBeChecked();

  await page.getByTestId('same-outfit-confirm').tap();
  await expect(page.getByTestId('same-outfit-looks')).toHaveText('7Looks');
  await expect(page.getByTestId('same-outfit-wears')).toHaveText('14wears');
  await expect(page.getByTestId(/^most-worn-/)).toHaveCount(5);
  await page.getByTestId('same-outfit-done').tap();
  await savedLooks(client, 7, 15_000);
  await expect.poll(async () => (await client.get('/duplicates')).body.groups).toEqual([]);
  await expect(page.getByTestId('repeats-open')).toBeHidden();
});
