import { configureStore } from '@reduxjs/toolkit';
import type { AxiosAdapter } from 'axios';

import { signOut } from './authThunks';
import { profileRefreshMiddleware } from './profileRefreshMiddleware';
import { rootReducer } from './rootReducer';
import type { DevicePlatform } from '../platform/PlatformContext';
import { ApiClient } from '../services/ApiClient';
import { type AppServices, baseApi } from '../services/baseApi';
import { NotificationPresenter } from '../services/notifications/NotificationPresenter';
import type { CreateWebSocket } from '../services/realtime/EventSocket';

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
    notificationPresenter: new NotificationPresenter(platform),
    apiClient: new ApiClient({
      baseUrl: apiBaseUrl,
      adapter: httpAdapter,
      tokenStorage: platform.tokenStorage,
      onUnauthorized: () => store.dispatch(signOut('revoked')),
    }),
  };
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, profileRefreshMiddleware),
  });
  return store;
}
