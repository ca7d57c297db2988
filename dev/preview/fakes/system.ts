import axios, { type AxiosAdapter, AxiosError } from 'axios';

import type { LocationProvider } from '../../../src/platform/location';
import type { AppLifecycle, Connectivity, ExternalApps, Permissions } from '../../../src/platform/system';
import type { CreateWebSocket } from '../../../src/services/realtime/EventSocket';
import { useDeviceState } from '../deviceState';

async function openExternalApp(name: string, detail: string): Promise<void> {
  useDeviceState.setState({ externalApp: { name, detail } });
}

export const fakeAppLifecycle: AppLifecycle = {
  subscribe: listener =>
    useDeviceState.subscribe((state, previousState) => {
      if (state.externalApp !== previousState.externalApp) {
        listener(state.externalApp === null);
      }
    }),
};

window.addEventListener('online', () => useDeviceState.setState({ isOnline: true }));
window.addEventListener('offline', () => useDeviceState.setState({ isOnline: false }));

export const fakeConnectivity: Connectivity = {
  subscribe: listener => {
    listener(useDeviceState.getState().isOnline);
    return useDeviceState.subscribe((state, previousState) => {
      if (state.isOnline !== previousState.isOnline) {
        listener(state.isOnline);
      }
    });
  },
};

/** Reaches the real server, unless the simulated phone is offline. */
export const offlineAwareAdapter: AxiosAdapter = config =>
  useDeviceState.getState().isOnline
    ? axios.getAdapter('xhr')(config)
    : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));

/** Reaches the real server, and drops when the simulated phone goes offline. */
export const createOfflineAwareSocket: CreateWebSocket = url => {
  if (!useDeviceState.getState().isOnline) {
    return { onopen: null, onmessage: null, onclose: null, send: () => undefined, close: () => undefined };
  }
  const socket = new WebSocket(url);
  const unsubscribe = useDeviceState.subscribe(({ isOnline }) => isOnline || socket.close());
  socket.addEventListener('close', unsubscribe);
  return socket;
};

export const fakeExternalApps: ExternalApps = {
  openDialer: phone => openExternalApp('Phone', `Calling ${phone}`),
  openWhatsApp: (phone, text = '') => openExternalApp('WhatsApp', `Chat with ${phone}\n${text}`),
  openSms: (phone, text = '') => openExternalApp('Messages', `SMS to ${phone}\n${text}`),
  openMaps: destination => openExternalApp('Maps', destination),
};

export const fakePermissions: Permissions = {
  requestLocationPermission: async () => useDeviceState.getState().locationState !== 'permissionDenied',
  openAppSettings: () => openExternalApp('Settings', 'Permissions of Scrapline'),
  openLocationSettings: () => openExternalApp('Settings', 'Location services'),
};

export const fakeLocationProvider: LocationProvider = {
  getCurrentLocation: async () => {
    const { locationState } = useDeviceState.getState();
    return locationState === 'available'
      ? { fix: { lat: 28.6366, lng: 77.1295, accuracyMeters: 12 } }
      : { failure: locationState };
  },
};
