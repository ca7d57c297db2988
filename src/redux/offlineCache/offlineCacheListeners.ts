import { isFulfilled, isPending, isRejectedWithValue, type UnknownAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { buildDetailArgument, buildDetailEntry, DETAIL_ENDPOINT_NAMES, getSizeBytes } from './cacheEntries';
import { isCachedEndpoint, isValidEntry, selectCachedResponses } from './cachedResponses';
import { entryRemoved, responseReceived, roleChanged, selectCacheEntries } from './offlineCacheSlice';
import { toApiError } from '../../services/apiError';
import { generatedApi } from '../../services/generated/api';
import { MAX_SHORT_LIST_PAGES } from '../../services/pagination';
import type { RootState, StartListening } from '../rootReducer';

const { endpoints, util } = generatedApi;

const queryActionSchema = z.object({
  meta: z.object({
    requestId: z.string(),
    arg: z.object({
      endpointName: z.string(),
      queryCacheKey: z.string(),
      originalArgs: z.unknown().optional(),
    }),
  }),
});
const searchArgumentSchema = z.object({ search: z.string().min(1) });
const itemSchema = z.looseObject({ id: z.string() });
const pagesSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

/** Returns the cacheable query that `action` belongs to, as it is in `state`. */
function findQuery(action: UnknownAction, state: RootState) {
  const meta = queryActionSchema.safeParse(action).data?.meta;
  if (
    !meta ||
    !isCachedEndpoint(meta.arg.endpointName) ||
    searchArgumentSchema.safeParse(meta.arg.originalArgs).success
  ) {
    return null;
  }
  const queryState = state.api.queries[meta.arg.queryCacheKey];
  return queryState
    ? { ...meta.arg, data: queryState.data, isCurrentRequest: queryState.requestId === meta.requestId }
    : null;
}

/** Replaces a query's data without changing its request status or error. */
function replaceQueryData(query: { endpointName: string; originalArgs?: unknown }, data: unknown) {
  // The types cannot relate a run-time endpoint name to its data.
  const entry = { endpointName: query.endpointName, arg: query.originalArgs, value: data } as never;
  return util.upsertQueryEntries([entry], { keepRequestState: true });
}

function limitPages(data: unknown): unknown {
  const list = pagesSchema.safeParse(data).data;
  return list
    ? {
        pages: list.pages.slice(0, MAX_SHORT_LIST_PAGES),
        pageParams: list.pageParams.slice(0, MAX_SHORT_LIST_PAGES),
      }
    : data;
}

/** Gives a starting query that has no data its cached response. */
function addCacheReadListener(startListening: StartListening): void {
  startListening({
    predicate: action => isPending(action),
    effect: (action, { dispatch, getState }) => {
      const query = findQuery(action, getState());
      const entry = selectCacheEntries(getState()).find(
        ({ queryCacheKey }) => queryCacheKey === query?.queryCacheKey,
      );
      if (!query || !entry || query.data !== undefined) {
        return;
      }
      if (!isValidEntry(entry)) {
        dispatch(entryRemoved(entry.queryCacheKey));
        return;
      }
      dispatch(replaceQueryData(query, entry.data));
    },
  });
}

function addCacheWriteListener(startListening: StartListening): void {
  startListening({
    predicate: action => isFulfilled(action),
    effect: (action, { dispatch, getOriginalState, getState }) => {
      // The new state lacks an unsubscribed query that was invalidated during this request.
      const query = findQuery(action, getOriginalState());
      // The payload of any other request is an upsert, or a response for the previous user.
      const response = query?.isCurrentRequest ? action.payload : findQuery(action, getState())?.data;
      if (query && response !== undefined) {
        const { queryCacheKey, endpointName } = query;
        const data = limitPages(response);
        const sizeBytes = getSizeBytes(data);
        dispatch(
          responseReceived({
            entry: { queryCacheKey, endpointName, data, sizeBytes },
            receivedAtMs: Date.now(),
          }),
        );
      }
    },
  });
}

/** Deletes the data of a query that fails with `not_found` or `forbidden`. */
function addAccessErrorListener(startListening: StartListening): void {
  startListening({
    predicate: action =>
      isRejectedWithValue(action) && ['not_found', 'forbidden'].includes(toApiError(action.payload).code),
    effect: (action, { dispatch, getOriginalState, getState }) => {
      const query = findQuery(action, getOriginalState());
      if (query?.isCurrentRequest) {
        dispatch(entryRemoved(query.queryCacheKey));
        // RTK Query keeps the data, which would reappear once a connection failure replaced this error.
        if (findQuery(action, getState())?.data !== undefined) {
          dispatch(replaceQueryData(query, undefined));
        }
      }
    },
  });
}

function addRoleChangeListener(startListening: StartListening): void {
  startListening({
    matcher: endpoints.getProfile.matchFulfilled,
    effect: ({ payload: { id, role } }, { dispatch, getOriginalState }) => {
      const [cachedProfile] = selectCachedResponses(getOriginalState(), 'getProfile');
      if (cachedProfile?.id === id && cachedProfile.role !== role) {
        dispatch(roleChanged());
        // Refetching Home loads the work of the new role.
        dispatch(util.invalidateTags(['Home']));
      }
    },
  });
}

/** Displays and saves the lead, task, pickup or vehicle that a write returns, without waiting for its refetch. */
function addWriteResponseListener(startListening: StartListening): void {
  startListening({
    // Ignore a previous user's mutation, which sign-out has removed from the state.
    predicate: (action, state) => isFulfilled(action) && action.meta.requestId in state.api.mutations,
    effect: (action, { dispatch }) => {
      const item = itemSchema.safeParse(action.payload).data;
      const endpointName =
        item && DETAIL_ENDPOINT_NAMES.find(name => isValidEntry(buildDetailEntry(name, item)));
      if (item && endpointName) {
        dispatch(responseReceived({ entry: buildDetailEntry(endpointName, item), receivedAtMs: Date.now() }));
        // The types cannot relate a run-time endpoint name to its argument and data.
        dispatch(
          util.upsertQueryData(
            endpointName,
            buildDetailArgument(endpointName, item.id) as never,
            item as never,
          ),
        );
      }
    },
  });
}

export function addOfflineCacheListeners(startListening: StartListening): void {
  addCacheReadListener(startListening);
  addCacheWriteListener(startListening);
  addAccessErrorListener(startListening);
  addRoleChangeListener(startListening);
  addWriteResponseListener(startListening);
}
