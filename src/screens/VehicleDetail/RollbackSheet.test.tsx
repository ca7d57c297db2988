import { act, screen } from '@testing-library/react-native';

import { buildOrderRecord, buildVehicle } from '../../../dev/jest/factories/vehicles';
import { openVehicle } from '../../../dev/jest/openScreens';
import { fillField, pressButton } from '../../../dev/jest/userActions';

async function openRollbackSheet() {
  const testContext = await openVehicle(buildVehicle({ stage: 'received_at_yard', canMoveBack: true }));
  const rollbackRoute = `POST /vehicles/${testContext.vehicle.id}/rollback`;
  testContext.backend.setResponse(rollbackRoute, testContext.vehicle);
  await pressButton('More actions');
  await pressButton('Move back a stage');
  return { ...testContext, rollbackRoute };
}

test('requires a reason', async () => {
  await openRollbackSheet();

  await pressButton('Move back');

  expect(await screen.findByText('Give a reason')).toBeOnTheScreen();
});

test('sends the reason and the expected stage', async () => {
  const { backend, rollbackRoute } = await openRollbackSheet();

  await fillField('Reason', 'Wrong vehicle');
  await pressButton('Move back');

  await screen.findByText('Moved back to Collected');
  expect(backend.getRequests(rollbackRoute)).toMatchObject([
    { body: { expectedStage: 'received_at_yard', reason: 'Wrong vehicle' } },
  ]);
});

test('keeps the expected stage when another user moves the vehicle', async () => {
  const { backend, platform, rollbackRoute, vehicle } = await openRollbackSheet();
  backend.setResponse(`GET /vehicles/${vehicle.id}`, { ...vehicle, stage: 'documents_verified' });
  backend.setError(rollbackRoute, 409, { code: 'stage_conflict' });
  await act(async () => platform.appLifecycle.emit(true));

  await fillField('Reason', 'Wrong vehicle');
  await pressButton('Move back');

  await screen.findByText('Someone moved this vehicle first.');
  expect(backend.getRequests(rollbackRoute)).toMatchObject([{ body: { expectedStage: 'received_at_yard' } }]);
});

test('says that undoing a collection restores the price', async () => {
  const orderRecords = [buildOrderRecord({ kind: 'handover_price', pricePaise: 1_600_000 })];
  await openVehicle(buildVehicle({ stage: 'collected', canMoveBack: true, orderRecords }));

  await pressButton('More actions');
  await pressButton('Move back a stage');

  expect(await screen.findByText(/The price lowered at handover goes back/)).toBeOnTheScreen();
});

test('is not offered when the server does not allow it', async () => {
  await openVehicle(buildVehicle({ canMoveBack: false }));

  await pressButton('More actions');

  expect(screen.queryByRole('button', { name: 'Move back a stage' })).not.toBeOnTheScreen();
});
