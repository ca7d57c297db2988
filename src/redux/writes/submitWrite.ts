import { v4 as generateUuid } from 'uuid';

import { findSubject } from './findSubject';
import type { QueueableWrite, QueueItem, WriteResult } from './types';
import { selectIsOnline } from '../deviceListeners';
import type { AppThunk } from '../rootReducer';
import { attemptItem } from '../sendQueue/attemptItem';
import { formWaitEnded, formWaitStarted } from '../sendQueue/attemptsSlice';
import { selectIsBlocked } from '../sendQueue/selectors';
import { commitChanges, STORAGE_ERROR } from '../unsentWork/commitChanges';
import { draftRemoved, draftSaved, type StoredDraft } from '../unsentWork/draftsSlice';
import { itemAdded, itemRemoved } from '../unsentWork/sendQueueSlice';

export const FORM_TIMEOUT_MS = 8000;

function waitForFirstAttempt(item: QueueItem, draft?: StoredDraft): AppThunk<Promise<WriteResult>> {
  return async (dispatch, getState) => {
    const queuedResult: WriteResult = { status: 'queued', id: item.id };
    if (!selectIsOnline(getState()) || selectIsBlocked(getState(), item)) {
      return queuedResult;
    }
    const result = await new Promise<WriteResult>(resolve => {
      const timer = setTimeout(() => resolve(queuedResult), FORM_TIMEOUT_MS);
      dispatch(attemptItem(item))
        .then(resolve)
        .finally(() => clearTimeout(timer));
    });
    if (result.status !== 'rejected') {
      return result;
    }
    const rollbackActions = [itemRemoved(item.id), ...(draft ? [draftSaved(draft)] : [])];
    return (await dispatch(commitChanges(item.userId, rollbackActions))) ? result : queuedResult;
  };
}

/**
 * The one entry point for queueable writes. The item replaces `draft` in one storage write, and a rejected
 * result reverses that, so the attachments always belong to exactly one of the two.
 */
export function submitWrite(
  userId: string,
  write: QueueableWrite,
  draft?: StoredDraft,
): AppThunk<Promise<WriteResult>> {
  return async (dispatch, getState) => {
    const id = generateUuid();
    const subject = findSubject(getState(), id, write);
    const item: QueueItem = { id, userId, submittedAtMs: Date.now(), write, subject, rejection: null };
    dispatch(formWaitStarted(id));
    try {
      const isStored = await dispatch(
        commitChanges(userId, [itemAdded(item), ...(draft ? [draftRemoved(draft)] : [])]),
      );
      return isStored
        ? await dispatch(waitForFirstAttempt(item, draft))
        : { status: 'rejected', error: STORAGE_ERROR };
    } finally {
      dispatch(formWaitEnded(id));
    }
  };
}
