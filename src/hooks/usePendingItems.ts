import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../redux/hooks';
import { selectAcceptedItems, selectDelayedItems } from '../redux/sendQueue/acceptedItemsSlice';
import { selectPendingItems } from '../redux/sendQueue/selectors';
import type { QueueItem } from '../redux/sendQueue/types';
import type { WriteType } from '../redux/sendQueue/writeDefinitions';
import { getTargetId } from '../redux/sendQueue/writeProperties';

function filterItems<Type extends WriteType>(
  items: QueueItem[],
  types: Type[],
  targetId: string | undefined,
  serverRows: { id: string }[],
): QueueItem<Type>[] {
  return items.filter(
    (item): item is QueueItem<Type> =>
      types.some(type => type === item.write.type) &&
      (targetId === undefined || getTargetId(item) === targetId) &&
      !serverRows.some(row => row.id === item.id),
  );
}

/**
 * The writes of `types` that are unsent or not yet refetched, in queue order, for one vehicle, lead or task if
 * `targetId` is given. Omits a write that is already among `serverRows`, as after a lost response.
 */
export function usePendingItems<Type extends WriteType>(
  types: Type[],
  targetId?: string,
  serverRows: { id: string }[] = [],
): QueueItem<Type>[] {
  return useAppSelector(
    state =>
      filterItems([...selectDelayedItems(state), ...selectPendingItems(state)], types, targetId, serverRows),
    shallowEqual,
  );
}

/** The writes of `type` that `serverRows` lacks, in queue order. One that the server has accepted is not pending. */
export function useUnlistedItems<Type extends WriteType>(
  type: Type,
  targetId: string,
  serverRows: { id: string }[],
): { item: QueueItem<Type>; isPending: boolean }[] {
  const filterUnlisted = (items: QueueItem[]) => filterItems(items, [type], targetId, serverRows);
  const acceptedItems = useAppSelector(state => filterUnlisted(selectAcceptedItems(state)), shallowEqual);
  const pendingItems = useAppSelector(state => filterUnlisted(selectPendingItems(state)), shallowEqual);
  return [...acceptedItems, ...pendingItems].map(item => ({ item, isPending: pendingItems.includes(item) }));
}
