import { screen } from '@testing-library/react-native';

import { FakeBackend } from './FakeBackend';
import { buildLead } from './factories/leads';
import { buildMedia } from './factories/media';
import { buildPickup } from './factories/pickups';
import { buildStageCatalog } from './factories/stages';
import { buildTask } from './factories/tasks';
import { buildVehicle } from './factories/vehicles';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';
import { i18n } from '../../src/i18n';
import type { StageDefinition, VehicleDetail } from '../../src/services/generated/api';
import { formatCustomerName } from '../../src/utils/formatNames';
import { getPreviousStage } from '../../src/utils/stages';

export async function openLead(lead = buildLead(), backend = new FakeBackend()) {
  backend.setResponse(`GET /leads/${lead.id}`, lead);
  const testContext = await renderApp({ path: `leads/${lead.id}`, backend });
  await screen.findByRole('heading', { name: formatCustomerName(lead, i18n.t) });
  return { ...testContext, lead };
}

export async function openPickup(pickup = buildPickup(), backend = new FakeBackend()) {
  backend.setResponse(`GET /pickups/${pickup.id}`, pickup);
  const testContext = await renderApp({ path: `pickups/${pickup.id}`, backend });
  await screen.findByRole('heading', { name: pickup.subject.customerName });
  return { ...testContext, pickup };
}

export async function openVehicle(vehicle = buildVehicle(), backend = new FakeBackend()) {
  backend.setResponse(`GET /vehicles/${vehicle.id}`, vehicle);
  const testContext = await renderApp({ path: `vehicles/${vehicle.id}`, backend });
  await screen.findByRole('button', { name: 'More actions' });
  return { ...testContext, vehicle };
}

/** Opens the checklist of `definition` on a backend that accepts the uploads and the move. */
export async function openStageForm(
  definition: StageDefinition,
  vehicleOverrides: Partial<VehicleDetail> = {},
) {
  const vehicle = buildVehicle({
    stage: getPreviousStage(definition.stage),
    allowedStages: [definition.stage],
    ...vehicleOverrides,
  });
  const moveRoute = `POST /vehicles/${vehicle.id}/stage` as const;
  const backend = new FakeBackend()
    .setResponse('GET /stages', buildStageCatalog([definition]))
    .setResponse('POST /media', buildMedia())
    .setResponse(moveRoute, vehicle);
  const testContext = await openVehicle(vehicle, backend);
  await pressButton('Advance stage');
  await screen.findByLabelText('Note');
  return { ...testContext, moveRoute };
}

export async function openTask(task = buildTask(), backend = new FakeBackend()) {
  backend.setResponse(`GET /tasks/${task.id}`, task);
  const testContext = await renderApp({ path: `tasks/${task.id}`, backend });
  await screen.findByRole('heading', { name: 'Comments' });
  return { ...testContext, task };
}
