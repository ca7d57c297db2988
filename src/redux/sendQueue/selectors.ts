import { createSelector } from '@reduxjs/toolkit';

import { type AttemptState, selectAttempts, selectAwaitedItemIds } from './attemptsSlice';
import { isConnectionFailure } from '../reachability';
import type { RootState } from '../rootReducer';
import { selectQueueItems } from '../unsentWork/unsentWorkSlice';
import type { QueueItem } from '../writes/types';
import { getTargetId } from '../writes/writeProperties';

const MIN_REPORTED_FAILURE_COUNT = 6;

export const selectVisibleItems = createSelector(
  [selectQueueItems, selectAwaitedItemIds],
  (items, awaitedItemIds) => items.filter(item => !awaitedItemIds.includes(item.id)),
);

export const selectPendingItems = createSelector([selectVisibleItems], items =>
  items.filter(item => !item.rejection),
);

/** Whether an earlier item has the same target. */
export function selectIsBlocked(state: RootState, item: QueueItem): boolean {
  return (
    selectQueueItems(state).find(candidate => getTargetId(candidate) === getTargetId(item))?.id !== item.id
  );
}

/** A missing connection is expected, and says nothing about the item. */
export function isFailingRepeatedly(attempt?: AttemptState): boolean {
  return (
    attempt?.lastError !== undefined &&
    attempt.failureCount >= MIN_REPORTED_FAILURE_COUNT &&
    !isConnectionFailure(attempt.lastError)
  );
}

/** Items that were refused, or that are still being retried after many failures. */
export const selectFailedItems = createSelector([selectVisibleItems, selectAttempts], (items, attempts) =>
  items.filter(item => item.rejection || isFailingRepeatedly(attempts[item.id])),
);
