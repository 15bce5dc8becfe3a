import type {
  AlikeQuery,
  Duplicates,
  PhotoRegions,
  RankedLooks,
  RegionsQuery,
  SimilarLooks,
} from '@lookbook/core/api/recognition';
import type { AxiosInstance } from 'axios';
import { isNotFound } from './errors';
import { api, dataOf } from './http';

export const fetchSimilarLooks = (http: AxiosInstance, imageKey: string, signal: AbortSignal) =>
  http.get<SimilarLooks>(`/images/${imageKey}/similar`, { signal }).then(dataOf);

export const NO_DUPLICATES: Duplicates = { groups: [], stacks: [], waiting: 0 };

/** A server from before recognition finds nothing. */
export const fetchDuplicates = (): Promise<Duplicates> =>
  api()
    .get<Duplicates>('/duplicates')
    .then(dataOf, (error: unknown) => {
      if (isNotFound(error)) return NO_DUPLICATES;
      throw error;
    });

export const fetchRegions = (query: RegionsQuery) =>
  api().post<PhotoRegions>('/images/regions', query).then(dataOf);

export const fetchAlikeLooks = (query: AlikeQuery) =>
  api().post<RankedLooks>('/looks/alike', query).then(dataOf);
