/** Answers the app's HTTP requests in Jest with fixed data. It holds no business rule. */
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { createAuthResult, createCurrentUser, createPage } from './fixtures';
import type {
  ActivitySummary,
  AppConfig,
  BadgeCounts,
  ErrorCode,
  ErrorResponse,
} from '../../src/services/api/generated';

export const FAKE_API_URL = 'http://api.test';

interface FakeRequest {
  /** For example "GET /works". */
  route: string;
  query: Record<string, string>;
  body: unknown;
  config: InternalAxiosRequestConfig;
}

/** Returns a response body, a FakeFailure or NETWORK_FAILURE, or a promise of one. */
type Responder = (request: FakeRequest) => unknown;

export const NETWORK_FAILURE = Symbol('NETWORK_FAILURE');

export class FakeFailure {
  readonly body: ErrorResponse;

  constructor(
    readonly status: number,
    code: ErrorCode,
    details: Partial<ErrorResponse> = {},
  ) {
    this.body = { code, message: code, ...details };
  }
}

const DEFAULT_RESPONDERS: Record<string, Responder> = {
  'POST /auth/login': () => createAuthResult(),
  'POST /auth/signup': () => createAuthResult(),
  'POST /auth/refresh': () => createAuthResult(),
  'POST /auth/logout': () => null,
  'GET /health': () => ({ status: 'ok', serverTime: new Date().toISOString() }),
  'GET /config': (): AppConfig => ({
    contactEmail: 'help@geolda.example',
    publicUrl: FAKE_API_URL,
    earliestMinorBirthYear: new Date().getFullYear() - 14,
  }),
  'GET /me': () => createCurrentUser(),
  'PATCH /me': () => createCurrentUser(),
  'GET /me/badges': (): BadgeCounts => ({
    unreadNotificationCount: 0,
    unreadMessageCount: 0,
    pendingRequestCount: 0,
    pendingCommissionCount: 0,
  }),
  'GET /me/summary': (): ActivitySummary => ({
    leadingAuctionCount: 0,
    followedArtistCount: 0,
    savedWorkCount: 0,
  }),
  'GET /me/saved-work-ids': () => ({ workIds: [] }),
  'GET /works': () => createPage([]),
  'GET /artists/popular': () => createPage([]),
};

class FakeServer {
  private responders = { ...DEFAULT_RESPONDERS };
  private requests: FakeRequest[] = [];

  setRoute(route: string, responder: Responder): void {
    this.responders[route] = responder;
  }

  /** Leaves every later request to a configured route pending. */
  suspendRoutes(): void {
    for (const route of Object.keys(this.responders)) {
      this.setRoute(route, () => new Promise(() => {}));
    }
  }

  resetRoutes(): void {
    this.responders = { ...DEFAULT_RESPONDERS };
    this.requests = [];
  }

  getRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  handleRequest = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const url = new URL(config.url ?? '');
    const request: FakeRequest = {
      route: `${config.method?.toUpperCase()} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      config,
    };
    this.requests.push(request);
    const responder = this.responders[request.route] ?? (() => new FakeFailure(404, 'notFound'));
    const data = await responder(request);
    const response = { status: 200, statusText: '', headers: {}, config, data };
    if (data === NETWORK_FAILURE) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (data instanceof FakeFailure) {
      const failure = { ...response, status: data.status, data: data.body };
      throw new AxiosError(data.body.message, AxiosError.ERR_BAD_REQUEST, config, null, failure);
    }
    return response;
  };
}

export const fakeServer = new FakeServer();
