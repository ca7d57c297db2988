import { addListener, removeListener } from '@reduxjs/toolkit';

import { selectAreTokensMissing, selectAuthStatus, selectUserId, signedOut } from './authSlice';
import { restoreSession } from './authThunks';
import { displayPendingPushes } from './notificationThunks';
import { loadOfflineWork } from './offlineCache/loadOfflineWork';
import { refreshReminders } from './reminders';
import { addAppListener, type AppThunk, type RootState } from './rootReducer';
import { loadUnsentWork } from './sendQueue/commitChanges';
import { selectIsQueueIdle } from './sendQueue/sendQueueListeners';
import { baseApi, FORCE_FETCH_OPTIONS } from '../services/baseApi';
import { homeApi } from '../services/homeApi';
import { applyLanguagePreference, readLanguagePreference } from '../services/languagePreference';
import { usersApi } from '../services/usersApi';

/** Resolves once `predicate` holds for the state. */
function waitUntil(predicate: (state: RootState) => boolean): AppThunk {
  return (dispatch, getState) =>
    new Promise(resolve => {
      if (predicate(getState())) {
        resolve();
        return;
      }
      dispatch(
        addAppListener({
          predicate: (_action, state) => predicate(state),
          effect: (_action, { unsubscribe }) => {
            unsubscribe();
            resolve();
          },
        }),
      );
    });
}

/** Resolves once every item that can be sent has had its attempt. */
function sendQueuedItems(): AppThunk {
  return async dispatch => {
    await dispatch(loadUnsentWork());
    // Android starts the task only with a network, whose return NetInfo can miss in the background.
    dispatch(baseApi.internalActions.onOnline());
    await dispatch(waitUntil(selectIsQueueIdle));
  };
}

function syncNotifications(userId: string, signal: AbortSignal): AppThunk {
  return async (dispatch, getState, { platform }) => {
    applyLanguagePreference(platform, await readLanguagePreference(platform));
    const { data: profile } = await dispatch(
      usersApi.endpoints.getProfile.initiate(undefined, { subscribe: false }),
    );
    if (!profile || signal.aborted) {
      return;
    }
    const recipient = { userId, timeZone: profile.businessTimezone, signal };
    const pushCount = await dispatch(displayPendingPushes(recipient));
    await dispatch(refreshReminders(recipient));
    // The user may open a push after the signal is lost again.
    if (pushCount > 0 && !signal.aborted) {
      await dispatch(homeApi.endpoints.getHome.initiate(undefined, FORCE_FETCH_OPTIONS));
      await dispatch(loadOfflineWork());
    }
    // The items that are still being sent change the reminders again.
    if (!selectIsQueueIdle(getState())) {
      await dispatch(waitUntil(selectIsQueueIdle));
      await dispatch(refreshReminders(recipient));
    }
  };
}

/** Sends the queue, displays the pending pushes and refreshes the reminders, without a screen. Never rejects. */
export function runBackgroundSync(): AppThunk {
  return async (dispatch, getState, { flushCache, platform }) => {
    // `retrySessionRestore` would also close a sign-in form that the user has left to read a code.
    if (selectAreTokensMissing(getState())) {
      await dispatch(restoreSession());
    }
    await dispatch(waitUntil(state => selectAuthStatus(state) !== 'restoring'));
    const userId = selectUserId(getState());
    if (!userId) {
      return;
    }
    const recordError = (error: Error) => platform.crashReporter.recordError(error);
    const abortController = new AbortController();
    const signOutListener = { actionCreator: signedOut, effect: () => abortController.abort() };

    dispatch(addListener(signOutListener));
    await Promise.all([
      dispatch(sendQueuedItems()).catch(recordError),
      dispatch(syncNotifications(userId, abortController.signal)).catch(recordError),
    ]);
    dispatch(removeListener(signOutListener));
    // Android suspends the timer of the throttled write when the task ends.
    await flushCache();
  };
}
