import { createSlice, isFulfilled, isRejectedWithValue } from '@reduxjs/toolkit';

import { selectIsOnline } from './deviceListeners';
import type { StartListening } from './rootReducer';
import { type ApiError, toApiError } from '../services/apiError';
import { generatedApi } from '../services/generated/api';

const HEALTH_CHECK_INTERVAL_MS = 10_000;

function isConnectionFailure({ code, httpStatus }: ApiError): boolean {
  const isProxyResponse = code === 'invalid_response' && httpStatus !== null;
  return code === 'unreachable' || code === 'timeout' || isProxyResponse;
}

/** Whether the latest request reached the server. The phone can be online when it did not. */
export const reachabilitySlice = createSlice({
  name: 'isServerReachable',
  initialState: true,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(isFulfilled(), () => true)
      .addMatcher(
        isRejectedWithValue(),
        (_state, action) => !isConnectionFailure(toApiError(action.payload)),
      ),
});

export const selectIsServerReachable = reachabilitySlice.selectSlice;

/** Polls an unreachable server, and treats its return as a reconnect. */
export function addReachabilityListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsServerReachable(previousState) && !selectIsServerReachable(state),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      const checkHealth = generatedApi.endpoints.checkHealth.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      });
      while (!selectIsServerReachable(getState())) {
        await delay(HEALTH_CHECK_INTERVAL_MS);
        const needsCheck = selectIsOnline(getState()) && !selectIsServerReachable(getState());
        if (needsCheck && (await dispatch(checkHealth)).isSuccess && selectIsOnline(getState())) {
          dispatch(generatedApi.internalActions.onOnline());
        }
      }
    },
  });
}
