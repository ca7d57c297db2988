import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildPickup, LOCALITY } from '../../../dev/jest/factories/pickups';
import { buildUserReference } from '../../../dev/jest/factories/users';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { openVehicle } from '../../../dev/jest/openScreens';
import { fillField, pickDate, pressButton, selectOption } from '../../../dev/jest/userActions';

const AGENT = { ...buildUserReference('Imran Khan'), pickupCount: 2 };

async function openBookingForm(failedPickup) {
  const pickups = failedPickup ? [{ ...failedPickup, canOpen: true }] : [];
  const backend = new FakeBackend()
    .setResponse('GET /pickups/agents', [AGENT])
    .setResponse('GET /localities', [LOCALITY])
    .setResponse('POST /pickups', buildPickup());
  pickups.forEach(pickup => backend.setResponse(`GET /pickups/${pickup.id}`, pickup));
  const testContext = await openVehicle(
    buildVehicle({ stage: 'pickup_scheduled', canBookPickup: true, pickups }),
    backend,
  );
  await pressButton('Book pickup');
  await screen.findByText('2 pickups in this slot');
  return testContext;
}

async function submitBooking() {
  await selectOption(/Imran Khan/);
  await pressButton(/^Area or PIN code/);
  await pressButton(LOCALITY.label);
  await fillField('House and street', '12 Mall Road');
  await pressButton('Book pickup');
}

test('books tomorrow morning by default', async () => {
  const { backend, vehicle } = await openBookingForm();

  await submitBooking();

  await screen.findByRole('heading', { name: 'Pickup' });
  expect(backend.getRequests('POST /pickups')).toMatchObject([
    {
      body: {
        vehicleId: vehicle.id,
        date: '2026-06-16',
        slot: 'morning',
        agentId: AGENT.id,
        localityId: LOCALITY.id,
        street: '12 Mall Road',
      },
    },
  ]);
});

test('shows every missing field together', async () => {
  await openBookingForm();

  await pressButton('Book pickup');

  expect(await screen.findByText('Choose an agent')).toBeOnTheScreen();
  expect(screen.getByText('Choose the area')).toBeOnTheScreen();
  expect(screen.getByText('Enter the house and street')).toBeOnTheScreen();
});

test('clears the error of a past slot when the date changes', async () => {
  const { backend } = await openBookingForm();
  backend.setError('POST /pickups', 422, { code: 'slot_in_past' });
  await submitBooking();
  await screen.findByRole('alert');
  await waitForElementToBeRemoved(() => screen.queryByRole('alert'), { timeout: 10_000, interval: 1000 });
  expect(screen.getByText(/That time slot has passed/)).toBeOnTheScreen();

  await pickDate('Date', '2026-06-17T10:00');

  expect(screen.queryByText(/That time slot has passed/)).not.toBeOnTheScreen();
});

test('starts a rebooking from the address of the failed attempt', async () => {
  await openBookingForm(buildPickup({ status: 'failed', street: '7 Ring Road' }));

  expect(screen.getByLabelText('House and street')).toHaveDisplayValue('7 Ring Road');
  expect(screen.getByText(LOCALITY.label)).toBeOnTheScreen();
});

test('searches the areas for the PIN code in the street', async () => {
  const { backend } = await openBookingForm();
  await fillField('House and street', '12 Mall Road, Delhi 110018');

  await pressButton(/^Area or PIN code/);

  await screen.findByText(LOCALITY.label);
  expect(backend.getRequests('GET /localities')).toMatchObject([{ params: { search: '110018' } }]);
});

test('removes the selected area from the street', async () => {
  await openBookingForm();
  await fillField('House and street', `12 Mall Road, ${LOCALITY.label}`);

  await pressButton(/^Area or PIN code/);
  await pressButton(LOCALITY.label);

  expect(screen.getByLabelText('House and street')).toHaveDisplayValue('12 Mall Road');
});

test('reschedules the pickup that a lost response had booked', async () => {
  const { backend } = await openBookingForm();
  backend.setHandler('POST /pickups', () => null);
  await submitBooking();
  const [{ id, street }] = backend.getBodies('POST /pickups');
  const savedPickup = buildPickup({
    id,
    street,
    agent: AGENT,
    slot: 'morning',
    scheduledAt: '2026-06-16T03:30:00.000Z',
  });
  backend
    .setError('POST /pickups', 409, { code: 'id_conflict' })
    .setResponse(`GET /pickups/${id}`, savedPickup)
    .setResponse(`PATCH /pickups/${id}`, savedPickup);
  await selectOption('3–6 pm');
  await pressButton('Book pickup');
  await screen.findByText(/^Imran Khan.*9 am–12 pm/);

  await pressButton('Save changes');

  await screen.findByText('Pickup updated');
  expect(backend.getBodies(`PATCH /pickups/${id}`)).toEqual([{ slot: 'evening' }]);
});
