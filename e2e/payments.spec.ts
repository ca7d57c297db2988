import { createVehicle, VEHICLE_CARD_NAME } from './support/factories';
import { expect, test } from './support/fixtures';

test('a vehicle is unpaid unless a valid payment covers its price', async ({ server, openApp }) => {
  const vehicle = await createVehicle(server, 'collected', { quotedPricePaise: 1_850_000 });
  const managerApp = await openApp('manager', { path: '/vehicles' });
  await managerApp.selectOption('Unpaid 1');
  await expect(managerApp.getByText('₹18,500 due')).toBeVisible();
  const app = await openApp('compliance', { path: `/vehicles/${vehicle.id}` });
  await app.pressButton(/Agreed price/);

  await app.pressButton('Record payment');
  await app.fillFields({ 'Amount (₹)': 'Rs 18,500/-', 'UTR or cheque number': 'UTR 4471' });
  await app.pressButton('Save payment');
  await expect(managerApp.getByRole('radio', 'Unpaid 0')).toBeVisible();

  await app.pressButton('Void');
  await app.selectOption('Payment failed');
  await app.pressButton('Void payment');
  await expect(app.getByText('Voided by Kavita Rao: Payment failed')).toBeVisible();
  await expect(managerApp.getByText('₹18,500 due')).toBeVisible();
});

test('yard staff see no price or payment', async ({ server, openApp }) => {
  await createVehicle(server, 'collected', { quotedPricePaise: 1_850_000 });
  const yardApp = await openApp('yard', { path: '/vehicles' });

  await yardApp.pressButton(VEHICLE_CARD_NAME);

  await expect(yardApp.getByRole('button', 'Advance stage')).toBeVisible();
  await expect(yardApp.page.getByText(/₹|price|paid/i)).toHaveCount(0);
});
