import { v4 as generateUuid } from 'uuid';

import { attemptItem, type AttemptResult } from './attemptItem';
import { attemptFinished, formWaitEnded, formWaitStarted } from './attemptsSlice';
import { commitChanges, STORAGE_ERROR } from './commitChanges';
import type { StoredDraft } from './drafts';
import { findEditedItem } from './editedChecklists';
import { findSubject } from './findSubject';
import { editItem } from './itemThunks';
import { selectIsBlocked } from './selectors';
import type { QueueCause, QueueItem, WriteResult } from './types';
import { addItem, putDraft, removeDraft, removeItem, type UnsentWork } from './unsentWork';
import { selectQueueItems, selectUploadedAttachmentIds } from './unsentWorkSlice';
import type { QueueableWrite } from './writeDefinitions';
import { getAttachments } from './writeProperties';
import { type ApiError, isServerFailure } from '../../services/apiError';
import { selectHasNetwork } from '../deviceListeners';
import type { AppThunk, RootState } from '../rootReducer';

export const UPLOAD_WAIT_MS = 8000;

export interface SubmitOptions {
  /** A form passes one id for all of its attempts. */
  id?: string;
  /** The stored draft that the write replaces. */
  draft?: StoredDraft;
  /** The rejected item that the write replaces. By default, that of the checklist of `draft`. */
  editedItem?: QueueItem;
  /**
   * After a server error or a timeout, `form` returns the write to its form and `action` keeps it queued.
   * `deferred` queues it without waiting for an attempt.
   */
  mode?: 'action' | 'form' | 'deferred';
}

function getQueueCause(error: ApiError): QueueCause {
  if (isServerFailure(error)) {
    return error.code === 'timeout' ? 'timeout' : 'serverError';
  }
  // A failure with a status below 400 comes from a captive portal.
  return error.httpStatus === null || error.httpStatus < 400 ? 'offline' : 'serverUnavailable';
}

function selectIsUploading(state: RootState, { write }: QueueItem): boolean {
  return getAttachments(write).some(({ id }) => !selectUploadedAttachmentIds(state).includes(id));
}

function waitForFirstAttempt(
  item: QueueItem,
  { draft, mode }: SubmitOptions,
): AppThunk<Promise<WriteResult>> {
  return async (dispatch, getState) => {
    const { id } = item;
    if (!selectHasNetwork(getState())) {
      return { status: 'queued', id, cause: 'offline' };
    }
    if (mode === 'deferred' || selectIsBlocked(getState(), item)) {
      return { status: 'queued', id, cause: mode === 'deferred' ? 'deferred' : 'blocked' };
    }

    const result = await new Promise<AttemptResult | { status: 'uploading' }>(resolve => {
      const timer = setTimeout(() => {
        if (selectIsUploading(getState(), item)) {
          resolve({ status: 'uploading' });
        }
      }, UPLOAD_WAIT_MS);
      dispatch(attemptItem(item))
        .then(resolve)
        .finally(() => clearTimeout(timer));
    });
    if (result.status === 'sent') {
      return { status: 'sent', id };
    }
    if (result.status === 'uploading') {
      return { status: 'queued', id, cause: 'uploading' };
    }

    const { error } = result;
    const returnsToCaller = result.status === 'rejected' || (mode === 'form' && isServerFailure(error));
    const undoSubmission = (work: UnsentWork) => removeItem(draft ? putDraft(work, draft) : work, id);
    if (returnsToCaller && (await dispatch(commitChanges(item.userId, undoSubmission)))) {
      dispatch(attemptFinished(id));
      return { status: 'rejected', error };
    }
    return { status: 'queued', id, cause: getQueueCause(error) };
  };
}

/** Queues the edit of a rejected item. Its form does not wait, so that another rejection cannot remove the item. */
function submitEdit(
  item: QueueItem,
  write: QueueableWrite,
  draft?: StoredDraft,
): AppThunk<Promise<WriteResult>> {
  return async dispatch =>
    (await dispatch(editItem(item, write, draft)))
      ? { status: 'queued', id: item.id, cause: 'deferred' }
      : { status: 'rejected', error: STORAGE_ERROR };
}

/**
 * The one entry point for queueable writes. The item replaces `draft` in one storage write, and a rejected
 * result reverses that, so the attachments always belong to exactly one of the two.
 */
export function submitWrite(
  userId: string,
  write: QueueableWrite,
  options: SubmitOptions = {},
): AppThunk<Promise<WriteResult>> {
  return async (dispatch, getState) => {
    const { id = generateUuid(), draft } = options;
    const editedItem = options.editedItem ?? (draft && findEditedItem(selectQueueItems(getState()), draft));
    if (editedItem) {
      return dispatch(submitEdit(editedItem, write, draft));
    }
    const subject = findSubject(getState(), write);
    const item: QueueItem = { id, userId, submittedAtMs: Date.now(), write, subject, rejection: null };

    dispatch(formWaitStarted(id));
    try {
      const isStored = await dispatch(
        commitChanges(userId, work => addItem(draft ? removeDraft(work, draft) : work, item)),
      );
      return isStored
        ? await dispatch(waitForFirstAttempt(item, options))
        : { status: 'rejected', error: STORAGE_ERROR };
    } finally {
      dispatch(formWaitEnded(id));
    }
  };
}
