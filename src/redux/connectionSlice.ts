import { createSlice, isFulfilled, isRejectedWithValue } from '@reduxjs/toolkit';

import { isConnectionFailure, toApiError } from '../services/apiError';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isSocketConnected: false, didLastRequestReachServer: true, isUpdateRequired: false },
  reducers: {
    appVersionRejected: state => ({ ...state, isUpdateRequired: true }),
    appVersionAccepted: state => ({ ...state, isUpdateRequired: false }),
    socketConnected: state => ({ ...state, isSocketConnected: true }),
    socketDisconnected: state => ({ ...state, isSocketConnected: false }),
  },
  extraReducers: builder =>
    builder
      .addMatcher(isFulfilled(), state => {
        state.didLastRequestReachServer = true;
      })
      .addMatcher(isRejectedWithValue(), (state, { payload }) => {
        state.didLastRequestReachServer = !isConnectionFailure(toApiError(payload));
      }),
  selectors: {
    selectIsSocketConnected: state => state.isSocketConnected,
    selectIsUpdateRequired: state => state.isUpdateRequired,
  },
});

export const { appVersionAccepted, appVersionRejected, socketConnected, socketDisconnected } =
  connectionSlice.actions;
export const { selectIsSocketConnected, selectIsUpdateRequired } = connectionSlice.selectors;
