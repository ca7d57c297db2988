import { act, screen } from '@testing-library/react-native';

import { createDeferred } from '../../../dev/jest/createDeferred';
import { buildPickedVideo } from '../../../dev/jest/factories/media';
import { buildStageDefinition } from '../../../dev/jest/factories/stages';
import { openStageForm } from '../../../dev/jest/openScreens';
import { pressButton } from '../../../dev/jest/userActions';

const MAX_FILE_BYTES = 50 * 1024 * 1024;
const DEPOLLUTION = buildStageDefinition('depolluted', {
  media: [{ category: 'depollution', minPhotoCount: 1 }],
});

async function pickGalleryVideo(platform, overrides) {
  platform.mediaPicker.pickMedia.mockResolvedValueOnce({ files: [buildPickedVideo(overrides)] });
  await pressButton('Gallery');
}

test('accepts a gallery video of 60 s and 50 MB', async () => {
  const { platform } = await openStageForm(DEPOLLUTION);

  await pickGalleryVideo(platform, { durationSeconds: 60, sizeBytes: MAX_FILE_BYTES });

  expect(await screen.findByRole('button', { name: 'Video 1, Depollution photos' })).toBeOnTheScreen();
});

test.each([
  [{ durationSeconds: 61 }, 'Videos can be up to 60 seconds long.'],
  [{ sizeBytes: MAX_FILE_BYTES + 1 }, 'Videos can be up to 50 MB.'],
])('rejects a gallery video with %j', async (overrides, expectedMessage) => {
  const { platform } = await openStageForm(DEPOLLUTION);

  await pickGalleryVideo(platform, overrides);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(platform.fileStore.fileNames.size).toBe(0);
});

test('does not count a video as a photo', async () => {
  const { platform } = await openStageForm(DEPOLLUTION);

  await pickGalleryVideo(platform);
  await pressButton('Mark as depolluted');

  expect(await screen.findByText('At least 1 photo needed')).toBeOnTheScreen();
});

test('offers no video recording for a document', async () => {
  await openStageForm(
    buildStageDefinition('documents_verified', { media: [{ category: 'owner_id', minPhotoCount: 1 }] }),
  );

  expect(screen.queryByRole('button', { name: 'Record video' })).not.toBeOnTheScreen();
});

test('keeps a photo that is taken while a video is being imported', async () => {
  const { platform } = await openStageForm(DEPOLLUTION);
  const videoImport = createDeferred();
  jest.spyOn(platform.fileStore, 'importFile').mockReturnValueOnce(videoImport.promise);
  await pickGalleryVideo(platform);

  await pressButton('Take photo');
  await act(async () => videoImport.resolve());

  expect(screen.getAllByRole('button', { name: /^(Photo 1|Video 2),/ })).toHaveLength(2);
});

test('does not open the camera while the move is being sent', async () => {
  const { backend, moveRoute, platform } = await openStageForm(DEPOLLUTION);
  backend.setHandler(moveRoute, () => createDeferred().promise);
  await pressButton('Take photo');
  await pressButton('Mark as depolluted');

  await pressButton('Take photo');

  expect(platform.mediaPicker.pickMedia).toHaveBeenCalledTimes(1);
});

test.each([
  ['the photo is removed', 'Remove Photo 1, Depollution photos', 'Remove'],
  ['the draft is discarded', 'Discard draft', 'Discard'],
])('deletes the file when %s', async (_description, actionLabel, confirmLabel) => {
  const { platform } = await openStageForm(DEPOLLUTION);
  await pressButton('Take photo');

  await pressButton(actionLabel);
  await pressButton(confirmLabel);

  expect(platform.fileStore.fileNames.size).toBe(0);
});

test('links to the app settings when the camera permission is denied', async () => {
  const { platform } = await openStageForm(DEPOLLUTION);
  platform.mediaPicker.pickMedia.mockResolvedValue({ failure: 'permissionDenied' });

  await pressButton('Take photo');
  await pressButton('Open settings');

  expect(platform.permissions.openAppSettings).toHaveBeenCalled();
});
