import { addLooks, expect, test } from './support';

test('a reload without a connection shows the lookbook with its photos', async ({
  page,
  client,
  openAs,
}) => {
  const [look] = await addLooks(client, [{ tags: ['work'] }]);
  await openAs(client);
  const picture = page.getByTestId(`look-tile-${look.id}`).locator('img');
  await expect(picture).toHaveJSProperty('complete', true);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  // The service worker's own cache has to do it, not the browser's.
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  await page.reload();

  await expect.poll(() => picture.evaluate(image => image.naturalWidth)).toBeGreaterThan(0);
  await page.getByTestId(`look-tile-${look.id}`).click();
  await expect(page.getByTestId('look-wear-today')).toBeVisible();
});
