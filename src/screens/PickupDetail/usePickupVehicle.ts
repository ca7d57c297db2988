import { skipToken } from '@reduxjs/toolkit/query';
import { shallowEqual } from 'react-redux';

import { usePendingPickupStatusLookup } from '../../hooks/usePendingStatus';
import { useAppSelector } from '../../redux/hooks';
import { selectListedPickup } from '../../redux/listedRows';
import type { PickupDetail, VehicleDetail } from '../../services/generated/api';
import { useGetVehicleQuery } from '../../services/vehiclesApi';

/**
 * Returns the vehicle of a collected or failed pickup, for its receipt or rebooking. The pickup's list row starts
 * the request while `loadedPickup` is undefined.
 */
export function usePickupVehicle(pickupId: string, loadedPickup?: PickupDetail): VehicleDetail | undefined {
  const getPendingStatus = usePendingPickupStatusLookup();
  const pickup = useAppSelector(state => loadedPickup ?? selectListedPickup(state, pickupId), shallowEqual);
  const needsVehicle =
    pickup && (pickup.status === 'failed' || (getPendingStatus(pickup) ?? pickup.status) === 'collected');
  return useGetVehicleQuery(needsVehicle ? { vehicleId: pickup.vehicleId } : skipToken).currentData;
}
