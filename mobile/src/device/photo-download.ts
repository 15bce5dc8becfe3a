export const DOWNLOAD_TIMEOUT_MS = 30_000;

export class DownloadError extends Error {
  constructor(readonly status: number) {
    super(`The server answered ${status} without an image.`);
    this.name = 'DownloadError';
  }
}

/** A captive portal answers 200 with a web page, so the status alone proves nothing. */
export function assertImageAnswer(status: number, contentType: string | null | undefined): void {
  if (status !== 200 || !contentType?.startsWith('image/')) throw new DownloadError(status);
}
