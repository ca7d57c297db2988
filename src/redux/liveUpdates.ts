import { addListener, removeListener, type UnknownAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { socketConnected, socketDisconnected } from './connectionSlice';
import { invalidateVisibleTags } from './hiddenTabs';
import { displayPendingPushes, registerForPushes } from './notificationThunks';
import { applyErasures } from './offlineCache/applyErasures';
import { allItemsChanged, itemsChanged, workListChanged } from './offlineCache/staleWorkSlice';
import { selectIsTagRefetched } from './ownEvents';
import { refreshReminders, scheduleReminders } from './reminders';
import type { AppThunk, RootState } from './rootReducer';
import { subscribeToLanguageChange } from '../i18n';
import { itemAccepted } from './sendQueue/acceptedItemsSlice';
import { isLeadWrite } from './sendQueue/leadProgress';
import { selectPendingItems } from './sendQueue/selectors';
import { selectUnsentWorkStatus } from './sendQueue/unsentWorkSlice';
import type { Unsubscribe } from '../platform/system';
import { baseApi, type CacheTag } from '../services/baseApi';
import { EventBatcher } from '../services/realtime/EventBatcher';
import { EventSocket, type ServerEvent } from '../services/realtime/EventSocket';
import { getEventTags, LIVE_TAGS } from '../services/realtime/eventTags';
import { coalesceCalls } from '../utils/coalesceCalls';

/** The events that can change any saved item without naming it. */
const BULK_EVENT_TYPES: ServerEvent['type'][] = ['user.changed', 'work.changed'];
/** The events that can add to the user's work or inbox without changing Home. */
const WORK_LIST_EVENT_TYPES: ServerEvent['type'][] = ['schedule.changed', 'task.changed', 'inbox.changed'];
const REMINDER_EVENT_TYPES: ServerEvent['type'][] = ['schedule.changed', 'inbox.changed'];

function listChangedIds(event: ServerEvent): string[] {
  switch (event.type) {
    case 'lead.changed':
      return [event.leadId];
    case 'pickup.changed':
      return [event.pickupId];
    case 'task.changed':
      return [event.taskId];
    case 'vehicle.stage':
      return [event.vehicleId];
    default:
      return [];
  }
}

/** Returns the parts of the queue that the reminders depend on. */
function selectReminderInputs(state: RootState): unknown[] {
  return [selectUnsentWorkStatus(state), ...selectPendingItems(state)];
}

/** Synchronizes the cache, the pushes and the reminders of `userId` with the server. */
export function subscribeToLiveUpdates(userId: string, timeZone: string): AppThunk<Unsubscribe> {
  return (dispatch, getState, { apiClient, createWebSocket, mutationLog, platform }) => {
    const abortController = new AbortController();
    const recipient = { userId, timeZone, signal: abortController.signal };
    const reportError = (error: Error) => platform.crashReporter.recordError(error);

    const registration = dispatch(registerForPushes()).catch(reportError);
    const syncReminders = coalesceCalls(() => dispatch(refreshReminders(recipient)), reportError);
    const rescheduleReminders = coalesceCalls(() => dispatch(scheduleReminders(recipient)), reportError);
    const syncErasures = coalesceCalls(() => dispatch(applyErasures(abortController.signal)), reportError);
    const syncNotifications = coalesceCalls(async () => {
      // The system discards a push that is displayed before the permission prompt is answered.
      await registration;
      syncReminders();
      await dispatch(displayPendingPushes(recipient));
    }, reportError);

    /** Omits the tags that the response of the event's mutation has refetched, if this app sent it. */
    function listStaleTags(event: ServerEvent): CacheTag[] {
      const tags = getEventTags(event, userId);
      const responseTimeMs = mutationLog.getResponseTimeMs(event.mutationId);
      // Only a response of Home starts the load of the work that a bulk event calls for.
      return responseTimeMs === undefined || BULK_EVENT_TYPES.includes(event.type)
        ? tags
        : tags.filter(tag => !selectIsTagRefetched(getState(), tag, responseTimeMs));
    }

    const batcher = new EventBatcher(batch => {
      // An event that overtakes the response of its mutation moves to the next batch.
      const earlyEvents = batch.filter(event => mutationLog.isPending(event.mutationId));
      earlyEvents.forEach(event => batcher.addEvent(event));
      const events = batch.filter(event => !earlyEvents.includes(event));

      dispatch(itemsChanged(events.flatMap(listChangedIds)));
      if (events.some(({ type }) => BULK_EVENT_TYPES.includes(type))) {
        dispatch(allItemsChanged());
      }
      if (events.some(({ type }) => WORK_LIST_EVENT_TYPES.includes(type))) {
        dispatch(workListChanged());
      }
      dispatch(invalidateVisibleTags(events.flatMap(listStaleTags)));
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
        dispatch(invalidateVisibleTags(LIVE_TAGS));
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

    let reminderInputs = selectReminderInputs(getState());
    const queueListener = {
      predicate: (action: UnknownAction) =>
        itemAccepted.match(action) || !shallowEqual(reminderInputs, selectReminderInputs(getState())),
      effect: (action: UnknownAction) => {
        reminderInputs = selectReminderInputs(getState());
        rescheduleReminders();
        // Only the server's exact time gives a reminder the id of its push.
        if (itemAccepted.match(action) && isLeadWrite(action.payload)) {
          syncReminders();
        }
      },
    };
    dispatch(addListener(queueListener));

    const unsubscribers = [
      platform.connectivity.subscribe(isOnline => (isOnline ? socket.connect() : socket.disconnect())),
      subscribeToLanguageChange(syncReminders),
      () => dispatch(removeListener(reconnectListener)),
      () => dispatch(removeListener(queueListener)),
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
