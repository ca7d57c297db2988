import type { z } from 'zod';

import type { ApiClient } from '../ApiClient';
import { zServerEvent, type zSocketAuthentication } from '../generated/zod.gen';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const HANDSHAKE_TIMEOUT_MS = 15_000;
// The server sends a heartbeat every 25 s.
const HEARTBEAT_TIMEOUT_MS = 60_000;

export type ServerEvent = z.infer<typeof zServerEvent>;

export type CreateWebSocket = (
  url: string,
) => Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;

interface EventSocketOptions {
  apiClient: Pick<ApiClient, 'buildSocketUrl' | 'getAccessToken' | 'refreshAccessToken'>;
  createWebSocket: CreateWebSocket;
  /** Called once the server has accepted the token. Events before that moment are not replayed. */
  onConnect(): void;
  onDisconnect(): void;
  onEvent(event: ServerEvent): void;
}

/** Returns undefined for an event type that only a newer server knows. */
function parseEvent(frame: unknown): ServerEvent | undefined {
  try {
    return zServerEvent.parse(JSON.parse(String(frame)));
  } catch {
    return undefined;
  }
}

/** Keeps one authenticated WebSocket open between `connect` and `disconnect`. */
export class EventSocket {
  private socket: ReturnType<CreateWebSocket> | null = null;
  /** The timeout of the current socket or, without a socket, the delay before the next. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: EventSocketOptions) {}

  /** Skips any remaining reconnect delay. Does nothing while a socket exists. */
  connect(): void {
    if (this.socket) {
      return;
    }
    const { apiClient, createWebSocket, onConnect, onEvent } = this.options;
    const socket = createWebSocket(apiClient.buildSocketUrl('/events'));
    let isAuthenticated = false;
    this.socket = socket;
    this.setTimer(() => this.scheduleReconnect(), HANDSHAKE_TIMEOUT_MS);

    socket.onopen = () => {
      const frame: z.infer<typeof zSocketAuthentication> = { accessToken: apiClient.getAccessToken() ?? '' };
      socket.send(JSON.stringify(frame));
    };
    socket.onmessage = ({ data }) => {
      this.setTimer(() => this.scheduleReconnect(), HEARTBEAT_TIMEOUT_MS);
      const event = parseEvent(data);
      if (!isAuthenticated) {
        isAuthenticated = true;
        onConnect();
      } else if (event?.type === 'heartbeat') {
        // Only a connection that lasts until its second heartbeat resets the backoff.
        this.failureCount = 0;
      } else if (event) {
        onEvent(event);
      }
    };
    socket.onclose = ({ code }) => {
      const wasStable = isAuthenticated && this.failureCount === 0;
      this.scheduleReconnect();
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        // A 401 signs the user out. After any other failure, the next close event retries the refresh.
        this.refreshAccessToken(wasStable).catch(() => undefined);
      }
    };
  }

  disconnect(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
      this.options.onDisconnect();
    }
  }

  private async refreshAccessToken(shouldSkipBackoff: boolean): Promise<void> {
    await this.options.apiClient.refreshAccessToken();
    const wasDisconnected = this.timer === undefined;
    // Android suspends timers in the background, where the reconnect delay would never end.
    if (shouldSkipBackoff && !wasDisconnected) {
      this.connect();
    }
  }

  private scheduleReconnect(): void {
    this.disconnect();
    const maxDelayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount, MAX_RECONNECT_DELAY_MS);
    this.failureCount += 1;
    // The jitter keeps all clients from reconnecting at once after a server restart.
    this.setTimer(() => this.connect(), maxDelayMs * (0.5 + Math.random() / 2));
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
