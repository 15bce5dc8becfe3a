import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { phone } from '../../../test/native/phone';
import { addLook, createClient, serverUrl } from '../../../test/support/server';
import { saveArchive } from './save-archive';

afterEach(() => {
  Platform.OS = 'ios';
  expect(phone.disk.temporaryFiles()).toEqual([]);
});

const exportWith = token =>
  saveArchive(
    'lookbook.zip',
    {
      url: `${serverUrl}/api/v1/me/export`,
      headers: { Authorization: `Bearer ${token}` },
    },
    new AbortController().signal,
  );

const isZip = path => readFileSync(path).toString('latin1').startsWith('PK');

test.each([
  ['sharedAction', 'shared'],
  ['dismissedAction', 'cancelled'],
])('iOS offers the ZIP in the share sheet, where %s is %s', async (action, outcome) => {
  jest.spyOn(Share, 'share').mockImplementationOnce(async ({ url }) => {
    expect(isZip(fileURLToPath(url))).toBe(true);
    return { action };
  });
  expect(await exportWith((await createClient()).token)).toEqual({ outcome, missingPhotos: 0 });
});

test('Android copies the ZIP to Downloads', async () => {
  Platform.OS = 'android';
  BlobUtil.MediaCollection.copyToMediaStore.mockImplementationOnce(async (file, place, path) => {
    expect([file.name, place, isZip(path)]).toEqual(['lookbook.zip', 'Download', true]);
  });
  expect(await exportWith((await createClient()).token)).toEqual({
    outcome: 'downloaded',
    missingPhotos: 0,
  });
  expect(BlobUtil.MediaCollection.copyToMediaStore).toHaveBeenCalledTimes(1);
});

test('tells how many photos the server has lost', async () => {
  const client = await createClient();
  const { imageKey } = await addLook(client);
  const images = join(process.env.LOOKBOOK_TEST_FOLDER, 'data/images');
  rmSync(join(images, imageKey.slice(0, 2), `${imageKey}.jpg`));
  jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });
  expect(await exportWith(client.token)).toEqual({ outcome: 'shared', missingPhotos: 1 });
});

test('a refusal is never handed over as an archive', async () => {
  const share = jest.spyOn(Share, 'share');
  await expect(exportWith('unknown')).rejects.toThrow('answered 401');
  expect(share).not.toHaveBeenCalled();
});
