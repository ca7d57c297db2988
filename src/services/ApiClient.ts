import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
} from 'axios';
import { z } from 'zod';

import { type ApiError, toApiError } from './apiError';
import { APP_VERSION } from './appVersion';
import type { TokenStorage } from '../platform/storage';
import type { MediaUri } from '../platform/views';
import type { Credentials } from './generated/api';
import { zAuthTokens } from './generated/zod.gen';
import { requestWithTimeout } from './requestWithTimeout';

/** `expiresAtMs` is a time on the device's clock, so an offset from the server's clock has no effect. */
const storedTokensSchema = zAuthTokens.extend({ expiresAtMs: z.number().optional() });

interface ApiClientOptions {
  baseUrl: string;
  tokenStorage: TokenStorage;
  /** Called when the server has rejected the refresh token. */
  onUnauthorized(): void;
  /** Called with the user's current role, from the `x-user-role` header of each response. */
  onRoleReceived?(role: string): void;
  /** Called when the server has rejected this version of the app. */
  onUpdateRequired?(): void;
  adapter?: AxiosAdapter;
}

// The code distinguishes the server's 401 from that of a proxy or a captive portal.
function isUnauthorizedError(error: unknown): boolean {
  return (
    isAxiosError(error) && error.response?.status === 401 && error.response.data?.code === 'unauthorized'
  );
}

function buildSessionError(message: string): ApiError {
  return { code: 'unauthorized', message, httpStatus: null };
}

/** Owns the tokens: stores them, adds them to requests and refreshes them. */
export class ApiClient {
  private readonly publicHttp: AxiosInstance;
  private readonly authorizedHttp: AxiosInstance;
  private tokens: z.infer<typeof storedTokensSchema> | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(private readonly options: ApiClientOptions) {
    const config = {
      baseURL: options.baseUrl,
      adapter: options.adapter,
      headers: { 'X-App-Version': APP_VERSION },
    };
    this.publicHttp = axios.create(config);
    this.authorizedHttp = axios.create(config);
    for (const http of [this.publicHttp, this.authorizedHttp]) {
      http.interceptors.response.use(undefined, error => {
        if (toApiError(error).code === 'app_update_required') {
          options.onUpdateRequired?.();
        }
        throw error;
      });
    }
    this.authorizedHttp.interceptors.request.use(request => {
      request.headers.set(this.getAuthorizationHeaders());
      return request;
    });
    this.authorizedHttp.interceptors.response.use(
      response => {
        this.reportRole(response);
        return response;
      },
      error => {
        this.reportRole(error.response);
        throw error;
      },
    );
  }

  async restoreTokens(): Promise<void> {
    const serializedTokens = await this.options.tokenStorage.readTokens();
    this.tokens = serializedTokens ? storedTokensSchema.parse(JSON.parse(serializedTokens)) : null;
  }

  async logIn(credentials: Credentials): Promise<void> {
    const response = await this.postWithoutToken('/auth/login', credentials);
    await this.saveTokens(response.data);
  }

  async logOut(): Promise<void> {
    if (this.tokens) {
      // Not awaited: signing out must work offline, and an unrevoked token expires on the server.
      this.postWithoutToken('/auth/logout', { refreshToken: this.tokens.refreshToken }).catch(
        () => undefined,
      );
    }
    this.tokens = null;
    await this.options.tokenStorage.deleteTokens();
  }

  getUserId(): string | null {
    return this.tokens?.userId ?? null;
  }

  /** Call directly before a request that must not be sent with another user's token. */
  requireUser(userId: string): void {
    if (this.getUserId() !== userId) {
      throw buildSessionError(`userId=${userId} is not signed in`);
    }
  }

  /** Resolves to the response body. After a 401 it refreshes the access token and retries once. */
  async sendRequest(config: AxiosRequestConfig): Promise<unknown> {
    // A request with an expired token would cost a round trip, and send its body twice.
    if (this.tokens?.expiresAtMs && Date.now() >= this.tokens.expiresAtMs) {
      const { userId } = this.tokens;
      await this.refreshAccessToken();
      this.requireUser(userId);
    }
    const usedTokens = this.tokens;
    try {
      return await this.fetchBody(config);
    } catch (error) {
      // A request must never be retried as a user who signed in after it was sent.
      const isSameSession = usedTokens !== null && usedTokens.refreshToken === this.tokens?.refreshToken;
      if (!isUnauthorizedError(error) || !isSameSession) {
        throw error;
      }
      if (this.tokens === usedTokens) {
        await this.refreshAccessToken();
      }
      return this.fetchBody(config);
    }
  }

  /** Concurrent callers share one request. */
  refreshAccessToken(): Promise<void> {
    this.pendingRefresh ??= this.requestAccessToken().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** For the image and video views, which send their own requests. */
  buildAuthorizedUri(path: string): MediaUri {
    return { uri: this.authorizedHttp.getUri({ url: path }), headers: this.getAuthorizationHeaders() };
  }

  buildSocketUrl(path: string): string {
    return this.publicHttp.getUri({ url: path }).replace(/^http/, 'ws');
  }

  /** For the WebSocket, which authenticates in its first frame. */
  getAccessToken(): string | undefined {
    return this.tokens?.accessToken;
  }

  private postWithoutToken(url: string, data: unknown): Promise<AxiosResponse> {
    return requestWithTimeout(this.publicHttp, { method: 'POST', url, data });
  }

  private async fetchBody(config: AxiosRequestConfig): Promise<unknown> {
    const { data, status } = await requestWithTimeout(this.authorizedHttp, config);
    // A captive portal responds with status 200 and HTML, and a request with no response schema would accept it.
    if (typeof data === 'string' && data !== '') {
      const message = `response body of url=${config.url} is not JSON`;
      const error: ApiError = { code: 'invalid_response', message, httpStatus: status };
      throw error;
    }
    return data;
  }

  private reportRole(response?: AxiosResponse): void {
    const role = response?.headers['x-user-role'];
    if (role) {
      this.options.onRoleReceived?.(role);
    }
  }

  private getAuthorizationHeaders(): Record<string, string> {
    return this.tokens ? { Authorization: `Bearer ${this.tokens.accessToken}` } : {};
  }

  private async requestAccessToken(): Promise<void> {
    const usedTokens = this.tokens;
    try {
      const response = await this.postWithoutToken('/auth/refresh', {
        refreshToken: usedTokens?.refreshToken,
      });
      if (this.tokens !== usedTokens) {
        throw buildSessionError('the session ended while its access token was being refreshed');
      }
      await this.saveTokens(response.data);
    } catch (error) {
      if (isUnauthorizedError(error) && this.tokens === usedTokens) {
        this.options.onUnauthorized();
      }
      throw error;
    }
  }

  private async saveTokens(responseBody: unknown): Promise<void> {
    const tokens = zAuthTokens.parse(responseBody);
    const expiresAtMs = tokens.expiresInSeconds && Date.now() + tokens.expiresInSeconds * 1000;
    this.tokens = { ...tokens, expiresAtMs };
    await this.options.tokenStorage.writeTokens(JSON.stringify(this.tokens));
  }
}
