import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildLead } from '../../../dev/jest/factories/leads';
import { renderApp } from '../../../dev/jest/renderApp';

async function openNewLeadForm(backend = new FakeBackend()) {
  const testContext = await renderApp({ path: 'leads', backend });
  await testContext.user.press(await screen.findByRole('button', { name: 'Add lead' }));
  return testContext;
}

async function submitLead(user, { phone = '9876543210', name = 'Rakesh Sharma' } = {}) {
  await user.paste(screen.getByLabelText('Phone'), phone);
  await user.paste(screen.getByLabelText('Name'), name);
  await user.press(screen.getByRole('button', { name: 'Save lead' }));
}

test('sends the lead with a client id', async () => {
  const { user, backend } = await openNewLeadForm(new FakeBackend().setResponse('POST /leads', buildLead()));

  await submitLead(user);

  await screen.findByText('Lead added');
  expect(backend.getRequests('POST /leads')).toMatchObject([
    { body: { id: expect.any(String), customerName: 'Rakesh Sharma', phone: '9876543210' } },
  ]);
});

test('shows an inline error when the phone has nine digits', async () => {
  const { user } = await openNewLeadForm();

  await submitLead(user, { phone: '987654321' });

  expect(await screen.findByText('Enter a phone number of 10 to 15 digits')).toBeOnTheScreen();
});

test('keeps the input when the server refuses the lead', async () => {
  const { user } = await openNewLeadForm(
    new FakeBackend().setError('POST /leads', 422, { code: 'validation_failed' }),
  );

  await submitLead(user, { name: 'Rakesh Sharma' });

  expect(await screen.findByRole('alert', { name: /Some details weren’t accepted/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rakesh Sharma');
});

test('names the owner of a duplicate that the user may not open', async () => {
  const duplicate = { matchedField: 'phone', ownerName: 'Neha Kapoor', lead: null, vehicleId: null };
  const { user } = await openNewLeadForm(new FakeBackend().setResponse('GET /leads/duplicates', [duplicate]));

  await user.paste(screen.getByLabelText('Phone'), '9876543210');

  expect(await screen.findByText('Neha Kapoor is handling it.')).toBeOnTheScreen();
  expect(screen.queryByText('Open lead')).not.toBeOnTheScreen();
});

test('asks before discarding typed input', async () => {
  const { user } = await openNewLeadForm();
  await user.paste(screen.getByLabelText('Name'), 'Rakesh');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
