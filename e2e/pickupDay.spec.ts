import { addMinutes } from 'date-fns';
import { randomUUID } from 'node:crypto';

import type { AppDriver } from './support/AppDriver';
import type { TestServer } from './support/TestServer';
import { downloadFile } from './support/downloadFile';
import { drawSignature } from './support/drawSignature';
import { bookPickup, convertLead, createLead, VEHICLE_CARD_NAME, VEHICLE_PHOTOS } from './support/factories';
import { expect, expectLive, test } from './support/fixtures';
import { readPdfText } from './support/readPdfText';

async function createOrder(server: TestServer, number: number) {
  const lead = await createLead(server, {
    customerName: `Seller ${number}`,
    phone: `987654321${number}`,
    secondPhone: `981112223${number}`,
    registrationNumber: `DL 3C AB 100${number}`,
    address: `B-${number}, Mayapuri, Delhi`,
    notes: 'Basement, no wheels',
    quotedPricePaise: 1_800_000,
  });
  return convertLead(server, lead.id);
}

async function takeRequiredPhotos(app: AppDriver) {
  await app.takePhotos('Vehicle photos', VEHICLE_PHOTOS);
  await app.takePhotos('Registration document', ['registration-document.jpg']);
}

async function recordHandover(app: AppDriver) {
  await app.pressButton('Add handover details');
  await app.getByRole('checkbox', 'Battery').tap();
  await app.pressButton(/Agreed price/);
  await app.fillFields({ 'New price (₹)': '16,000', Reason: 'No battery' });
  await app.pressButton('Save price');
  await app.pressButton(/^Signature/);
  await drawSignature(app.getByRole('img', 'Sign here'));
  await app.pressButton('Done');
}

test('a telecaller plans ten pickups on the board, in three taps each', async ({ server, openApp }) => {
  test.slow();
  for (let number = 0; number < 10; number++) {
    await createOrder(server, number);
  }
  const managerApp = await openApp('manager', { path: '/vehicles' });
  await managerApp.pressButton('Pickup board');
  await managerApp.selectOption(/^Tuesday/);
  const app = await openApp('telecaller');
  await app.pressButton('Open board');
  await app.selectOption(/^Tuesday/);

  for (let number = 0; number < 10; number++) {
    const agentCard = app.getByRole('group', number < 5 ? 'Imran Khan' : 'Deepak Verma');
    await agentCard.getByRole('button', { name: ['9 am–12 pm', '12–3 pm', '3–6 pm'][number % 3] }).tap();
    await app.pressButton(new RegExp(`^Seller ${number}`));
    await app.pressButton('Book pickup');
    await expect(app.getByRole('radio', new RegExp(`^Tuesday.* ${number + 1} stop`))).toBeVisible();
  }
  await app.pressButton(/1 0 0 9/);
  await app.getByRole('radiogroup', 'Imran Khan').getByRole('radio', { name: '3–6' }).tap();
  await app.pressButton('Move here');

  await expectLive(managerApp.getByRole('group', 'Imran Khan')).toContainText(/6 stops.*3–6.*1009.*Mayapuri/);
  const agentApp = await openApp('agent');
  await agentApp.pressButton('See all: Your pickups');
  await expect(agentApp.getByRole('group', 'Tomorrow')).toContainText(
    /6 stops.*Basement, no wheels.*Call second phone/,
  );
});

test('an agent drives four stops offline, and the seller gets a receipt', async ({ server, openApp }) => {
  test.slow();
  for (let number = 0; number < 4; number++) {
    await bookPickup(server, (await createOrder(server, number)).id, {
      date: '2026-06-15',
      transportMethod: 'crane',
    });
    await server.setTime(addMinutes(server.currentTime, 1));
  }
  const app = await openApp('agent');
  await app.restartOffline();
  await app.pressButton('See all: Your pickups');

  for (let number = 0; number < 4; number++) {
    await expect(app.getByRole('group', 'Today')).toContainText(
      new RegExp(`${number} of 4 collected.*Needs a crane`),
    );
    await app.pressButton('Start pickup');
    await app.pressButton('Mark as collected');
    await takeRequiredPhotos(app);
    if (number === 0) {
      await recordHandover(app);
    }
    await app.pressButton('Mark as collected');
    await expect(app.getByRole('button', 'Send the receipt')).toBeVisible();
    await app.pressButton('Back');
  }
  await app.setOnline(true);

  const managerApp = await openApp('manager');
  await expect(managerApp.getByText('4 of 4 collected')).toBeVisible({ timeout: 30_000 });
  await expect(managerApp.getByRole('button', '₹70,000 Still to pay')).toBeVisible();
  await app.pressButton(/^Seller 0/);
  const filePath = test.info().outputPath('receipt.pdf');
  await (await downloadFile(app, 'Share PDF')).saveAs(filePath);
  expect(readPdfText(filePath)).toMatch(
    /not a government certificate.*16,000.*No battery.*Battery.*Seller 0.*Signature/,
  );
});

