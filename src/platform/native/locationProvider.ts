import Geolocation, { type GeolocationError } from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import type { LocationFailure, LocationProvider, LocationResult } from '../location';

const MAX_FIX_AGE_MS = 10_000;
const HIGH_ACCURACY_TIMEOUT_MS = 15_000;
const LOW_ACCURACY_TIMEOUT_MS = 10_000;
const STALE_FIX_RETRY_DELAY_MS = 1000;

interface FixOptions {
  enableHighAccuracy: boolean;
  timeout: number;
}

function getFailure(error: GeolocationError): LocationFailure {
  switch (error.code) {
    case error.PERMISSION_DENIED:
      return 'permissionDenied';
    case error.POSITION_UNAVAILABLE:
      // iOS uses this code for a missing signal, and reports disabled services as a denied permission.
      return Platform.OS === 'ios' ? 'timeout' : 'servicesDisabled';
    default:
      return 'timeout';
  }
}

// iOS returns its last fix, of any age. Android applies `maximumAge` itself, and may stamp a fix with GPS time.
function isStale(timestampMs: number): boolean {
  return Platform.OS === 'ios' && Date.now() - timestampMs > MAX_FIX_AGE_MS;
}

/** Resolves to null for a stale fix. */
function requestPosition(options: FixOptions): Promise<LocationResult | null> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords, timestamp }) => {
        const fix = { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
        resolve(isStale(timestamp) ? null : { fix });
      },
      error => resolve({ failure: getFailure(error) }),
      { ...options, maximumAge: MAX_FIX_AGE_MS },
    ),
  );
}

async function requestFix(options: FixOptions): Promise<LocationResult> {
  const deadlineMs = Date.now() + options.timeout;
  for (let timeout = options.timeout; timeout > 0; timeout = deadlineMs - Date.now()) {
    const result = await requestPosition({ ...options, timeout });
    if (result) {
      return result;
    }
    await new Promise<void>(resolve => setTimeout(resolve, STALE_FIX_RETRY_DELAY_MS));
  }
  return { failure: 'timeout' };
}

export function createLocationProvider(): LocationProvider {
  // The "playServices" provider ignores `timeout`.
  Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' });
  return {
    async getCurrentLocation() {
      const result = await requestFix({ enableHighAccuracy: true, timeout: HIGH_ACCURACY_TIMEOUT_MS });
      // On Android, high accuracy uses only GPS, which fails indoors and under an approximate permission.
      return 'fix' in result
        ? result
        : requestFix({ enableHighAccuracy: false, timeout: LOW_ACCURACY_TIMEOUT_MS });
    },
  };
}
