import { fileURLToPath } from 'node:url';
import { LIMITS } from '@lookbook/core/limits';
import ImageEditor from '@react-native-community/image-editor';
import { NativeModules } from 'react-native';
import sharp from 'sharp';
import { phone } from '../../../test/native/phone';
import { drawPhoto, expectTemporaryFiles } from '../../../test/support/photos';
import { pickPhotos } from './photo-picker';
import { preparePhoto } from './prepare-photo';
import { releasePhoto } from './temporary-photos';

async function pick(...photos) {
  phone.picker.choose(...photos);
  return (await pickPhotos({ source: 'library', limit: photos.length })).photos;
}

const describePhoto = ({ uri }) => sharp(fileURLToPath(uri)).metadata();

function encodeOnceAs(size) {
  ImageEditor.cropImage.mockImplementationOnce(async () => ({
    uri: phone.disk.writeTemporary(Buffer.alloc(1), '.jpg'),
    size,
  }));
}

test.each([
  ['a large JPEG', { width: 4000, height: 3000 }, 'jpeg', 1, [1600, 1200]],
  ['a JPEG stored on its side', { width: 800, height: 600 }, 'jpeg', 6, [600, 800]],
  ['a small PNG', { width: 300, height: 400 }, 'png', 1, [300, 400]],
  ['a WebP', { width: 1000, height: 2000 }, 'webp', 1, [800, 1600]],
])('%s becomes a whole JPEG within the limit', async (_name, size, format, orientation, fitted) => {
  const source = sharp(await drawPhoto(size))
    .withMetadata({ orientation })
    .toFormat(format);
  const [picked] = await pick(await source.toBuffer());
  const { width, height, format: result } = await describePhoto(await preparePhoto(picked));
  expect([result, width, height]).toEqual(['jpeg', ...fitted]);
});

test('quality falls until the file fits, and only the result is left', async () => {
  const [picked] = await pick(await drawPhoto());
  encodeOnceAs(LIMITS.photoBytes + 1);
  const prepared = await preparePhoto(picked);
  expect(ImageEditor.cropImage.mock.calls.map(([, { quality }]) => quality)).toEqual([0.85, 0.7]);
  releasePhoto(picked);
  await expectTemporaryFiles(1);
  releasePhoto(prepared);
  await expectTemporaryFiles(0);
});

test('a photo that fits at no quality is too large', async () => {
  const [picked] = await pick(await drawPhoto());
  [1, 2, 3, 4].forEach(() => encodeOnceAs(LIMITS.photoBytes + 1));
  await expect(preparePhoto(picked)).rejects.toMatchObject({ problem: 'tooLarge' });
});

test('a file that the OS purged is missing', async () => {
  const [picked] = await pick(await drawPhoto());
  phone.disk.purge();
  await expect(preparePhoto(picked)).rejects.toMatchObject({ problem: 'missing' });
});

test('a bad photo does not stop the next', async () => {
  const picked = await pick(Buffer.from('not a picture'), await drawPhoto());
  expect(await Promise.allSettled(picked.map(preparePhoto))).toMatchObject([
    { reason: { problem: 'unreadable' } },
    { status: 'fulfilled' },
  ]);
});

test("Android hands the app's own module a plain path and the size limit", async () => {
  NativeModules.PhotoEncoderAndroid = { encodeJpeg: jest.fn() };
  const { encodeJpeg } = await import('./jpeg-encoder.android');
  await encodeJpeg({ uri: 'file:///cache/my%20photo.heic', name: 'my photo.heic' }, 0.85);
  expect(NativeModules.PhotoEncoderAndroid.encodeJpeg).toHaveBeenCalledWith(
    '/cache/my photo.heic',
    1600,
    0.85,
  );
});
