import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildAdminProfile } from '../../../dev/jest/factories/accounts';
import { buildLead } from '../../../dev/jest/factories/leads';
import { buildProfile } from '../../../dev/jest/factories/users';
import { openLead } from '../../../dev/jest/openScreens';
import { renderApp } from '../../../dev/jest/renderApp';
import { pressButton } from '../../../dev/jest/userActions';

const ERASED_FIELDS = {
  customerId: null,
  customerName: '',
  erasedAt: '2026-06-15T04:30:00Z',
};

async function openConfirmation() {
  const testContext = await openLead(buildLead({ canEraseCustomer: true }));
  await pressButton('More actions');
  await pressButton('Erase customer');
  await screen.findByText('Erase Rakesh Sharma?');
  return { ...testContext, eraseRoute: `POST /customers/${testContext.lead.customerId}/erase` as const };
}

test('shows the lead without its customer after the confirmation', async () => {
  const { backend, lead, eraseRoute } = await openConfirmation();
  backend.setResponse(eraseRoute, '').setResponse(`GET /leads/${lead.id}`, { ...lead, ...ERASED_FIELDS });

  await pressButton('Erase permanently');

  expect(await screen.findByText('Personal details erased')).toBeOnTheScreen();
  expect(screen.queryByText(/Rakesh/)).not.toBeOnTheScreen();
});

test('erases nothing when the confirmation is cancelled', async () => {
  const { backend, eraseRoute } = await openConfirmation();

  await pressButton('Cancel');

  expect(backend.getRequests(eraseRoute)).toEqual([]);
});

test('explains that a customer with a vehicle is kept', async () => {
  const { backend, eraseRoute } = await openConfirmation();
  backend.setError(eraseRoute, 409, { code: 'customer_has_vehicle' });

  await pressButton('Erase permanently');

  expect(await screen.findByText(/has a vehicle on record/)).toBeOnTheScreen();
});

test('shows a label in place of the name of an erased customer', async () => {
  await openLead(buildLead(ERASED_FIELDS));

  expect(screen.getByRole('heading', { name: 'Erased customer' })).toBeOnTheScreen();
});

test('offers no contact or sales action on an erased lead', async () => {
  await openLead(buildLead(ERASED_FIELDS));

  expect(screen.queryAllByRole('button', { name: /Call|WhatsApp|Log interaction|Convert|Edit/ })).toEqual([]);
});

function openLeadAs(profile, lead, backend = new FakeBackend()) {
  backend.setResponse(`GET /leads/${lead.id}`, lead);
  return renderApp({ path: `leads/${lead.id}`, profile, backend });
}

test('shows an erased lead as erased in place of its open status', async () => {
  await openLead(buildLead(ERASED_FIELDS));

  expect(screen.getByText('Erased')).toBeOnTheScreen();
});

test.each([
  ['an admin', buildAdminProfile(), /has a vehicle on record/],
  ['a telecaller', buildProfile(), /Only an admin/],
])('the menu tells %s why the customer cannot be erased', async (_role, profile, expectedText) => {
  await openLeadAs(profile, buildLead({ canEraseCustomer: false }));

  await pressButton('More actions');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Erase customer/ })).not.toBeOnTheScreen();
});

test('tells an admin which records had to be kept', async () => {
  const lead = buildLead(ERASED_FIELDS);
  const backend = new FakeBackend().setResponse(`GET /leads/${lead.id}/erasure`, {
    userName: 'Anita Menon',
    createdAt: lead.erasedAt,
    maskedRecordCount: 3,
    keptRecordCount: 2,
    keptVehicles: [{ id: buildLead().id, registrationNumber: 'HR26AK7310' }],
  });

  await openLeadAs(buildAdminProfile(), lead, backend);

  expect(await screen.findByText('Their phone number stays in 2 records')).toBeOnTheScreen();
  expect(screen.getByText('HR 26 AK 7310')).toBeOnTheScreen();
  expect(screen.getByText('Also removed from 3 other records')).toBeOnTheScreen();
});
