import type {
  Client,
  ClientSummary,
  NewService,
  Services,
  StylingService,
} from '@lookbook/core/api/services';
import type {
  Matches,
  ProfileChanges,
  QuizAnswers,
  StylistProfile,
} from '@lookbook/core/api/stylists';
import type { Thread } from '@lookbook/core/records/thread';
import type { ServiceStep } from '@lookbook/core/stylists/service-steps';
import { api, dataOf } from './http';

export const submitQuiz = (answers: QuizAnswers) =>
  api().post<Matches>('/quiz', { answers }).then(dataOf);
export const fetchMatches = () => api().get<Matches>('/matches').then(dataOf);

export const fetchProfile = () => api().get<StylistProfile>('/me/profile').then(dataOf);
export const changeProfile = (changes: ProfileChanges) =>
  api().patch<StylistProfile>('/me/profile', changes).then(dataOf);

export const fetchServices = async () => (await api().get<Services>('/services')).data.services;
export const requestService = (wanted: NewService) =>
  api().post<StylingService>('/services', wanted).then(dataOf);
export const takeServiceStep = (serviceId: string, step: ServiceStep) =>
  api().post<StylingService>(`/services/${serviceId}/${step}`, {}).then(dataOf);

export const fetchClients = async () =>
  (await api().get<{ clients: ClientSummary[] }>('/clients')).data.clients;
export const fetchClient = (clientId: string) =>
  api()
    .get<Client>(`/clients/${encodeURIComponent(clientId)}`)
    .then(dataOf);

export const fetchThreads = async () =>
  (await api().get<{ threads: Thread[] }>('/threads')).data.threads;
