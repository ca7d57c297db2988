import { screen, userEvent, within } from '@testing-library/react-native';

import { buildMedia } from '../../../dev/jest/factories/media';
import { buildEvidence, buildStageDefinition } from '../../../dev/jest/factories/stages';
import { openStageForm } from '../../../dev/jest/openScreens';
import { pressButton } from '../../../dev/jest/userActions';

const COLLECTION = buildStageDefinition('collected', {
  media: [
    { category: 'vehicle', minPhotoCount: 4 },
    { category: 'registration_document', minPhotoCount: 1 },
  ],
});

function getNextSlot() {
  return within(screen.getByLabelText('Vehicle photos')).getByRole('button', { name: 'Take photo' });
}

function listPhotoLabels() {
  return screen.getAllByRole('button', { name: /^Photo \d/ }).map(photo => photo.props.accessibilityLabel);
}

test('moves to the next side after each photo', async () => {
  const { user } = await openStageForm(COLLECTION);

  await user.press(getNextSlot());
  await user.press(getNextSlot());

  expect(listPhotoLabels()).toEqual(['Photo 1, Front', 'Photo 1, Rear']);
  expect(getNextSlot()).toHaveProp('accessibilityHint', 'Left');
});

test('puts a photo in the slot that the user tapped', async () => {
  await openStageForm(COLLECTION);

  await pressButton('Add photo: Right');

  expect(listPhotoLabels()).toEqual(['Photo 1, Right']);
});

test('leaves the other photos in place when one is removed', async () => {
  const { user } = await openStageForm(COLLECTION);
  for (let index = 0; index < 5; index++) {
    await user.press(getNextSlot());
  }

  await pressButton('Remove Photo 1, Front');
  await pressButton('Remove');

  expect(listPhotoLabels()).toEqual(
    ['Rear', 'Left', 'Right', 'Vehicle photos'].map(name => `Photo 1, ${name}`),
  );
});

test('adds a second page to a paper', async () => {
  await openStageForm(COLLECTION);

  for (const action of [/Gallery$/, 'Photograph another page']) {
    await pressButton('Options: Registration document');
    await userEvent.press(screen.getAllByRole('button', { name: action }).at(-1));
  }

  expect(listPhotoLabels()).toEqual(['Photo 1, Registration document', 'Photo 2, Registration document']);
});

test('verification sends the owner’s ID from the collection without an upload', async () => {
  const ownerId = buildMedia({ category: 'owner_id' });
  const { backend, moveRoute } = await openStageForm(
    buildStageDefinition('documents_verified', { media: [{ category: 'owner_id', minPhotoCount: 1 }] }),
    { evidence: [buildEvidence('collected', { media: [buildMedia(), ownerId] })] },
  );

  await pressButton('Mark as verified');

  await screen.findByText('Moved to Documents verified');
  expect(backend.getBodies(moveRoute)).toMatchObject([{ mediaIds: [ownerId.id] }]);
  expect(backend.getRequests('POST /media')).toEqual([]);
});
