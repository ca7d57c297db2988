import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { LocationFailure } from '../../src/platform/location';
import type { MediaSource } from '../../src/platform/mediaPicker';
import { DEVICE_STATE_KEY } from './storageKeys';

export type LocationState = LocationFailure | 'available';

interface DeviceState {
  isOnline: boolean;
  locationState: LocationState;
  /** Another app that is in the foreground. */
  externalApp: { name: string; detail: string } | null;
  mediaRequest: { source: MediaSource; resolve(files: Blob[]): void } | null;
}

/** State of the simulated phone. The fakes read it, and the controls and dialogs change it. */
export const useDeviceState = create<DeviceState>()(
  persist(
    (): DeviceState => ({
      isOnline: true,
      locationState: 'available',
      externalApp: null,
      mediaRequest: null,
    }),
    {
      name: DEVICE_STATE_KEY,
      partialize: ({ isOnline, locationState }) => ({ isOnline, locationState }),
    },
  ),
);
