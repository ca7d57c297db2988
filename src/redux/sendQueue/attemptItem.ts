import { itemAccepted } from './acceptedItems';
import { attemptFailed, attemptFinished, attemptStarted } from './attemptsSlice';
import { type ApiError, toApiError } from '../../services/apiError';
import type { AppThunk } from '../rootReducer';
import { commitChanges, STORAGE_ERROR } from '../unsentWork/commitChanges';
import { itemRemoved, itemUpdated } from '../unsentWork/sendQueueSlice';
import { sendWrite } from '../writes/sendWrite';
import type { QueueItem } from '../writes/types';

const RETRIED_CLIENT_STATUSES = [401, 408, 429];

function isPermanentFailure({ code, httpStatus }: ApiError): boolean {
  if (code === 'file_missing') {
    return true;
  }
  // An `invalid_response` comes from a proxy or a captive portal, whatever its status.
  const isServerResponse = httpStatus !== null && code !== 'invalid_response';
  return isServerResponse && httpStatus < 500 && !RETRIED_CLIENT_STATUSES.includes(httpStatus);
}

export type AttemptResult = { status: 'sent' } | { status: 'failed' | 'rejected'; error: ApiError };

/** Sends `item` once and stores the result. Never rejects. */
export function attemptItem(item: QueueItem): AppThunk<Promise<AttemptResult>> {
  return async dispatch => {
    const { id, userId } = item;

    function scheduleRetry(error: ApiError): AttemptResult {
      dispatch(attemptFailed({ itemId: id, error }));
      return { status: 'failed', error };
    }

    dispatch(attemptStarted(id));
    const error = await dispatch(sendWrite(item)).then(() => null, toApiError);
    if (error && !isPermanentFailure(error)) {
      return scheduleRetry(error);
    }
    const change = error ? itemUpdated({ id, changes: { rejection: error } }) : itemRemoved(id);
    if (!(await dispatch(commitChanges(userId, [change])))) {
      return scheduleRetry(STORAGE_ERROR);
    }
    dispatch(attemptFinished(id));
    if (error) {
      return { status: 'rejected', error };
    }
    dispatch(itemAccepted(item));
    return { status: 'sent' };
  };
}
