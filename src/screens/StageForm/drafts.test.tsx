import { act, screen, userEvent } from '@testing-library/react-native';

import { createDeferred } from '../../../dev/jest/createDeferred';
import { buildStageDefinition } from '../../../dev/jest/factories/stages';
import { openStageForm } from '../../../dev/jest/openScreens';
import { renderApp } from '../../../dev/jest/renderApp';
import { fillField, pressButton } from '../../../dev/jest/userActions';

const DEPOLLUTION = buildStageDefinition('depolluted', {
  media: [{ category: 'depollution', minPhotoCount: 1 }],
});
const PHOTO_LABEL = 'Photo 1, Depollution photos';

test('restores the photos and answers when the app is recreated while the camera is open', async () => {
  const { backend, platform } = await openStageForm(DEPOLLUTION);
  await fillField('Note', 'Tank was empty');
  for (let index = 0; index < 3; index++) {
    await pressButton('Take photo');
  }
  platform.mediaPicker.pickMedia.mockReturnValue(createDeferred().promise);
  await pressButton('Take photo');

  await screen.unmountAsync();
  platform.deepLinks.getInitialUrl.mockResolvedValue(null);
  await renderApp({ profile: null, backend, platform });

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Tank was empty');
  expect(screen.getAllByRole('button', { name: /^Photo \d/ })).toHaveLength(3);
  expect(platform.fileStore.fileNames.size).toBe(3);
});

test('restores the draft after the user leaves the checklist', async () => {
  await openStageForm(DEPOLLUTION);
  await pressButton('Take photo');

  await pressButton('Back');
  await pressButton('Advance stage');

  expect(await screen.findByRole('button', { name: PHOTO_LABEL })).toBeOnTheScreen();
});

test('links to an unfinished checklist from Home', async () => {
  await openStageForm(DEPOLLUTION);
  await pressButton('Take photo');
  await pressButton('Back');
  await pressButton('Back');

  await userEvent.press(await screen.findByRole('link', { name: /Unfinished checklist/ }));

  expect(await screen.findByRole('button', { name: PHOTO_LABEL })).toBeOnTheScreen();
});

test('keeps the form and shows an error when the storage is full', async () => {
  const { backend, moveRoute, platform } = await openStageForm(DEPOLLUTION);
  const { setItem } = platform.keyValueStorage;
  platform.keyValueStorage.setItem = (key, value) =>
    key.includes('unsentWork') ? Promise.reject(new Error('SQLITE_FULL')) : setItem(key, value);

  await pressButton('Take photo');
  await pressButton('Mark as depolluted');

  expect(await screen.findByText('This draft couldn’t be saved')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: PHOTO_LABEL })).toBeOnTheScreen();
  expect(backend.getRequests(moveRoute)).toEqual([]);
});

test('does not submit while a file is being imported', async () => {
  const { backend, moveRoute, platform } = await openStageForm(DEPOLLUTION);
  await pressButton('Take photo');
  const fileImport = createDeferred();
  platform.fileStore.importFile = () => fileImport.promise;
  await pressButton('Take photo');

  await pressButton('Mark as depolluted');
  await act(async () => fileImport.resolve());

  expect(backend.getRequests(moveRoute)).toEqual([]);
});

test('adds the photos as evidence when the open form is rejected with 409', async () => {
  const { backend, moveRoute, vehicle } = await openStageForm(DEPOLLUTION);
  const evidenceRoute = `POST /vehicles/${vehicle.id}/evidence`;
  backend.setError(moveRoute, 409, { code: 'stage_conflict' }).setResponse(evidenceRoute, vehicle);
  await pressButton('Take photo');
  await pressButton('Mark as depolluted');

  await pressButton('Add as evidence');

  await screen.findByText('Added as evidence');
  const { mediaIds } = backend.getRequests(moveRoute)[0].body;
  expect(backend.getRequests(evidenceRoute)).toMatchObject([{ body: { stage: 'depolluted', mediaIds } }]);
  expect(backend.getRequests('POST /media')).toHaveLength(1);
});

test('warns that a checklist without photos is outdated when another user moves the vehicle', async () => {
  const { backend, platform, vehicle } = await openStageForm(DEPOLLUTION);
  backend.setResponse(`GET /vehicles/${vehicle.id}`, { ...vehicle, stage: 'depolluted' });

  await act(async () => platform.appLifecycle.emit(true));

  expect(await screen.findByText('This checklist can no longer be submitted')).toBeOnTheScreen();
});

test('reports a failed photo copy to the crash reporter', async () => {
  const { platform } = await openStageForm(DEPOLLUTION);
  platform.fileStore.importFile = () =>
    Promise.reject(Object.assign(new Error('disk full'), { code: 'ENOSPC' }));

  await pressButton('Take photo');

  expect(platform.crashReporter.recordError.mock.lastCall[0].message).toBe(
    'operation=importFile type=Error code=ENOSPC',
  );
});
