import { signedIn, signedOut, type SignOutReason } from './authSlice';
import type { AppThunk } from './rootReducer';
import { baseApi } from '../services/baseApi';
import { loadUnsentWork } from './sendQueue/commitChanges';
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
  return async (dispatch, _getState, { apiClient, platform }) => {
    await apiClient.restoreTokens().catch((error: Error) => platform.crashReporter.recordError(error));
    dispatch(startSession());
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
    await Promise.all([apiClient.logOut(), notificationPresenter.clearNotifications()]).catch(
      (error: Error) => platform.crashReporter.recordError(error),
    );
  };
}
