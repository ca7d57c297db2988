import { FakeBackend } from '../../../dev/jest/FakeBackend';
import type { FakeSocketServer } from '../../../dev/jest/FakeSocketServer';
import { TEST_USER_ID } from '../../../dev/jest/factories/users';
import { flushPromises } from '../../../dev/jest/flushPromises';
import { startLiveStore } from '../../../dev/jest/startLiveStore';
import { selectWasSessionRevoked } from '../../redux/authSlice';

afterEach(() => jest.restoreAllMocks());

async function measureReconnectDelayMs(socketServer: FakeSocketServer, closeCode?: number) {
  const socket = socketServer.getLastSocket();
  const closedAtMs = Date.now();
  socket.closeConnection(closeCode);
  while (socketServer.getLastSocket() === socket) {
    await jest.advanceTimersToNextTimerAsync();
  }
  return socketServer.getLastSocket().createdAtMs - closedAtMs;
}

test('sends the token in the first frame and not in the URL', async () => {
  const { socketServer } = await startLiveStore();

  socketServer.getLastSocket().openConnection();

  expect(socketServer.sockets).toMatchObject([
    { url: 'wss://api.example.com/events', receivedFrames: [{ accessToken: 'first' }] },
  ]);
});

test.each([
  [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
  [0.5, [750, 1500, 3000, 6000, 12_000, 22_500, 22_500]],
])(
  'backs off with jitter %d while the server accepts and closes sockets',
  async (jitter, expectedDelaysMs) => {
    const { socketServer } = await startLiveStore();
    jest.spyOn(Math, 'random').mockReturnValue(jitter);
    const delaysMs = [];

    while (delaysMs.length < expectedDelaysMs.length) {
      socketServer.getLastSocket().acceptConnection();
      delaysMs.push(await measureReconnectDelayMs(socketServer));
    }

    expect(delaysMs).toEqual(expectedDelaysMs);
  },
);

test('resets the backoff after a stable connection', async () => {
  const { socketServer, acceptConnection, emitEvent } = await startLiveStore();
  await measureReconnectDelayMs(socketServer);
  await measureReconnectDelayMs(socketServer);

  await acceptConnection();
  await emitEvent({ type: 'heartbeat' });

  expect(await measureReconnectDelayMs(socketServer)).toBeLessThanOrEqual(1000);
});

test('opens one socket when the app resumes five times during a reconnect delay', async () => {
  const { socketServer, platform } = await startLiveStore();
  socketServer.getLastSocket().closeConnection();

  for (let resumeCount = 0; resumeCount < 5; resumeCount++) {
    platform.appLifecycle.emit(true);
  }
  await jest.advanceTimersByTimeAsync(5000);

  expect(socketServer.sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('reconnects with a fresh token after the server rejects the old one', async () => {
  const backend = new FakeBackend().setResponse('POST /auth/refresh', {
    userId: TEST_USER_ID,
    accessToken: 'second',
    refreshToken: 'refresh',
  });
  const { socketServer } = await startLiveStore({ backend });

  await measureReconnectDelayMs(socketServer, 4401);
  socketServer.getLastSocket().openConnection();

  expect(socketServer.getLastSocket().receivedFrames).toEqual([{ accessToken: 'second' }]);
});

test('replaces a stable socket whose token expires in the background, where timers do not run', async () => {
  const tokens = { userId: TEST_USER_ID, accessToken: 'second', refreshToken: 'refresh' };
  const backend = new FakeBackend().setResponse('POST /auth/refresh', tokens);
  const { socketServer, acceptConnection, emitEvent } = await startLiveStore({ backend });
  await acceptConnection();
  await emitEvent({ type: 'heartbeat' });

  // Only the first close event, which ends a stable connection, skips the backoff.
  for (let closeCount = 0; closeCount < 2; closeCount++) {
    socketServer.getLastSocket().closeConnection(4401);
    await flushPromises();
  }

  expect(socketServer.sockets).toHaveLength(2);
});

test('signs out when the socket and the refresh are both rejected', async () => {
  const backend = new FakeBackend().setError('POST /auth/refresh', 401, { code: 'unauthorized' });
  const { socketServer, store } = await startLiveStore({ backend });

  socketServer.getLastSocket().closeConnection(4401);
  await flushPromises();

  expect(selectWasSessionRevoked(store.getState())).toBe(true);
});

test('replaces a socket whose heartbeats have stopped', async () => {
  const { socketServer, acceptConnection } = await startLiveStore();
  await acceptConnection();

  await jest.advanceTimersByTimeAsync(61_000);

  expect(socketServer.sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('opens no socket until the network returns', async () => {
  const { socketServer, platform } = await startLiveStore();
  platform.connectivity.emit(false);
  await jest.advanceTimersByTimeAsync(120_000);

  platform.connectivity.emit(true);

  expect(socketServer.sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('does not reconnect after unsubscribing', async () => {
  const { socketServer, platform, unsubscribe } = await startLiveStore();

  unsubscribe();
  platform.appLifecycle.emit(true);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(socketServer.sockets.map(socket => socket.isClosed)).toEqual([true]);
});
