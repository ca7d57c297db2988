import type { UnknownAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import {
  buildReferenceEntries,
  buildWorkEntries,
  DETAIL_ENDPOINT_NAMES,
  type DetailEndpointName,
} from './cacheEntries';
import { type CachedResponse, isValidEntry, selectCachedResponses } from './cachedResponses';
import {
  type CacheEntry,
  selectAppliedErasureIds,
  selectCacheEntries,
  selectWorkIds,
  workReceived,
} from './offlineCacheSlice';
import { itemsChanged, workLoadFailed, workLoadStarted } from './staleWorkSlice';
import { APP_VERSION } from '../../services/appVersion';
import { FORCE_FETCH_OPTIONS } from '../../services/baseApi';
import type { Home, OfflineWorkQuery } from '../../services/generated/api';
import { offlineApi } from '../../services/offlineApi';
import { Mutex } from '../../utils/Mutex';
import { selectUserId } from '../authSlice';
import { selectIsSocketConnected, socketConnected } from '../connectionSlice';
import { selectHasNetwork } from '../deviceListeners';
import type { AppThunk, RootState, StartListening } from '../rootReducer';

/** This delay merges the triggers of one change, or of the app's start, into one load. */
export const WORK_LOAD_DELAY_MS = 500;
const SOCKET_TIMEOUT_MS = 3000;

type Detail = CachedResponse<DetailEndpointName>;

/** Returns the ids of `detail` and of the items whose data it displays. */
function listSourceIds(detail: Detail): (string | null)[] {
  return [
    detail.id,
    'leadId' in detail ? detail.leadId : null,
    'vehicleId' in detail ? detail.vehicleId : null,
    'pickupId' in detail ? detail.pickupId : null,
    'relatedId' in detail ? detail.relatedId : null,
  ];
}

function hasChanged(detail: Detail, changedIds: string[]): boolean {
  return listSourceIds(detail).some(id => id !== null && changedIds.includes(id));
}

function isDetailEntry(entry: CacheEntry): boolean {
  return DETAIL_ENDPOINT_NAMES.some(name => name === entry.endpointName);
}

/** Returns the digests of the entries that match `predicate`, which the server omits if they are unchanged. */
function selectDigests(state: RootState, predicate: (entry: CacheEntry) => boolean): string[] {
  return selectCacheEntries(state).flatMap(entry =>
    entry.digest?.appVersion === APP_VERSION && isValidEntry(entry) && predicate(entry)
      ? entry.digest.value
      : [],
  );
}

function buildWorkQuery(state: RootState, isFullLoad: boolean): Required<OfflineWorkQuery> {
  const workIds = new Set(selectWorkIds(state));
  const isStale = (detail: Detail) =>
    hasChanged(detail, state.staleWork.changedIds) || (isFullLoad && workIds.has(detail.id));
  const listStaleIds = (endpointName: DetailEndpointName) =>
    selectCachedResponses(state, endpointName)
      .filter(isStale)
      .map(({ id }) => id);
  return {
    currentIds: selectCachedResponses(state, ...DETAIL_ENDPOINT_NAMES)
      .filter(detail => workIds.has(detail.id) && !isStale(detail))
      .map(({ id }) => id),
    digests: selectDigests(state, entry => !isDetailEntry(entry) || isStale(entry.data as Detail)),
    isInboxCurrent: !isFullLoad && !state.staleWork.isListStale,
    staleLeadIds: listStaleIds('getLead'),
    staleTaskIds: listStaleIds('getTask'),
    stalePickupIds: listStaleIds('getPickup'),
    staleVehicleIds: listStaleIds('getVehicle'),
  };
}

/** Returns what decides which data the phone may hold. A response is discarded if this has changed. */
function selectAccessScope(state: RootState): unknown[] {
  const [profile] = selectCachedResponses(state, 'getProfile');
  return [selectUserId(state), profile?.role, selectAppliedErasureIds(state)];
}

/** Saves the user's current work in one request, or in two if all of it is stale. */
export function loadOfflineWork(): AppThunk {
  return async (dispatch, getState) => {
    const startState = getState();
    // Without a socket, no event reports a change.
    const isFullLoad = startState.staleWork.isAllStale || !selectIsSocketConnected(startState);
    const offlineWorkQuery = buildWorkQuery(startState, isFullLoad);
    const referenceQuery = { digests: selectDigests(startState, entry => !isDetailEntry(entry)) };
    const { endpoints } = offlineApi;

    function isScopeUnchanged(): boolean {
      return shallowEqual(selectAccessScope(getState()), selectAccessScope(startState));
    }

    /** Omits the entries that a screen or a write has refreshed during this load, which are newer. */
    function omitRefreshedEntries(entries: CacheEntry[]): CacheEntry[] {
      const startEntries = new Set(selectCacheEntries(startState));
      const refreshedKeys = selectCacheEntries(getState())
        .filter(entry => !startEntries.has(entry))
        .map(entry => entry.queryCacheKey);
      return entries.filter(entry => !refreshedKeys.includes(entry.queryCacheKey));
    }

    dispatch(workLoadStarted());
    const [{ data: work }, reference] = await Promise.all([
      dispatch(endpoints.loadOfflineWork.initiate({ offlineWorkQuery }, { track: false })),
      isFullLoad
        ? dispatch(endpoints.getOfflineReference.initiate(referenceQuery, FORCE_FETCH_OPTIONS))
        : null,
    ]);
    if (!work || reference?.isError || !isScopeUnchanged()) {
      dispatch(workLoadFailed(startState.staleWork));
    }
    if (work && isScopeUnchanged()) {
      const referenceEntries = reference?.isSuccess ? buildReferenceEntries(reference.data) : [];
      dispatch(
        workReceived({
          entries: omitRefreshedEntries([...buildWorkEntries(work), ...referenceEntries]),
          workIds: work.workIds,
          lostIds: work.lostIds,
          receivedAtMs: Date.now(),
        }),
      );
    }
  };
}

/** Returns the sections of `home` as text, without the figures that every colleague's work changes. */
function serializeSections(home: Home | undefined): string {
  return JSON.stringify(home && [home.counts, home.sectionOrder.map(section => home[section])]);
}

/** Returns whether an event has announced a change that no load has fetched, or an event may have been missed. */
function selectMayBeOutdated(state: RootState): boolean {
  return state.staleWork.isAllStale || state.staleWork.isListStale || !selectIsSocketConnected(state);
}

/** Returns whether `action` calls for a load. Only a response of Home starts the first one. */
function isLoadTrigger(action: UnknownAction, state: RootState, previousState: RootState): boolean {
  const { getHome, getUnreadSummary } = offlineApi.endpoints;
  if (getHome.matchFulfilled(action)) {
    const [previousHome] = selectCachedResponses(previousState, 'getHome');
    return (
      selectMayBeOutdated(state) || serializeSections(action.payload) !== serializeSections(previousHome)
    );
  }
  const isChange = itemsChanged.match(action)
    ? selectCachedResponses(state, ...DETAIL_ENDPOINT_NAMES).some(detail =>
        hasChanged(detail, action.payload),
      )
    : getUnreadSummary.matchFulfilled(action) && selectMayBeOutdated(state);
  return isChange && selectWorkIds(state) !== null;
}

export function addOfflineWorkListener(startListening: StartListening): void {
  const mutex = new Mutex();
  let isScheduled = false;

  startListening({
    predicate: isLoadTrigger,
    effect: async (_action, { condition, delay, dispatch, getState }) => {
      if (isScheduled) {
        return;
      }
      isScheduled = true;
      await mutex.runExclusively(async () => {
        // A socket that connects after the load would make all of it stale again.
        if (!selectIsSocketConnected(getState())) {
          await condition(socketConnected.match, SOCKET_TIMEOUT_MS);
        }
        await delay(WORK_LOAD_DELAY_MS);
        isScheduled = false;
        if (selectUserId(getState()) && selectHasNetwork(getState())) {
          await dispatch(loadOfflineWork());
        }
      });
    },
  });
}
