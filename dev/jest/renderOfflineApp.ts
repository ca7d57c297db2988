import { act, screen } from '@testing-library/react-native';

import { FakeBackend } from './FakeBackend';
import { serveOfflineWork } from './factories/offlineWork';
import { buildHome } from './factories/tasks';
import { buildProfile } from './factories/users';
import { renderApp } from './renderApp';
import type { OfflineWork, StageDefinition } from '../../src/services/generated/api';

const CACHE_WRITE_TIMEOUT_MS = 10_000;

/** Loads Home once with a signal, then restarts the app without one. */
export async function renderOfflineApp(
  work: Partial<OfflineWork> = {},
  { profile = buildProfile(), home = buildHome(), path = 'home', stages = [] as StageDefinition[] } = {},
) {
  const backend = serveOfflineWork(new FakeBackend(), work, home, stages);
  const { platform } = await renderApp({ backend, profile });
  await act(() => jest.advanceTimersByTimeAsync(CACHE_WRITE_TIMEOUT_MS));
  await screen.unmountAsync();

  async function setOnline(isOnline: boolean): Promise<void> {
    backend.isReachable = isOnline;
    await act(async () => platform.connectivity.emit(isOnline));
  }

  backend.isReachable = false;
  const testContext = await renderApp({ backend, path, platform, profile });
  await setOnline(false);
  return { ...testContext, profile, setOnline };
}
