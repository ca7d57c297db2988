import { createLead } from './support/factories';
import { expect, test } from './support/fixtures';

test('a new lead appears in Leads as New with a follow-up', async ({ openApp }) => {
  const app = await openApp('telecaller', { path: '/leads' });
  await expect(app.getByText('No leads yet, add your first inquiry')).toBeVisible();

  await app.pressButton('Add lead');
  await app.fillFields({ Phone: '9876543210', Name: 'Rakesh Sharma', Registration: 'AB12CD3456' });
  await app.pressButton('Save lead');

  await expect(app.getByRole('button', /^Rakesh Sharma/)).toContainText(
    /New.*AB 12 CD 3456.*Today, 11:00 am/,
  );
});

test('a lead with the phone of an open lead shows a warning that links to it', async ({
  server,
  openApp,
}) => {
  await createLead(server, { customerName: 'Rakesh Sharma', phone: '9876543210' });
  const app = await openApp('telecaller', { path: '/leads' });

  await app.pressButton('Add lead');
  await app.fillFields({ Phone: '9876543210' });
  await app.getByRole('link', /This phone has an open lead/).tap();

  await expect(app.getByRole('heading', 'Rakesh Sharma')).toBeVisible();
});

test('returning from a call logs its outcome in two taps', async ({ server, openApp }) => {
  const lead = await createLead(server);
  const app = await openApp('telecaller', { path: `/leads/${lead.id}` });
  await app.pressButton('Call');
  await app.pressButton('Return to Scrapline');

  await app.selectOption('No answer');
  await app.pressButton('Save');

  await expect(app.getByText('Call · No answer')).toBeVisible();
  await expect(app.getByText('Follow-up: Today, 2:00 pm')).toBeVisible();
});
