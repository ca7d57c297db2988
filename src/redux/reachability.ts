import { createSlice, isFulfilled, isRejectedWithValue } from '@reduxjs/toolkit';

import { selectIsConnected } from './deviceListeners';
import type { StartListening } from './rootReducer';
import { type ApiError, toApiError } from '../services/apiError';
import { FORCE_FETCH_OPTIONS } from '../services/baseApi';
import { generatedApi } from '../services/generated/api';

const HEALTH_CHECK_INTERVAL_MS = 10_000;

export function isConnectionFailure({ code, httpStatus }: ApiError): boolean {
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

/**
 * Polls the server while there is no connection, and treats a response as a reconnect. It also polls while
 * the phone reports no network, because NetInfo can miss a change that happens in the background.
 */
export function addReachabilityListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsConnected(previousState) && !selectIsConnected(state),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      const checkHealth = generatedApi.endpoints.checkHealth.initiate(undefined, FORCE_FETCH_OPTIONS);
      while (!selectIsConnected(getState())) {
        await delay(HEALTH_CHECK_INTERVAL_MS);
        if (!selectIsConnected(getState()) && (await dispatch(checkHealth)).isSuccess) {
          dispatch(generatedApi.internalActions.onOnline());
        }
      }
    },
  });
}
