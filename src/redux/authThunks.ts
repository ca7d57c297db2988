import { signedIn, signedOut, type SignOutReason } from './authSlice';
import type { AppThunk } from './rootReducer';
import { baseApi } from '../services/baseApi';
import type { Credentials } from '../services/generated/api';

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { apiClient, platform }) => {
    const hasTokens = await apiClient.restoreTokens().catch((error: Error) => {
      platform.crashReporter.recordError(error);
      return false;
    });
    dispatch(hasTokens ? signedIn() : signedOut(null));
  };
}

export function signIn(credentials: Omit<Credentials, 'deviceId'>): AppThunk {
  return async (dispatch, _getState, { apiClient, platform }) => {
    await apiClient.logIn({ ...credentials, deviceId: await platform.deviceInfo.getDeviceId() });
    dispatch(signedIn());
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
