import { addLooks, expect, expectWornDays, tap, test, tile } from './support';

const ZONES = [
  { timezoneId: 'Pacific/Pago_Pago', offset: '-11:00' },
  { timezoneId: 'Pacific/Kiritimati', offset: '+14:00' },
];

for (const { timezoneId, offset } of ZONES) {
  test.describe(`in UTC${offset}`, () => {
    test.use({ timezoneId });

    test('23:59 and 00:01 are two days, and the screen rolls over between them', async ({
      page,
      server,
      client,
      openAs,
    }) => {
      const [look] = await addLooks(client, [{}]);
      const lastMinute = `2026-06-10T23:59:00${offset}`;
      server.clock.set(lastMinute);
      await page.clock.install({ time: lastMinute });
      await openAs(client);
      await expect(tile(page, look)).toBeVisible();
      await page.clock.setSystemTime(lastMinute);
      await tap(page, `look-wear-${look.id}`);
      await expectWornDays(client, ['2026-06-10']);

      server.clock.advance({ ms: 120_000 });
      await page.clock.fastForward('02:00');
      await expect(tile(page, look)).toContainText('Yesterday');
      await expect(page.getByTestId(/^today-/)).toHaveCount(0);
      await tap(page, `look-wear-${look.id}`);
      await expectWornDays(client, ['2026-06-11', '2026-06-10']);

      await tile(page, look).tap();
      await expect(page.getByTestId('look-worn-2026-06-10')).toContainText('Wed, Jun 10, 2026');
    });
  });
}

test.describe('across a daylight-saving change', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the day after a 23-hour day still has it as yesterday', async ({
    page,
    client,
    openAs,
  }) => {
    const [look] = await addLooks(client, [{ wornOn: ['2026-03-07'] }]);
    await page.clock.install({ time: '2026-03-09T00:30:00-04:00' });
    await openAs(client, `/looks/${look.id}`);
    await expect(page.getByTestId('look-last-worn')).toHaveText('Last worn 2 days ago');
    await tap(page, 'look-wore-it-on', 'wore-it-on-yesterday');
    await expectWornDays(client, ['2026-03-08', '2026-03-07']);
  });

  test('a 25-hour day takes one wear', async ({ page, client, openAs }) => {
    const [look] = await addLooks(client, [{}]);
    await page.clock.install({ time: '2025-11-02T00:10:00-04:00' });
    await openAs(client);
    await tap(page, `look-wear-${look.id}`);
    await expectWornDays(client, ['2025-11-02']);
    await page.clock.setSystemTime('2025-11-02T23:50:00-05:00');
    await tap(page, `look-wear-${look.id}`);
    await expect(page.getByTestId('toast')).toContainText('Already logged today');
  });
});

test('after a flight across the date line, each wear keeps the day it was logged on', async ({
  client,
  openDevice,
}) => {
  const [look] = await addLooks(client, [{}]);
  const page = await openDevice(client, '/', { timezoneId: undefined });
  const device = await page.context().newCDPSession(page);
  const landIn = async (timezoneId: string, time: string) => {
    await device.send('Emulation.setTimezoneOverride', { timezoneId });
    await page.clock.setFixedTime(time);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  };

  await landIn('Pacific/Auckland', '2026-06-11T08:00:00+12:00');
  await tap(page, `look-wear-${look.id}`);
  await expectWornDays(client, ['2026-06-11']);

  await landIn('Pacific/Honolulu', '2026-06-10T20:00:00-10:00');
  await expect(tile(page, look)).toContainText('Tomorrow');
  await tap(page, `look-wear-${look.id}`);
  await expect(tile(page, look)).toContainText('Today');
  await expectWornDays(client, ['2026-06-11', '2026-06-10']);
});
