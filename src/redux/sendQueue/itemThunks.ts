import { v4 as generateUuid } from 'uuid';

import { backoffEnded } from './attemptsSlice';
import type { AppThunk } from '../rootReducer';
import { commitChanges } from '../unsentWork/commitChanges';
import { itemRemoved, itemUpdated } from '../unsentWork/sendQueueSlice';
import type { QueueItem } from '../writes/types';
import { type StageWrite, toEvidenceWrite } from '../writes/writeProperties';

/** Resolves to whether the user's decision was stored. */
export type ItemThunk = AppThunk<Promise<boolean>>;

export function discardItem({ id, userId }: QueueItem): ItemThunk {
  return commitChanges(userId, [itemRemoved(id)]);
}

export function retryItem({ id, userId }: QueueItem, changes: Partial<QueueItem> = {}): ItemThunk {
  return async dispatch => {
    const isStored = await dispatch(
      commitChanges(userId, [itemUpdated({ id, changes: { ...changes, rejection: null } })]),
    );
    dispatch(backoffEnded(id));
    return isStored;
  };
}

export function retryAsEvidence(item: QueueItem, write: StageWrite): ItemThunk {
  return retryItem(item, { id: generateUuid(), write: toEvidenceWrite(write) });
}

export function retryWithoutRefusedFile(item: QueueItem, write: StageWrite): ItemThunk {
  const attachments = write.attachments.filter(({ id }) => id !== item.rejection?.attachmentId);
  return retryItem(item, { write: { ...write, attachments } });
}
