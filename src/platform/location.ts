export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationFix extends Coordinates {
  accuracyMeters: number;
}

export type LocationFailure = 'permissionDenied' | 'servicesDisabled' | 'timeout';

export type LocationResult = { fix: LocationFix } | { failure: LocationFailure };

export interface LocationProvider {
  /** Shows no permission prompt: call `Permissions.requestLocationPermission` first. */
  getCurrentLocation(): Promise<LocationResult>;
}
