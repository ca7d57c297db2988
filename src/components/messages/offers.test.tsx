import { screen } from '@testing-library/react-native';

import { buildPayment, buildVehiclePayments } from '../../../dev/jest/factories/payments';
import { buildPickup } from '../../../dev/jest/factories/pickups';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { openPickup, openVehicle } from '../../../dev/jest/openScreens';
import { pressButton } from '../../../dev/jest/userActions';

test.each([
  ['scheduled', 'Send the booking', /is booked for/],
  ['en_route', 'Tell the customer we’re coming', /is on the way to collect/],
])('a pickup with status %s offers its message', async (status, buttonName, expectedText) => {
  await openPickup(buildPickup({ status }));

  await pressButton(buttonName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a held pickup does not offer its booking', async () => {
  await openPickup(buildPickup({ status: 'scheduled', holdReason: 'Open loan' }));

  expect(screen.queryByRole('button', { name: 'Send the booking' })).not.toBeOnTheScreen();
});

test('a payment offers its message', async () => {
  const { backend, vehicle } = await openVehicle(
    buildVehicle({
      agreedPricePaise: 1_850_000,
      balance: { paidPaise: 500_000, duePaise: 1_350_000, isUnpaid: true },
      customerContact: {
        phone: '+919876543210',
        formattedPhone: '98765 43210',
        secondPhone: null,
        formattedSecondPhone: null,
        address: '',
      },
    }),
  );
  const payments = [buildPayment({ amountPaise: 500_000 })];
  backend.setResponse(`GET /vehicles/${vehicle.id}/payments`, buildVehiclePayments({ payments }));
  await pressButton(/₹13,500 due/);

  await pressButton('Tell the customer');

  expect(await screen.findByText(/we have paid you ₹5,000/)).toBeOnTheScreen();
});
