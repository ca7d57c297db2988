import { act, renderAsync, screen } from '@testing-library/react-native';

import { createDeferred } from '../../../dev/jest/createDeferred';
import { buildStageDefinition } from '../../../dev/jest/factories/stages';
import { buildProfile } from '../../../dev/jest/factories/users';
import { openStageForm } from '../../../dev/jest/openScreens';
import { renderApp } from '../../../dev/jest/renderApp';
import { pressButton } from '../../../dev/jest/userActions';

const DEPOLLUTION = buildStageDefinition('depolluted', {
  media: [{ category: 'depollution', minPhotoCount: 1 }],
});
const PHOTO = { uri: 'file:///cache/photo.jpg', kind: 'photo', sizeBytes: 200_000, durationSeconds: 0 };

function findPhotos() {
  return screen.findAllByRole('button', { name: /^Photo \d, Depollution/ });
}

/** Takes one photo, opens the camera again, and destroys the activity. */
async function interruptSecondPick() {
  const testContext = await openStageForm(DEPOLLUTION);
  const pick = createDeferred();
  await pressButton('Take photo');
  testContext.platform.mediaPicker.pickMedia.mockReturnValue(pick.promise);
  await pressButton('Take photo');
  await screen.unmountAsync();
  testContext.platform.deepLinks.getInitialUrl.mockResolvedValue(null);
  return { ...testContext, pick };
}

test('reopens the checklist with the camera’s photo after the process was killed', async () => {
  const { backend, platform } = await interruptSecondPick();
  const { userId } = JSON.parse(await platform.tokenStorage.readTokens());
  platform.mediaPicker.recoverCapture.mockResolvedValue(PHOTO);

  await renderApp({ backend, platform, profile: buildProfile({ id: userId }) });

  expect(await findPhotos()).toHaveLength(2);
});

test('reopens the checklist with the camera’s photo after only the activity was destroyed', async () => {
  const { App, pick } = await interruptSecondPick();

  await renderAsync(<App />);
  await act(async () => pick.resolve({ files: [PHOTO] }));

  expect(await findPhotos()).toHaveLength(2);
});

test('rejects a photo that the card already has', async () => {
  const { platform } = await openStageForm(DEPOLLUTION);
  jest.spyOn(platform.fileStore, 'hashFile').mockResolvedValue('same-digest');
  await pressButton('Take photo');

  await pressButton('Take photo');

  expect(await screen.findByText(/^This is already added/)).toBeOnTheScreen();
  expect(await findPhotos()).toHaveLength(1);
});

test.each([
  ['imported', PHOTO],
  ['rejected', { ...PHOTO, sizeBytes: 1e9 }],
])('deletes the picker’s copy of an %s file', async (_description, file) => {
  const { mediaPicker } = (await openStageForm(DEPOLLUTION)).platform;
  mediaPicker.pickMedia.mockImplementation(async () => {
    mediaPicker.deleteTemporaryFiles.mockClear();
    return { files: [file] };
  });

  await pressButton('Take photo');

  expect(mediaPicker.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});
