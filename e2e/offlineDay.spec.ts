import { randomUUID } from 'node:crypto';

import type { AppDriver } from './support/AppDriver';
import {
  createLead,
  createVehicle,
  importLeads,
  VEHICLE_CARD_NAME,
  VEHICLE_PHOTOS,
} from './support/factories';
import { expect, test } from './support/fixtures';

async function restartAndReconnect(app: AppDriver, pendingCount: number): Promise<void> {
  const pendingPill = app.getByText(`${pendingCount} pending`);
  await expect(pendingPill).toBeVisible();
  await app.page.goto('/home');
  await expect(pendingPill).toBeVisible();
  await app.setOnline(true);
  await expect(app.getByText(/^\d+ (pending|not sent)$/)).toHaveCount(0);
}

async function logCall(app: AppDriver, outcome: string): Promise<void> {
  await app.pressButton('Log interaction');
  await app.selectOption(outcome);
  await app.pressButton('Save');
  await expect(app.getByText(`Call · ${outcome}`)).toBeVisible();
}

test('a telecaller’s offline day reaches the server once', async ({ server, openApp }) => {
  await importLeads(server, 200);
  const lead = await createLead(server);
  const client = await server.createClient('manager');
  await client.post('/leads', {
    id: randomUUID(),
    customerName: 'M. Iyer',
    phone: '9811122233',
    source: 'call',
  });
  const app = await openApp('telecaller');
  await app.restartOffline();

  await app.openTab('Leads');
  await app.page.getByRole('searchbox').fill('sharma rakesh');
  await app.pressButton(/^Rakesh Sharma/);
  await logCall(app, 'Reached');
  await app.pressButton('Back');
  await app.pressButton('Add lead');
  await app.fillFields({ Phone: '98111 22233', Name: 'Meena Iyer' });
  await app.pressButton('Save lead');
  await expect(app.getByText('2 pending')).toBeVisible();
  await app.page.goto('/leads');
  await app.pressButton(/^Meena Iyer/);
  await logCall(app, 'No answer');
  await app.pressButton('Status');
  await app.selectOption('Interested');
  await restartAndReconnect(app, 4);

  await expect(app.getByText('Meena Iyer may be a duplicate')).toBeVisible();
  const { items } = (await client.get('/leads', { params: { search: 'Meena' } })).data;
  expect(items).toMatchObject([{ status: 'interested' }]);
  expect((await client.get(`/leads/${items[0].id}`)).data.interactions).toMatchObject([
    { outcome: 'no_answer' },
  ]);
  expect((await client.get(`/leads/${lead.id}`)).data.interactions).toMatchObject([{ outcome: 'reached' }]);
});

test('an agent’s offline day reaches the server once', async ({ server, openApp }) => {
  const vehicle = await createVehicle(server, 'pickup_scheduled');
  const app = await openApp('agent');
  await app.restartOffline();

  await app.openTab('Tasks');
  await app.pressButton('Add task');
  await app.fillFields({ Title: 'Refuel the tow truck' });
  await app.pressButton('Save task');
  await app.pressButton(/^Refuel the tow truck/);
  await app.fillFields({ Comment: 'The pump is closed' });
  await app.pressButton('Send comment');
  await expect(app.getByText('2 pending')).toBeVisible();
  await app.page.goto(`/pickups/${vehicle.pickupId}`);
  await app.pressButton('Start pickup');
  await app.pressButton('Mark as collected');
  await app.takePhotos('Vehicle photos', VEHICLE_PHOTOS);
  await app.takePhotos('Registration document', ['registration-document.jpg']);
  await app.pressButton('Mark as collected');
  await restartAndReconnect(app, 4);

  const client = await server.createClient('agent');
  const { stageRecords } = (await client.get(`/vehicles/${vehicle.id}`)).data;
  expect(stageRecords).toMatchObject([{ stage: 'collected', media: [{}, {}, {}, {}, {}] }]);
  const { items } = (await client.get('/tasks')).data;
  expect(items).toMatchObject([{ title: 'Refuel the tow truck' }]);
  expect((await client.get(`/tasks/${items[0].id}`)).data.comments).toHaveLength(1);
});

test('a yard operator’s offline day reaches the server once', async ({ server, openApp }) => {
  const vehicle = await createVehicle(server, 'documents_verified');
  const arrival = await createVehicle(server, 'collected', {
    phone: '9811122233',
    registrationNumber: 'HR 26 AK 7310',
  });
  const app = await openApp('yard');
  await app.restartOffline();

  await app.openTab('Vehicles');
  await app.page.getByRole('searchbox').fill('7310');
  await app.pressButton(/^H R, 2 6/);
  await app.pressButton('Advance stage');
  await app.fillFields({ 'Weight (kg)': '1,040' });
  await app.pressButton('Mark as received');
  await expect(app.getByText('1 pending')).toBeVisible();
  await app.page.goto('/vehicles');
  await app.pressButton(VEHICLE_CARD_NAME);
  await app.pressButton('Advance stage');
  await app.takePhotos('Depollution photos', ['depollution-2.jpg']);
  for (const option of await app.getByRole('radio', 'Removed').all()) {
    await option.tap();
  }
  await app.pressButton('Mark as depolluted');
  await restartAndReconnect(app, 2);

  const client = await server.createClient('manager');
  expect((await client.get(`/vehicles/${arrival.id}`)).data.stageRecords.slice(1)).toMatchObject([
    { values: { weightKg: 1040 } },
  ]);
  expect((await client.get(`/vehicles/${vehicle.id}`)).data.stageRecords.slice(3)).toMatchObject([
    { stage: 'depolluted' },
  ]);
});
