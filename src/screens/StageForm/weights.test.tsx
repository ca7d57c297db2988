import { act, screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import {
  buildEvidence,
  buildStageCatalog,
  buildStageDefinition,
  buildStageRecord,
} from '../../../dev/jest/factories/stages';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { openStageForm, openVehicle } from '../../../dev/jest/openScreens';
import { fillField, pressButton } from '../../../dev/jest/userActions';

const STAGE = 'received_at_yard';
const RECEIPT = buildStageDefinition(STAGE, { fields: [{ field: 'weightKg', required: true }] });
const WEIGHT_LABEL = 'Weight (kg)';

function buildWeighedState(weightKg) {
  return { stage: STAGE, allowedStages: [STAGE], evidence: [buildEvidence(STAGE, { values: { weightKg } })] };
}

function openWeighedVehicle() {
  const backend = new FakeBackend().setResponse('GET /stages', buildStageCatalog([RECEIPT]));
  return openVehicle(buildVehicle(buildWeighedState(900)), backend);
}

async function openCorrectionForm() {
  await pressButton('More actions');
  await pressButton('Correct “Received at yard”');
}

async function correctWeight(weight) {
  await openCorrectionForm();
  await fillField(WEIGHT_LABEL, weight);
  await fillField('Reason for the correction', 'Typing error');
  await pressButton('Save correction');
}

test('sends an unusual weight only after a confirmation', async () => {
  const { backend, moveRoute } = await openStageForm(RECEIPT);
  await fillField(WEIGHT_LABEL, '9500');
  await pressButton('Mark as received');
  await screen.findByText('Is 9,500 kg right?');
  expect(backend.getRequests(moveRoute)).toEqual([]);

  await pressButton('Yes, it is right');

  await screen.findByText('Moved to Received at yard');
  expect(backend.getBodies(moveRoute)).toMatchObject([{ weightKg: 9500 }]);
});

test('an offline correction back to the stored weight is sent', async () => {
  const { backend, platform, vehicle } = await openWeighedVehicle();
  const route = `POST /vehicles/${vehicle.id}/corrections`;
  backend.setResponse(route, vehicle);
  await act(async () => platform.connectivity.emit(false));
  await correctWeight('9500');
  await pressButton('Yes, it is right');

  await correctWeight('900');
  await act(async () => platform.connectivity.emit(true));

  expect(backend.getBodies(route)).toMatchObject([{ weightKg: 9500 }, { weightKg: 900 }]);
});

test('an old draft shows the weight that a colleague has corrected since', async () => {
  const { backend, platform, vehicle } = await openWeighedVehicle();
  await openCorrectionForm();
  await fillField('Reason for the correction', 'Typing error');
  await pressButton('Back');
  backend.setResponse(`GET /vehicles/${vehicle.id}`, { ...vehicle, ...buildWeighedState(950) });
  await act(async () => platform.connectivity.emit(false));
  await act(async () => platform.connectivity.emit(true));

  await openCorrectionForm();

  expect(await screen.findByLabelText(WEIGHT_LABEL)).toHaveDisplayValue('950');
});

test('corrects the weight that a failed attempt had saved', async () => {
  const { backend, moveRoute, vehicle } = await openStageForm(RECEIPT);
  backend.setError(moveRoute, 500, { code: 'internal_error' });
  await fillField(WEIGHT_LABEL, '900');
  await pressButton('Mark as received');
  await screen.findByRole('button', { name: 'Send later' });
  const [{ id }] = backend.getBodies(moveRoute);
  const stageRecords = [buildStageRecord(STAGE, { id, values: { weightKg: 900 } })];
  backend
    .setError(moveRoute, 409, { code: 'id_conflict' })
    .setResponse(`GET /vehicles/${vehicle.id}`, { ...vehicle, ...buildWeighedState(900), stageRecords });
  await fillField(WEIGHT_LABEL, '950');
  await pressButton('Mark as received');

  await pressButton('Correct it');
  await fillField('Reason for the correction', 'Typing error');
  await pressButton('Save correction');

  expect(backend.getBodies(`POST /vehicles/${vehicle.id}/corrections`)).toMatchObject([{ weightKg: 950 }]);
});
