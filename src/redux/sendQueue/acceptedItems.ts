import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { baseApi, type CacheTag, TASK_AND_HOME_TAGS } from '../../services/baseApi';
import { selectUserId } from '../authSlice';
import { selectIsConnected } from '../deviceListeners';
import type { RootState, StartListening } from '../rootReducer';
import type { QueueableWrite, QueueItem } from '../writes/types';
import { getTargetId } from '../writes/writeProperties';

/** A faster refetch displays the write without first marking it as pending. */
export const SLOW_REFETCH_MS = 3000;

export const itemAccepted = createAction<QueueItem>('acceptedItems/itemAccepted');

/**
 * Items that the server has accepted, while the refetch that would display them is slow or has failed. Screens
 * keep showing them as pending, so that the user does not enter them again.
 */
export const acceptedItemsSlice = createSlice({
  name: 'acceptedItems',
  initialState: [] as QueueItem[],
  reducers: {
    refetchDelayed: (items, { payload: item }: PayloadAction<QueueItem>) => [...items, item],
    refetchFinished: (items, { payload: targetId }: PayloadAction<string>) =>
      items.filter(item => getTargetId(item) !== targetId),
  },
  selectors: { selectAcceptedItems: items => items },
});

const { refetchDelayed, refetchFinished } = acceptedItemsSlice.actions;
export const { selectAcceptedItems } = acceptedItemsSlice.selectors;

/** The tags of the queries that display `write` only after a refetch. */
function getDisplayTags(write: QueueableWrite): CacheTag[] {
  switch (write.type) {
    case 'createLead':
      return ['LeadList'];
    case 'changeLeadStatus':
    case 'logInteraction':
      return [{ type: 'Lead', id: write.leadId }, ...TASK_AND_HOME_TAGS];
    case 'createTask':
      return ['TaskList'];
    case 'startTask':
    case 'completeTask':
      return [{ type: 'Task', id: write.taskId }, 'TaskList', 'Home'];
    case 'addComment':
      return [{ type: 'Task', id: write.taskId }];
    default:
      // `addWriteResponseListener` caches the vehicle or pickup that the other writes return.
      return [];
  }
}

function hasStaleData(state: RootState, queryCacheKey: string): boolean {
  const query = state.api.queries[queryCacheKey];
  return query?.data !== undefined && query.status !== 'fulfilled';
}

export function addAcceptedItemListener(startListening: StartListening): void {
  startListening({
    actionCreator: itemAccepted,
    effect: async ({ payload: item }, { condition, dispatch, getState }) => {
      // A request can finish after its user has signed out.
      if (selectUserId(getState()) !== item.userId) {
        return;
      }
      const queries = baseApi.util.selectInvalidatedBy(getState(), getDisplayTags(item.write));
      const isRefetched = () => !queries.some(query => hasStaleData(getState(), query.queryCacheKey));

      if (!isRefetched() && selectIsConnected(getState())) {
        await condition(() => isRefetched() || !selectIsConnected(getState()), SLOW_REFETCH_MS);
      }
      if (!isRefetched()) {
        dispatch(refetchDelayed(item));
        await condition(isRefetched);
      }
      dispatch(refetchFinished(getTargetId(item)));
    },
  });
}
