import {
  selectAreTokensMissing,
  signedIn,
  signedOut,
  type SignOutReason,
  tokenReadRetried,
  tokensNotFound,
} from './authSlice';
import type { AppThunk } from './rootReducer';
import { loadUnsentWork } from './sendQueue/commitChanges';
import { baseApi, FORCE_FETCH_OPTIONS } from '../services/baseApi';
import type { Credentials } from '../services/generated/api';
import { homeApi } from '../services/homeApi';
import { notificationsApi } from '../services/notificationsApi';

/** Call after the API client's tokens have changed. */
function startSession(): AppThunk<void> {
  return (dispatch, _getState, { apiClient }) => {
    const userId = apiClient.getUserId();
    dispatch(userId ? signedIn(userId) : signedOut(null));
    dispatch(loadUnsentWork());
  };
}

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { apiClient, platform }) => {
    await apiClient.restoreTokens().catch((error: Error) => platform.crashReporter.recordError(error));
    if (apiClient.getUserId()) {
      dispatch(startSession());
    } else {
      // When Android's keystore fails, the encrypted storage returns no tokens instead of an error.
      dispatch(tokensNotFound());
    }
  };
}

/** Restores the session if the last attempt found no tokens. */
export function retrySessionRestore(): AppThunk {
  return async (dispatch, getState) => {
    if (selectAreTokensMissing(getState())) {
      dispatch(tokenReadRetried());
      await dispatch(restoreSession());
    }
  };
}

export function signIn(credentials: Omit<Credentials, 'deviceId'>): AppThunk {
  return async (dispatch, _getState, { apiClient, platform }) => {
    await apiClient.logIn({ ...credentials, deviceId: await platform.deviceInfo.getDeviceId() });
    dispatch(startSession());
    // Home is mounted only once the profile has loaded, which would cost another round trip.
    dispatch(homeApi.endpoints.getHome.initiate(undefined, FORCE_FETCH_OPTIONS));
    dispatch(notificationsApi.endpoints.getUnreadSummary.initiate(undefined, FORCE_FETCH_OPTIONS));
  };
}

export function signOut(reason: SignOutReason): AppThunk {
  return async (dispatch, _getState, { apiClient, notificationPresenter, platform }) => {
    dispatch(signedOut(reason));
    dispatch(baseApi.util.resetApiState());
    await Promise.all([
      apiClient.logOut(),
      notificationPresenter.clearNotifications(),
      platform.deviceCaches.clearAllCaches(),
    ]).catch((error: Error) => platform.crashReporter.recordError(error));
  };
}
