import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../redux/hooks';
import { selectAcceptedItems } from '../redux/sendQueue/acceptedItemsSlice';
import { selectPendingItems } from '../redux/sendQueue/selectors';
import type { QueueItem } from '../redux/sendQueue/types';
import type { WriteType } from '../redux/sendQueue/writeDefinitions';
import { getTargetId } from '../redux/sendQueue/writeProperties';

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
      [...selectAcceptedItems(state), ...selectPendingItems(state)].filter(
        (item): item is QueueItem<Type> =>
          types.some(type => type === item.write.type) &&
          (targetId === undefined || getTargetId(item) === targetId) &&
          !serverRows.some(row => row.id === item.id),
      ),
    shallowEqual,
  );
}
