import { screen } from '@testing-library/react-native';

import { DEVICE_LOCATION } from '../../../dev/jest/createTestPlatform';
import { openPickup } from '../../../dev/jest/openScreens';
import { pressButton } from '../../../dev/jest/userActions';

async function startPickup() {
  const { backend, pickup } = await openPickup();
  const startRoute = `POST /pickups/${pickup.id}/start` as const;
  const startedPickup = { ...pickup, status: 'en_route' };
  backend.setResponse(startRoute, startedPickup).setResponse(`GET /pickups/${pickup.id}`, startedPickup);
  await pressButton('Start pickup');
  await screen.findByText('On the way');
  return { backend, startRoute };
}

test('sends the device location with the start', async () => {
  const { backend, startRoute } = await startPickup();

  expect(backend.getRequests(startRoute)).toMatchObject([{ body: { location: DEVICE_LOCATION } }]);
});

test('offers collection after the start', async () => {
  await startPickup();

  expect(screen.getByRole('button', { name: 'Mark as collected' })).toBeOnTheScreen();
});

test('links to the app settings when the location permission is denied', async () => {
  const { backend, pickup, platform } = await openPickup();
  platform.permissions.requestLocationPermission.mockResolvedValue(false);

  await pressButton('Start pickup');
  await screen.findByText('Turn on location to collect');
  await pressButton('Open settings');

  expect(platform.permissions.openAppSettings).toHaveBeenCalled();
  expect(backend.getRequests(`POST /pickups/${pickup.id}/start`)).toEqual([]);
});

test('links to the location settings when location services are disabled', async () => {
  const { platform } = await openPickup();
  platform.locationProvider.getCurrentLocation.mockResolvedValue({ failure: 'servicesDisabled' });

  await pressButton('Start pickup');
  await screen.findByText('Location is switched off');
  await pressButton('Open settings');

  expect(platform.permissions.openLocationSettings).toHaveBeenCalled();
});

test('starts the pickup on a retry after a location timeout', async () => {
  const { backend, pickup, platform } = await openPickup();
  backend.setResponse(`POST /pickups/${pickup.id}/start`, pickup);
  platform.locationProvider.getCurrentLocation.mockResolvedValueOnce({ failure: 'timeout' });

  await pressButton('Start pickup');
  await screen.findByText('Couldn’t find your location');
  await pressButton('Try again');

  expect(await screen.findByText('Pickup started')).toBeOnTheScreen();
});
