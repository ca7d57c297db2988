import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../redux/hooks';
import { selectPendingItems } from '../redux/sendQueue/selectors';
import type { QueueableWrite, QueueItem } from '../redux/writes/types';
import { getTargetId } from '../redux/writes/writeProperties';

type WriteType = QueueableWrite['type'];

export type PendingItem<Type extends WriteType> = QueueItem & {
  write: Extract<QueueableWrite, { type: Type }>;
};

/**
 * The unsent writes of `types` in queue order, for one vehicle, lead or task if `targetId` is given. After a
 * lost response a write is both queued and among `serverRows`, and is then left out.
 */
export function usePendingItems<Type extends WriteType>(
  types: Type[],
  targetId?: string,
  serverRows: { id: string }[] = [],
): PendingItem<Type>[] {
  return useAppSelector(
    state =>
      selectPendingItems(state).filter(
        (item): item is PendingItem<Type> =>
          types.some(type => type === item.write.type) &&
          (targetId === undefined || getTargetId(item) === targetId) &&
          !serverRows.some(row => row.id === item.id),
      ),
    shallowEqual,
  );
}
