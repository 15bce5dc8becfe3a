import type { LookChanges, LooksPage, NewLook } from '@lookbook/core/api/looks';
import type { PieceChanges } from '@lookbook/core/api/pieces';
import type { SyncPage } from '@lookbook/core/api/sync';
import type { LoggedWear, NewWear } from '@lookbook/core/api/wears';
import type { Look } from '@lookbook/core/records/look';
import type { AxiosInstance } from 'axios';
import { dataOf } from './http';
import { uploadImage } from './images';

export const lookbookApi = (http: AxiosInstance) => ({
  sync: (ownerId: string, cursor?: string) =>
    http.get<SyncPage>('/sync', { params: { ownerId, cursor } }).then(dataOf),
  firstLooks: (limit: number) => http.get<LooksPage>('/looks', { params: { limit } }).then(dataOf),
  uploadImage: (form: FormData, onProgress: (fraction: number) => void) =>
    uploadImage(http, form, onProgress),
  addLook: (look: NewLook) => http.post<Look>('/looks', look).then(dataOf),
  editLook: (id: string, changes: LookChanges) =>
    http.patch<Look>(`/looks/${id}`, changes).then(dataOf),
  deleteLook: (id: string, ownerId: string) => http.delete(`/looks/${id}`, { params: { ownerId } }),
  addWear: (wear: NewWear) => http.post<LoggedWear>('/wears', wear).then(dataOf),
  removeWear: (id: string) => http.delete(`/wears/${id}`),
  editPiece: (name: string, changes: PieceChanges) =>
    http.patch('/pieces', changes, { params: { name } }),
});

export type LookbookApi = ReturnType<typeof lookbookApi>;
