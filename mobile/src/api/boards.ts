import type { Board, Preview, PreviewQuery } from '@lookbook/core/api/boards';
import type { UploadedImage } from '@lookbook/core/api/images';
import { api, dataOf } from './http';

export const drawBoard = (board: Board) => api().post<UploadedImage>('/boards', board).then(dataOf);

export const fetchPreview = (query: PreviewQuery) =>
  api().post<Preview>('/boards/preview', query).then(dataOf);
