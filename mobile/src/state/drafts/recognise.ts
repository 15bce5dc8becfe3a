import type { SimilarLooks } from '@lookbook/core/api/recognition';
import { pause } from '#/api/backoff';
import { api } from '#/api/http';
import { eraseUpload } from '#/api/images';
import { fetchSimilarLooks } from '#/api/recognition';
import { logAs } from '#/device/system/log';
import type { PhotoFolder } from '#/device/types';
import { uploadStoredPhoto } from '#/state/lookbook/upload-photo';

const ASK_EVERY_MS = 200;
/** From then on, a ranking of the Looks that have been read so far is better than none. */
const WAIT_FOR_LOOKBOOK_MS = 3000;
const GIVE_UP_MS = 20_000;

/**
 * What the server makes of a prepared photo, or undefined if it has not read it in time. The upload
 * is erased as soon as it has served, so a draft that is discarded leaves nothing on the server.
 */
export async function recognise(
  folder: PhotoFolder,
  file: string,
  signal: AbortSignal,
): Promise<SimilarLooks | undefined> {
  const http = api();
  // Not aborted: the server might keep an upload whose key never arrived.
  const imageKey = await uploadStoredPhoto(folder, file);
  const began = Date.now();
  try {
    for (let waited = 0; waited < GIVE_UP_MS && !signal.aborted; waited = Date.now() - began) {
      const answer = await fetchSimilarLooks(http, imageKey, signal);
      const isRead = answer.hasPerson !== null;
      if (answer.waiting === 0 || (isRead && waited > WAIT_FOR_LOOKBOOK_MS)) return answer;
      await pause(Math.max(ASK_EVERY_MS, waited / 10), signal);
    }
    return undefined;
  } finally {
    eraseUpload(http, imageKey).catch(logAs('drafts.eraseUpload'));
  }
}
