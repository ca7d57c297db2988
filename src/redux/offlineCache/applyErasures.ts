import { erasuresReceived, selectAppliedErasureIds } from './offlineCacheSlice';
import { ERASURE_TAGS, recordsApi } from '../../services/recordsApi';
import type { AppThunk } from '../rootReducer';

/** Deletes the cached responses that hold an erased customer's details. */
export function applyErasures(signal: AbortSignal): AppThunk {
  return async (dispatch, getState) => {
    const { data, isSuccess } = await dispatch(
      recordsApi.endpoints.listRecentErasures.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
    const appliedIds = selectAppliedErasureIds(getState());
    if (isSuccess && !signal.aborted && data.some(({ id }) => !appliedIds.includes(id))) {
      dispatch(erasuresReceived(data));
      dispatch(recordsApi.util.invalidateTags([...ERASURE_TAGS]));
    }
  };
}
