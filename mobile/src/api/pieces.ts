import type {
  AlikeQuery,
  PhotoRegions,
  RankedLooks,
  RegionsQuery,
} from '@lookbook/core/api/recognition';
import { api, dataOf } from './http';

export const fetchRegions = (query: RegionsQuery) =>
  api().post<PhotoRegions>('/images/regions', query).then(dataOf);

export const fetchAlikeLooks = (query: AlikeQuery) =>
  api().post<RankedLooks>('/looks/alike', query).then(dataOf);
