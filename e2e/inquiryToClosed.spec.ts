import type { AppDriver } from './support/AppDriver';
import { getAccount } from './support/TestServer';
import { downloadFile } from './support/downloadFile';
import { createLead, VEHICLE_CARD_NAME, VEHICLE_PHOTOS } from './support/factories';
import { expect, test } from './support/fixtures';
import { readPdfText } from './support/readPdfText';

/** The server applies the next request to `urlPattern`, and the app receives no response. */
async function dropNextResponse(app: AppDriver, urlPattern: string) {
  await app.page.route(urlPattern, route => route.fetch().then(() => route.abort()), { times: 1 });
}

async function openVehicle(app: AppDriver) {
  await app.page.goto('/vehicles');
  await app.pressButton(VEHICLE_CARD_NAME);
}

async function submitStage(app: AppDriver, submitLabel: string, expectedStageName: string) {
  await app.pressButton(submitLabel);
  await expect(app.getByText(`Moved to ${expectedStageName}`)).toBeVisible();
}

async function convertAndBook(app: AppDriver) {
  await app.pressButton('Convert');
  await app.fillFields({ Registration: 'dl3cab4821' });
  await app.pressButton('Convert and book pickup');
  await app.selectOption(/^Imran Khan/);
  await app.pressButton(/^Area or PIN code/);
  await app.getByRole('searchbox', 'Area name or PIN code').fill('maya puri');
  await app.pressButton('Mayapuri, Delhi 110064');
  await app.fillFields({ 'House and street': 'B-42, Phase 1' });
  await app.pressButton('Book pickup');
}

async function collectVehicle(app: AppDriver) {
  await openVehicle(app);
  await app.pressButton(/^Tomorrow, 9 am–12 pm/);
  await app.pressButton('Start pickup');
  await app.pressButton('Mark as collected');
  await app.takePhotos('Vehicle photos', VEHICLE_PHOTOS);
  await app.takePhotos('Registration document', ['registration-document.jpg']);
  await submitStage(app, 'Mark as collected', 'Collected');
}

async function weighVehicle(app: AppDriver) {
  await openVehicle(app);
  await app.pressButton('Advance stage');
  await app.fillFields({ 'Weight (kg)': '1,040' });
  await submitStage(app, 'Mark as received', 'Received at yard');
}

async function verifyDocuments(app: AppDriver) {
  await openVehicle(app);
  await app.pressButton('Advance stage');
  await app.takePhotos('Owner ID', ['owner-id.jpg']);
  await app.takePhotos('Ownership proof', ['ownership-proof.jpg']);
  await submitStage(app, 'Mark as verified', 'Documents verified');
}

async function depolluteAndDismantle(app: AppDriver) {
  await openVehicle(app);
  await app.pressButton('Advance stage');
  for (const item of ['Fuel', 'Oil', 'Coolant', 'Battery', 'Tyres', 'Refrigerant']) {
    await app.getByRole('radiogroup', item).getByRole('radio', { name: 'Removed' }).tap();
  }
  await app.takePhotos('Depollution photos', ['depollution-1.jpg']);
  await submitStage(app, 'Mark as depolluted', 'Depolluted');

  await app.pressButton('Advance stage');
  await app.getByRole('checkbox', 'Body and chassis steel').tap();
  await app.takePhotos('Dismantling photos', ['dismantling-1.jpg']);
  await submitStage(app, 'Mark as dismantled', 'Dismantled');
}

async function recordCertificate(app: AppDriver, certificateNumber: string) {
  await openVehicle(app);
  await app.pressButton('Advance stage');
  await app.fillFields({ 'Certificate of Deposit number': certificateNumber });
  await submitStage(app, 'Record certificate', 'Certificate issued');
}

