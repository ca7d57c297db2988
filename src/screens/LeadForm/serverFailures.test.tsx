import { act, screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { createDeferred } from '../../../dev/jest/createDeferred';
import { buildLead } from '../../../dev/jest/factories/leads';
import { renderApp } from '../../../dev/jest/renderApp';
import { fillField, pressButton } from '../../../dev/jest/userActions';

async function submitLead(backend) {
  await renderApp({ path: 'leads', backend });
  await pressButton('Add lead');
  await fillField('Phone', '9876543210');
  await fillField('Name', 'Rakesh Sharma');
  await pressButton('Save lead');
  return backend;
}

function submitLeadToFailingServer() {
  return submitLead(new FakeBackend().setError('POST /leads', 500, { code: 'internal_error' }));
}

test('a 500 shows a toast and keeps the form', async () => {
  await submitLeadToFailingServer();

  expect(await screen.findByRole('alert', { name: /Something went wrong/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rakesh Sharma');
});

test('no response for 15 s shows a toast and keeps the form', async () => {
  await submitLead(new FakeBackend().setHandler('POST /leads', () => createDeferred().promise));

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await screen.findByRole('alert', { name: /too long/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rakesh Sharma');
});

test('Send later queues the lead with the id of the failed attempt', async () => {
  const backend = await submitLeadToFailingServer();
  backend.setResponse('POST /leads', buildLead());

  await pressButton('Send later');

  await screen.findByText('Saved on this phone. It will be sent automatically.');
  const [failedBody, ...laterBodies] = backend.getBodies('POST /leads');
  expect(laterBodies).toMatchObject([{ id: failedBody.id }]);
});

test.each([502, 503, 504])('a %i queues the lead and names the server as the cause', async status => {
  await submitLead(new FakeBackend().setHandler('POST /leads', () => ({ status, body: '<html>' })));

  expect(await screen.findByText(/^The server is unavailable. Saved on this phone/)).toBeOnTheScreen();
});

test('changes the lead that the failed attempt had saved', async () => {
  const backend = await submitLeadToFailingServer();
  const [{ id }] = backend.getBodies('POST /leads');
  const savedLead = buildLead({ id, customerName: 'Rakesh Sharma' });
  backend
    .setError('POST /leads', 409, { code: 'id_conflict' })
    .setResponse(`GET /leads/${id}`, savedLead)
    .setResponse(`PATCH /leads/${id}`, savedLead);
  await fillField('Name', 'Rakesh Verma');
  await pressButton('Save lead');
  await screen.findByText(/^Rakesh Sharma/);

  await pressButton('Save lead');

  await screen.findByText('Lead saved');
  expect(backend.getBodies(`PATCH /leads/${id}`)).toMatchObject([{ customerName: 'Rakesh Verma' }]);
});
