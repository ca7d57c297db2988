import { Linking, Platform } from 'react-native';
import { PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';

import type { Permissions } from '../system';

export const permissions: Permissions = {
  async requestLocationPermission() {
    // Android 12 requires both permissions in one request, and lets the user grant only the coarse one.
    const statuses = await requestMultiple(
      Platform.OS === 'ios'
        ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
        : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
    );
    return Object.values(statuses).includes(RESULTS.GRANTED);
  },
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public URL for Location Services.
  openLocationSettings: () =>
    Platform.OS === 'ios'
      ? Linking.openSettings()
      : Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
};
