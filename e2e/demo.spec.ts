import { SAMPLE_PASSWORD } from '../demo/people';
import { expect, seedDemo, test } from './support';

test('the demo has a full lookbook, and a client in each state of a service', async ({
  page,
  server,
}) => {
  test.slow();
  const { client, stylist } = await seedDemo(server);

  const { looks } = (await client.get('/looks')).body;
  expect(looks.length).toBeGreaterThan(75);
  const { clients } = (await stylist.get('/clients')).body;
  expect(clients.map(({ service }) => service.status).sort()).toEqual([
    'accepted',
    'closed',
    'delivered',
    'in_progress',
    'requested',
  ]);

  await page.goto('/');
  await page.getByTestId('welcome-sign-in').tap();
  await page.getByTestId('sign-in-email').fill(client.email);
  await page.getByTestId('sign-in-password').fill(SAMPLE_PASSWORD);
  await page.getByTestId('sign-in-submit').tap();
  await expect(page.getByTestId(`look-tile-${looks[0].id}`)).toContainText('Never worn');
});
