import { screen, within } from '@testing-library/react-native';

import { DEVICE_LOCATION } from '../../../dev/jest/createTestPlatform';
import { buildStageDefinition } from '../../../dev/jest/factories/stages';
import { openStageForm } from '../../../dev/jest/openScreens';
import { pressButton } from '../../../dev/jest/userActions';

const COLLECTION = buildStageDefinition('collected', {
  media: [
    { category: 'vehicle', minPhotoCount: 4 },
    { category: 'registration_document', minPhotoCount: 1 },
  ],
  requiresLocation: true,
});

async function takePhotos(user, categoryLabel, photoCount) {
  for (let index = 0; index < photoCount; index++) {
    await user.press(
      within(screen.getByLabelText(categoryLabel)).getByRole('button', { name: 'Take photo' }),
    );
  }
}

async function submitCollection(user, vehiclePhotoCount = 4) {
  await takePhotos(user, 'Vehicle photos', vehiclePhotoCount);
  await takePhotos(user, 'Registration document', 1);
  await pressButton('Mark as collected');
}

test('uploads the photos and sends their ids with the location', async () => {
  const { backend, moveRoute, user } = await openStageForm(COLLECTION);

  await submitCollection(user);

  await screen.findByText('Moved to Collected');
  const [{ body }] = backend.getRequests(moveRoute);
  expect(body).toMatchObject({ expectedStage: 'pickup_scheduled', location: DEVICE_LOCATION });
  expect(new Set(body.mediaIds).size).toBe(5);
  expect(backend.getRequests('POST /media')).toHaveLength(5);
});

test('rejects three vehicle photos', async () => {
  const { backend, moveRoute, user } = await openStageForm(COLLECTION);

  await submitCollection(user, 3);

  expect(await screen.findByText('At least 4 vehicle photos needed')).toBeOnTheScreen();
  expect(backend.getRequests(moveRoute)).toEqual([]);
});

test('shows all unmet requirements together', async () => {
  const { platform } = await openStageForm(COLLECTION);
  platform.permissions.requestLocationPermission.mockResolvedValue(false);

  await pressButton('Mark as collected');

  expect(await screen.findByText('Turn on location to collect')).toBeOnTheScreen();
  expect(screen.getByText('At least 4 vehicle photos needed')).toBeOnTheScreen();
  expect(screen.getByText('At least 1 photo needed')).toBeOnTheScreen();
});

test('clears only the error of the requirement that is met', async () => {
  const { user } = await openStageForm(COLLECTION);
  await pressButton('Mark as collected');
  await screen.findByText('At least 1 photo needed');

  await takePhotos(user, 'Registration document', 1);

  expect(screen.queryByText('At least 1 photo needed')).not.toBeOnTheScreen();
  expect(screen.getByText('At least 4 vehicle photos needed')).toBeOnTheScreen();
});

test('clears the location error when the user opens the settings', async () => {
  const { platform } = await openStageForm(COLLECTION);
  platform.permissions.requestLocationPermission.mockResolvedValue(false);
  await pressButton('Mark as collected');

  await pressButton('Open settings');

  expect(platform.permissions.openAppSettings).toHaveBeenCalled();
  expect(screen.queryByText('Turn on location to collect')).not.toBeOnTheScreen();
});

test('keeps the photos and sends no move when the location is denied', async () => {
  const { backend, moveRoute, platform, user } = await openStageForm(COLLECTION);
  platform.permissions.requestLocationPermission.mockResolvedValue(false);

  await submitCollection(user);

  expect(await screen.findByText(/Your photos are kept/)).toBeOnTheScreen();
  expect(platform.fileStore.fileNames.size).toBe(5);
  expect(backend.getRequests(moveRoute)).toEqual([]);
});
