import { configureStore } from '@reduxjs/toolkit';
import type { AxiosAdapter } from 'axios';

import { signOut } from './authThunks';
import { rootReducer } from './rootReducer';
import type { DevicePlatform } from '../platform/PlatformContext';
import { ApiClient } from '../services/ApiClient';
import { type AppServices, baseApi } from '../services/baseApi';

export interface AppDependencies {
  platform: DevicePlatform;
  apiBaseUrl: string;
  /** Defaults to axios's own adapter. */
  httpAdapter?: AxiosAdapter;
}

export function createStore({ platform, apiBaseUrl, httpAdapter }: AppDependencies) {
  const services: AppServices = {
    platform,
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
      }).concat(baseApi.middleware),
  });
  return store;
}
