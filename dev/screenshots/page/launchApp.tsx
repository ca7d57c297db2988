import { createRoot, type Root } from 'react-dom/client';

import { createHttpAdapter } from './httpAdapter';
import type { LaunchOptions, ResponseOverride, ResponseOverrides } from './types';
import { createApp } from '../../../src/App';
import type { DevicePlatform } from '../../../src/platform/PlatformContext';
import { useDeviceState } from '../../preview/deviceState';
import { createPreviewPlatform } from '../../preview/fakes/createPreviewPlatform';
import { createFakeTokenStorage } from '../../preview/fakes/storage';
import { createOfflineAwareSocket } from '../../preview/fakes/system';
import { TOKENS_KEY } from '../../preview/storageKeys';

let runningApp: { root: Root; abortController: AbortController; responses: ResponseOverrides } | null = null;

function BrokenMapView(): never {
  throw new Error('MapView failed because isMapBroken=true');
}

/** A stopped app's store can still write, so each launch has its own storage. */
async function createPlatform({ tokens, device }: LaunchOptions): Promise<DevicePlatform> {
  const platform = await createPreviewPlatform();
  const items = new Map<string, string>(tokens ? [[TOKENS_KEY, JSON.stringify(tokens)]] : []);
  platform.keyValueStorage = {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
  };
  platform.tokenStorage = createFakeTokenStorage(platform.keyValueStorage);
  if (device.isCameraDenied) {
    platform.mediaPicker = {
      ...platform.mediaPicker,
      pickMedia: async () => ({ failure: 'permissionDenied' }),
    };
  }
  if (device.areExactAlarmsDenied) {
    platform.reminderScheduler = { ...platform.reminderScheduler, canScheduleExactly: async () => false };
  }
  if (device.isMapBroken) {
    platform.views = { ...platform.views, MapView: BrokenMapView };
    platform.crashReporter = { recordError: () => undefined };
  }
  return platform;
}

/** Starts a new installation of the app, without reloading the bundle. */
export async function launchApp(options: LaunchOptions): Promise<void> {
  const { locationState = 'available', areNotificationsAllowed = true, isMapBroken } = options.device;
  useDeviceState.setState({ isOnline: true, externalApp: null, locationState, areNotificationsAllowed });
  window.history.replaceState(null, '', options.path);

  const abortController = new AbortController();
  // By default, React logs an error that a boundary has caught.
  const root = createRoot(
    document.getElementById('app')!,
    isMapBroken ? { onCaughtError: () => undefined } : {},
  );
  const App = createApp({
    platform: await createPlatform(options),
    apiBaseUrl: options.apiBaseUrl,
    httpAdapter: createHttpAdapter(options.responses, abortController.signal),
    createWebSocket: createOfflineAwareSocket,
  });
  root.render(<App />);
  runningApp = { root, abortController, responses: options.responses };
}

export function setResponse(requestPath: string, override: ResponseOverride): void {
  if (runningApp) {
    runningApp.responses[requestPath] = override;
  }
}

export function stopApp(): void {
  runningApp?.abortController.abort();
  runningApp?.root.unmount();
  runningApp = null;
}
