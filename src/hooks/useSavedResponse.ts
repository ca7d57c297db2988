import { useAppSelector } from '../redux/hooks';
import {
  type CachedEndpointName,
  type CachedResponse,
  selectCachedResponses,
} from '../redux/offlineCache/cachedResponses';

/** Returns the offline cache's response of a query without arguments. It sends no request. */
export function useSavedResponse<Name extends CachedEndpointName>(
  endpointName: Name,
): CachedResponse<Name> | undefined {
  return useAppSelector(state => selectCachedResponses(state, endpointName)[0]);
}
