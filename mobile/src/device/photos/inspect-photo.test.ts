import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { phone } from '../../../test/native/phone';
import { expectTemporaryFiles } from '../../../test/support/photos';
import { inspectPhoto } from './inspect-photo';

const TAKEN = '2025:01:03 23:45:00';

/** Grain makes the file longer than the part that is read first. */
const grainy = () => {
  const grain = createHash('shake128', { outputLength: 600 * 600 * 3 }).digest();
  return sharp(grain, { raw: { width: 600, height: 600, channels: 3 } });
};

test.each(['jpeg', 'png', 'webp'])('a %s gives its date and its hash', async format => {
  const exif = { IFD0: { DateTime: '2026:06:06 10:00:00' }, IFD2: { DateTimeOriginal: TAKEN } };
  const bytes = await grainy().withExif(exif).toFormat(format, { quality: 95 }).toBuffer();
  expect(bytes.length).toBeGreaterThan(128 * 1024);

  expect(await inspectPhoto(phone.disk.writeTemporary(bytes, '.original'))).toEqual({
    dateTimeOriginal: TAKEN,
    fingerprint: createHash('sha256').update(bytes).digest('hex'),
  });
  await expectTemporaryFiles(1);
});

test('a file that is no picture has no date', async () => {
  const uri = phone.disk.writeTemporary(Buffer.from('no picture'), '.original');
  expect((await inspectPhoto(uri)).dateTimeOriginal).toBeUndefined();
});
