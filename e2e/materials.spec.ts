import { randomUUID } from 'node:crypto';

import { parseLocalTime, TestServer } from './support/TestServer';
import { downloadFile } from './support/downloadFile';
import { createVehicle } from './support/factories';
import { expect, expectLive, test } from './support/fixtures';
import type { MaterialEntryCreate } from '../src/services/generated/api';

/** Records the entry at `localTime`, and returns its id. */
async function recordSteel(
  server: TestServer,
  localTime: string,
  weightKg: number,
  fields: Partial<MaterialEntryCreate> = {},
) {
  await server.setTime(parseLocalTime(localTime));
  const id = randomUUID();
  const weights = [{ material: 'steel', weightGrams: weightKg * 1000 }];
  await (
    await server.createClient('manager')
  ).post('/materials/entries', { id, kind: 'recovery', weights, ...fields });
  return id;
}

test('a quarter with a void, a correction, a move back and both midnights matches the screen', async ({
  server,
  openApp,
}) => {
  // Both vehicles were received with 640 kg.
  const corrected = await createVehicle(server, 'dismantled', { category: 'car' });
  const movedBack = await createVehicle(server, 'dismantled', {
    phone: '9811122233',
    registrationNumber: 'HR 26 AK 7310',
  });
  const manager = await server.createClient('manager');
  const postDecision = (url: string, fields = {}) =>
    manager.post(url, { id: randomUUID(), reason: 'Typing mistake', ...fields });
  await postDecision(`/vehicles/${corrected.id}/corrections`, { stage: 'received_at_yard', weightKg: 1000 });
  await postDecision(`/vehicles/${movedBack.id}/rollback`, { expectedStage: 'dismantled' });
  await postDecision(`/materials/entries/${await recordSteel(server, '2026-06-15 10:01', 9000)}/void`);
  await recordSteel(server, '2026-03-31 23:59', 300);
  await recordSteel(server, '2026-04-01 00:00', 500);
  await recordSteel(server, '2026-05-02 12:00', 600, { kind: 'shipment', recyclerName: 'Bharat Steel' });
  await recordSteel(server, '2026-05-31 12:00', 150, { kind: 'stock_count', note: 'Monthly count' });
  await recordSteel(server, '2026-07-01 00:00', 77);
  await recordSteel(server, '2026-06-30 23:59', 420);
  await server.setTime(parseLocalTime('2026-06-30 12:00'));
  const app = await openApp('compliance', { path: '/more' });

  await app.pressButton(/^Materials/);
  await app.selectOption('Quarter');
  await expect(app.getByText('92% weighed')).toBeVisible();
  await app.pressButton('Mass flow');

  await expect(app.page.getByLabel('Car · 1: 1,000 kg')).toBeVisible();
  await expect(app.page.getByLabel('Not accounted for: 80 kg')).toBeVisible();
  await expect(app.getByRole('button', /^Steel and iron/)).toHaveAccessibleName(
    'Steel and iron Opening stock: 300 kg Recovered: 920 kg Adjusted: −50 kg Sent out: 600 kg Closing stock: 570 kg',
  );
  const download = await downloadFile(app, 'Share the mass-flow worksheet');
  expect(download.suggestedFilename()).toBe('Mass-flow-worksheet_2026-04-01_2026-06-30.xlsx');
});

test('the yard records weights and a shipment offline, and a manager sees them arrive', async ({
  server,
  openApp,
}) => {
  await createVehicle(server, 'dismantled');
  const managerApp = await openApp('manager', { path: '/materials' });
  const app = await openApp('yard');
  await app.waitForCachedText('mediaLimits');
  await app.setOnline(false);
  await app.openTab('More');
  await app.pressButton(/^Materials/);

  await app.pressButton('Add weights');
  await app.pressButton(/^Recovered from/);
  await app.selectOption(/DL 3C AB 4821/);
  await app.fillFields({ 'Steel and iron': '480', Tyres: '32' });
  await app.pressButton('Save entry');
  await app.pressButton('Send out');
  await app.fillFields({
    Recycler: 'Bharat Steel',
    'Authorisation number': 'HSPCB/1048',
    'Steel and iron': '500',
  });
  await app.pressButton('Take photo');
  await app.pressButton('weighbridge-slip.jpg');
  await expect(app.getByRole('button', /^Photo 1/)).toBeVisible();
  await app.pressButton('Save entry');
  await expect(app.getByRole('button', /Sent to Bharat Steel.*Pending/)).toBeVisible();
  await app.setOnline(true);

  await expectLive(managerApp.getByText('80% weighed')).toBeVisible();
  await expectLive(managerApp.getByText('Steel and iron −20 kg')).toBeVisible();
  await managerApp.pressButton(/Sent to Bharat Steel/);
  await expect(managerApp.getByRole('button', /^Photo 1/)).toBeVisible();
});
