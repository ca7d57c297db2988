import { addListener, removeListener } from '@reduxjs/toolkit';

import { socketConnected, socketDisconnected } from './connectionSlice';
import { displayPendingPushes, registerForPushes, scheduleReminders } from './notificationThunks';
import { applyErasures } from './offlineCache/applyErasures';
import type { AppThunk } from './rootReducer';
import { subscribeToLanguageChange } from '../i18n';
import type { Unsubscribe } from '../platform/system';
import { baseApi } from '../services/baseApi';
import { EventBatcher } from '../services/realtime/EventBatcher';
import { EventSocket, type ServerEvent } from '../services/realtime/EventSocket';
import { getEventTags, LIVE_TAGS } from '../services/realtime/eventTags';
import { coalesceCalls } from '../utils/coalesceCalls';

const REMINDER_EVENT_TYPES: ServerEvent['type'][] = ['schedule.changed', 'inbox.changed'];

/** Synchronizes the cache, the pushes and the reminders of `userId` with the server. */
export function subscribeToLiveUpdates(userId: string, timeZone: string): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { apiClient, createWebSocket, platform }) => {
    const abortController = new AbortController();
    const recipient = { userId, timeZone, signal: abortController.signal };
    const reportError = (error: Error) => platform.crashReporter.recordError(error);

    const registration = dispatch(registerForPushes()).catch(reportError);
    const syncReminders = coalesceCalls(() => dispatch(scheduleReminders(recipient)), reportError);
    const syncErasures = coalesceCalls(() => dispatch(applyErasures(abortController.signal)), reportError);
    const syncNotifications = coalesceCalls(async () => {
      // The system discards a push that is displayed before the permission prompt is answered.
      await registration;
      syncReminders();
      await dispatch(displayPendingPushes(recipient));
    }, reportError);

    const batcher = new EventBatcher(events => {
      dispatch(baseApi.util.invalidateTags(events.flatMap(event => getEventTags(event, userId))));
      if (events.some(({ type }) => REMINDER_EVENT_TYPES.includes(type))) {
        syncReminders();
      }
      if (events.some(({ type }) => type === 'customer.erased')) {
        syncErasures();
      }
    });
    const socket = new EventSocket({
      apiClient,
      createWebSocket,
      onConnect: () => {
        dispatch(socketConnected());
        dispatch(baseApi.util.invalidateTags(LIVE_TAGS));
        syncErasures();
        syncNotifications();
      },
      onDisconnect: () => dispatch(socketDisconnected()),
      // Android suspends timers in the background, so a push bypasses the batcher.
      onEvent: event => (event.type === 'push.sent' ? syncNotifications() : batcher.addEvent(event)),
    });
    socket.connect();
    syncNotifications();

    // A successful health check dispatches `onOnline` without a `connectivity` event.
    const reconnectListener = {
      actionCreator: baseApi.internalActions.onOnline,
      effect: () => socket.connect(),
    };
    dispatch(addListener(reconnectListener));

    const unsubscribers = [
      platform.connectivity.subscribe(isOnline => (isOnline ? socket.connect() : socket.disconnect())),
      subscribeToLanguageChange(syncReminders),
      () => dispatch(removeListener(reconnectListener)),
      platform.appLifecycle.subscribe(isInForeground => {
        if (isInForeground) {
          socket.connect();
          syncNotifications();
        }
      }),
    ];
    return () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      abortController.abort();
      socket.disconnect();
      batcher.discardEvents();
    };
  };
}
