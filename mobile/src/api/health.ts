import { connect } from './http';

const TIMEOUT_MS = 8000;

/** Whether a Lookbook server answers at this address. */
export const serverAnswers = (serverUrl: string): Promise<boolean> =>
  connect(serverUrl)
    .http.get('/health', { timeout: TIMEOUT_MS })
    .then(
      ({ status }) => status === 204,
      () => false,
    );
