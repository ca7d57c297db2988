import { advanceVehicle, createVehicle, VEHICLE_CARD_NAME } from './support/factories';
import { expect, expectLive, test } from './support/fixtures';

test('a stage move appears on a second client without a refresh', async ({ server, openApp }) => {
  const vehicle = await createVehicle(server, 'collected');
  const managerApp = await openApp('manager', { path: '/vehicles' });
  const card = managerApp.getByRole('button', VEHICLE_CARD_NAME);
  await expect(card).toContainText('Collected');
  const yardApp = await openApp('yard', { path: `/vehicles/${vehicle.id}` });

  await yardApp.pressButton('Advance stage');
  await yardApp.getByRole('textbox', /^Weight/).fill('640');
  await yardApp.pressButton(/^Mark as received/);

  await expectLive(card).toContainText('Received at yard');
});

test('a client resumes live updates after a change that it missed offline', async ({ server, openApp }) => {
  const vehicle = await createVehicle(server, 'pickup_scheduled');
  const app = await openApp('manager', { path: '/vehicles' });
  const card = app.getByRole('button', VEHICLE_CARD_NAME);
  await expect(card).toContainText('Pickup scheduled');
  await app.page.context().setOffline(true);
  const collectedVehicle = await advanceVehicle(server, vehicle);

  await app.page.context().setOffline(false);

  await expect(card).toContainText('Collected');
  await advanceVehicle(server, collectedVehicle);
  await expectLive(card).toContainText('Received at yard');
});
