import { FakeBackend } from './FakeBackend';
import { FakeSocketServer } from './FakeSocketServer';
import { createTestPlatform } from './createTestPlatform';
import { buildProfile } from './factories/users';
import { flushPromises } from './flushPromises';
import { restoreSession } from '../../src/redux/authThunks';
import { createStore } from '../../src/redux/createStore';
import { subscribeToLiveUpdates } from '../../src/redux/liveUpdates';
import type { ServerEvent } from '../../src/services/realtime/EventSocket';

/** Starts live updates on a signed-in store, without rendering. The socket is still connecting. */
export async function startLiveStore({ backend = new FakeBackend(), platform = createTestPlatform() } = {}) {
  const profile = buildProfile();
  const socketServer = new FakeSocketServer();
  const store = createStore({
    platform,
    apiBaseUrl: 'https://api.example.com',
    httpAdapter: backend.adapter,
    createWebSocket: socketServer.createWebSocket,
  });
  await platform.tokenStorage.writeTokens(
    JSON.stringify({ userId: profile.id, accessToken: 'first', refreshToken: 'refresh' }),
  );
  await store.dispatch(restoreSession());
  const unsubscribe = store.dispatch(subscribeToLiveUpdates(profile.id, profile.businessTimezone));
  await flushPromises();

  async function emitEvent(event: ServerEvent): Promise<void> {
    socketServer.getLastSocket().emitEvent(event);
    await flushPromises();
  }

  async function acceptConnection(): Promise<void> {
    socketServer.getLastSocket().acceptConnection();
    await flushPromises();
  }

  return { store, profile, backend, platform, socketServer, unsubscribe, emitEvent, acceptConnection };
}
