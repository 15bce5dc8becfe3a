import { randomUUID } from 'node:crypto';
import {
  addLooks,
  countTaps,
  daysAgo,
  doubleTap,
  expect,
  expectAccessible,
  expectGrid,
  expectWornDays,
  goOffline,
  photoFile,
  pickFiles,
  succeeded,
  tap,
  test,
} from './support';

const plan = async (client, look, ago) => {
  const made = { date: daysAgo(ago), createdAt: `${daysAgo(10)}T08:00:00Z` };
  succeeded(await client.post('/plans', { id: randomUUID(), lookId: look.id, ...made }));
};
const wearsOf = async client => (await client.get('/wears')).body.wears;

test('from home a missed week takes 8 taps, and a double tap logs one day', async ({
  page,
  client,
  openAs,
}) => {
  const [, staple] = await addLooks(client, [{}, { wornOn: [8, 9, 10].map(daysAgo) }]);
  await openAs(client);
  const picker = page.getByTestId('day-picker');
  const likeliest = picker.getByTestId(/^look-tile-/).first();

  const taps = await countTaps(page, async () => {
    await tap(page, 'yesterday-fill');
    for (let left = 7; left > 0; left--) {
      await expect(picker).toContainText(left > 1 ? `${left} days to go` : /wear\?(?! \d)/);
      await likeliest.tap();
    }
    await expect(picker).toBeHidden();
  });
  expect(taps).toBe(8);
  await expect.poll(() => wearsOf(client)).toMatchObject(Array(10).fill({ lookId: staple.id }));
  await expect(page.getByTestId('yesterday-fill')).toBeHidden();

  for (const { id } of (await wearsOf(client)).slice(0, 3)) await client.delete(`/wears/${id}`);
  await page.reload();
  await expect(page.getByTestId(`look-tile-${staple.id}`)).toContainText('4 days ago');
  await tap(page, 'yesterday-fill');
  await doubleTap(likeliest, picker.getByText('2 days to go'));
  await expect(picker).toContainText('2 days to go');
  await expectAccessible(page);
  await tap(page, 'day-picker-skip', 'day-picker-photo');
  await pickFiles(page, 'add-look-library', [await photoFile(3)]);
  await tap(page, 'look-form-tag-casual', 'look-form-save');
  await expect(picker).toBeHidden();
  const days = async () => (await wearsOf(client)).slice(0, 3).map(wear => wear.wornOn);
  await expect.poll(days).toEqual([1, 3, 4].map(daysAgo));
});

test('home says one thing at a time, and each answer lasts', async ({ page, client, openAs }) => {
  const [todays, missed, skipped] = await addLooks(client, [{}, {}, { wornOn: [daysAgo(5)] }]);
  await plan(client, todays, 0);
  await plan(client, missed, 2);
  await plan(client, skipped, 3);
  await openAs(client);
  const prompts = page.getByTestId(/^(plan-today|plan-question|yesterday-fill)$/);

  await expect(prompts).toHaveText([/Planned for today/]);
  await expectAccessible(page);
  await tap(page, 'plan-today-wear');
  await expectWornDays(client, [0, 5].map(daysAgo));
  await expect(prompts).toHaveText([/Did you wear this/]);
  await tap(page, 'plan-question-yes');
  await expectWornDays(client, [0, 2, 5].map(daysAgo));
  await tap(page, 'plan-question-no');
  await expect(prompts).toHaveText([/yesterday/]);
  await tap(page, 'yesterday-nothing');
  await expect(prompts).toHaveCount(0);
  await expect.poll(async () => (await client.get('/plans')).body.plans).toHaveLength(2);
  await page.reload();
  await page.getByTestId(`look-tile-${todays.id}`).waitFor();
  await page.waitForLoadState('networkidle');
  await expect(prompts).toHaveCount(0);
});

test('a note is found in the history, and outlasts removal and Undo', async ({
  page,
  client,
  openAs,
}) => {
  const [look] = await addLooks(client, [{ wornOn: [3, 9].map(daysAgo) }]);
  await openAs(client, `/looks/${look.id}`);
  await tap(page, `look-note-on-${daysAgo(9)}`);
  await page.getByTestId('wear-note-text').fill('Board meeting');
  await tap(page, 'wear-note-close', `look-worn-remove-${daysAgo(9)}`, 'toast-undo');
  await expect.poll(() => wearsOf(client)).toMatchObject([{ note: '' }, { note: 'Board meeting' }]);

  await tap(page, 'header-back', 'nav-worn', 'worn-search-open');
  await page.getByTestId('worn-search').fill('board');
  await expect(page.getByTestId(/^wear-row-/)).toHaveText([/Board meeting/]);
  await expectAccessible(page);
});

test('"Not now" takes a Look out for a week, and it comes back offline', async ({
  page,
  client,
  openAs,
}) => {
  const [rejected, other] = await addLooks(client, [{}, {}]);
  await page.clock.install();
  await openAs(client);
  await tap(page, `look-tile-${rejected.id}`, 'look-rest', 'rest-day-week');
  await expect(page.getByTestId('look-archived')).toContainText('Resting until');
  await tap(page, 'header-back');
  await expectGrid(page, [other]);
  await goOffline(page);
  await page.clock.fastForward(7 * 86_400_000);
  await expectGrid(page, [rejected, other]);
});

test('plans from a Look and the calendar make a packing list that keeps its ticks', async ({
  page,
  client,
  openAs,
}) => {
  const [named, bare] = await addLooks(client, [{ pieces: ['Jeans', 'Tee'] }, {}]);
  await openAs(client, `/looks/${named.id}`);
  await tap(page, 'look-plan', 'plan-day-tomorrow');
  await expect(page.getByTestId(`look-planned-${daysAgo(-1)}`)).toBeVisible();
  await page.goto(`calendar?month=${daysAgo(-2).slice(0, 7)}`);
  await tap(page, `calendar-day-${daysAgo(-2)}`);
  await page.getByTestId('day-picker').getByTestId(`look-tile-${bare.id}`).tap();
  await tap(page, 'calendar-packing', 'packing-piece-jeans');
  await expect(page.getByTestId('packing')).toContainText('1 of 3 packed');
  await page.reload();
  await expect(page.getByTestId('packing-piece-jeans')).toBeChecked();
  await expect(page.getByTestId(`packing-look-${bare.id}`)).not.toBeChecked();
  await expectAccessible(page);
  expect(await wearsOf(client)).toEqual([]);
});

test('a skipped Look leaves the review once it is planned or rested', async ({
  page,
  client,
  openAs,
}) => {
  await addLooks(client, Array(2).fill({ createdAt: `${daysAgo(200)}T08:00:00Z` }));
  await openAs(client, '/review');
  await tap(page, 'review-plan', 'plan-day-tomorrow');
  await expect(page.getByTestId('review-screen')).toContainText('1 to go');
  await tap(page, 'review-rest', 'rest-day-month');
  await expect(page.getByTestId('review-done')).toBeVisible();
  await tap(page, 'toast-undo');
  await expect(page.getByTestId('review-screen')).toContainText('1 to go');
});
