import { configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import type { AxiosAdapter } from 'axios';
import { persistStore } from 'redux-persist';

import { signedOut } from './authSlice';
import { restoreSession, signOut } from './authThunks';
import { appVersionRejected } from './connectionSlice';
import { addErrorReportListener } from './errorReports';
import { addOfflineWorkListener } from './offlineCache/loadOfflineWork';
import { addOfflineCacheListeners } from './offlineCache/offlineCacheListeners';
import { addReachabilityListener } from './reachability';
import { refreshStaleProfile } from './refreshStaleProfile';
import { addAcceptedReminderListener } from './reminders';
import { type AppDispatch, createRootReducer, type RootState } from './rootReducer';
import { addAcceptedItemListener } from './sendQueue/acceptedItemListener';
import { addSendQueueListeners } from './sendQueue/sendQueueListeners';
import type { DevicePlatform } from '../platform/PlatformContext';
import { ApiClient } from '../services/ApiClient';
import { MutationLog } from '../services/MutationLog';
import { type AppServices, baseApi } from '../services/baseApi';
import { NotificationPresenter } from '../services/notifications/NotificationPresenter';
import type { CreateWebSocket } from '../services/realtime/EventSocket';
import { Mutex } from '../utils/Mutex';

export interface AppDependencies {
  platform: DevicePlatform;
  apiBaseUrl: string;
  /** Defaults to axios's own adapter. */
  httpAdapter?: AxiosAdapter;
  /** Defaults to React Native's own WebSocket. */
  createWebSocket?: CreateWebSocket;
}

export function createStore({
  platform,
  apiBaseUrl,
  httpAdapter,
  createWebSocket = url => new WebSocket(url),
}: AppDependencies) {
  const services: AppServices = {
    platform,
    createWebSocket,
    mutationLog: new MutationLog(),
    notificationPresenter: new NotificationPresenter(platform),
    flushCache: () => persistor.flush(),
    activePicks: new Set(),
    storageMutex: new Mutex(),
    apiClient: new ApiClient({
      baseUrl: apiBaseUrl,
      adapter: httpAdapter,
      tokenStorage: platform.tokenStorage,
      onUnauthorized: () => store.dispatch(signOut('revoked')),
      onUpdateRequired: () => store.dispatch(appVersionRejected()),
      onRoleReceived: role => store.dispatch(refreshStaleProfile(role)),
    }),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  const store = configureStore({
    reducer: createRootReducer(platform.keyValueStorage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks traverse the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
  addAcceptedItemListener(listeners.startListening);
  addAcceptedReminderListener(listeners.startListening);
  addErrorReportListener(listeners.startListening, platform.crashReporter);
  addOfflineCacheListeners(listeners.startListening);
  addOfflineWorkListener(listeners.startListening);
  addReachabilityListener(listeners.startListening);
  addSendQueueListeners(listeners.startListening);

  // The first queries need the stored cache, so the session starts after rehydration.
  const persistor = persistStore(store, null, () => store.dispatch(restoreSession()));
  listeners.startListening({
    matcher: isAnyOf(signedOut, baseApi.internalActions.onFocusLost, baseApi.internalActions.onOffline),
    effect: services.flushCache,
  });
  return store;
}