async function deregisterAndClose(app: AppDriver) {
  await app.pressButton('Advance stage');
  await app.fillFields({ 'Reference number': 'RTO-4471' });
  await submitStage(app, 'Record RC cancellation', 'Registration cancelled');

  await app.pressButton('Advance stage');
  await submitStage(app, 'Close vehicle', 'Closed');
}

test('staff take a vehicle from inquiry to closed', async ({ openApp }) => {
  test.slow();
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

  await convertAndBook(app);
  await expect(app.getByText('B-42, Phase 1, Mayapuri, Delhi 110064')).toBeVisible();

  await collectVehicle(await openApp('agent'));
  const yardApp = await openApp('yard');
  const complianceApp = await openApp('compliance');
  await weighVehicle(yardApp);
  await verifyDocuments(complianceApp);
  await depolluteAndDismantle(yardApp);
  await recordCertificate(complianceApp, 'COD-2026-0042');
  await deregisterAndClose(complianceApp);

  const managerApp = await openApp('manager', { path: '/vehicles' });
  await expect(managerApp.getByRole('button', VEHICLE_CARD_NAME)).toContainText('Closed');
});

test('the audit file is true after a concurrent edit, a lost response and a move back', async ({
  server,
  openApp,
}) => {
  test.slow();
  const path = `/leads/${(await createLead(server)).id}`;
  const telecallerApp = await openApp('telecaller', { path });
  const managerApp = await openApp('manager', { path });

  await test.step('two users edit the lead at the same time', async () => {
    await telecallerApp.pressButton('Edit lead');
    await managerApp.pressButton('Edit lead');
    await managerApp.fillFields({ Name: 'Rakesh Verma' });
    await managerApp.pressButton('Save lead');
    await expect(managerApp.getByText('Lead saved')).toBeVisible();
    await telecallerApp.fillFields({ Model: 'Zen' });
    await telecallerApp.pressButton('Save lead');
  });

  await test.step('the response to the booking is lost, and the telecaller changes the address', async () => {
    await dropNextResponse(telecallerApp, '**/pickups');
    await convertAndBook(telecallerApp);
    await expect(telecallerApp.getByText(/reach the server/)).toBeVisible();
    await telecallerApp.fillFields({ 'House and street': 'C-7, Phase 2' });
    await telecallerApp.pressButton('Book pickup');
    await expect(telecallerApp.getByText(/B-42, Phase 1/)).toBeVisible();
    await telecallerApp.pressButton('Save changes');
    await expect(telecallerApp.getByText('Pickup updated')).toBeVisible();
  });

  await collectVehicle(await openApp('agent'));
  const yardApp = await openApp('yard');
  const complianceApp = await openApp('compliance');
  await weighVehicle(yardApp);
  await verifyDocuments(complianceApp);
  await depolluteAndDismantle(yardApp);

  await test.step('a manager moves the vehicle back from a wrong certificate', async () => {
    await recordCertificate(complianceApp, 'COD-WRONG');
    await openVehicle(managerApp);
    await managerApp.pressButton('More actions');
    await managerApp.pressButton(/^Move back a stage/);
    await managerApp.fillFields({ Reason: 'Certificate of another car' });
    await managerApp.pressButton('Move back');
    await expect(managerApp.getByText('Moved back to Dismantled')).toBeVisible();
  });
  await recordCertificate(complianceApp, 'COD-2026-0042');
  await deregisterAndClose(complianceApp);

  await complianceApp.pressButton('More actions');
  const filePath = test.info().outputPath('audit.pdf');
  await (await downloadFile(complianceApp, /^Share audit file/)).saveAs(filePath);
  const [summary, history] = readPdfText(filePath).split(' Stage records ');
  for (const expectedText of ['Rakesh Verma', 'Maruti Zen', 'C-7, Phase 2', 'COD-2026-0042']) {
    expect(summary).toContain(expectedText);
  }
  expect(summary).not.toMatch(/COD-WRONG|B-42/);
  expect(history).toMatch(/COD-WRONG.*Certificate of another car.*COD-2026-0042/);
});
