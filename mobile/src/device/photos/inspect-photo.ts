import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, webp } from 'exifreader/formats';
import { DateTimeOriginal } from 'exifreader/tags/exif';
import { logAs } from '#/device/system/log';
import { readBytes, sha256Of } from './photo-bytes';

/** A JPEG has its EXIF within this much. Other formats may have it anywhere. */
const START_BYTES = 128 * 1024;
const JPEG_FIRST_BYTE = 0xff;

const reader = createReader({ formats: [jpeg, heic, avif, png, webp], tags: [DateTimeOriginal] });

const dateIn = (bytes: Uint8Array<ArrayBuffer>) =>
  reader.load(bytes.buffer).then(
    tags => tags.exif?.DateTimeOriginal?.description,
    // Damaged metadata is no reason to refuse a picture.
    () => undefined,
  );

async function readDate(uri: string): Promise<string | undefined> {
  const start = await readBytes(uri, START_BYTES);
  const mayBeLater = start.length === START_BYTES && start[0] !== JPEG_FIRST_BYTE;
  return (await dateIn(start)) ?? (mayBeLater ? dateIn(await readBytes(uri)) : undefined);
}

/** What only the original file can tell, since the prepared photo has no metadata. */
export async function inspectPhoto(uri: string) {
  const unknown = (error: unknown) => void logAs('photo.inspect')(error);
  return {
    dateTimeOriginal: await readDate(uri).catch(unknown),
    /** The same for the same file on any device. */
    fingerprint: await sha256Of(uri).catch(unknown),
  };
}
