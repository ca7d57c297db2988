import Geolocation, { type GeolocationError } from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import type { LocationFailure, LocationProvider, LocationResult } from '../location';

const MAX_FIX_AGE_MS = 10_000;
const HIGH_ACCURACY_TIMEOUT_MS = 15_000;
const LOW_ACCURACY_TIMEOUT_MS = 10_000;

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

function requestFix(options: { enableHighAccuracy: boolean; timeout: number }): Promise<LocationResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ fix: { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy } }),
      error => resolve({ failure: getFailure(error) }),
      { ...options, maximumAge: MAX_FIX_AGE_MS },
    ),
  );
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
