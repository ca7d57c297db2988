import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildPickup } from '../../../dev/jest/factories/pickups';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { openPickup } from '../../../dev/jest/openScreens';
import { fillField, pressButton, selectOption } from '../../../dev/jest/userActions';

test('opens the maps app with the full address', async () => {
  const { pickup, platform } = await openPickup();

  await pressButton('Navigate');

  expect(platform.externalApps.openMaps).toHaveBeenCalledWith(pickup.address);
});

test('hides Navigate on a cancelled pickup', async () => {
  await openPickup(buildPickup({ status: 'cancelled', canPerform: false }));

  expect(screen.queryByRole('button', { name: 'Navigate' })).not.toBeOnTheScreen();
});

test('opens the booking form from a failed pickup', async () => {
  const vehicle = buildVehicle({ stage: 'pickup_scheduled', canBookPickup: true });
  await openPickup(
    buildPickup({ vehicleId: vehicle.id, status: 'failed', canPerform: false }),
    new FakeBackend().setResponse(`GET /vehicles/${vehicle.id}`, vehicle),
  );

  await pressButton('Book pickup');

  expect(await screen.findByText('Time slot')).toBeOnTheScreen();
});

test('sends the reason of a failed pickup', async () => {
  const { backend, pickup } = await openPickup();
  backend.setResponse(`POST /pickups/${pickup.id}/failure`, pickup);

  await pressButton('Could not collect');
  await selectOption('Documents missing');
  await pressButton('Send for rebooking');

  await screen.findByText('Sent to the lead’s owner to rebook');
  expect(backend.getRequests(`POST /pickups/${pickup.id}/failure`)).toMatchObject([
    { body: { reason: 'Documents missing' } },
  ]);
});

test('keeps the reason when the pickup is already finished', async () => {
  const { backend, pickup } = await openPickup();
  backend.setError(`POST /pickups/${pickup.id}/failure`, 409, { code: 'pickup_finished' });

  await pressButton('Could not collect');
  await fillField('Reason', 'Gate locked');
  await pressButton('Send for rebooking');

  expect(await screen.findByText('This pickup is already over.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Gate locked');
});

test('hides the actions that the server does not allow', async () => {
  await openPickup(buildPickup({ canPerform: false, canReschedule: false, canLogInteraction: false }));

  expect(
    screen.queryAllByRole('button', { name: /Start pickup|Could not collect|Reschedule|Log interaction/ }),
  ).toEqual([]);
});

test('a held pickup shows "Do not collect" and cannot be started', async () => {
  await openPickup(buildPickup({ holdReason: 'Open loan' }));

  expect(screen.getByText('Do not collect')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start pickup' })).not.toBeOnTheScreen();
});
