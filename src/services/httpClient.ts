import { create, isAxiosError, type AxiosInstance } from 'axios';

import { getApiUrl } from '@/constants/config';
import { toApiError } from '@/services/apiError';
import { clearSession, getSessionToken } from '@/services/local/sessionStore';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;
const VERSION_HEADER = 'X-App-Version';

function getAuthorizationHeaders(): Record<string, string> {
  const token = getSessionToken();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** A late 401 for a token that was already replaced must not end the new session. */
function isCurrentTokenRejected(error: unknown): boolean {
  if (!isAxiosError(error) || error.response?.status !== 401) return false;
  return error.config?.headers.Authorization === `Bearer ${getSessionToken()}`;
}

function createClient(getHeaders: () => Record<string, string>): AxiosInstance {
  const client = create({
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.request.use((request) => {
    request.baseURL = getApiUrl();
    request.headers.set(getHeaders());
    if (request.data instanceof FormData) {
      request.timeout = UPLOAD_TIMEOUT_MS;
      // Without it axios labels the body as URL-encoded, which Android refuses to send.
      request.headers.setContentType('multipart/form-data');
    }
    return request;
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (isCurrentTokenRejected(error)) clearSession();
    throw toApiError(error);
  });
  return client;
}

export const httpClient = createClient(getAuthorizationHeaders);

/** For map, search and sign-in requests, which must not identify the user. */
export const publicHttpClient = createClient(() => ({}));

export function setVersionHeader(appVersion: string): void {
  for (const client of [httpClient, publicHttpClient]) {
    client.defaults.headers.common[VERSION_HEADER] = appVersion;
  }
}
