import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ErasureSummary } from '../../services/generated/api';
import { signedIn, signedOut } from '../authSlice';

export const MAX_ENTRY_COUNT = 300;
export const MAX_TOTAL_BYTES = 2 * 1024 * 1024;

/** The app cannot work offline without these, so they are evicted last. */
const PINNED_ENDPOINTS = ['getProfile', 'getHome', 'getStageCatalog', 'listFollowUpRules', 'listUsers'];

export interface CacheEntry {
  queryCacheKey: string;
  endpointName: string;
  data: unknown;
  sizeBytes: number;
}

interface OfflineCacheState {
  userId: string | null;
  updatedAtMs: number | null;
  entries: CacheEntry[];
  appliedErasureIds: string[];
}

const initialState: OfflineCacheState = {
  userId: null,
  updatedAtMs: null,
  entries: [],
  appliedErasureIds: [],
};

function isPinned(entry: CacheEntry): boolean {
  return PINNED_ENDPOINTS.includes(entry.endpointName);
}

/** Returns the entries that fit within the limits. `entries` is sorted by fetch time, newest first. */
function evictEntries(entries: CacheEntry[]): CacheEntry[] {
  let totalBytes = 0;
  return [...entries.filter(isPinned), ...entries.filter(entry => !isPinned(entry))]
    .filter(entry => entry.sizeBytes <= MAX_TOTAL_BYTES)
    .slice(0, MAX_ENTRY_COUNT)
    .filter(entry => {
      totalBytes += entry.sizeBytes;
      return totalBytes <= MAX_TOTAL_BYTES;
    });
}

/**
 * The last response of each query. RTK Query's own cache cannot serve offline, because it deletes an
 * unsubscribed entry when the entry expires or one of its tags is invalidated.
 */
export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    responseReceived: (
      state,
      { payload: { entry, receivedAtMs } }: PayloadAction<{ entry: CacheEntry; receivedAtMs: number }>,
    ) => {
      state.updatedAtMs = receivedAtMs;
      state.entries = evictEntries([
        entry,
        ...state.entries.filter(({ queryCacheKey }) => queryCacheKey !== entry.queryCacheKey),
      ]);
    },
    roleChanged: state => {
      state.entries = state.entries.filter(isPinned);
    },
    entryRemoved: (state, { payload: queryCacheKey }: PayloadAction<string>) => {
      state.entries = state.entries.filter(entry => entry.queryCacheKey !== queryCacheKey);
    },
    erasuresReceived: (state, { payload: erasures }: PayloadAction<ErasureSummary[]>) => {
      const erasedIds = erasures
        .filter(({ id }) => !state.appliedErasureIds.includes(id))
        .flatMap(({ itemIds }) => itemIds);
      state.entries = state.entries.filter(({ data }) => {
        const serializedData = JSON.stringify(data);
        return !erasedIds.some(itemId => serializedData.includes(itemId));
      });
      state.appliedErasureIds = erasures.map(({ id }) => id);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, { payload: userId }) =>
        state.userId === userId ? state : { ...initialState, userId },
      )
      .addCase(signedOut, () => initialState),
  selectors: {
    selectAppliedErasureIds: state => state.appliedErasureIds,
    selectCacheEntries: state => state.entries,
    selectCacheUpdatedAtMs: state => state.updatedAtMs,
  },
});

export const { responseReceived, entryRemoved, erasuresReceived, roleChanged } = offlineCacheSlice.actions;
export const { selectAppliedErasureIds, selectCacheEntries, selectCacheUpdatedAtMs } =
  offlineCacheSlice.selectors;
