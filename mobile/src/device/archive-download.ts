export const ZIP_TYPE = 'application/zip';

/** Where an archive went. `cancelled`: the user closed the share sheet. */
export type ArchiveOutcome = 'downloaded' | 'shared' | 'cancelled';

export class ArchiveDownloadError extends Error {
  constructor(readonly status: number) {
    super(`The server answered ${status} without an archive.`);
    this.name = 'ArchiveDownloadError';
  }
}

/** A captive portal answers 200 with a web page, so the status alone proves nothing. */
export function assertArchiveAnswer(status: number, contentType: string | null | undefined): void {
  if (status !== 200 || contentType !== ZIP_TYPE) throw new ArchiveDownloadError(status);
}
