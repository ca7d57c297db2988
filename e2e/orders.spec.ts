import { randomUUID } from 'node:crypto';

import type { AppDriver } from './support/AppDriver';
import { createVehicle } from './support/factories';
import { expect, expectLive, test } from './support/fixtures';

async function cancelOrder(app: AppDriver): Promise<void> {
  await app.pressButton('More actions');
  await app.pressButton('Cancel order');
  await app.selectOption('Sold elsewhere');
  await app.pressButton('Cancel the order');
  await expect(app.getByText('Order cancelled by Priya Nair')).toBeVisible();
}

test('a hold reaches an open checklist and blocks it until the release', async ({ server, openApp }) => {
  const vehicle = await createVehicle(server, 'collected');
  const yardApp = await openApp('yard', { path: `/vehicles/${vehicle.id}` });
  await yardApp.pressButton('Advance stage');
  await yardApp.getByRole('textbox', /^Weight/).fill('640');
  const app = await openApp('compliance', { path: `/vehicles/${vehicle.id}` });

  await app.pressButton('More actions');
  await app.pressButton('Put on hold');
  await app.selectOption('Open loan');
  await app.pressButton('Hold vehicle');
  await expectLive(yardApp.getByText('Do not dismantle')).toBeVisible();
  await yardApp.pressButton(/^Mark as received/);
  await expect(yardApp.getByText(/^This vehicle is on hold/)).toBeVisible();

  await app.pressButton('Release hold');
  await app.selectOption('Loan closed, NOC received');
  await app.pressButton('Release');
  await expectLive(yardApp.getByText('Do not dismantle')).toBeHidden();
  await yardApp.pressButton(/^Mark as received/);
  await expect(app.getByText('640 kg').first()).toBeVisible();
});

test('a vehicle cached before its hold shows the hold offline', async ({ server, openApp }) => {
  const vehicle = await createVehicle(server, 'documents_verified');
  const app = await openApp('yard');
  await app.waitForCachedText('listTaskPages');
  const client = await server.createClient('compliance');
  await client.post(`/vehicles/${vehicle.id}/hold`, { id: randomUUID(), reason: 'Theft flag' });
  await app.waitForCachedText('Theft flag');

  await app.setOnline(false);
  await app.page.goto(`/vehicles/${vehicle.id}`);

  await expect(app.getByText('Do not dismantle')).toBeVisible();
  await expect(app.getByRole('button', 'Advance stage')).toBeHidden();
});

test('a cancellation appears on the agent’s open pickup', async ({ server, openApp }) => {
  const vehicle = await createVehicle(server, 'pickup_scheduled');
  const agentApp = await openApp('agent', { path: `/pickups/${vehicle.pickupId}` });
  const app = await openApp('telecaller', { path: `/vehicles/${vehicle.id}` });

  await cancelOrder(app);

  await expectLive(agentApp.getByText('Don’t collect this vehicle.')).toBeVisible();
});

test('the lead of a cancelled order converts again', async ({ server, openApp }) => {
  const vehicle = await createVehicle(server, 'pickup_scheduled');
  const app = await openApp('telecaller', { path: `/vehicles/${vehicle.id}` });
  await cancelOrder(app);

  await app.pressButton('Open lead');
  await app.pressButton('Status');
  await app.selectOption('Interested');
  await app.pressButton('Convert');
  await app.pressButton('Convert and book pickup');

  await expect(app.getByRole('heading', 'Book pickup')).toBeVisible();
});

test('a Certificate of Deposit number recorded early prefills its stage', async ({ server, openApp }) => {
  const vehicle = await createVehicle(server, 'dismantled');
  const app = await openApp('compliance', { path: `/vehicles/${vehicle.id}` });
  await app.pressButton(/^Certificate of Deposit/);
  await app.fillFields({ 'Certificate of Deposit number': 'COD-17' });
  await app.pressButton('Save number');
  await expect(app.getByText('COD-17')).toBeVisible();

  await app.pressButton('Advance stage');
  await expect(app.getByRole('textbox', 'Certificate of Deposit number')).toHaveValue('COD-17');
  await app.fillFields({ 'Certificate of Vehicle Scrapping number': 'CVS-9' });
  await app.pressButton('Record certificate');

  await expect(app.getByText('CVS-9').first()).toBeVisible();
});
