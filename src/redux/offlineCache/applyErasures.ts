import { erasuresReceived, selectAppliedErasureIds } from './offlineCacheSlice';
import { FORCE_FETCH_OPTIONS } from '../../services/baseApi';
import { ERASURE_TAGS, recordsApi } from '../../services/recordsApi';
import type { AppThunk } from '../rootReducer';

/** Deletes the cached responses that contain an erased customer's details. */
export function applyErasures(signal: AbortSignal): AppThunk {
  return async (dispatch, getState, { platform }) => {
    const { data, isSuccess } = await dispatch(
      recordsApi.endpoints.listRecentErasures.initiate(undefined, FORCE_FETCH_OPTIONS),
    );
    const appliedIds = selectAppliedErasureIds(getState());
    if (isSuccess && !signal.aborted && data.some(({ id }) => !appliedIds.includes(id))) {
      dispatch(erasuresReceived(data));
      dispatch(recordsApi.util.invalidateTags([...ERASURE_TAGS]));
      await platform.deviceCaches.clearResponseCaches();
    }
  };
}
