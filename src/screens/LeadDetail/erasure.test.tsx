import { screen } from '@testing-library/react-native';

import { buildLead } from '../../../dev/jest/factories/leads';
import { openLead } from '../../../dev/jest/openScreens';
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

test('marks an open erased lead as lost without asking for a reason', async () => {
  const { backend, lead } = await openLead(buildLead(ERASED_FIELDS));
  backend.setResponse(`POST /leads/${lead.id}/status`, lead);

  await pressButton('Mark as lost');

  expect(backend.getRequests(`POST /leads/${lead.id}/status`)).toMatchObject([{ body: { status: 'lost' } }]);
});
