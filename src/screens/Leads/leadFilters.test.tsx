import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { createDeferred } from '../../../dev/jest/createDeferred';
import { buildLead } from '../../../dev/jest/factories/leads';
import { buildPage } from '../../../dev/jest/factories/pages';
import { buildProfile } from '../../../dev/jest/factories/users';
import { renderApp } from '../../../dev/jest/renderApp';
import { fillField, pressButton, selectOption } from '../../../dev/jest/userActions';

const PROFILE = buildProfile();
const OWNER = buildProfile({ name: 'Neha Kapoor' });

async function openLeads() {
  const backend = new FakeBackend()
    .setResponse('GET /leads', buildPage([buildLead()]))
    .setResponse('GET /users', [OWNER]);
  await renderApp({ path: 'leads', backend, profile: PROFILE });
  await screen.findByText('Rakesh Sharma');
  return backend.setResponse('GET /leads', buildPage([buildLead({ customerName: 'Sita Devi' })]));
}

test('shows the leads that match the search', async () => {
  const backend = await openLeads();

  await fillField('Name, phone or registration', '4821');

  expect(await screen.findByText('Sita Devi')).toBeOnTheScreen();
  expect(backend.getRequests('GET /leads').at(-1).params).toMatchObject({ search: '4821' });
});

test('sends one request for a term that is typed without a pause', async () => {
  const backend = await openLeads();

  await userEvent.type(screen.getByLabelText('Name, phone or registration'), '4821');
  await screen.findByText('Sita Devi');

  expect(backend.getRequests('GET /leads').map(({ params }) => params.search)).toEqual(['', '4821']);
});

test('ignores the stale response of an earlier search', async () => {
  const backend = await openLeads();
  const staleResponse = createDeferred();
  backend.setHandler('GET /leads', () => staleResponse.promise);
  await fillField('Name, phone or registration', 'Ra');
  await waitFor(() => expect(backend.getRequests('GET /leads')).toHaveLength(2));
  backend.setResponse('GET /leads', buildPage([buildLead({ customerName: 'Sita Devi' })]));
  await fillField('Name, phone or registration', 'Sita');
  await screen.findByText('Sita Devi');

  await act(async () => staleResponse.resolve({ status: 200, body: buildPage([buildLead()]) }));

  expect(screen.queryByText('Rakesh Sharma')).not.toBeOnTheScreen();
});

test('combines the status, source and owner filters', async () => {
  const backend = await openLeads();

  await selectOption('Interested');
  await pressButton('Filters (1)');
  await selectOption('Website');
  await selectOption('Someone else');
  await selectOption(/Neha Kapoor/);
  await pressButton('Show leads');

  expect(await screen.findByText('Sita Devi')).toBeOnTheScreen();
  expect(backend.getRequests('GET /leads').at(-1).params).toMatchObject({
    status: 'interested',
    source: 'website',
    ownerId: OWNER.id,
  });
});

test('labels a deactivated user in the owner picker', async () => {
  const backend = await openLeads();
  backend.setResponse('GET /users', [{ ...OWNER, active: false }]);

  await pressButton('Filters');
  await selectOption('Someone else');

  expect(await screen.findByText('Deactivated')).toBeOnTheScreen();
});

test('filters by the signed-in user without the user picker', async () => {
  const backend = await openLeads();

  await pressButton('Filters');
  await selectOption('Me');
  await pressButton('Show leads');

  await screen.findByText('Sita Devi');
  expect(backend.getRequests('GET /leads').at(-1).params).toMatchObject({ ownerId: PROFILE.id });
});

test.each([
  ['98111 22334', '98111 22334'],
  ['4821', ''],
])('adding a lead after searching for "%s" prefills the phone with "%s"', async (search, expectedPhone) => {
  const backend = await openLeads();
  backend.setResponse('GET /leads', buildPage([]));
  await fillField('Name, phone or registration', search);
  await screen.findByText('No leads match');

  await pressButton('Add lead');

  expect(await screen.findByLabelText('Phone')).toHaveDisplayValue(expectedPhone);
});

async function searchWithoutMatchInLostLeads() {
  const backend = await openLeads();
  backend.setHandler('GET /leads', ({ params }) => ({
    status: 200,
    body: buildPage(params.search && params.status ? [] : [buildLead()]),
  }));
  await selectOption('Lost');
  await fillField('Name, phone or registration', '98765 43210');
  await screen.findByText('No leads match');
}

test('keeps the search when the filters are cleared from the no-match state', async () => {
  await searchWithoutMatchInLostLeads();

  await pressButton('Clear filters');

  expect(await screen.findByText('Rakesh Sharma')).toBeOnTheScreen();
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('98765 43210');
});

test('offers Add lead when no lead matches the filters', async () => {
  await searchWithoutMatchInLostLeads();

  await pressButton('Add lead');

  expect(await screen.findByLabelText('Phone')).toHaveDisplayValue('98765 43210');
});
