import type { RootState } from './rootReducer';
import { baseApi, type CacheTag } from '../services/baseApi';

/** Returns whether `tag` has queries, and each has started a request at or after `sinceMs` that has not failed. */
export function selectIsTagRefetched(state: RootState, tag: CacheTag, sinceMs: number): boolean {
  const queries = baseApi.util
    .selectInvalidatedBy(state, [tag])
    .map(({ queryCacheKey }) => state.api.queries[queryCacheKey]);
  return (
    queries.length > 0 &&
    queries.every(query => query?.status !== 'rejected' && (query?.startedTimeStamp ?? 0) >= sinceMs)
  );
}
