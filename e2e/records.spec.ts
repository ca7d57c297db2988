import { readFile } from 'node:fs/promises';

import type { AppDriver } from './support/AppDriver';
import { downloadFile } from './support/downloadFile';
import { createLead, createVehicle } from './support/factories';
import { expect, test } from './support/fixtures';

async function readSharedFile(app: AppDriver, buttonName: string | RegExp) {
  const download = await downloadFile(app, buttonName);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path(), 'latin1') };
}

test('compliance shares the audit file of a closed vehicle with all its photos', async ({
  server,
  openApp,
}) => {
  const vehicle = await createVehicle(server, 'closed', { customerName: 'लक्ष्मी त्रिपाठी' });
  const app = await openApp('compliance', { path: `/vehicles/${vehicle.id}` });
  await app.pressButton('More actions');

  const { fileName, content } = await readSharedFile(app, /^Share audit file/);

  expect(fileName).toBe('Audit-file_DL-3C-AB-4821.pdf');
  expect(content.startsWith('%PDF-')).toBe(true);
  expect(content.match(/\/Subtype \/Image/g)).toHaveLength(9);
  expect(content.includes('NotoSansDevanagari')).toBe(true);
});

test('compliance shares the vehicle register of the financial year', async ({ server, openApp }) => {
  await createVehicle(server, 'received_at_yard');
  const app = await openApp('compliance', { path: '/more' });
  await app.pressButton(/^Vehicle register/);
  await app.selectOption('This financial year');

  const { fileName, content } = await readSharedFile(app, 'Share spreadsheet');

  expect(fileName).toBe('Vehicle-register_2026-04-01_2027-03-31.xlsx');
  expect(content.includes('xl/worksheets/sheet1.xml')).toBe(true);
});

test('an erased customer disappears from the screen and the storage of another phone', async ({
  server,
  openApp,
}) => {
  const lead = await createLead(server);
  const telecallerApp = await openApp('telecaller', { path: '/leads' });
  const readStorage = () => telecallerApp.page.evaluate(() => JSON.stringify(localStorage));
  await telecallerApp.pressButton(/^Rakesh Sharma/);
  await expect.poll(readStorage).toContain('98765 43210');
  await telecallerApp.pressButton('Back');
  const adminApp = await openApp('admin', { path: `/leads/${lead.id}` });

  await adminApp.pressButton('More actions');
  await adminApp.pressButton('Erase customer');
  await adminApp.pressButton('Erase permanently');

  await expect(adminApp.getByText('Personal details erased')).toBeVisible();
  await expect(telecallerApp.getByText('Erased customer')).toBeVisible();
  await expect.poll(readStorage).not.toMatch(/Rakesh|98765 ?43210/);
});
