import { screen, userEvent } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildLead } from '../../../dev/jest/factories/leads';
import { buildPage } from '../../../dev/jest/factories/pages';
import { buildProfile } from '../../../dev/jest/factories/users';
import { renderApp } from '../../../dev/jest/renderApp';
import { pressButton, selectOption } from '../../../dev/jest/userActions';

const LEADS = [buildLead(), buildLead({ customerName: 'Sita Devi' })];
const UNLOADED_LEAD_ID = generateUuid();
const OWNER = buildProfile({ name: 'Neha Kapoor' });
const ASSIGN_ROUTE = 'POST /leads/bulk/assign';

async function toggleCheckbox(name) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

async function openSelection() {
  const permissions = { ...buildProfile().permissions, canManageSales: true };
  const backend = new FakeBackend()
    .setResponse('GET /leads', buildPage(LEADS))
    .setResponse('GET /leads/bulk/ids', {
      leadIds: [...LEADS.map(({ id }) => id), UNLOADED_LEAD_ID],
      isTruncated: false,
    })
    .setResponse('GET /users', [OWNER]);
  await renderApp({ path: 'leads', backend, profile: buildProfile({ permissions }) });
  await pressButton('Select leads');
  return backend;
}

async function assignAllLeads() {
  await pressButton('Select all 3');
  await pressButton('Assign');
  await toggleCheckbox(/Neha Kapoor/);
  await pressButton('Assign 3 leads');
}

test('a telecaller cannot select leads', async () => {
  await renderApp({ path: 'leads', backend: new FakeBackend().setResponse('GET /leads', buildPage(LEADS)) });

  await screen.findByText('Sita Devi');

  expect(screen.queryByRole('button', { name: 'Select leads' })).not.toBeOnTheScreen();
});

test('Select all includes the leads that the list has not loaded', async () => {
  const backend = (await openSelection()).setResponse(ASSIGN_ROUTE, { changedCount: 3 });

  await assignAllLeads();

  await screen.findByText('3 leads have a new owner');
  expect(backend.getBodies(ASSIGN_ROUTE)).toMatchObject([
    { leadIds: expect.arrayContaining([UNLOADED_LEAD_ID]), ownerIds: [OWNER.id] },
  ]);
});

test('a retry after a lost response has the same id', async () => {
  const backend = await openSelection();
  await assignAllLeads();
  await screen.findByRole('alert');
  backend.setResponse(ASSIGN_ROUTE, { changedCount: null });

  await pressButton('Assign 3 leads');

  await screen.findByText('Your first attempt was saved');
  const [firstBody, secondBody] = backend.getBodies(ASSIGN_ROUTE);
  expect(secondBody).toEqual(firstBody);
});

test('an assignment needs a person', async () => {
  await openSelection();
  await toggleCheckbox(/Sita Devi/);
  await pressButton('Assign');

  await pressButton('Assign 1 lead');

  expect(await screen.findByText('Choose at least one person')).toBeOnTheScreen();
});

test('a deselected lead is not marked as lost', async () => {
  const backend = (await openSelection()).setResponse('POST /leads/bulk/mark-lost', { changedCount: 2 });
  await pressButton('Select all 3');
  await screen.findByText('3 selected');
  await toggleCheckbox(/Sita Devi/);

  await pressButton('Mark lost');
  await selectOption('Can’t be reached');
  await pressButton('Mark as lost');

  await screen.findByText('2 leads marked as lost');
  expect(backend.getBodies('POST /leads/bulk/mark-lost')).toMatchObject([
    { leadIds: [LEADS[0].id, UNLOADED_LEAD_ID], lostReason: 'Can’t be reached' },
  ]);
});

test('changing a filter clears the selection', async () => {
  await openSelection();
  await toggleCheckbox(/Sita Devi/);

  await selectOption('Neha Kapoor');

  expect(await screen.findByRole('heading', { name: 'Select leads' })).toBeOnTheScreen();
});
