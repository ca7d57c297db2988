import type { CreateWebSocket, ServerEvent } from '../../src/services/realtime/EventSocket';

/** The server's end of one socket. */
class FakeSocket {
  readonly receivedFrames: unknown[] = [];
  readonly createdAtMs = Date.now();
  isClosed = false;

  readonly client: ReturnType<CreateWebSocket> = {
    onopen: null,
    onmessage: null,
    onclose: null,
    send: frame => this.receivedFrames.push(JSON.parse(String(frame))),
    close: () => {
      this.isClosed = true;
    },
  };

  constructor(readonly url: string) {}

  openConnection(): void {
    this.callHandler('onopen', {});
  }

  /** Opens the socket and confirms its token. */
  acceptConnection(): void {
    this.openConnection();
    this.emitEvent({ type: 'heartbeat', mutationId: null });
  }

  emitEvent(event: ServerEvent): void {
    this.emitFrame(JSON.stringify(event));
  }

  emitFrame(data: string): void {
    this.callHandler('onmessage', { data });
  }

  closeConnection(code = 1006): void {
    this.isClosed = true;
    this.callHandler('onclose', { code });
  }

  private callHandler(name: 'onopen' | 'onmessage' | 'onclose', event: object): void {
    (this.client[name] as ((event: object) => void) | null)?.(event);
  }
}

/** A socket stays in its connecting state until the test opens it. */
export class FakeSocketServer {
  readonly sockets: FakeSocket[] = [];

  readonly createWebSocket: CreateWebSocket = url => {
    const socket = new FakeSocket(url);
    this.sockets.push(socket);
    return socket.client;
  };

  getLastSocket(): FakeSocket {
    const socket = this.sockets.at(-1);
    if (!socket) {
      throw new Error('createWebSocket was not called');
    }
    return socket;
  }
}
