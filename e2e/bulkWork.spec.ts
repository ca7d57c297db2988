import { addDays } from 'date-fns';

import { downloadFile } from './support/downloadFile';
import { createLead, importLeads } from './support/factories';
import { expect, expectLive, test } from './support/fixtures';

test('handing over 300 leads takes seven taps from Home, and sends one notification', async ({
  server,
  openApp,
}) => {
  await importLeads(server, 300);
  const successorApp = await openApp({ name: 'Neha Kapoor' }, { path: '/inbox' });
  const app = await openApp('manager');

  await app.openTab('Leads');
  await app.pressButton('Select leads');
  await app.selectOption('Priya Nair');
  await app.pressButton('Select all 300');
  await app.pressButton('Assign');
  await app.getByRole('checkbox', /^Neha Kapoor/).tap();
  await app.pressButton('Assign 300 leads');

  await expect(app.getByText('300 leads have a new owner')).toBeVisible();
  await expectLive(successorApp.getByRole('button', /Unread$/)).toHaveText([/Given to you: 300/]);
});

test('a manager exports the leads without contact, and marks them as lost', async ({ server, openApp }) => {
  await importLeads(server, 2);
  await server.setTime(addDays(server.currentTime, 31));
  await createLead(server);
  const app = await openApp('manager', { path: '/leads' });
  await app.pressButton('Filters');
  await app.selectOption('30 days');
  await app.pressButton('Show leads');
  await app.pressButton('Select leads');
  await app.pressButton('Select all 2');

  const download = await downloadFile(app, 'Export');
  await app.pressButton('Mark lost');
  await app.selectOption('Can’t be reached');
  await app.pressButton('Mark as lost');

  expect(download.suggestedFilename()).toBe('Leads_2026-07-16.xlsx');
  await expect(app.getByText('2 leads marked as lost')).toBeVisible();
  await expect(app.getByText('No leads match')).toBeVisible();
});

test('sorting by next follow-up puts the card to call first', async ({ server, openApp }) => {
  await createLead(server, { quotedPricePaise: 1_450_000 });
  await server.setTime(addDays(server.currentTime, 1));
  await createLead(server, { customerName: 'Sita Devi', phone: '9811122233' });
  const app = await openApp('telecaller', { path: '/leads' });
  await app.pressButton('Filters');
  await app.selectOption('Next follow-up');
  await app.pressButton('Show leads');

  await app
    .getByRole('button', /^Call /)
    .first()
    .tap();
  await app.pressButton('Return to Scrapline');
  await app.selectOption('No answer');
  await app.pressButton('Save');

  await expect(app.getByRole('button', /^Rakesh Sharma/)).toContainText(/₹14,500.*No answer.*Priya Nair/);
});
