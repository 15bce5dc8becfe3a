import { MISSING_PHOTOS_HEADER } from '@lookbook/core/photos';
import type { DownloadRequest } from '#/device/types';
import { holdBlob, releaseBlob } from './blob-urls.web';
import { assertDownloaded, type SavedArchive, ZIP_TYPE } from './downloads';

/** A browser's download leaves no file of ours behind. */
export async function discardArchives(): Promise<void> {}

// A plain link cannot carry the bearer header. The browser keeps a large blob on disk.
export async function saveArchive(
  name: string,
  { url, headers }: DownloadRequest,
  signal: AbortSignal,
): Promise<SavedArchive> {
  const answer = await fetch(url, { headers, cache: 'no-store', signal });
  assertDownloaded(ZIP_TYPE, answer.status, answer.headers.get('content-type'));
  const link = document.createElement('a');
  link.href = holdBlob(await answer.blob());
  link.download = name;
  link.click();
  releaseBlob(link.href);
  return {
    outcome: 'downloaded',
    missingPhotos: Number(answer.headers.get(MISSING_PHOTOS_HEADER)),
  };
}
