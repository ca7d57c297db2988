import { create } from 'zustand';

import { DEVICE_STATE_KEY } from './storageKeys';
import type { LocationFailure } from '../../src/platform/location';
import type { MediaSource } from '../../src/platform/mediaPicker';
import type { PushContent } from '../../src/platform/notifications';

export type LocationState = LocationFailure | 'available';

interface DeviceState {
  isOnline: boolean;
  locationState: LocationState;
  areNotificationsAllowed: boolean;
  banners: PushContent[];
  /** Another app that is in the foreground. */
  externalApp: { name: string; detail: string } | null;
  mediaRequest: { source: MediaSource; resolve(files: Blob[]): void } | null;
}

/** State of the simulated phone. The fakes read it, and the controls and dialogs change it. */
export const useDeviceState = create<DeviceState>(() => ({
  isOnline: true,
  locationState: 'available',
  areNotificationsAllowed: true,
  banners: [],
  externalApp: null,
  mediaRequest: null,
  ...JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}'),
}));

useDeviceState.subscribe(({ isOnline, locationState, areNotificationsAllowed }) =>
  localStorage.setItem(
    DEVICE_STATE_KEY,
    JSON.stringify({ isOnline, locationState, areNotificationsAllowed }),
  ),
);
