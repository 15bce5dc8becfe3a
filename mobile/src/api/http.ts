import type { ErrorAnswer } from '@lookbook/core/api/errors';
import axios, { type AxiosError, type AxiosInstance } from 'axios';
import type { DownloadRequest } from '#/device/types';
import { ApiError, UnreachableError } from './errors';

const TIMEOUT_MS = 20_000;

export interface Credentials {
  token(): string;
  /** Called with the token that the server turned down, and what its answer says of why. */
  onRejected(token: string, epoch?: string, accountDeleted?: boolean): void;
}

/** One server, as one user or as nobody yet. */
export interface Connection {
  http: AxiosInstance;
  /** A call for code that fetches without axios, such as a download to a file. */
  request(path: string): DownloadRequest;
  /** Later calls go to the same server at its new address. */
  moveTo(serverUrl: string): void;
  /** Fails every call in flight and every later one, so that no late answer is acted on. */
  close(): void;
}

export const apiUrl = (serverUrl: string, path = '') => `${serverUrl}/api/v1${path}`;

const isErrorAnswer = (body: unknown): body is ErrorAnswer =>
  typeof (body as Partial<ErrorAnswer> | null)?.error?.message === 'string';

export function connect(serverUrl: string, credentials?: Credentials): Connection {
  const closing = new AbortController();
  const headers = (): Record<string, string> =>
    credentials ? { Authorization: `Bearer ${credentials.token()}` } : {};
  const http = axios.create({
    baseURL: apiUrl(serverUrl),
    timeout: TIMEOUT_MS,
    signal: closing.signal,
  });

  http.interceptors.request.use(config => {
    config.headers.set(headers());
    return config;
  });

  http.interceptors.response.use(
    response => {
      // A captive portal answers 200 with a page of its own.
      if (response.status === 204 || (response.data && typeof response.data === 'object')) {
        return response;
      }
      throw new UnreachableError(response.status);
    },
    ({ response }: AxiosError) => {
      if (!isErrorAnswer(response?.data)) throw new UnreachableError(response?.status);
      if (response.status === 401) {
        const sentToken = String(response.config.headers.Authorization).replace('Bearer ', '');
        credentials?.onRejected(sentToken, response.data.epoch, response.data.accountDeleted);
      }
      throw new ApiError(response.status, response.data);
    },
  );

  return {
    http,
    request: path => ({ url: apiUrl(serverUrl, path), headers: headers() }),
    moveTo(address) {
      serverUrl = address;
      http.defaults.baseURL = apiUrl(address);
    },
    close: () => closing.abort(),
  };
}

let active = connect('');

export function activateConnection(connection: Connection): void {
  active.close();
  active = connection;
}

/** The one HTTP client. Its calls reject with an `ApiError` or an `UnreachableError`. */
export const api = (): AxiosInstance => active.http;
export const apiRequest = (path: string): DownloadRequest => active.request(path);
export const dataOf = <Data>({ data }: { data: Data }): Data => data;
