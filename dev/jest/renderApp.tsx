import { renderAsync, userEvent } from '@testing-library/react-native';

import { FakeBackend } from './FakeBackend';
import { FakeSocketServer } from './FakeSocketServer';
import { createTestPlatform, type TestPlatform } from './createTestPlatform';
import { buildProfile, TEST_TOKENS } from './factories/users';
import { createApp } from '../../src/App';
import type { UserProfile } from '../../src/services/generated/api';

interface RenderOptions {
  /** A deep link path, such as "leads". */
  path?: string;
  /** null starts signed out. */
  profile?: UserProfile | null;
  backend?: FakeBackend;
  platform?: TestPlatform;
}

/** Renders the whole app, with its real store and navigators, on fakes. */
export async function renderApp({
  path,
  profile = buildProfile(),
  backend = new FakeBackend(),
  platform = createTestPlatform(),
}: RenderOptions = {}) {
  if (profile) {
    backend.setResponse('GET /me', profile);
    await platform.tokenStorage.writeTokens(JSON.stringify({ ...TEST_TOKENS, userId: profile.id }));
  }
  if (path) {
    platform.deepLinks.getInitialUrl.mockResolvedValue(`scrapline://${path}`);
  }
  const socketServer = new FakeSocketServer();
  const App = createApp({
    platform,
    apiBaseUrl: 'https://api.example.com',
    httpAdapter: backend.adapter,
    createWebSocket: socketServer.createWebSocket,
  });
  await renderAsync(<App />);
  return { App, user: userEvent.setup(), backend, platform, socketServer };
}
