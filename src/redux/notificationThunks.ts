import type { AppThunk } from './rootReducer';
import { i18n } from '../i18n';
import { FORCE_FETCH_OPTIONS } from '../services/baseApi';
import { buildPushContent } from '../services/notifications/notificationContent';
import { notificationsApi } from '../services/notificationsApi';
import { DateFormatter } from '../utils/DateFormatter';

const { endpoints } = notificationsApi;
const UNTRACKED_OPTIONS = { track: false };

export interface Recipient {
  userId: string;
  timeZone: string;
  /** Aborted at sign-out, after which a late response must display nothing. */
  signal: AbortSignal;
}

/** Without a push vendor, the device id is the token. */
export function registerForPushes(): AppThunk {
  return async (dispatch, _getState, { platform }) => {
    const token = await platform.deviceInfo.getDeviceId();
    dispatch(endpoints.registerPushToken.initiate({ pushRegistration: { token } }, UNTRACKED_OPTIONS));
    await platform.pushGateway.register(token);
  };
}

/** Resolves to the number of pending pushes. */
export function displayPendingPushes({ userId, timeZone, signal }: Recipient): AppThunk<Promise<number>> {
  return async (dispatch, _getState, { notificationPresenter }) => {
    const { data, isSuccess } = await dispatch(
      endpoints.listPendingPushes.initiate(undefined, FORCE_FETCH_OPTIONS),
    );
    if (!isSuccess || data.length === 0 || signal.aborted) {
      return 0;
    }
    const dateFormatter = new DateFormatter(new Date(), timeZone, i18n.t);
    const pushes = data.map(notification => buildPushContent(notification, dateFormatter));
    await notificationPresenter.displayPushes(userId, pushes);
    const pushAcknowledgement = { notificationIds: data.map(({ id }) => id) };
    await dispatch(endpoints.acknowledgePushes.initiate({ pushAcknowledgement }, UNTRACKED_OPTIONS));
    return data.length;
  };
}

/** Marks the notifications of a lead, a pickup, a vehicle or a task as read. */
export function markItemRead(itemId: string): AppThunk {
  return async dispatch => {
    const { data } = await dispatch(endpoints.getUnreadSummary.initiate(undefined, { subscribe: false }));
    if (data?.itemIds.includes(itemId)) {
      await dispatch(
        endpoints.markNotificationsRead.initiate({ readSelection: { itemId } }, UNTRACKED_OPTIONS),
      );
    }
  };
}
