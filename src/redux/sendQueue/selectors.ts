import { createSelector } from '@reduxjs/toolkit';

import { type AttemptState, selectAttempts, selectAwaitedItemIds } from './attemptsSlice';
import { dependsOn, groupFailedItems, isRejectedStart } from './dependencies';
import type { QueueItem } from './types';
import { selectQueueItems } from './unsentWorkSlice';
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

/** Returns whether `item` must wait for an earlier item. */
export function selectIsBlocked(state: RootState, item: QueueItem): boolean {
  const firstItem = selectQueueItems(state).find(other => !isRejectedStart(other) && dependsOn(item, other));
  return firstItem?.id !== item.id;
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

export const selectFailedGroups = createSelector([selectVisibleItems, selectFailedItems], groupFailedItems);
