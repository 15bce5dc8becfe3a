import type { ImageSize, UploadedImage } from '@lookbook/core/api/images';
import type { AxiosInstance } from 'axios';

const STALL_MS = 20_000;
const LONGEST_STALL_MS = 160_000;

export const imagePath = (imageKey: string, size: ImageSize) =>
  `/images/${imageKey}${size === 'thumb' ? '?size=thumb' : ''}`;

interface UploadOptions {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
  /** Each doubles the patience: a slow line is silent while the system's buffer drains. */
  earlierStalls?: number;
}

/** Resolves with the new image's key. It may take any time, but fails when nothing moves. */
export async function uploadImage(
  http: AxiosInstance,
  form: FormData,
  { onProgress, signal, earlierStalls = 0 }: UploadOptions = {},
): Promise<string> {
  const call = new AbortController();
  const stop = () => call.abort();
  const patience = Math.min(STALL_MS * 2 ** earlierStalls, LONGEST_STALL_MS);
  const signals = [signal, http.defaults.signal as AbortSignal | undefined];
  let stall = setTimeout(stop, patience);
  for (const each of signals) each?.addEventListener('abort', stop);
  if (signals.some(each => each?.aborted)) stop();
  try {
    const { data } = await http.post<UploadedImage>('/images', form, {
      timeout: 0,
      signal: call.signal,
      onUploadProgress({ progress = 0 }) {
        clearTimeout(stall);
        if (!call.signal.aborted) stall = setTimeout(stop, patience);
        onProgress?.(progress);
      },
    });
    return data.imageKey;
  } finally {
    clearTimeout(stall);
    for (const each of signals) each?.removeEventListener('abort', stop);
  }
}

/** Only for an upload that nothing has taken. */
export const eraseUpload = (http: AxiosInstance, imageKey: string) =>
  http.delete(`/images/${imageKey}`);
