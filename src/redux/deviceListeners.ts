import { setupListeners } from '@reduxjs/toolkit/query';

import type { AppThunk, RootState } from './rootReducer';
import type { Unsubscribe } from '../platform/system';
import { baseApi } from '../services/baseApi';

/** Forwards connectivity and foreground changes to RTK Query, which refetches on both. */
export function subscribeToDeviceState(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { platform }) =>
    setupListeners(dispatch, (_dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
      // A recreated Android activity enters the foreground before this subscription exists.
      if (!getState()[baseApi.reducerPath].config.focused) {
        dispatch(onFocus());
      }
      const unsubscribers = [
        platform.connectivity.subscribe(isOnline => {
          if (!isOnline) {
            dispatch(onOffline());
          } else if (!selectCanReachServer(getState())) {
            // The first event arrives after the first queries, and must not repeat those that succeeded.
            dispatch(onOnline());
          }
        }),
        platform.appLifecycle.subscribe(isInForeground =>
          dispatch(isInForeground ? onFocus() : onFocusLost()),
        ),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    });
}

export function selectHasNetwork(state: RootState): boolean {
  return state[baseApi.reducerPath].config.online;
}

/** Returns whether the phone is online and the latest request reached the server. */
export function selectCanReachServer(state: RootState): boolean {
  return selectHasNetwork(state) && state.connection.didLastRequestReachServer;
}
