import { screen } from '@testing-library/react-native';

import { buildLead } from '../../../dev/jest/factories/leads';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { openLead } from '../../../dev/jest/openScreens';
import { pressButton } from '../../../dev/jest/userActions';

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
