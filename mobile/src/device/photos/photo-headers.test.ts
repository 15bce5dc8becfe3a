import sharp from 'sharp';
import { drawPhoto } from '../../../test/support/photos';
import { isDisplayP3, takeWebpOrientation } from './photo-headers.web';

test.each([2, 6, 8])('orientation %i is taken out of a WebP', async orientation => {
  const webp = await sharp(await drawPhoto())
    .withMetadata({ orientation })
    .webp()
    .toBuffer();
  const [without, taken] = await takeWebpOrientation(new Blob([webp]));
  expect(taken).toBe(orientation);
  expect(await takeWebpOrientation(without)).toEqual([without, 1]);
});

test('a WebP whose metadata is cut short counts as upright', async () => {
  const [, orientation] = await takeWebpOrientation(new Blob(['RIFF\0\0\0\0WEBPEXIF\x02\0\0\0II']));
  expect(orientation).toBe(1);
});

test.each([
  ['colrnclx\0\x0c', true],
  ['colrnclx\0\x01', false],
  ['descDisplay P3', true],
  [Buffer.from('Display P3', 'utf16le').swap16(), true],
  ['descsRGB IEC61966-2.1', false],
])('a header with %j is Display P3: %s', async (header, expected) => {
  expect(await isDisplayP3(new Blob(['ftypheic', header]))).toBe(expected);
});
