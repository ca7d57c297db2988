import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import type { LocationFailure, LocationProvider, LocationResult } from '../location';

const MAX_FIX_AGE_MS = 10_000;
const HIGH_ACCURACY_TIMEOUT_MS = 15_000;
const LOW_ACCURACY_TIMEOUT_MS = 10_000;

function toResult({ coords }: GeolocationResponse): LocationResult {
  return { fix: { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy } };
}

function getAndroidFailure(error: GeolocationError): LocationFailure {
  switch (error.code) {
    case error.PERMISSION_DENIED:
      return 'permissionDenied';
    case error.POSITION_UNAVAILABLE:
      return 'servicesDisabled';
    default:
      return 'timeout';
  }
}

function requestAndroidFix(enableHighAccuracy: boolean, timeout: number): Promise<LocationResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      position => resolve(toResult(position)),
      error => resolve({ failure: getAndroidFailure(error) }),
      { enableHighAccuracy, timeout, maximumAge: MAX_FIX_AGE_MS },
    ),
  );
}

async function getAndroidLocation(): Promise<LocationResult> {
  const result = await requestAndroidFix(true, HIGH_ACCURACY_TIMEOUT_MS);
  // High accuracy uses only GPS, which fails indoors and under an approximate permission.
  return 'fix' in result ? result : requestAndroidFix(false, LOW_ACCURACY_TIMEOUT_MS);
}

/**
 * Watches until a fresh fix arrives. On iOS, `getCurrentPosition` stops the receiver at the first fix, which is a
 * cached one of any age, so a repeated request would never give GPS the time to find a new one.
 */
function getIosLocation(): Promise<LocationResult> {
  return new Promise(resolve => {
    const timer = setTimeout(
      () => finishWatch({ failure: 'timeout' }),
      HIGH_ACCURACY_TIMEOUT_MS + LOW_ACCURACY_TIMEOUT_MS,
    );
    const watchId = Geolocation.watchPosition(
      position => Date.now() - position.timestamp <= MAX_FIX_AGE_MS && finishWatch(toResult(position)),
      // Any other error is a missing signal, after which iOS keeps trying.
      error => error.code === error.PERMISSION_DENIED && finishWatch({ failure: 'permissionDenied' }),
      // The default filter of 100 m would withhold a fresh fix near the cached one.
      { enableHighAccuracy: true, distanceFilter: 0 },
    );

    function finishWatch(result: LocationResult): void {
      clearTimeout(timer);
      Geolocation.clearWatch(watchId);
      resolve(result);
    }
  });
}

export function createLocationProvider(): LocationProvider {
  // The "playServices" provider ignores `timeout`.
  Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' });
  return { getCurrentLocation: Platform.OS === 'ios' ? getIosLocation : getAndroidLocation };
}
