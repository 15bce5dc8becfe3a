import BlobUtil from 'react-native-blob-util';
import type { DownloadRequest } from '#/device/types';

/** Streams the answer's body to `path` on the phone, whatever its status. */
export async function downloadFile(
  path: string,
  { url, headers }: DownloadRequest,
  timeoutMs: number,
  signal?: AbortSignal,
) {
  const task = BlobUtil.config({ path }).fetch('GET', url, headers);
  // The library's own timeout does not cover reading a file on Android.
  const deadline = setTimeout(() => task.cancel(), timeoutMs);
  const cancel = () => task.cancel();
  signal?.addEventListener('abort', cancel);
  const finished = task.finally(() => {
    clearTimeout(deadline);
    signal?.removeEventListener('abort', cancel);
  });
  const answer = (await finished).info();
  const header = (wanted: string) =>
    Object.entries<string>(answer.headers).find(([name]) => name.toLowerCase() === wanted)?.[1];
  return { status: answer.status, contentType: header('content-type'), header };
}
