import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import * as preparing from '#/device/photos/prepare-photo';
import { session } from '#/state/session/session';
import { phone } from '../../native/phone';
import { drawPhoto, expectTemporaryFiles } from '../../support/photos';
import { killAndRestartApp, press, renderApp } from '../../support/render-app';
import { call, createClient } from '../../support/server';

const storedRows = async ({ drafts } = session().space) =>
  Object.values(await drafts.getMany(await drafts.getAllKeys())).join();

test('an import that is killed after Save goes on, with the days of its photos', async () => {
  const client = await createClient();
  await renderApp(client);
  const stuck = jest.spyOn(preparing, 'withPreparedPhoto').mockReturnValue(new Promise(() => {}));
  phone.picker.choose(
    await drawPhoto({ width: 3024, height: 4032, taken: '2025:01:01 00:30:10' }),
    await drawPhoto({ taken: '2025:03:14 23:45:00' }),
    { bytes: await drawPhoto(), name: 'IMG-20250103-WA0001.jpg' },
  );
  await press('lookbook-add-first');
  await press('add-look-library');
  await press('import-tag-casual');
  await press('import-save');
  await screen.findByText('Adding Looks: 0 of 3');
  await waitFor(async () => expect(await storedRows()).not.toMatch(/"next":"(keep|read)"/));
  await expectTemporaryFiles(0);

  stuck.mockRestore();
  phone.disk.purge();
  await killAndRestartApp();
  await screen.findByText('3 Looks added.');
  // iOS does not tell a photo's name.
  const days = ['2025-01-01', '2025-03-14', Platform.OS === 'android' ? '2025-01-03' : null];
  await waitFor(async () => {
    const { looks } = await call(client.token, 'GET', '/looks');
    looks.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
    expect(looks.map(look => look.lastWornAt)).toEqual(days);
  });
  await waitFor(async () => expect(await session().space.draftPhotos.list()).toEqual([]));
});
