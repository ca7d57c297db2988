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

test('links to the order that has the registration', async () => {
  const otherVehicle = buildVehicle({ stage: 'depolluted' });
  const { backend, lead, user } = await openLead();
  backend
    .setError(`POST /leads/${lead.id}/convert`, 409, {
      code: 'registration_in_process',
      vehicleId: otherVehicle.id,
    })
    .setResponse(`GET /vehicles/${otherVehicle.id}`, otherVehicle);
  await pressButton('Convert');
  await pressButton('Convert and book pickup');

  await user.press(await screen.findByRole('link', { name: /Another order with this number is in process/ }));

  expect(backend.getRequests(`GET /vehicles/${otherVehicle.id}`)).toHaveLength(1);
});

test('converts the registration of a closed order after a confirmation', async () => {
  const { backend, lead, user } = await openLead();
  const route = `POST /leads/${lead.id}/convert`;
  backend.setError(route, 409, { code: 'registration_closed', vehicleId: buildVehicle().id });
  await pressButton('Convert');
  await pressButton('Convert and book pickup');

  await user.press(await screen.findByRole('switch', { name: /I have checked/ }));
  await pressButton('Convert and book pickup');

  expect(backend.getBodies(route).map(body => body.confirmsClosedOrder)).toEqual([undefined, true]);
});

test('converts a vehicle that was never registered with its chassis number', async () => {
  const { backend, lead, user } = await openLead(buildLead({ registrationNumber: 'NA' }));
  await pressButton('Convert');

  await user.press(await screen.findByRole('switch', { name: /Never registered/ }));
  await fillField('Chassis number', 'MA3EWDE1S00123456');
  await pressButton('Convert and book pickup');

  expect(backend.getBodies(`POST /leads/${lead.id}/convert`)).toMatchObject([
    { isUnregistered: true, registrationNumber: 'MA3EWDE1S00123456' },
  ]);
});

test('changes the price of the order that a lost response had created', async () => {
  const vehicle = buildVehicle({ agreedPricePaise: 1_000_000 });
  const { backend, lead } = await openLead();
  await pressButton('Convert');
  await pressButton('Convert and book pickup');
  backend
    .setError(`POST /leads/${lead.id}/convert`, 409, { code: 'id_conflict' })
    .setResponse(`GET /leads/${lead.id}`, { ...lead, status: 'converted', vehicleId: vehicle.id })
    .setResponse(`GET /vehicles/${vehicle.id}`, vehicle);
  await fillField('Agreed price (₹)', '12000');
  await pressButton('Convert and book pickup');
  await screen.findByText(/₹10,000\sSave again/);

  await pressButton('Save changes');

  expect(backend.getBodies(`PUT /vehicles/${vehicle.id}/price`)).toMatchObject([
    { agreedPricePaise: 1_200_000 },
  ]);
});
