import { randomUUID } from 'node:crypto';

import type { AppDriver } from './support/AppDriver';
import { advanceVehicle, createVehicle, PLATE_LABEL, VEHICLE_CARD_NAME } from './support/factories';
import { expect, expectLive, test } from './support/fixtures';

async function submitDepollution(app: AppDriver): Promise<void> {
  await app.pressButton('Advance stage');
  await app.takePhotos('Depollution photos', ['depollution-2.jpg']);
  for (const option of await app.getByRole('radio', 'Removed').all()) {
    await option.tap();
  }
  await app.pressButton('Mark as depolluted');
  await expect(app.getByText('1 pending')).toBeVisible();
}

test('a move saved offline is pending, and reaches a second device within 5 s of reconnecting', async ({
  server,
  openApp,
}) => {
  await createVehicle(server, 'documents_verified');
  const managerApp = await openApp('manager', { path: '/vehicles' });
  const managerCard = managerApp.getByRole('button', VEHICLE_CARD_NAME);
  const app = await openApp('yard');
  await app.restartOffline();
  await app.pressButton(new RegExp(PLATE_LABEL));
  await submitDepollution(app);
  await app.page.reload();
  await expect(app.getByText('1 pending')).toBeVisible();
  await expect(managerCard).toContainText('Documents verified');

  await app.setOnline(true);

  await expectLive(managerCard).toContainText('Depolluted');
  await expect(app.getByText('1 pending')).toBeHidden();
});

test('a queued move that conflicts shows the current stage and keeps its photo as evidence', async ({
  server,
  openApp,
}) => {
  const vehicle = await createVehicle(server, 'documents_verified');
  const path = `/vehicles/${vehicle.id}`;
  const app = await openApp('yard', { path });
  await app.restartOffline();
  await submitDepollution(app);
  await advanceVehicle(server, vehicle);

  await app.setOnline(true);
  await app.pressButton(/1 not sent/);
  await expect(app.getByText(/moved this vehicle first\. It is now at Depolluted\./)).toBeVisible();
  await app.pressButton('Add as evidence');
  await expect(app.getByText('Everything is sent')).toBeVisible();

  const managerApp = await openApp('manager', { path });
  await expect(managerApp.getByRole('group', 'Additional evidence').getByRole('button')).toHaveCount(1);
});

test('two stages queued in a row arrive in order', async ({ server, openApp }) => {
  const vehicle = await createVehicle(server, 'documents_verified');
  const app = await openApp('yard', { path: `/vehicles/${vehicle.id}` });
  await app.restartOffline();
  await submitDepollution(app);
  await app.pressButton('Advance stage');
  await app.takePhotos('Dismantling photos', ['dismantling-1.jpg']);
  await app.getByRole('checkbox', 'Glass').tap();
  await app.pressButton('Mark as dismantled');
  await expect(app.getByText('2 pending')).toBeVisible();
  await expect(app.getByRole('button', 'Advance stage')).toBeHidden();

  await app.setOnline(true);

  const client = await server.createClient('manager');
  await expect.poll(async () => (await client.get(`/vehicles/${vehicle.id}`)).data.stage).toBe('dismantled');
});

test('a queued move that a hold rejected is sent on Retry after the release', async ({ server, openApp }) => {
  const vehicle = await createVehicle(server, 'documents_verified');
  const path = `/vehicles/${vehicle.id}`;
  const client = await server.createClient('compliance');
  const app = await openApp('yard', { path });
  await app.restartOffline();
  await submitDepollution(app);
  const { data: heldVehicle } = await client.post(`${path}/hold`, { id: randomUUID(), reason: 'Theft flag' });
  await app.setOnline(true);
  await app.pressButton('See what wasn’t sent');
  await expect(app.getByText('On hold: Theft flag')).toBeVisible();

  await client.post(`${path}/release`, {
    id: randomUUID(),
    holdId: heldVehicle.activeHoldId,
    reason: 'Cleared by police',
  });
  await expect(app.getByText('The hold is released')).toBeVisible();
  await app.pressButton('Retry');

  await expect.poll(async () => (await client.get(path)).data.stage).toBe('depolluted');
});
