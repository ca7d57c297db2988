import { compareAsc } from 'date-fns';

import { selectUserId } from './authSlice';
import type { Recipient } from './notificationThunks';
import { buildEntry } from './offlineCache/cacheEntries';
import { selectCachedResponses } from './offlineCache/cachedResponses';
import { responseReceived } from './offlineCache/offlineCacheSlice';
import { selectSavedLeads } from './offlineCache/savedRows';
import type { AppThunk, RootState, StartListening } from './rootReducer';
import { i18n } from '../i18n';
import { itemAccepted } from './sendQueue/acceptedItemsSlice';
import { createLeadProjector, type LeadProgress, listAffectedLeadIds } from './sendQueue/leadProgress';
import { selectPendingItems } from './sendQueue/selectors';
import type { QueueItem } from './sendQueue/types';
import { selectUnsentWorkStatus } from './sendQueue/unsentWorkSlice';
import { FORCE_FETCH_OPTIONS } from '../services/baseApi';
import type { Reminder } from '../services/generated/api';
import { buildReminderContent } from '../services/notifications/notificationContent';
import { notificationsApi } from '../services/notificationsApi';
import { DateFormatter } from '../utils/DateFormatter';

// Android allows an app 50 scheduled notifications, and iOS 64.
const MAX_REMINDER_COUNT = 40;
// An inexact alarm may still fire this long after its time.
const MAX_ALARM_DELAY_MS = 60 * 60_000;

/** Returns the pickups that `item` starts, fails or collects. */
function listAffectedPickupIds(state: RootState, { write }: QueueItem): string[] {
  if (write.type === 'startPickup' || write.type === 'failPickup') {
    return [write.pickupId];
  }
  return selectCachedResponses(state, 'getPickup')
    .filter(pickup => write.type === 'advanceStage' && pickup.vehicleId === write.vehicleId)
    .map(pickup => pickup.id);
}

/** Returns the reminder that the lead has after `items`, or none if it is not the user's. */
function buildFollowUpReminders(
  state: RootState,
  leadId: string,
  reminders: Reminder[],
  items: QueueItem[],
): Reminder[] {
  const [rules = []] = selectCachedResponses(state, 'listFollowUpRules');
  const savedLeads = selectSavedLeads(state);
  const lead = savedLeads.find(({ id }) => id === leadId);
  const reminder = reminders.find(({ itemId }) => itemId === leadId);
  const ownLeadName = lead?.owner.id === selectUserId(state) ? lead?.customerName : undefined;
  const subject = reminder?.subject ?? ownLeadName ?? items.find(({ id }) => id === leadId)?.subject.name;
  const savedProgress: LeadProgress = {
    id: leadId,
    status: lead?.status ?? 'new',
    resolvedAt: lead?.resolvedAt ?? null,
    nextFollowUpAt: reminder?.scheduledAt ?? null,
  };
  const time = createLeadProjector(items, rules, savedLeads)(savedProgress).nextFollowUpAt;
  return subject && time
    ? [{ kind: 'follow_up', itemId: leadId, subject, detail: '', scheduledAt: time, remindAt: time }]
    : [];
}

/** Returns `reminders` as the server will list them once it accepts `items`. */
function applyQueuedWork(state: RootState, reminders: Reminder[], items: QueueItem[]): Reminder[] {
  const [settings = []] = selectCachedResponses(state, 'listNotificationSettings');
  const isMuted = settings.some(({ kind, isEnabled }) => kind === 'follow_up_due' && !isEnabled);
  const savedLeads = selectSavedLeads(state);
  const leadIds = [...new Set(items.flatMap(item => listAffectedLeadIds(item, savedLeads)))];
  const affectedIds = [...leadIds, ...items.flatMap(item => listAffectedPickupIds(state, item))];
  return [
    ...reminders.filter(({ itemId }) => !affectedIds.includes(itemId)),
    ...(isMuted ? [] : leadIds.flatMap(leadId => buildFollowUpReminders(state, leadId, reminders, items))),
  ];
}

/** Schedules the saved reminders, as changed by the queued work. It needs no connection. */
export function scheduleReminders({ timeZone, signal }: Recipient): AppThunk {
  return async (_dispatch, getState, { notificationPresenter }) => {
    const [savedReminders] = selectCachedResponses(getState(), 'listReminders');
    // Before the queue has loaded, the saved reminders would replace those that follow it.
    if (!savedReminders || signal.aborted || selectUnsentWorkStatus(getState()) === 'loading') {
      return;
    }
    const reminders = applyQueuedWork(getState(), savedReminders, selectPendingItems(getState()))
      .filter(({ scheduledAt }) => Date.parse(scheduledAt) > Date.now() - MAX_ALARM_DELAY_MS)
      .sort((first, second) => compareAsc(first.remindAt, second.remindAt))
      .slice(0, MAX_REMINDER_COUNT);
    await notificationPresenter.replaceReminders(
      reminders.map(reminder => {
        const time = new Date(reminder.remindAt);
        return { time, content: buildReminderContent(reminder, new DateFormatter(time, timeZone, i18n.t)) };
      }),
    );
  };
}

export function refreshReminders(recipient: Recipient): AppThunk {
  return async dispatch => {
    await dispatch(notificationsApi.endpoints.listReminders.initiate(undefined, FORCE_FETCH_OPTIONS));
    await dispatch(scheduleReminders(recipient));
  };
}

/** Applies an accepted item to the saved reminders, because their next refresh can fail. */
export function addAcceptedReminderListener(startListening: StartListening): void {
  startListening({
    actionCreator: itemAccepted,
    effect: ({ payload: item }, { dispatch, getState }) => {
      const [savedReminders] = selectCachedResponses(getState(), 'listReminders');
      if (savedReminders && selectUserId(getState()) === item.userId) {
        const entry = buildEntry('listReminders', applyQueuedWork(getState(), savedReminders, [item]));
        dispatch(responseReceived({ entry, receivedAtMs: Date.now() }));
      }
    },
  });
}
