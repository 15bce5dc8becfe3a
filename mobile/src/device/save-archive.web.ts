import { assertArchiveAnswer, type ArchiveOutcome } from './archive-download';
import type { DownloadRequest } from './types';

/** Long enough for the browser to have started on the file, also after asking where to put it. */
const KEEP_ADDRESS_MS = 60_000;

// A plain link cannot carry the bearer header. The browser keeps a large blob on disk.
export async function saveArchive(
  name: string,
  { url, headers }: DownloadRequest,
): Promise<ArchiveOutcome> {
  const answer = await fetch(url, { headers, cache: 'no-store' });
  assertArchiveAnswer(answer.status, answer.headers.get('content-type'));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await answer.blob());
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
  return 'downloaded';
}
