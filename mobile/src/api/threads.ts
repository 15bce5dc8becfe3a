import type { NewMessage } from '@lookbook/core/api/threads';
import type { Message, Thread } from '@lookbook/core/records/thread';
import { api, dataOf } from './http';

export const fetchThreads = async () =>
  dataOf(await api().get<{ threads: Thread[] }>('/threads')).threads;

export async function fetchMessages(threadId: string, since?: string): Promise<Message[]> {
  const path = `/threads/${threadId}/messages`;
  return dataOf(await api().get<{ messages: Message[] }>(path, { params: { since } })).messages;
}

export const postMessage = (lookId: string, message: NewMessage) =>
  api().post<Message>(`/looks/${lookId}/messages`, message).then(dataOf);

export const markRead = (threadId: string, upTo: string) =>
  api().post(`/threads/${threadId}/read`, { upTo });
