import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { parseLocalTime, type TestServer } from './support/TestServer';
import { convertLead, createLead } from './support/factories';
import { expect, expectLive, test } from './support/fixtures';

async function createLostLead(server: TestServer): Promise<void> {
  const lead = await createLead(server);
  const client = await server.createClient('telecaller');
  await client.post(`/leads/${lead.id}/status`, { id: randomUUID(), status: 'lost', lostReason: 'Sold' });
}

test('3 converted leads and 1 lost lead this month show a conversion of 75%', async ({ server, openApp }) => {
  for (const registrationNumber of ['DL3CAB0001', 'DL3CAB0002', 'DL3CAB0003']) {
    await convertLead(server, (await createLead(server, { registrationNumber })).id);
  }
  await createLostLead(server);
  const app = await openApp('manager');

  await app.openTab('Dashboard');

  await expect(app.getByRole('button', 'Conversion: 75%')).toBeVisible();
});

test('a saved report of leads by source for last month reopens with the same filters and totals', async ({
  server,
  openApp,
}) => {
  await server.setTime(parseLocalTime('2026-05-20 10:00'));
  for (const source of ['call', 'call', 'website'] as const) {
    await createLead(server, { source });
  }
  await server.setTime(parseLocalTime('2026-06-15 10:00'));
  const { owner } = await createLead(server);
  const app = await openApp('manager', { path: '/dashboard' });
  await app.pressButton('Reports');
  await expect(app.getByText('No saved reports yet')).toBeVisible();
  await app.pressButton('New report');
  await app.selectOption('Last month');
  await app.pressButton('Add filters');
  await app.pressButton('Owner: Anyone');
  await app.selectOption(new RegExp(`^${owner.name}`));
  await app.pressButton('Show report');
  await expect(app.page.getByLabel('Total, Leads added')).toHaveText('3');
  await app.pressButton('Save report');
  await app.fillFields({ 'Report name': 'May leads' });
  await app.pressButton('Save');
  await expect(app.getByRole('heading', 'May leads')).toBeVisible();

  const secondApp = await openApp('manager', { path: '/dashboard' });
  await secondApp.pressButton('Reports');
  await secondApp.pressButton(/^May leads/);

  for (const label of ['Last month', 'By source', `Owner: ${owner.name}`]) {
    await expect(secondApp.getByRole('button', label)).toBeVisible();
  }
  await expect(secondApp.page.getByLabel(/^(Call|Website|Total), Leads added/)).toHaveText(['2', '1', '3']);
});

test('the open lead count opens a list of exactly those leads', async ({ server, openApp }) => {
  await createLead(server);
  await createLostLead(server);
  const app = await openApp('manager', { path: '/dashboard' });

  await app.pressButton(/^Open leads: 1,/);

  await expect(app.getByRole('radio', 'Open')).toBeChecked();
  await expect(app.getByRole('button', /^Rakesh Sharma/)).toHaveCount(1);
});

test('the added badge opens the leads of the period, lost ones included', async ({ server, openApp }) => {
  await server.setTime(parseLocalTime('2026-05-20 10:00'));
  await createLead(server);
  await server.setTime(parseLocalTime('2026-06-15 10:00'));
  await createLostLead(server);
  const app = await openApp('manager', { path: '/dashboard' });

  await app.getByText('1 added').click();

  await expect(app.getByRole('button', /^Rakesh Sharma/)).toHaveText([/Lost$/]);
});

test('a report is exported as a workbook', async ({ server, openApp }) => {
  await createLostLead(server);
  const app = await openApp('manager', { path: '/dashboard' });
  await app.pressButton('Conversion: 0%');
  await app.pressButton('Show report');

  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton('Export as a spreadsheet'),
  ]);

  expect(download.suggestedFilename()).toBe('Conversion-rate-by-source_2026-06-01_2026-06-30.xlsx');
  expect(await readFile(await download.path(), 'latin1')).toContain('xl/workbook.xml');
});

test('a conversion by a colleague updates the open dashboard without remounting it', async ({
  server,
  openApp,
}) => {
  await createLostLead(server);
  const lead = await createLead(server);
  const app = await openApp('manager', { path: '/dashboard' });
  await expect(app.getByText('Live')).toBeVisible();
  const cardElement = await app.getByRole('button', 'Conversion: 0%').elementHandle();

  await convertLead(server, lead.id);

  await expectLive(app.getByRole('button', 'Conversion: 50%')).toBeVisible();
  expect(await cardElement?.textContent()).toContain('50%');
});