test('a vehicle that its customer brings is weighed, handed to compliance and paid', async ({
  server,
  openApp,
}) => {
  test.slow();
  const lead = await createLead(server, { quotedPricePaise: 1_800_000 });
  const telecallerApp = await openApp('telecaller', { path: `/leads/${lead.id}` });
  await telecallerApp.pressButton('Convert');
  await telecallerApp.getByRole('switch', /^Customer brings it/).tap();
  await telecallerApp.pressButton('Convert and tell the yard');
  await expect(telecallerApp.getByText(/^No pickup is needed/)).toBeVisible();

  const yardApp = await openApp('yard');
  await yardApp.pressButton(VEHICLE_CARD_NAME);
  await yardApp.pressButton('Advance stage');
  await takeRequiredPhotos(yardApp);
  await yardApp.takePhotos('Owner ID', ['owner-id.jpg']);
  await expect(yardApp.page.getByText(/₹|price/i)).toHaveCount(0);
  await yardApp.pressButton('Mark as collected');
  await yardApp.fillFields({ 'Weight (kg)': '710', 'Yard position': 'Bay 3' });
  await yardApp.pressButton('Mark as received');
  await yardApp.pressButton(/^Yard position Bay 3/);
  await yardApp.fillFields({ 'Yard position': 'Bay 7' });
  await yardApp.pressButton('Save');
  await expect(yardApp.getByText('Yard position saved')).toBeVisible();

  const app = await openApp('compliance', { path: '/inbox' });
  await app.pressButton(/^Received: verify the documents/);
  await expect(app.getByText('Bay 7')).toBeVisible();
  await app.pressButton('Advance stage');
  await app.takePhotos('Ownership proof', ['ownership-proof.jpg']);
  await app.pressButton('Mark as verified');
  await expect(app.getByText('Moved to Documents verified')).toBeVisible();

  await app.pressButton(/Agreed price/);
  await app.pressButton('Record payment');
  await app.fillFields({ 'Amount (₹)': '5,000' });
  await app.pressButton(/^Paid on/);
  await app.page.locator('input[type="date"]').fill('2026-06-12');
  await app.pressButton('Done');
  await app.pressButton('Save payment');
  await expect(app.getByText('12 Jun')).toBeVisible();
  await app.page.goto('/vehicles');
  await app.selectOption('Unpaid 1');
  await expect(app.getByText('₹13,000 still to pay in all')).toBeVisible();
});

test('a lower price that arrives after the office’s change gives a manager a task', async ({
  server,
  openApp,
}) => {
  const vehicle = await createOrder(server, 0);
  await bookPickup(server, vehicle.id);
  const app = await openApp('agent', { path: `/vehicles/${vehicle.id}` });
  await app.pressButton('Advance stage');
  await takeRequiredPhotos(app);
  await recordHandover(app);
  await app.setOnline(false);
  await app.pressButton('Mark as collected');
  await expect(app.getByText('1 pending')).toBeVisible();
  const manager = await server.createClient('manager');
  await manager.put(`/vehicles/${vehicle.id}/price`, { id: randomUUID(), agreedPricePaise: 1_700_000 });

  await app.setOnline(true);

  const managerApp = await openApp('manager', { path: '/tasks' });
  await managerApp.selectOption('Team');
  await expect(managerApp.getByRole('button', /^Settle the price with Seller 0/)).toBeVisible();
});

test('the area search lists only the district that it names', async ({ server, openApp }) => {
  const vehicle = await convertLead(server, (await createLead(server)).id);
  const app = await openApp('telecaller', { path: `/vehicles/${vehicle.id}` });
  await app.pressButton('Book pickup');
  await app.pressButton(/^Area or PIN code/);

  await app.getByRole('searchbox', 'Area name or PIN code').fill('Sector 14, Gurugram');

  const areas = app.getByRole('button', / \d{6}$/);
  await expect(areas.first()).toContainText('Gurugram');
  await expect(areas.filter({ hasNotText: 'Gurugram' })).toHaveCount(0);
});
