import { createSelector } from '@reduxjs/toolkit';

import { type AttemptState, selectAttempts, selectAwaitedItemIds } from './attemptsSlice';
import type { QueueItem } from './types';
import { selectQueueItems } from './unsentWorkSlice';
import { getTargetId } from './writeProperties';
import { type ApiError, isConnectionFailure } from '../../services/apiError';
import type { RootState } from '../rootReducer';

const MIN_REPORTED_FAILURE_COUNT = 6;

export const selectVisibleItems = createSelector(
  [selectQueueItems, selectAwaitedItemIds],
  (items, awaitedItemIds) => items.filter(item => !awaitedItemIds.includes(item.id)),
);

export const selectPendingItems = createSelector([selectVisibleItems], items =>
  items.filter(item => !item.rejection),
);

/**
 * Whether an earlier item has the same target. A rejected pickup start does not count, because the server
 * must learn of the collection that follows it.
 */
export function selectIsBlocked(state: RootState, item: QueueItem): boolean {
  const items = selectQueueItems(state).filter(
    ({ write, rejection }) => !(rejection && write.type === 'startPickup'),
  );
  return items.find(candidate => getTargetId(candidate) === getTargetId(item))?.id !== item.id;
}

/** Returns whether the failure persists until an operator repairs the server's media storage. */
export function isMediaStorageFailure({ code }: ApiError): boolean {
  return code === 'media_storage_full' || code === 'media_storage_unavailable';
}

function hasPersistentFailure(attempt?: AttemptState): boolean {
  // A connection failure is normal while offline, and is not specific to the item.
  if (!attempt?.lastError || isConnectionFailure(attempt.lastError)) {
    return false;
  }
  return isMediaStorageFailure(attempt.lastError) || attempt.failureCount >= MIN_REPORTED_FAILURE_COUNT;
}

/** Items that the server rejected, or that are still being retried after a persistent failure. */
export const selectFailedItems = createSelector([selectVisibleItems, selectAttempts], (items, attempts) =>
  items.filter(item => item.rejection || hasPersistentFailure(attempts[item.id])),
);
