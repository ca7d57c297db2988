import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildPayment, buildVehiclePayments } from '../../../dev/jest/factories/payments';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { openVehicle } from '../../../dev/jest/openScreens';
import { fillField, pressButton, selectOption } from '../../../dev/jest/userActions';

async function openPayments(vehiclePayments = buildVehiclePayments()) {
  const vehicle = buildVehicle({ agreedPricePaise: 1_850_000, balance: vehiclePayments.balance });
  const path = `/vehicles/${vehicle.id}` as const;
  const backend = new FakeBackend().setResponse(`GET ${path}/payments`, vehiclePayments);
  await openVehicle(vehicle, backend);
  await pressButton(/Agreed price/);
  await screen.findByText('Paid');
  return { backend, path };
}

test('records the typed amount in paise', async () => {
  const { backend, path } = await openPayments();
  backend.setResponse(`POST ${path}/payments`, buildVehiclePayments());
  await pressButton('Record payment');

  await fillField('Amount (₹)', 'Rs 10,000.50/-');
  await selectOption('UPI');
  await pressButton('Save payment');

  await screen.findByText('Payment of ₹10,000.50 recorded');
  expect(backend.getRequests(`POST ${path}/payments`)).toMatchObject([
    { body: { amountPaise: 1_000_050, method: 'upi' } },
  ]);
});

test('retries a payment with the same id', async () => {
  const { backend, path } = await openPayments();
  await pressButton('Record payment');
  await pressButton('Save payment');
  await screen.findByText('Can’t reach the server. Check your connection and try again.');
  backend.setResponse(`POST ${path}/payments`, buildVehiclePayments());

  await pressButton('Save payment');

  await screen.findByText('Payment of ₹18,500 recorded');
  const [firstRequest, ...retries] = backend.getRequests(`POST ${path}/payments`);
  expect(retries).toEqual([{ ...firstRequest, mutationId: expect.any(String) }]);
});

test.each(['', '0', '18k'])('rejects the amount "%s"', async text => {
  await openPayments();
  await pressButton('Record payment');

  await fillField('Amount (₹)', text);
  await pressButton('Save payment');

  expect(await screen.findByText('Enter an amount such as 18,500')).toBeOnTheScreen();
});

test('voids a payment with a reason', async () => {
  const payment = buildPayment();
  const { backend, path } = await openPayments(buildVehiclePayments({ payments: [payment] }));
  const voidRoute = `POST ${path}/payments/${payment.id}/void` as const;
  backend.setResponse(voidRoute, buildVehiclePayments());

  await pressButton('Void');
  await selectOption('Wrong amount');
  await pressButton('Void payment');

  await screen.findByText('Payment voided');
  expect(backend.getRequests(voidRoute)).toMatchObject([{ body: { reason: 'Wrong amount' } }]);
});

test('changes the agreed price', async () => {
  const { backend, path } = await openPayments();
  backend.setResponse(`PUT ${path}/price`, buildVehiclePayments());

  await pressButton('Change price');
  await fillField('Agreed price (₹)', '19,000');
  await pressButton('Save price');

  await screen.findByText('Price saved');
  expect(backend.getRequests(`PUT ${path}/price`)).toMatchObject([{ body: { agreedPricePaise: 1_900_000 } }]);
});

test('offers no action that the server does not allow', async () => {
  await openPayments(
    buildVehiclePayments({
      canSetPrice: false,
      canRecordPayment: false,
      payments: [buildPayment({ canVoid: false })],
    }),
  );

  expect(screen.queryByRole('button', { name: /Record payment|Change price|Void/ })).not.toBeOnTheScreen();
});

test('hides the empty payment list of a cancelled order', async () => {
  await openPayments(buildVehiclePayments({ cancelledAt: '2026-06-14T05:00:00Z' }));

  expect(screen.queryByText('No payments yet')).not.toBeOnTheScreen();
});

test.each([
  ['pickup_scheduled', 'Do not collect'],
  ['received_at_yard', 'Do not dismantle'],
] as const)('a hold at %s says "%s"', async (stage, expectedWarning) => {
  await openPayments(buildVehiclePayments({ stage, holdReason: 'Open loan' }));

  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
});
