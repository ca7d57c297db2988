import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildLead } from '../../../dev/jest/factories/leads';
import { renderApp } from '../../../dev/jest/renderApp';
import { fillField, pressButton } from '../../../dev/jest/userActions';

async function openNewLeadForm(backend = new FakeBackend()) {
  const testContext = await renderApp({ path: 'leads', backend });
  await pressButton('Add lead');
  return testContext;
}

async function submitLead({ phone = '9876543210', name = 'Rakesh Sharma' } = {}) {
  await fillField('Phone', phone);
  await fillField('Name', name);
  await pressButton('Save lead');
}

test('sends the lead with a client id', async () => {
  const { backend } = await openNewLeadForm(new FakeBackend().setResponse('POST /leads', buildLead()));

  await submitLead();

  await screen.findByText('Lead added');
  expect(backend.getRequests('POST /leads')).toMatchObject([
    { body: { id: expect.any(String), customerName: 'Rakesh Sharma', phone: '9876543210' } },
  ]);
});

test('shows an inline error when the phone has nine digits', async () => {
  await openNewLeadForm();

  await submitLead({ phone: '987654321' });

  expect(await screen.findByText('Enter a phone number of 10 to 15 digits')).toBeOnTheScreen();
});

test('keeps the input when the server rejects the lead', async () => {
  await openNewLeadForm(new FakeBackend().setError('POST /leads', 422, { code: 'validation_failed' }));

  await submitLead({ name: 'Rakesh Sharma' });

  expect(await screen.findByRole('alert', { name: /Some details weren’t accepted/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rakesh Sharma');
});

test('names the owner of a duplicate that the user may not open', async () => {
  const duplicate = { matchedField: 'phone', ownerName: 'Neha Kapoor', lead: null, vehicleId: null };
  await openNewLeadForm(new FakeBackend().setResponse('GET /leads/duplicates', [duplicate]));

  await fillField('Phone', '9876543210');

  expect(await screen.findByText('Neha Kapoor is handling it.')).toBeOnTheScreen();
  expect(screen.queryByText('Open lead')).not.toBeOnTheScreen();
});

test('asks before discarding typed input', async () => {
  await openNewLeadForm();
  await fillField('Name', 'Rakesh');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
