import { screen } from '@testing-library/react-native';

import { createDeferred } from '../../../dev/jest/createDeferred';
import { buildLead } from '../../../dev/jest/factories/leads';
import { openLead } from '../../../dev/jest/openScreens';
import { fillField, pressButton } from '../../../dev/jest/userActions';

async function openEditForm() {
  const testContext = await openLead();
  await pressButton('Edit lead');
  return testContext;
}

test('saves the edit and shows it on the detail screen', async () => {
  const { backend, lead } = await openEditForm();
  const editedLead = { ...lead, customerName: 'Rakesh Verma' };
  await fillField('Name', 'Rakesh Verma');
  backend.setResponse(`PATCH /leads/${lead.id}`, editedLead).setResponse(`GET /leads/${lead.id}`, editedLead);

  await pressButton('Save lead');

  expect(await screen.findByRole('heading', { name: 'Rakesh Verma' })).toBeOnTheScreen();
  expect(backend.getBodies(`PATCH /leads/${lead.id}`)).toEqual([{ customerName: 'Rakesh Verma' }]);
});

test('searches for duplicates of changed values only', async () => {
  const { backend } = await openEditForm();
  const duplicate = { matchedField: 'phone', ownerName: 'Neha Kapoor', lead: null, vehicleId: null };
  backend.setResponse('GET /leads/duplicates', [duplicate]);

  await fillField('Phone', '9811122334');

  await screen.findByText('This phone has an open lead');
  expect(backend.getRequests('GET /leads/duplicates')).toMatchObject([{ params: { phone: '9811122334' } }]);
});

test('rejects a year in the future', async () => {
  await openEditForm();

  await fillField('Year', '2027');
  await pressButton('Save lead');

  expect(await screen.findByText('Enter the year it was made, such as 2008')).toBeOnTheScreen();
});

test('keeps the input when the edit window has expired', async () => {
  const { backend, lead } = await openEditForm();
  backend.setError(`PATCH /leads/${lead.id}`, 403, { code: 'edit_window_expired' });

  await fillField('Name', 'Rakesh Verma');
  await pressButton('Save lead');

  expect(await screen.findByText('After 24 hours, only a manager can change this.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rakesh Verma');
});

test('does not offer to discard an edit that is being saved', async () => {
  const { backend, lead } = await openEditForm();
  const response = createDeferred();
  backend.setHandler(`PATCH /leads/${lead.id}`, () => response.promise);
  await fillField('Name', 'Rakesh Verma');
  await pressButton('Save lead');

  await pressButton('Back');

  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  response.resolve({ status: 200, body: lead });
  expect(await screen.findByText('Timeline')).toBeOnTheScreen();
});

test('shows an unparsed import cell on the lead, but not in the editable notes', async () => {
  await openLead(buildLead({ notes: 'Urgent', unparsedYear: '08' }));
  expect(screen.getByText('Year: 08')).toBeOnTheScreen();

  await pressButton('Edit lead');

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Urgent');
});
