import { itemAccepted } from './acceptedItemsSlice';
import { attemptFailed, attemptFinished, attemptStarted, selectAwaitedItemIds } from './attemptsSlice';
import { commitChanges, STORAGE_ERROR } from './commitChanges';
import { sendWrite } from './sendWrite';
import type { QueueItem } from './types';
import { addUncheckedLead, removeItem, removeRejectedStart, type UnsentWork, updateItem } from './unsentWork';
import { type ApiError, toApiError } from '../../services/apiError';
import type { AppThunk } from '../rootReducer';

const RETRIED_CLIENT_STATUSES = [401, 408, 426, 429];

function isPermanentFailure({ code, httpStatus }: ApiError): boolean {
  if (code === 'file_missing') {
    return true;
  }
  if (code === 'record_busy') {
    return false;
  }
  // An `invalid_response` comes from a proxy or a captive portal, whatever its status.
  const isServerResponse = httpStatus !== null && code !== 'invalid_response';
  return isServerResponse && httpStatus < 500 && !RETRIED_CLIENT_STATUSES.includes(httpStatus);
}

export type AttemptResult = { status: 'sent' } | { status: 'failed' | 'rejected'; error: ApiError };

/** Sends `item` once and stores the result. Never rejects. */
export function attemptItem(item: QueueItem): AppThunk<Promise<AttemptResult>> {
  return async (dispatch, getState) => {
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
    // A form that waits for the result was online, and has shown the server's duplicate warning.
    const isUncheckedLead =
      item.write.type === 'createLead' && !selectAwaitedItemIds(getState()).includes(id);
    function storeResult(work: UnsentWork): UnsentWork {
      if (error) {
        return updateItem(work, id, { rejection: error });
      }
      const remainingWork = removeItem(removeRejectedStart(work, item), id);
      return isUncheckedLead ? addUncheckedLead(remainingWork, id) : remainingWork;
    }
    if (!(await dispatch(commitChanges(userId, storeResult)))) {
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
