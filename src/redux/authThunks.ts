import {
  selectAreTokensUnreadable,
  signedIn,
  signedOut,
  type SignOutReason,
  tokenReadFailed,
  tokenReadRetried,
} from './authSlice';
import type { AppThunk } from './rootReducer';
import { loadUnsentWork } from './sendQueue/commitChanges';
import { baseApi } from '../services/baseApi';
import type { Credentials } from '../services/generated/api';

/** Call after the API client's tokens have changed. */
function startSession(): AppThunk<void> {
  return (dispatch, _getState, { apiClient }) => {
    const userId = apiClient.getUserId();
    dispatch(userId ? signedIn(userId) : signedOut(null));
    dispatch(loadUnsentWork());
  };
}

export function restoreSession(): AppThunk {
  return async (dispatch, getState, { apiClient, platform }) => {
    const isRead = await apiClient.restoreTokens().then(
      () => true,
      (error: Error) => {
        platform.crashReporter.recordError(error);
        return false;
      },
    );
    // When Android's keystore fails, the encrypted storage returns no tokens instead of an error.
    const areTokensMissing = apiClient.getUserId() === null && getState().offlineCache.userId !== null;
    if (isRead && !areTokensMissing) {
      dispatch(startSession());
    } else {
      dispatch(tokenReadFailed());
    }
  };
}

/** Restores the session if the last attempt could not read the tokens. */
export function retrySessionRestore(): AppThunk {
  return async (dispatch, getState) => {
    if (selectAreTokensUnreadable(getState())) {
      dispatch(tokenReadRetried());
      await dispatch(restoreSession());
    }
  };
}

export function signIn(credentials: Omit<Credentials, 'deviceId'>): AppThunk {
  return async (dispatch, _getState, { apiClient, platform }) => {
    await apiClient.logIn({ ...credentials, deviceId: await platform.deviceInfo.getDeviceId() });
    dispatch(startSession());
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
