import { type AxiosAdapter, AxiosError, CanceledError } from 'axios';

import type { ErrorResponse } from '../../src/services/generated/api';

/** A method and a path, such as "GET /leads". */
export type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

interface FakeRequest {
  params: Record<string, unknown>;
  body: unknown;
  authorization: unknown;
  mutationId: unknown;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

/** Returning null simulates a network failure. */
type Handler = (request: FakeRequest) => FakeResponse | null | Promise<FakeResponse | null>;

export function buildErrorResponse(status: number, error: Omit<ErrorResponse, 'message'>): FakeResponse {
  return { status, body: { message: `code=${error.code}`, ...error } };
}

/** An axios adapter that returns the responses that the test has set. It implements no business rule. */
export class FakeBackend {
  /** While false, no request arrives or is recorded. */
  isReachable = true;
  private readonly handlers = new Map<string, Handler>();
  private readonly requests: { route: string; request: FakeRequest }[] = [];

  setHandler(route: Route, handler: Handler): this {
    this.handlers.set(route, handler);
    return this;
  }

  setResponse(route: Route, body: unknown): this {
    return this.setHandler(route, () => ({ status: 200, body }));
  }

  setError(route: Route, status: number, error: Omit<ErrorResponse, 'message'>): this {
    return this.setHandler(route, () => buildErrorResponse(status, error));
  }

  getRequests(route: Route): FakeRequest[] {
    return this.requests.filter(entry => entry.route === route).map(entry => entry.request);
  }

  getBodies(route: Route): unknown[] {
    return this.getRequests(route).map(request => request.body);
  }

  /** A route without a handler is unreachable. */
  readonly adapter: AxiosAdapter = async config => {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const request: FakeRequest = {
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.get('Authorization'),
      mutationId: config.headers.get('X-Mutation-Id'),
    };
    this.requests.push({ route, request });

    const abortPromise = new Promise<never>((_resolve, reject) =>
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError())),
    );
    const result = await Promise.race([this.handlers.get(route)?.(request), abortPromise]);
    if (!result) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = {
      status: result.status,
      statusText: '',
      data: result.body,
      headers: result.headers ?? {},
      config,
    };
    if (result.status >= 400) {
      throw new AxiosError(`status=${result.status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
}
