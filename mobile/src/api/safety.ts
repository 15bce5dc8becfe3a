import type { Blocks, NewReport } from '@lookbook/core/api/safety';
import { api, dataOf } from './http';

export const sendReport = (report: NewReport) => api().post('/reports', report);
export const fetchBlocks = () => api().get<Blocks>('/blocks').then(dataOf);
export const block = (userId: string) => api().put(`/blocks/${userId}`);
export const unblock = (userId: string) => api().delete(`/blocks/${userId}`);
