import { v4 as generateUuid } from 'uuid';

import { backoffEnded } from './attemptsSlice';
import { commitChanges } from './commitChanges';
import { isMove, isStageReached, listOrphanedItems } from './dependencies';
import { type DraftKey, toMoveDraft } from './drafts';
import { findChecklistDraft, getDraftKey } from './editedChecklists';
import { findSubject } from './findSubject';
import type { QueueItem } from './types';
import {
  findRejectedStart,
  putDraft,
  removeDraft,
  removeItem,
  removeRejectedStart,
  type UnsentWork,
  updateItem,
} from './unsentWork';
import { getWriteDefinition, type QueueableWrite } from './writeDefinitions';
import { getTargetId, type StageWrite, toEvidenceWrite } from './writeProperties';
import type { AppThunk } from '../rootReducer';

/** Resolves to whether the user's decision was stored. */
export type ItemThunk = AppThunk<Promise<boolean>>;

/** Removes an item that can no longer be accepted. A move becomes a draft, which keeps its photos. */
function withdrawItem(work: UnsentWork, item: QueueItem): UnsentWork {
  const remainingWork = removeItem(work, item.id);
  return isMove(item)
    ? putDraft(remainingWork, findChecklistDraft(work, getDraftKey(item)) ?? toMoveDraft(item))
    : remainingWork;
}

function convertToEvidence(work: UnsentWork, itemId: string, write: StageWrite): UnsentWork {
  return updateItem(work, itemId, { id: generateUuid(), write: toEvidenceWrite(write), rejection: null });
}

/** Deletes `item`, and withdraws the items that the server would reject without it. */
export function discardItem(item: QueueItem): ItemThunk {
  return commitChanges(item.userId, work =>
    listOrphanedItems(work.items, item).reduce(
      withdrawItem,
      removeItem(removeRejectedStart(work, item), item.id),
    ),
  );
}

/** Sends `item` again at its index in the queue, after a rejected start of its pickup. It replaces `draft`. */
export function retryItem(item: QueueItem, changes: Partial<QueueItem> = {}, draft?: DraftKey): ItemThunk {
  function applyChanges(work: UnsentWork): UnsentWork {
    const start = findRejectedStart(work, item);
    const changedWork = updateItem(draft ? removeDraft(work, draft) : work, item.id, {
      ...changes,
      rejection: null,
    });
    return start ? updateItem(changedWork, start.id, { rejection: null }) : changedWork;
  }

  return async dispatch => {
    const isStored = await dispatch(commitChanges(item.userId, applyChanges));
    dispatch(backoffEnded(item.id));
    return isStored;
  };
}

/** Replaces the write of the rejected `item`. The id is kept, because later items may refer to it. */
export function editItem(item: QueueItem, write: QueueableWrite, draft?: DraftKey): ItemThunk {
  const { target } = getWriteDefinition(write);
  const hasSameTarget = 'id' in target && target.id === getTargetId(item);
  // A correction is a new decision about the current values. Every other write records an earlier event.
  const submittedAtMs = write.type === 'correctStage' ? Date.now() : item.submittedAtMs;
  return (dispatch, getState) => {
    const subject = hasSameTarget ? item.subject : findSubject(getState(), write);
    return dispatch(retryItem(item, { write, subject, submittedAtMs }, draft));
  };
}

/** Adds the files of `item` as evidence, and those of each later move whose stage can no longer be entered. */
export function retryAsEvidence(item: QueueItem, write: StageWrite): ItemThunk {
  function resolveOrphan(work: UnsentWork, orphan: QueueItem): UnsentWork {
    const isCancelled = item.rejection?.code === 'vehicle_cancelled';
    return isMove(orphan) &&
      orphan.write.attachments.length > 0 &&
      (isCancelled || isStageReached(item, orphan))
      ? convertToEvidence(work, orphan.id, orphan.write)
      : withdrawItem(work, orphan);
  }

  return commitChanges(item.userId, work =>
    listOrphanedItems(work.items, item).reduce(
      resolveOrphan,
      convertToEvidence(removeRejectedStart(work, item), item.id, write),
    ),
  );
}

export function retryWithoutRejectedFile(item: QueueItem, write: StageWrite): ItemThunk {
  const attachments = write.attachments.filter(({ id }) => id !== item.rejection?.attachmentId);
  return retryItem(item, { write: { ...write, attachments } });
}
