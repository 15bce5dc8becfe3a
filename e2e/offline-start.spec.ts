import { addLooks, expect, keepAppOnDevice, test } from './support';

test('a reload without a connection shows the lookbook with its photos', async ({
  page,
  client,
  openAs,
}) => {
  const [look] = await addLooks(client, [{ tags: ['work'] }]);
  await openAs(client);
  const picture = page.getByTestId(`look-tile-${look.id}`).locator('img');
  await expect(picture).toHaveJSProperty('complete', true);
  await keepAppOnDevice(page);

  // The service worker's own cache has to do it, not the browser's.
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  await page.reload();

  await expect.poll(() => picture.evaluate(image => image.naturalWidth)).toBeGreaterThan(0);
  await page.getByTestId(`look-tile-${look.id}`).click();
  await expect(page.getByTestId('look-wear-today')).toBeVisible();
});

test('code that has not arrived when the connection goes is waited for, without a crash', async ({
  page,
  client,
  openAs,
  faults,
}) => {
  faults.allow(/\/assets\//);
  const [look] = await addLooks(client, [{ tags: ['cool'] }]);
  await page.route(/\/assets\/(LookDetailScreen|WeatherShortcut)/, route => route.abort());
  const minorPartFailed = page.waitForEvent('requestfailed', call => /Weather/.test(call.url()));
  await openAs(client);
  await minorPartFailed;
  await page.context().setOffline(true);
  await page.getByTestId(`look-tile-${look.id}`).click();
  await expect(page.getByTestId('toast')).toContainText("can't be reached");

  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(page.getByTestId('look-wear-today')).toBeVisible();
});
