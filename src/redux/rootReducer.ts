import {
  addListener,
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { authSlice } from './authSlice';
import { connectionSlice } from './connectionSlice';
import { hiddenTabsSlice } from './hiddenTabs';
import { createCacheStorage } from './offlineCache/cacheStorage';
import { offlineCacheSlice } from './offlineCache/offlineCacheSlice';
import { staleWorkSlice } from './offlineCache/staleWorkSlice';
import { acceptedItemsSlice } from './sendQueue/acceptedItemsSlice';
import { attemptsSlice } from './sendQueue/attemptsSlice';
import { unsentWorkSlice } from './sendQueue/unsentWorkSlice';
import type { KeyValueStorage } from '../platform/storage';
import { type AppServices, baseApi } from '../services/baseApi';

const CACHE_WRITE_THROTTLE_MS = 500;

export function createRootReducer(storage: KeyValueStorage) {
  const cacheConfig = {
    key: 'offlineCache.v1',
    storage: createCacheStorage(storage),
    serialize: false,
    deserialize: false,
    throttle: CACHE_WRITE_THROTTLE_MS,
    // With a timeout, redux-persist would replace the stored cache after a slow read.
    timeout: 0,
  };
  return combineSlices(
    baseApi,
    acceptedItemsSlice,
    authSlice,
    attemptsSlice,
    connectionSlice,
    hiddenTabsSlice,
    staleWorkSlice,
    unsentWorkSlice,
    {
      offlineCache: persistReducer(cacheConfig, offlineCacheSlice.reducer),
    },
  );
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, AppServices, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch>;

export const addAppListener = addListener.withTypes<RootState, AppDispatch>();
