import type { About, Proof, ProofRequest } from '@lookbook/core/api/about';
import { api, connect, dataOf } from './http';

const TIMEOUT_MS = 8000;

/** Whether a Lookbook server answers at this address. */
export const serverAnswers = (serverUrl: string): Promise<boolean> =>
  connect(serverUrl)
    .http.get('/health', { timeout: TIMEOUT_MS })
    .then(
      ({ status }) => status === 204,
      () => false,
    );

export const fetchAbout = () => api().get<About>('/about').then(dataOf);

/** Goes to the address in question, and carries no token. */
export const fetchProof = (request: ProofRequest) =>
  connect(request.address)
    .http.post<Proof>('/auth/proof', request, { timeout: TIMEOUT_MS })
    .then(dataOf);
