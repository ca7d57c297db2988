import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import { createLocationProvider } from './locationProvider';

jest.mock('@react-native-community/geolocation', () => ({
  clearWatch: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

function buildPosition(accuracy, ageMs = 0) {
  return { coords: { latitude: 28.63, longitude: 77.12, accuracy }, timestamp: Date.now() - ageMs };
}

function mockNextPosition(accuracy) {
  Geolocation.getCurrentPosition.mockImplementationOnce(onSuccess => onSuccess(buildPosition(accuracy)));
}

function mockNextError(errorName) {
  Geolocation.getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
    onError({ ...ERROR_CODES, code: ERROR_CODES[errorName] }),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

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
  ['PERMISSION_DENIED', 'permissionDenied'],
  ['POSITION_UNAVAILABLE', 'servicesDisabled'],
  ['TIMEOUT', 'timeout'],
])('maps %s to %s', async (errorName, failure) => {
  mockNextError(errorName);
  mockNextError(errorName);

  expect(await createLocationProvider().getCurrentLocation()).toEqual({ failure });
});

describe('on iOS', () => {
  const WATCH_ID = 1000;

  function startWatch() {
    jest.replaceProperty(Platform, 'OS', 'ios');
    Geolocation.watchPosition.mockReturnValue(WATCH_ID);
    const result = createLocationProvider().getCurrentLocation();
    const [emitPosition, onError] = Geolocation.watchPosition.mock.lastCall;
    const emitError = errorName => onError({ ...ERROR_CODES, code: ERROR_CODES[errorName] });
    return { result, emitPosition, emitError };
  }

  test('waits past an old fix and a missing signal', async () => {
    const { result, emitPosition, emitError } = startWatch();

    emitPosition(buildPosition(5, 600_000));
    emitError('POSITION_UNAVAILABLE');
    emitPosition(buildPosition(8));

    expect(await result).toMatchObject({ fix: { accuracyMeters: 8 } });
  });

  test('stops the receiver after a fix', () => {
    startWatch().emitPosition(buildPosition(8));

    expect(Geolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
  });

  test('reports a denied permission', async () => {
    const { result, emitError } = startWatch();

    emitError('PERMISSION_DENIED');

    expect(await result).toEqual({ failure: 'permissionDenied' });
  });

  test('times out without a fresh fix', async () => {
    const { result, emitPosition } = startWatch();

    emitPosition(buildPosition(5, 600_000));
    await jest.advanceTimersByTimeAsync(25_000);

    expect(await result).toEqual({ failure: 'timeout' });
  });
});
