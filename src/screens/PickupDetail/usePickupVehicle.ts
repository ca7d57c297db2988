import { skipToken } from '@reduxjs/toolkit/query';

import { usePendingPickupStatusLookup } from '../../hooks/usePendingStatus';
import { useAppSelector } from '../../redux/hooks';
import { selectListedPickup, selectTaskOfPickup } from '../../redux/listedRows';
import type { PickupDetail, VehicleDetail } from '../../services/generated/api';
import { useGetVehicleQuery } from '../../services/vehiclesApi';

/**
 * Returns the vehicle of a collected or failed pickup, for its receipt or rebooking. The pickup's list row or task
 * starts the request while `loadedPickup` is undefined.
 */
export function usePickupVehicle(pickupId: string, loadedPickup?: PickupDetail): VehicleDetail | undefined {
  const getPendingStatus = usePendingPickupStatusLookup();
  const vehicleId = useAppSelector(state => {
    const pickup = loadedPickup ?? selectListedPickup(state, pickupId);
    if (!pickup) {
      return selectTaskOfPickup(state, pickupId)?.relatedId;
    }
    const needsVehicle =
      pickup.status === 'failed' || (getPendingStatus(pickup) ?? pickup.status) === 'collected';
    return needsVehicle ? pickup.vehicleId : null;
  });
  return useGetVehicleQuery(vehicleId ? { vehicleId } : skipToken).currentData;
}
