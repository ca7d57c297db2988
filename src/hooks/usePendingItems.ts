import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../redux/hooks';
import { selectAcceptedItems } from '../redux/sendQueue/acceptedItems';
import { selectPendingItems } from '../redux/sendQueue/selectors';
import type { QueueableWrite, QueueItem } from '../redux/writes/types';
import { getTargetId } from '../redux/writes/writeProperties';

type WriteType = QueueableWrite['type'];

export type PendingItem<Type extends WriteType> = QueueItem & {
  write: Extract<QueueableWrite, { type: Type }>;
};

/**
 * The writes of `types` that are unsent or not yet refetched, in queue order, for one vehicle, lead or task if
 * `targetId` is given. Omits a write that is already among `serverRows`, as after a lost response.
 */
export function usePendingItems<Type extends WriteType>(
  types: Type[],
  targetId?: string,
  serverRows: { id: string }[] = [],
): PendingItem<Type>[] {
  return useAppSelector(
    state =>
      [...selectAcceptedItems(state), ...selectPendingItems(state)].filter(
        (item): item is PendingItem<Type> =>
          types.some(type => type === item.write.type) &&
          (targetId === undefined || getTargetId(item) === targetId) &&
          !serverRows.some(row => row.id === item.id),
      ),
    shallowEqual,
  );
}
