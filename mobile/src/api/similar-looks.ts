import type { SimilarLooks } from '@lookbook/core/api/recognition';
import type { AxiosInstance } from 'axios';

export async function fetchSimilarLooks(
  http: AxiosInstance,
  imageKey: string,
  signal: AbortSignal,
) {
  return (await http.get<SimilarLooks>(`/images/${imageKey}/similar`, { signal })).data;
}

/** Only for an upload that nothing has taken. */
export const eraseUpload = (http: AxiosInstance, imageKey: string) =>
  http.delete(`/images/${imageKey}`);
