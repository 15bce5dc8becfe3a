import type { ImageSize, UploadedImage } from '@lookbook/core/api/images';
import type { AxiosInstance } from 'axios';

const UPLOAD_TIMEOUT_MS = 180_000;

export const imagePath = (imageKey: string, size: ImageSize) =>
  `/images/${imageKey}${size === 'thumb' ? '?size=thumb' : ''}`;

/** Resolves with the new image's key. Progress runs from 0 to 1. */
export async function uploadImage(
  http: AxiosInstance,
  form: FormData,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const { data } = await http.post<UploadedImage>('/images', form, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
  });
  return data.imageKey;
}
