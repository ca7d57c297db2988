import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildMedia } from '../../../dev/jest/factories/media';
import { buildEvidence, buildStageCatalog, buildStageDefinition } from '../../../dev/jest/factories/stages';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { openVehicle } from '../../../dev/jest/openScreens';
import { fillField, pressButton } from '../../../dev/jest/userActions';

const STAGE = 'documents_verified';
const OWNER_ID_PHOTO = buildMedia({ category: 'owner_id' });
const VERIFICATION = buildStageDefinition(STAGE, {
  fields: [
    { field: 'chassisNo', required: false },
    { field: 'engineNo', required: false },
  ],
  media: [{ category: 'owner_id', minPhotoCount: 1 }],
});

async function openCorrectionForm() {
  const evidence = buildEvidence(STAGE, {
    values: { chassisNo: 'CH123', engineNo: 'EN456' },
    media: [OWNER_ID_PHOTO],
  });
  const vehicle = buildVehicle({ stage: STAGE, allowedStages: [STAGE], evidence: [evidence] });
  const correctionRoute = `POST /vehicles/${vehicle.id}/corrections`;
  const backend = new FakeBackend()
    .setResponse('GET /stages', buildStageCatalog([VERIFICATION]))
    .setResponse('POST /media', buildMedia())
    .setResponse(correctionRoute, vehicle);
  await openVehicle(vehicle, backend);
  await pressButton('More actions');
  await pressButton('Correct “Documents verified”');
  return { backend, correctionRoute };
}

async function saveCorrection() {
  await fillField('Reason for the correction', 'Wrong document');
  await pressButton('Save correction');
  await screen.findByText('Correction saved');
}

async function removeSavedPhoto() {
  await pressButton('Remove Photo 1, Owner ID');
  await pressButton('Remove');
}

test.each([
  ['changed', 'CH999'],
  ['cleared', ''],
])('sends a %s value and omits the unchanged one', async (_description, chassisNo) => {
  const { backend, correctionRoute } = await openCorrectionForm();

  await fillField('Chassis number', chassisNo);
  await saveCorrection();

  const [{ body }] = backend.getRequests(correctionRoute);
  expect(body).toMatchObject({
    stage: STAGE,
    chassisNo,
    reason: 'Wrong document',
    mediaIds: [],
    supersededMediaIds: [],
  });
  expect(body).not.toHaveProperty('engineNo');
});

test('supersedes a removed photo and adds its replacement', async () => {
  const { backend, correctionRoute } = await openCorrectionForm();

  await removeSavedPhoto();
  await pressButton('Take photo');
  await saveCorrection();

  expect(backend.getRequests(correctionRoute)).toMatchObject([
    { body: { supersededMediaIds: [OWNER_ID_PHOTO.id], mediaIds: [expect.any(String)] } },
  ]);
});

test('requires a reason', async () => {
  await openCorrectionForm();

  await pressButton('Save correction');

  expect(await screen.findByText('Give a reason')).toBeOnTheScreen();
});

test('requires the minimum photo count', async () => {
  await openCorrectionForm();

  await removeSavedPhoto();
  await pressButton('Save correction');

  expect(await screen.findByText('At least 1 photo needed')).toBeOnTheScreen();
});
