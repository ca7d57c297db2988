import { selectCanReachServer } from '../redux/deviceListeners';
import { useAppSelector } from '../redux/hooks';
import { selectCachedResponses } from '../redux/offlineCache/cachedResponses';

/** Returns the hold's reason. Offline it also reads Home, because a cached vehicle may predate its hold. */
export function useHoldReason(vehicleId: string, holdReason: string | null): string | null {
  return useAppSelector(state =>
    holdReason !== null || selectCanReachServer(state)
      ? holdReason
      : (selectCachedResponses(state, 'getHome')[0]?.holdReasons[vehicleId] ?? null),
  );
}
