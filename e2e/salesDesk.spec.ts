import { addDays } from 'date-fns';
import { randomUUID } from 'node:crypto';

import type { AppDriver } from './support/AppDriver';
import { createLead, createVehicle, VEHICLE_CARD_NAME } from './support/factories';
import { expect, expectLive, test } from './support/fixtures';

/** Sends the open ready message, which must contain `expectedText`, and logs it. */
async function sendMessage(app: AppDriver, expectedText: string): Promise<void> {
  await app.pressButton('Open WhatsApp');
  await expect(app.getByRole('dialog', 'WhatsApp')).toContainText(expectedText);
  await app.pressButton('Return to Scrapline');
  await app.pressButton('Yes, log it');
  await expect(app.getByText('Message logged')).toBeVisible();
}

/** Adds a vehicle for the customer of the open lead. */
async function addAnotherVehicle(app: AppDriver, registration: string): Promise<void> {
  await app.pressButton('More actions');
  await app.pressButton('Add another vehicle');
  await app.fillFields({ Registration: registration });
  await app.pressButton('Save lead');
}

test('a status call takes one tap and the typed digits, and a second tap opens the vehicle', async ({
  server,
  openApp,
}) => {
  await createVehicle(server, 'certificate_issued', {
    quotedPricePaise: 1_850_000,
    secondPhone: '98111 22233',
  });
  const app = await openApp('telecaller');

  await app.pressButton('Search');
  await expect(app.page.getByRole('searchbox')).toBeFocused();
  await app.page.keyboard.type('2233');

  await expect(app.getByRole('button', VEHICLE_CARD_NAME)).toContainText(
    /Certificate issued.*COD-2026-0001.*₹18,500 due/,
  );
  await app.pressButton(VEHICLE_CARD_NAME);
  await expect(app.page).toHaveURL(/\/vehicles\/./);
});

test('a saved rate suggests a price for a new lead offline', async ({ server, openApp }) => {
  await createVehicle(server, 'received_at_yard', { category: 'car' });
  const app = await openApp('manager', { path: '/more' });
  await app.pressButton(/^Rates per kg/);
  await app.pressButton(/^Car/);
  await app.fillFields({ 'Rate (₹ per kg)': '25' });
  await app.pressButton('Save rate');
  await expect(app.getByText('₹25')).toBeVisible();
  const telecallerApp = await openApp('telecaller');
  await telecallerApp.waitForCachedText('medianWeightKg');
  await telecallerApp.setOnline(false);

  await telecallerApp.openTab('Leads');
  await telecallerApp.pressButton('Add lead');
  await telecallerApp.fillFields({ Model: '8' });
  await telecallerApp.pressButton('Maruti 800');
  await telecallerApp.pressButton('Use');

  await expect(telecallerApp.getByRole('textbox', 'Quoted price (₹)')).toHaveValue('16,000');
});

test('after 24 hours the owner quotes, sends the quote and logs it', async ({ server, openApp }) => {
  const lead = await createLead(server);
  await server.setTime(addDays(server.currentTime, 2));
  const app = await openApp('telecaller', { path: `/leads/${lead.id}` });
  await app.pressButton('Edit lead');
  await expect(app.getByText('This lead is more than 24 hours old')).toBeVisible();
  await app.pressButton('Add a quote');
  await app.fillFields({ Year: '2004', 'Quoted price (₹)': '14,500' });
  await app.pressButton('Save lead');

  await app.pressButton('Send the quote');
  await sendMessage(app, 'we can offer ₹14,500 for your Maruti 800 (DL 3C AB 4821)');

  await expect(app.getByText('Message · Quote')).toBeVisible();
  await expect(app.getByText('New')).toBeVisible();
  await expect(app.getByText('Follow-up: 1 day late')).toBeVisible();
});

test('compliance sends the certificate, and the lead’s timeline continues to it', async ({
  server,
  openApp,
}) => {
  const vehicle = await createVehicle(server, 'certificate_issued');
  const manager = await server.createClient('manager');
  await manager.post(`/vehicles/${vehicle.id}/payments`, {
    id: randomUUID(),
    amountPaise: 1_850_000,
    method: 'upi',
  });
  const complianceApp = await openApp('compliance', { path: `/vehicles/${vehicle.id}` });

  await complianceApp.pressButton('WhatsApp');
  await complianceApp.selectOption('हिन्दी');
  await sendMessage(complianceApp, 'इसका नंबर COD-2026-0001 है');

  const app = await openApp('telecaller', { path: `/leads/${vehicle.leadId}` });
  for (const title of [
    'Pickup booked',
    'Vehicle collected',
    'Payment made',
    'Certificate issued',
    'Message · Certificate ready',
  ]) {
    await expect(app.getByText(title)).toBeVisible();
  }
});

test('one call moves the follow-up of a customer’s other vehicle', async ({ server, openApp }) => {
  const lead = await createLead(server);
  const app = await openApp('telecaller', { path: `/leads/${lead.id}` });
  await addAnotherVehicle(app, 'HR26AK7310');
  await expect(app.getByText('HR 26 AK 7310')).toBeVisible();
  await app.pressButton('Open');
  const otherLeadCard = app.getByRole('button', /^Rakesh Sharma Maruti 800/);
  await expect(otherLeadCard).toContainText('No contact yet');

  await app.pressButton('Log interaction');
  await app.selectOption('Reached');
  await app.getByRole('switch', /^Also for their other vehicles/).tap();
  await app.pressButton('Save');

  await expect(otherLeadCard).toContainText(/Contacted.*Reached.*18 Jun, 10:00 am/);
});

test('Add another vehicle appears on the lead that it was added from', async ({ server, openApp }) => {
  const lead = await createLead(server);
  const app = await openApp('telecaller', { path: `/leads/${lead.id}` });

  await addAnotherVehicle(app, 'HR26AK7310');

  await expectLive(app.getByText('HR 26 AK 7310')).toBeVisible();
});

test('a known phone fills in the name and address', async ({ server, openApp }) => {
  await createLead(server, { address: '7 Mall Road' });
  const app = await openApp('telecaller', { path: '/leads' });

  await app.pressButton('Add lead');
  await app.fillFields({ Phone: '98765 43210' });

  await expect(app.getByRole('textbox', 'Name')).toHaveValue('Rakesh Sharma');
  await expect(app.getByRole('textbox', 'Address')).toHaveValue('7 Mall Road');
});

test('a lead is found by its second phone, and gets its quote by SMS', async ({ server, openApp }) => {
  const lead = await createLead(server, { quotedPricePaise: 1_800_000 });
  await createLead(server, { customerName: 'Asha Verma', phone: '9700000001', registrationNumber: '' });
  const app = await openApp('telecaller', { path: `/leads/${lead.id}` });
  await app.pressButton('Edit lead');
  await app.pressButton('Add a second phone');
  await app.fillFields({ 'Second phone': '98111 22233' });
  await app.pressButton('Save lead');
  await expect(app.getByText('Lead saved')).toBeVisible();

  await app.page.goto('/leads');
  await app.page.getByRole('searchbox').fill('22233');
  await expect(app.getByText('Rakesh Sharma')).toBeVisible();
  await expect(app.getByText('Asha Verma')).toBeHidden();
  await app.pressButton(/^Rakesh Sharma/);
  await app.pressButton('WhatsApp');
  await app.pressButton('SMS');

  await expect(app.getByRole('dialog', 'Messages')).toContainText('₹18,000');
});
