import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import type { ErasureSummary } from '../../services/generated/api';
import type { Page } from '../../services/pagination';
import { signedIn, signedOut } from '../authSlice';

// These limits do not count the details of the user's work, which the server bounds.
export const MAX_ENTRY_COUNT = 800;
export const MAX_TOTAL_BYTES = 5 * 1024 * 1024;

/** The app cannot work offline without these, so they are evicted last. */
const PINNED_ENDPOINTS = [
  'listNotificationSettings',
  'listReminders',
  'getProfile',
  'getHome',
  'getStageCatalog',
  'listFollowUpRules',
  'listUsers',
];

export interface CacheEntry {
  queryCacheKey: string;
  endpointName: string;
  data: unknown;
  sizeBytes: number;
  /** The server's digest of `data`. Another app version may parse fields that this one has dropped. */
  digest?: { value: string; appVersion: string };
}

interface OfflineCacheState {
  userId: string | null;
  updatedAtMs: number | null;
  entries: CacheEntry[];
  /** The items of the user's current work, whose details are never evicted. null before a load. */
  workIds: string[] | null;
  appliedErasureIds: string[];
}

const initialState: OfflineCacheState = {
  userId: null,
  updatedAtMs: null,
  entries: [],
  workIds: null,
  appliedErasureIds: [],
};

function isPinned(entry: CacheEntry): boolean {
  return PINNED_ENDPOINTS.includes(entry.endpointName);
}

interface ReceivedWork {
  entries: CacheEntry[];
  workIds: string[];
  /** The saved items that the user may no longer open. */
  lostIds: string[];
  receivedAtMs: number;
}

/** Returns the id of a detail, or the ids of a list's rows. */
function listItemIds({ data }: CacheEntry): string[] {
  const { id, pages = [] } = data as { id?: string; pages?: Page<{ id: string }>[] };
  return id ? [id] : pages.flatMap(page => page.items.map(item => item.id));
}

/**
 * Returns `newEntries` and the `entries` that they do not replace, as far as they fit within the limits. Within
 * each priority, the result is sorted by fetch time, newest first.
 */
function mergeEntries(
  newEntries: CacheEntry[],
  entries: CacheEntry[],
  workIds: string[] | null,
): CacheEntry[] {
  const newKeys = new Set(newEntries.map(entry => entry.queryCacheKey));
  const allEntries = [...newEntries, ...entries.filter(entry => !newKeys.has(entry.queryCacheKey))];
  const workIdSet = new Set<unknown>(workIds);
  const isWork = ({ data }: CacheEntry) => workIdSet.has((data as { id?: string }).id);
  let totalBytes = 0;
  const fittingEntries = [...new Set([...allEntries.filter(isPinned), ...allEntries])]
    .filter(entry => !isWork(entry) && entry.sizeBytes <= MAX_TOTAL_BYTES)
    .slice(0, MAX_ENTRY_COUNT)
    .filter(entry => {
      totalBytes += entry.sizeBytes;
      return totalBytes <= MAX_TOTAL_BYTES;
    });
  return [...new Set([...fittingEntries.filter(isPinned), ...allEntries.filter(isWork), ...fittingEntries])];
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
      // `current` avoids a draft proxy for each of the hundreds of entries.
      const { entries, workIds } = current(state);
      state.entries = mergeEntries([entry], entries, workIds);
    },
    workReceived: (state, { payload }: PayloadAction<ReceivedWork>) => {
      const keptEntries = current(state).entries.filter(
        entry => !listItemIds(entry).some(id => payload.lostIds.includes(id)),
      );
      state.entries = mergeEntries(payload.entries, keptEntries, payload.workIds);
      state.workIds = payload.workIds;
      state.updatedAtMs = payload.receivedAtMs;
    },
    roleChanged: state => {
      state.workIds = null;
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
    selectWorkIds: state => state.workIds,
  },
});

export const { responseReceived, workReceived, entryRemoved, erasuresReceived, roleChanged } =
  offlineCacheSlice.actions;
export const { selectAppliedErasureIds, selectCacheEntries, selectCacheUpdatedAtMs, selectWorkIds } =
  offlineCacheSlice.selectors;
