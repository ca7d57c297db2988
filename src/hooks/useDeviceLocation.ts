import { useState } from 'react';

import { usePlatform } from '../platform/PlatformContext';
import type { LocationFailure, LocationFix } from '../platform/location';

export interface DeviceLocationRequest {
  /** Resolves to null and sets `failure` when there is no fix. */
  requestLocation(): Promise<LocationFix | null>;
  failure: LocationFailure | null;
  clearFailure(): void;
}

export function useDeviceLocation(): DeviceLocationRequest {
  const { permissions, locationProvider } = usePlatform();
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  async function requestLocation(): Promise<LocationFix | null> {
    if (!(await permissions.requestLocationPermission())) {
      setFailure('permissionDenied');
      return null;
    }
    const result = await locationProvider.getCurrentLocation();
    if ('failure' in result) {
      setFailure(result.failure);
      return null;
    }
    return result.fix;
  }

  return { requestLocation, failure, clearFailure: () => setFailure(null) };
}
