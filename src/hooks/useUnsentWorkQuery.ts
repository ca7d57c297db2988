import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { loadUnsentWork, STORAGE_ERROR } from '../redux/sendQueue/commitChanges';
import { selectUnsentWorkStatus } from '../redux/sendQueue/unsentWorkSlice';

/** Presents the loading of the stored queue and drafts as a query, for `QueryScreen`. */
export function useUnsentWorkQuery() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectUnsentWorkStatus);
  return {
    currentData: status === 'loaded' ? status : undefined,
    error: status === 'failed' ? STORAGE_ERROR : undefined,
    isFetching: status === 'loading',
    refetch: () => dispatch(loadUnsentWork()),
  };
}
