import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import { createLocationProvider } from './locationProvider';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

function mockNextPosition(accuracy, ageMs = 0) {
  Geolocation.getCurrentPosition.mockImplementationOnce(onSuccess =>
    onSuccess({ coords: { latitude: 28.63, longitude: 77.12, accuracy }, timestamp: Date.now() - ageMs }),
  );
}

function mockNextError(errorName) {
  Geolocation.getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
    onError({ ...ERROR_CODES, code: ERROR_CODES[errorName] }),
  );
}

beforeEach(() => jest.resetAllMocks());

test('configures the library to show no permission prompt', () => {
  createLocationProvider();

  expect(Geolocation.setRNConfiguration.mock.lastCall[0].skipPermissionRequests).toBe(true);
});

test('returns the coordinates and accuracy of a fix', async () => {
  mockNextPosition(8);

  expect(await createLocationProvider().getCurrentLocation()).toEqual({
    fix: { lat: 28.63, lng: 77.12, accuracyMeters: 8 },
  });
});

test('returns a low-accuracy fix when GPS times out', async () => {
  mockNextError('TIMEOUT');
  mockNextPosition(600);

  expect(await createLocationProvider().getCurrentLocation()).toMatchObject({ fix: { accuracyMeters: 600 } });
});

test('sets a timeout and a maximum fix age on both requests', async () => {
  mockNextError('TIMEOUT');
  mockNextPosition(600);

  await createLocationProvider().getCurrentLocation();

  expect(Geolocation.getCurrentPosition.mock.calls.map(([, , options]) => options)).toEqual([
    { enableHighAccuracy: true, timeout: 15_000, maximumAge: 10_000 },
    { enableHighAccuracy: false, timeout: 10_000, maximumAge: 10_000 },
  ]);
});

test.each([
  ['PERMISSION_DENIED', 'ios', 'permissionDenied'],
  ['POSITION_UNAVAILABLE', 'android', 'servicesDisabled'],
  ['POSITION_UNAVAILABLE', 'ios', 'timeout'],
  ['TIMEOUT', 'android', 'timeout'],
])('maps %s on %s to %s', async (errorName, os, failure) => {
  jest.replaceProperty(Platform, 'OS', os);
  mockNextError(errorName);
  mockNextError(errorName);

  expect(await createLocationProvider().getCurrentLocation()).toEqual({ failure });
});

test('asks again after iOS returns an old fix', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockNextPosition(5, 600_000);
  mockNextPosition(8);

  const result = createLocationProvider().getCurrentLocation();
  await jest.advanceTimersByTimeAsync(1000);

  expect(await result).toMatchObject({ fix: { accuracyMeters: 8 } });
});

test('times out when iOS returns only old fixes', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Geolocation.getCurrentPosition.mockImplementation(onSuccess => onSuccess({ coords: {}, timestamp: 0 }));

  const result = createLocationProvider().getCurrentLocation();
  await jest.advanceTimersByTimeAsync(25_000);

  expect(await result).toEqual({ failure: 'timeout' });
});
