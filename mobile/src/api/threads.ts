import type { Thread } from '@lookbook/core/records/thread';
import { api, dataOf } from './http';

export const fetchThreads = async () =>
  dataOf(await api().get<{ threads: Thread[] }>('/threads')).threads;
