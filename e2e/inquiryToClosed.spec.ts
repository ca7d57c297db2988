import type { AppDriver } from './support/AppDriver';
import { getAccount } from './support/TestServer';
import { VEHICLE_PHOTOS, VEHICLE_CARD_NAME } from './support/factories';
import { expect, test } from './support/fixtures';

async function openVehicle(app: AppDriver) {
  await app.page.goto('/vehicles');
  await app.pressButton(VEHICLE_CARD_NAME);
}

async function submitStage(app: AppDriver, submitLabel: string, expectedStageName: string) {
  await app.pressButton(submitLabel);
  await expect(app.getByText(`Moved to ${expectedStageName}`)).toBeVisible();
}

test('staff take a vehicle from inquiry to closed', async ({ openApp }) => {
  test.slow();

  await test.step('a telecaller signs in, adds a lead, logs a call, converts it and books a pickup', async () => {
    const app = await openApp(null);
    const { email, password } = getAccount('telecaller');
    await app.fillFields({ Email: email, Password: password });
    await app.pressButton('Sign in');

    await app.openTab('Leads');
    await app.pressButton('Add lead');
    await app.fillFields({ Phone: '98765 43210', Name: 'Rakesh Sharma', Make: 'Maruti', Model: '800' });
    await app.pressButton('Save lead');

    await app.pressButton(/^Rakesh Sharma/);
    await app.pressButton('Log interaction');
    await app.selectOption('Reached');
    await app.pressButton('Save');
    await expect(app.getByText('Contacted')).toBeVisible();

    await app.pressButton('Convert');
    await app.fillFields({ Registration: 'dl3cab4821' });
    await app.pressButton('Convert and book pickup');
    await app.selectOption(/^Imran Khan/);
    await app.pressButton(/^Area or PIN code/);
    await app.getByRole('searchbox', 'Area name or PIN code').fill('maya puri');
    await app.pressButton('Mayapuri, Delhi 110064');
    await app.fillFields({ 'House and street': 'B-42, Phase 1' });
    await app.pressButton('Book pickup');
    await expect(app.getByText('B-42, Phase 1, Mayapuri, Delhi 110064')).toBeVisible();
  });

  await test.step('the agent starts the pickup and collects the vehicle', async () => {
    const app = await openApp('agent');
    await openVehicle(app);
    await app.pressButton(/^Tomorrow, 9 am–12 pm/);
    await app.pressButton('Start pickup');
    await app.pressButton('Mark as collected');
    await app.takePhotos('Vehicle photos', VEHICLE_PHOTOS);
    await app.takePhotos('Registration document', ['registration-document.jpg']);
    await submitStage(app, 'Mark as collected', 'Collected');
  });

  const yardApp = await openApp('yard');
  const complianceApp = await openApp('compliance');

  await test.step('the yard weighs it', async () => {
    await openVehicle(yardApp);
    await yardApp.pressButton('Advance stage');
    await yardApp.fillFields({ 'Weight (kg)': '1,040' });
    await submitStage(yardApp, 'Mark as received', 'Received at yard');
  });

  await test.step('compliance verifies the documents', async () => {
    await openVehicle(complianceApp);
    await complianceApp.pressButton('Advance stage');
    await complianceApp.takePhotos('Owner ID', ['owner-id.jpg']);
    await complianceApp.takePhotos('Ownership proof', ['ownership-proof.jpg']);
    await submitStage(complianceApp, 'Mark as verified', 'Documents verified');
  });

  await test.step('the yard depollutes and dismantles it', async () => {
    await openVehicle(yardApp);
    await yardApp.pressButton('Advance stage');
    for (const item of ['Fuel', 'Oil', 'Coolant', 'Battery', 'Tyres', 'Refrigerant']) {
      await yardApp.getByRole('radiogroup', item).getByRole('radio', { name: 'Removed' }).tap();
    }
    await yardApp.takePhotos('Depollution photos', ['depollution-1.jpg']);
    await submitStage(yardApp, 'Mark as depolluted', 'Depolluted');

    await yardApp.pressButton('Advance stage');
    await yardApp.getByRole('checkbox', 'Body and chassis steel').tap();
    await yardApp.takePhotos('Dismantling photos', ['dismantling-1.jpg']);
    await submitStage(yardApp, 'Mark as dismantled', 'Dismantled');
  });

  await test.step('compliance records the certificate and the cancellation, and closes it', async () => {
    await openVehicle(complianceApp);
    await complianceApp.pressButton('Advance stage');
    await complianceApp.fillFields({ 'Certificate of Deposit number': 'COD-2026-0042' });
    await submitStage(complianceApp, 'Record certificate', 'Certificate issued');

    await complianceApp.pressButton('Advance stage');
    await complianceApp.fillFields({ 'Reference number': 'RTO-4471' });
    await submitStage(complianceApp, 'Record RC cancellation', 'Registration cancelled');

    await complianceApp.pressButton('Advance stage');
    await submitStage(complianceApp, 'Close vehicle', 'Closed');
  });

  const managerApp = await openApp('manager', { path: '/vehicles' });
  await expect(managerApp.getByRole('button', VEHICLE_CARD_NAME)).toContainText('Closed');
});
