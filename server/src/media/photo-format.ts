import { open } from 'node:fs/promises';
import { isHeic } from '@lookbook/core/photos';
import { Refusal } from '../refusal';

// eslint-disable-next-line no-control-regex
const ACCEPTED = /^(\xff\xd8\xff|\x89PNG\r\n\x1a\n|RIFF.{4}WEBP)/s;
const SIGNATURE_BYTES = 12;

export const unusableImage = (message: string) => new Refusal(415, 'unusable_image', message);

/** Goes by the file's first bytes, so that no other decoder ever sees an upload. */
export async function requireAcceptedFormat(path: string): Promise<void> {
  const file = await open(path);
  const { buffer, bytesRead } = await file
    .read(Buffer.alloc(SIGNATURE_BYTES), 0, SIGNATURE_BYTES)
    .finally(() => file.close());
  const signature = buffer.toString('latin1', 0, bytesRead);
  if (ACCEPTED.test(signature)) return;
  if (bytesRead === 0) throw unusableImage('That file is empty.');
  if (isHeic(signature)) throw unusableImage('That photo is HEIC. Send it as JPEG instead.');
  throw unusableImage('That file is not a JPEG, PNG or WebP photo.');
}
