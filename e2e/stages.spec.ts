import { addDays } from 'date-fns';

import type { TestServer } from './support/TestServer';
import { createVehicle, VEHICLE_PHOTOS, VEHICLE_CARD_NAME } from './support/factories';
import { expect, test } from './support/fixtures';

async function fetchStage(server: TestServer, vehicleId: string) {
  const client = await server.createClient('manager');
  return (await client.get(`/vehicles/${vehicleId}`)).data.stage;
}

test('collecting with three vehicle photos is blocked', async ({ server, openApp }) => {
  const vehicle = await createVehicle(server, 'pickup_scheduled');
  const app = await openApp('agent', { path: `/vehicles/${vehicle.id}` });
  await app.pressButton('Advance stage');
  await app.takePhotos('Vehicle photos', VEHICLE_PHOTOS.slice(0, 3));
  await app.takePhotos('Registration document', ['registration-document.jpg']);

  await app.pressButton('Mark as collected');

  await expect(app.getByText('At least 4 vehicle photos needed')).toBeVisible();
  expect(await fetchStage(server, vehicle.id)).toBe('pickup_scheduled');
});

test('collecting with location denied explains why, links to settings and changes no stage', async ({
  server,
  openApp,
}) => {
  const vehicle = await createVehicle(server, 'pickup_scheduled');
  const app = await openApp('agent', { path: `/vehicles/${vehicle.id}`, locationState: 'permissionDenied' });
  await app.pressButton('Advance stage');
  await app.takePhotos('Vehicle photos', VEHICLE_PHOTOS);
  await app.takePhotos('Registration document', ['registration-document.jpg']);

  await app.pressButton('Mark as collected');
  await expect(app.getByRole('heading', 'Turn on location to collect')).toBeVisible();
  await expect(app.getByText(/^The pickup location is part of the vehicle’s record/)).toBeVisible();
  await app.pressButton('Open settings');

  await expect(app.getByRole('dialog', 'Settings')).toBeVisible();
  expect(await fetchStage(server, vehicle.id)).toBe('pickup_scheduled');
});

test('the action that issues the certificate is hidden from yard staff', async ({ server, openApp }) => {
  const vehicle = await createVehicle(server, 'dismantled');

  const app = await openApp('yard', { path: `/vehicles/${vehicle.id}` });

  await expect(app.getByText('Waiting for: Compliance officer')).toBeVisible();
  await expect(app.getByRole('button', 'Advance stage')).toBeHidden();
});

test('a vehicle that has been at the yard for four days has the overdue badge', async ({
  server,
  openApp,
}) => {
  await createVehicle(server, 'received_at_yard');
  await server.setTime(addDays(server.currentTime, 4));

  const app = await openApp('manager', { path: '/vehicles' });

  await expect(app.getByRole('button', VEHICLE_CARD_NAME)).toContainText(/Overdue.*4 days/);
});

test('a video in the viewer can be paused', async ({ server, openApp }) => {
  const vehicle = await createVehicle(server, 'collected');
  const app = await openApp('yard', { path: `/vehicles/${vehicle.id}` });
  await app.pressButton('Advance stage');
  await app.pressButton('Record video');
  await app.pressButton('walkaround.mp4');
  await app.pressButton('Video 1, Photos');
  const video = app.page.locator('video');
  await expect(video).toHaveJSProperty('paused', false);

  await video.click();

  await expect(video).toHaveJSProperty('paused', true);
});
