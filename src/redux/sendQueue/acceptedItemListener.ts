import { itemAccepted, refetchDelayed, refetchFinished, refetchStarted } from './acceptedItemsSlice';
import { getWriteDefinition } from './writeDefinitions';
import { baseApi } from '../../services/baseApi';
import { selectUserId } from '../authSlice';
import { selectCanReachServer } from '../deviceListeners';
import type { RootState, StartListening } from '../rootReducer';

/** A faster refetch displays the write without first marking it as pending. */
export const SLOW_REFETCH_MS = 3000;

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
      const queries = baseApi.util.selectInvalidatedBy(
        getState(),
        getWriteDefinition(item.write).displayTags,
      );
      const isRefetched = () => !queries.some(query => hasStaleData(getState(), query.queryCacheKey));

      dispatch(refetchStarted(item));
      if (!isRefetched() && selectCanReachServer(getState())) {
        await condition(() => isRefetched() || !selectCanReachServer(getState()), SLOW_REFETCH_MS);
      }
      if (!isRefetched()) {
        dispatch(refetchDelayed(item));
        await condition(isRefetched);
      }
      dispatch(refetchFinished(item));
    },
  });
}
