import { screen, waitFor } from '@testing-library/react-native';

import { buildLead } from '../../../dev/jest/factories/leads';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { openLead } from '../../../dev/jest/openScreens';
import { fillField, pressButton } from '../../../dev/jest/userActions';

async function convertLead(vehicle) {
  const { backend, lead } = await openLead();
  backend
    .setResponse(`POST /leads/${lead.id}/convert`, vehicle)
    .setResponse(`GET /vehicles/${vehicle.id}`, vehicle);
  await pressButton('Convert');
  await pressButton('Convert and book pickup');
}

test('opens the booking form after the conversion', async () => {
  await convertLead(buildVehicle({ stage: 'pickup_scheduled', canBookPickup: true }));

  expect(await screen.findByRole('button', { name: 'Book pickup' })).toBeOnTheScreen();
  expect(screen.getByText('Time slot')).toBeOnTheScreen();
});

test('opens the vehicle when its pickup is already booked', async () => {
  await convertLead(buildVehicle({ canBookPickup: false }));

  expect(await screen.findByText('Pickup scheduled')).toBeOnTheScreen();
});

test('requires a registration', async () => {
  await openLead(buildLead({ registrationNumber: null }));

  await pressButton('Convert');
  await pressButton('Convert and book pickup');

  expect(await screen.findByText('Enter the registration number')).toBeOnTheScreen();
});

test('warns that the typed registration already has a scrap order', async () => {
  const { backend } = await openLead(buildLead({ registrationNumber: null }));
  backend.setResponse('GET /leads/duplicates', [
    {
      matchedField: 'registrationNumber',
      ownerName: 'Neha Kapoor',
      lead: null,
      vehicleId: buildVehicle().id,
    },
  ]);

  await pressButton('Convert');
  await fillField('Registration', 'DL3CAB4821');

  expect(await screen.findByText('This vehicle already has a scrap order')).toBeOnTheScreen();
});

test('checks the stored registration against the other leads', async () => {
  const { backend, lead } = await openLead();

  await pressButton('Convert');

  await waitFor(() =>
    expect(backend.getRequests('GET /leads/duplicates')).toMatchObject([
      { params: { registrationNumber: lead.registrationNumber, excludeLeadId: lead.id } },
    ]),
  );
});
