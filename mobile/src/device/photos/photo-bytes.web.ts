import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { heldBlob } from '#/device/storage/blob-urls.web';
import { PhotoError } from './photo-error';

export async function readBytes(uri: string, most?: number): Promise<Uint8Array<ArrayBuffer>> {
  const file = heldBlob(uri);
  if (!file) throw new PhotoError('missing');
  return new Uint8Array(await file.slice(0, most).arrayBuffer());
}

export async function sha256Of(uri: string): Promise<string> {
  const bytes = await readBytes(uri);
  // A page served over plain HTTP has no `crypto.subtle`.
  if (!isSecureContext) return bytesToHex(sha256(bytes));
  return bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
}
