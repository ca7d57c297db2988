import { isFulfilled, isRejectedWithValue, type Middleware } from '@reduxjs/toolkit';

import type { AppDispatch, RootState } from './rootReducer';
import { toApiError } from '../services/apiError';
import { usersApi } from '../services/usersApi';

const MAX_PROFILE_AGE_MS = 60_000;

const { getProfile } = usersApi.endpoints;
const selectProfileQuery = getProfile.select();

/**
 * Applies a role change to the tabs when no socket reports it. A lost permission shows as a 403. A gained
 * one causes no error, so any successful request also refreshes a profile older than MAX_PROFILE_AGE_MS.
 */
export const profileRefreshMiddleware: Middleware<object, RootState, AppDispatch> =
  store => next => action => {
    const result = next(action);
    const { data, isLoading, startedTimeStamp = 0 } = selectProfileQuery(store.getState());
    const isForbidden = isRejectedWithValue(action) && toApiError(action.payload).code === 'forbidden';
    const isStale = isFulfilled(action) && Date.now() - startedTimeStamp > MAX_PROFILE_AGE_MS;
    if (data && !isLoading && (isForbidden || isStale) && !getProfile.matchRejected(action)) {
      store.dispatch(getProfile.initiate(undefined, { forceRefetch: true, subscribe: false }));
    }
    return result;
  };
