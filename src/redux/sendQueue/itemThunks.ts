import { v4 as generateUuid } from 'uuid';

import { backoffEnded } from './attemptsSlice';
import { commitChanges } from './commitChanges';
import { toMoveDraft } from './drafts';
import type { QueueItem } from './types';
import { putDraft, removeItem, updateItem } from './unsentWork';
import { getTargetId, type StageWrite, toEvidenceWrite } from './writeProperties';
import type { AppThunk } from '../rootReducer';

/** Resolves to whether the user's decision was stored. */
export type ItemThunk = AppThunk<Promise<boolean>>;

export function discardItem({ id, userId }: QueueItem): ItemThunk {
  return commitChanges(userId, work => removeItem(work, id));
}

export function retryItem({ id, userId }: QueueItem, changes: Partial<QueueItem> = {}): ItemThunk {
  return async dispatch => {
    const isStored = await dispatch(
      commitChanges(userId, work => updateItem(work, id, { ...changes, rejection: null })),
    );
    dispatch(backoffEnded(id));
    return isStored;
  };
}

export function retryAsEvidence(item: QueueItem, write: StageWrite): ItemThunk {
  return retryItem(item, { id: generateUuid(), write: toEvidenceWrite(write) });
}

export function retryWithoutRejectedFile(item: QueueItem, write: StageWrite): ItemThunk {
  const attachments = write.attachments.filter(({ id }) => id !== item.rejection?.attachmentId);
  return retryItem(item, { write: { ...write, attachments } });
}

/** Turns the rejected move `item`, and the later moves of its vehicle, back into drafts. */
export function restoreAsDrafts(item: QueueItem): ItemThunk {
  const isVehicleMove = (other: QueueItem): other is QueueItem<'advanceStage'> =>
    other.write.type === 'advanceStage' && getTargetId(other) === getTargetId(item);
  return commitChanges(item.userId, storedWork =>
    storedWork.items
      .filter(isVehicleMove)
      .reduce((work, move) => putDraft(removeItem(work, move.id), toMoveDraft(move)), storedWork),
  );
}
