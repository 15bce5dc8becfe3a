import type { Page } from '@playwright/test';
import { sampleForecast } from '../demo/forecast';
import { importForecasts } from '../server/src/forecast/import';
import type { TestServer } from '../server/test/support/server';
import {
  addLooks,
  daysAgo,
  expect,
  expectAccessible,
  goOffline,
  idsOnScreen,
  test,
} from './support';

const LONDON = { latitude: 51.50735, longitude: -0.12776 };

const importToday = (server: TestServer, tempMax: number, conditions: string, lat = 51.5) => {
  const forecast = { date: daysAgo(0), lat, lon: -0.1, tempMax, tempMin: 2, conditions };
  return importForecasts(server.context, JSON.stringify([forecast]));
};

const checkedWeather = (page: Page) =>
  page.getByTestId(/^filter-chip-/).and(page.getByRole('checkbox', { checked: true }));

test.describe('with location granted', () => {
  test.use({ geolocation: LONDON, permissions: ['geolocation'] });

  test('acceptance check 7: a forecast maximum of 9 °C selects "cool"', async ({
    page,
    server,
    client,
    openAs,
  }) => {
    await importToday(server, 9, 'Cloudy');
    const [, cool] = await addLooks(client, [{ tags: ['hot'] }, { tags: ['cool'] }]);
    const asked = page.waitForRequest(/\/forecast\?/);
    await openAs(client);
    expect(new URL((await asked).url()).search).toBe(`?lat=51.5&lon=-0.1&date=${daysAgo(0)}`);

    await page.getByTestId('filter-chip-hot').click();
    await page.getByRole('checkbox', { name: "Today's weather, 9 °C" }).click();
    await expect(checkedWeather(page)).toHaveText([/Cool/]);
    await expect.poll(() => idsOnScreen(page)).toEqual([cool!.id]);
    await expectAccessible(page);

    await page.getByTestId('weather-shortcut').click();
    await expect(checkedWeather(page)).toHaveCount(0);
  });

  test('what the shortcut chose ends at midnight', async ({ page, server, client, openAs }) => {
    await importToday(server, 9, 'Cloudy');
    await addLooks(client, [{ tags: ['cool'] }]);
    await page.clock.install({ time: `${daysAgo(0)}T12:00:00Z` });
    await openAs(client);
    await page.getByTestId('weather-shortcut').click();
    await expect(checkedWeather(page)).toHaveCount(1);
    await page.clock.fastForward('12:02:00');
    await expect(checkedWeather(page)).toHaveCount(0);
  });

  test('a server without forecasts is sent no position, and the sheet says why', async ({
    page,
    client,
    openAs,
  }) => {
    await addLooks(client, [{ tags: ['cool'] }]);
    const asked = [];
    page.on('request', request => request.url().includes('lat=') && asked.push(request.url()));
    await openAs(client);
    await page.getByTestId('filter-summary').click();
    await expect(page.getByTestId('weather-sheet-hint')).toContainText('no forecasts');
    await expect(page.getByTestId('weather-hint')).toHaveCount(0);
    expect(asked).toEqual([]);
  });

  test('rain adds "rainy", the band stays Celsius in US units, and Settings can switch it off', async ({
    page,
    server,
    client,
    openAs,
  }) => {
    await importToday(server, 26.5, 'Showers');
    await addLooks(client, [{ tags: ['cool'] }]);
    await client.patch('/me', { units: 'us' });
    await openAs(client);
    await page.getByRole('checkbox', { name: "Today's weather, 80 °F" }).click();
    await expect(checkedWeather(page)).toHaveText([/Hot/, /Rainy/]);

    await page.goto('/settings');
    await expect(page.getByTestId('settings-location')).toBeChecked();
    await page.getByTestId('settings-location').click();
    await expect(page.getByTestId('settings-location')).not.toBeChecked();
    await page.goto('/');
    await expect(page.getByTestId('weather-hint')).toHaveText('Use location');
  });

  test('a hint takes its place without a forecast or a connection', async ({
    page,
    context,
    server,
    client,
    openAs,
  }) => {
    await importToday(server, 20, 'Sunny', 40);
    await addLooks(client, [{ tags: ['cool'] }]);
    await openAs(client);
    const hint = page.getByTestId('weather-hint');
    await expect(hint).toHaveText('No forecast');
    const tile = page.getByTestId(/^look-tile-/);
    const place = await tile.boundingBox();

    await importToday(server, 9, 'Cloudy');
    await hint.click();
    await expect(page.getByTestId('weather-shortcut')).toBeVisible();
    expect(await tile.boundingBox()).toEqual(place);
    await expect(page.getByTestId('toast')).toHaveCount(0);

    await goOffline(page);
    await expect(hint).toHaveText('No forecast offline');
    await expect(page.getByTestId('weather-shortcut')).toBeHidden();
    await page.getByTestId('filter-chip-cool').click();
    await expect(checkedWeather(page)).toHaveText([/Cool/]);
    await context.setOffline(false);
    await expect(page.getByTestId('weather-shortcut')).toBeVisible();
  });
});

test.describe('before permission is given', () => {
  test.use({ geolocation: LONDON, serverOptions: { forecasts: sampleForecast } });

  test('only a tap asks, and made-up weather is labelled', async ({
    page,
    context,
    client,
    openAs,
  }) => {
    await addLooks(client, [{ tags: ['cool'] }]);
    await openAs(client);
    const hint = page.getByTestId('weather-hint');
    await expect(hint).toHaveText('Use location');
    await context.grantPermissions(['geolocation']);
    await hint.click();
    await expect(page.getByTestId('weather-shortcut')).toHaveAccessibleName('Sample weather, 9 °C');
  });

  test('a refusal hides the shortcut and says how to allow it', async ({
    page,
    context,
    client,
    openAs,
  }) => {
    await addLooks(client, [{ tags: ['cool'] }]);
    await context.grantPermissions([]);
    await openAs(client);
    await expect(page.getByTestId('weather-hint')).toHaveText('Location off');
    await page.getByTestId('weather-hint').click();
    await expect(page.getByTestId('toast')).toContainText('Allow location');
    await expect(page.getByTestId('weather-shortcut')).toBeHidden();
  });
});
