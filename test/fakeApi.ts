import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import { httpClient, publicHttpClient } from '@/services/httpClient';

export interface RecordedRequest {
  /** Method and path without the query string, such as `GET /me`. */
  route: string;
  params: Record<string, unknown>;
  headers: Record<string, unknown>;
  body: unknown;
}

type Handler = (request: RecordedRequest) => unknown;

/** Maps `METHOD /path` to a response body, or to a function that returns one. */
export type FakeRoutes = Record<string, Handler | object | null>;

class FakeFailure {
  constructor(
    readonly status?: number,
    readonly code?: string,
  ) {}
}

export const failWith = (status: number, code: string) => new FakeFailure(status, code);
export const NETWORK_FAILURE = new FakeFailure();
export const NEVER_ANSWERED = () => new Promise(() => undefined);

function recordRequest(config: InternalAxiosRequestConfig): RecordedRequest {
  const url = new URL(config.url ?? '', config.baseURL);
  return {
    route: `${config.method?.toUpperCase()} ${url.pathname}`,
    params: { ...Object.fromEntries(url.searchParams), ...config.params },
    headers: config.headers.toJSON(),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

/** Answers both HTTP clients from `routes`. An unlisted route answers 404. */
export function installFakeApi(initialRoutes: FakeRoutes = {}) {
  const routes = { ...initialRoutes };
  const requests: RecordedRequest[] = [];

  const adapter: AxiosAdapter = async (config) => {
    const request = recordRequest(config);
    requests.push(request);
    const route = request.route in routes ? routes[request.route] : failWith(404, 'NOT_FOUND');
    const data = typeof route === 'function' ? await route(request) : route;
    const response = { data, status: 200, statusText: '', headers: {}, config };
    if (!(data instanceof FakeFailure)) return response;

    const { status, code } = data;
    const errorResponse = status
      ? { ...response, status, data: { code, message: code } }
      : undefined;
    throw new AxiosError(`${request.route} failed`, undefined, config, undefined, errorResponse);
  };
  httpClient.defaults.adapter = adapter;
  publicHttpClient.defaults.adapter = adapter;

  return {
    requests,
    setRoutes: (changes: FakeRoutes) => void Object.assign(routes, changes),
    getRequests: (route: string) => requests.filter((request) => request.route === route),
  };
}
