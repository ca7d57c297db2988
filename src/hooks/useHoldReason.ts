import { selectCanReachServer } from '../redux/deviceListeners';
import { useAppSelector } from '../redux/hooks';
import { selectCachedResponses } from '../redux/offlineCache/cachedResponses';

/** A cached `holdReason` may predate a hold, so offline it falls back to Home, which lists every hold. */
export function useHoldReason(vehicleId: string, holdReason: string | null): string | null {
  return useAppSelector(state =>
    holdReason !== null || selectCanReachServer(state)
      ? holdReason
      : (selectCachedResponses(state, 'getHome')[0]?.holdReasons[vehicleId] ?? null),
  );
}
