import { readFile } from 'node:fs/promises';

import { downloadFile } from './support/downloadFile';
import { convertLead, createLead, createVehicle } from './support/factories';
import { expect, test } from './support/fixtures';

test('an heir with a loan warns the booker and reaches compliance, who holds the vehicle', async ({
  server,
  openApp,
}) => {
  const vehicle = await convertLead(server, (await createLead(server)).id);
  const complianceApp = await openApp('compliance', { path: '/inbox' });
  const app = await openApp('telecaller', { path: `/leads/${vehicle.leadId}` });

  await app.pressButton(/^Papers/);
  await app.selectOption('Heir');
  await app.getByRole('checkbox', 'Original RC').tap();
  await app.getByRole('checkbox', 'ID and address proof').tap();
  await app.pressButton(/^Loan/);
  await app.selectOption('Problem');
  await app.pressButton('Save');
  await app.pressButton('Vehicle');
  await app.pressButton('Book pickup');
  await expect(app.getByText('Death certificate, Proof of succession')).toBeVisible();

  await complianceApp.pressButton(/Problem on VAHAN/);
  await complianceApp.getByRole('link', /Put on hold/).tap();
  await complianceApp.fillFields({ Reason: 'Waiting for the bank' });
  await complianceApp.pressButton('Hold vehicle');
  await expect(complianceApp.getByText('Do not collect')).toBeVisible();
});

test('compliance fills or waives every gap of a closed vehicle, and shares a copy', async ({
  server,
  openApp,
}) => {
  const vehicle = await createVehicle(server, 'closed');
  const telecallerApp = await openApp('telecaller', { path: `/vehicles/${vehicle.id}` });
  const app = await openApp('compliance', { path: '/more' });
  await app.pressButton(/^Missing records/);

  await app.pressButton('Add: Copy of the deposit certificate');
  await app.pressButton('PDF file');
  await app.pressButton('certificate-copy.pdf');
  await expect(app.getByRole('button', 'Remove Copy')).toBeVisible();
  await app.pressButton('Save');
  await app.pressButton('Add: Scrapping certificate number');
  await app.fillFields({ 'Scrapping certificate number': 'CVS-2026-0007' });
  await app.pressButton('Save');
  await app.pressButton('Add: Chassis cut-out photo');
  await app.pressButton('Take photo');
  await app.pressButton('chassis-cutout.jpg');
  await expect(app.getByRole('button', /^Photo 1/)).toBeVisible();
  await app.pressButton('Save');
  for (const recordName of ['Chassis number', 'Copy of the scrapping certificate']) {
    await app.pressButton(`Waive: ${recordName}`);
    await app.selectOption('Kept in the paper file');
    await app.pressButton('Waive record');
  }

  await expect(app.getByText('Nothing is missing')).toBeVisible();
  const download = await downloadFile(telecallerApp, 'Share Deposit certificate');
  expect(await readFile(await download.path())).toEqual(await readFile('dev/samples/certificate-copy.pdf'));
});
