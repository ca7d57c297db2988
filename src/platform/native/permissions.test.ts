import { Linking, Platform } from 'react-native';
import { requestMultiple } from 'react-native-permissions';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

beforeEach(() => jest.clearAllMocks());

test.each([
  ['android', [FINE_LOCATION, COARSE_LOCATION]],
  ['ios', ['ios.permission.LOCATION_WHEN_IN_USE']],
])('requests only foreground location on %s', async (os, expectedPermissions) => {
  jest.replaceProperty(Platform, 'OS', os);

  await permissions.requestLocationPermission();

  expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

test.each([
  ['granted', 'granted', true],
  ['denied', 'granted', true],
  ['denied', 'denied', false],
  ['blocked', 'blocked', false],
])('maps fine=%s and coarse=%s to %s', async (fineStatus, coarseStatus, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestMultiple.mockResolvedValueOnce({ [FINE_LOCATION]: fineStatus, [COARSE_LOCATION]: coarseStatus });

  expect(await permissions.requestLocationPermission()).toBe(expected);
});

test("opens the app's settings", async () => {
  await permissions.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('opens the system location settings on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await permissions.openLocationSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test("opens the app's settings instead of the location settings on iOS", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await permissions.openLocationSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
