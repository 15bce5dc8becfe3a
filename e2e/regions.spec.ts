import { addLooks, expect, test } from './support';

test('the week starts as the region has it, in a Gregorian month', async ({
  client,
  openDevice,
}) => {
  // March 2026 begins on a Sunday.
  const firstColumns = { de: '02', 'ar-EG': '07', 'es-GT': '08', 'fa-IR': '07' };
  for (const [locale, day] of Object.entries(firstColumns)) {
    const page = await openDevice(client, '/calendar?month=2026-03', { locale });
    const left = async date =>
      (await page.getByTestId(`calendar-day-2026-03-${date}`).boundingBox()).x;
    const week = await Promise.all(['02', '03', '04', '05', '06', '07', '08'].map(left));
    expect(await left(day), locale).toBe(Math.min(...week));
    if (locale === 'fa-IR') await expect(page.getByTestId('calendar-month')).toContainText('۲۰۲۶');
  }
});

test('a price is typed in Persian digits, and reopens as it can be saved', async ({
  client,
  openDevice,
}) => {
  await addLooks(client, [{ pieces: ['coat'] }]);
  const page = await openDevice(client, '/piece?name=coat', { locale: 'fa-IR' });
  await page.getByTestId('piece-price').click();
  await page.getByTestId('price-amount').fill('۴۹٫۹۰');
  await page.getByTestId('price-save').click();
  await expect(page.getByTestId('piece-price')).toContainText('۴۹٫۹۰');
  await page.getByTestId('piece-price').click();
  await expect(page.getByTestId('price-amount')).toHaveValue('49.90');
});

test('each line of a note runs in its own direction', async ({ page, client, openAs }) => {
  const [look] = await addLooks(client, [{ notes: 'Roll the sleeves.\nחולצה לבנה!' }]);
  await openAs(client, `/looks/${look.id}`);
  const [firstLetter, lastMark] = await page.getByText('Roll the sleeves.').evaluate(note =>
    [18, 28].map(at => {
      const range = document.createRange();
      range.setStart(note.firstChild, at);
      range.setEnd(note.firstChild, at + 1);
      return range.getBoundingClientRect().x;
    }),
  );
  expect(lastMark).toBeLessThan(firstLetter - 40);
});
