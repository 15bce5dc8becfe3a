import type { ArchiveOutcome } from '#/device/types';

export const PHOTO_TIMEOUT_MS = 30_000;
export const ZIP_TYPE = 'application/zip';

export interface SavedArchive {
  outcome: ArchiveOutcome;
  /** How many photos it lacks, because the server has lost them. */
  missingPhotos: number;
}

/** A captive portal answers 200 with a web page, so the status alone proves nothing. */
export function assertDownloaded(
  wanted: 'image/' | typeof ZIP_TYPE,
  status: number,
  contentType: string | null | undefined,
): void {
  if (status === 200 && contentType?.startsWith(wanted)) return;
  throw new Error(`The server answered ${status} with ${contentType} in place of ${wanted}`);
}
