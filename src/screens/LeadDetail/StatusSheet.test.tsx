import { act, screen } from '@testing-library/react-native';

import { buildLead } from '../../../dev/jest/factories/leads';
import { openLead } from '../../../dev/jest/openScreens';
import { pressButton, selectOption } from '../../../dev/jest/userActions';

async function openStatusSheet() {
  const { backend, lead } = await openLead();
  const statusRoute = `POST /leads/${lead.id}/status`;
  backend.setResponse(statusRoute, lead);
  await pressButton('Status');
  return { backend, statusRoute };
}

test('sends the selected status', async () => {
  const { backend, statusRoute } = await openStatusSheet();

  await selectOption('Interested');

  await screen.findByText('Status changed to Interested');
  expect(backend.getRequests(statusRoute)).toMatchObject([{ body: { status: 'interested' } }]);
});

test('requires a reason for Lost', async () => {
  const { backend, statusRoute } = await openStatusSheet();

  await selectOption('Lost');
  await pressButton('Mark as lost');

  expect(await screen.findByText('Give a reason')).toBeOnTheScreen();
  expect(backend.getRequests(statusRoute)).toEqual([]);
});

test('sends a suggested reason with Lost', async () => {
  const { backend, statusRoute } = await openStatusSheet();

  await selectOption('Lost');
  await selectOption('Price too low');
  await pressButton('Mark as lost');

  await screen.findByText('Status changed to Lost');
  expect(backend.getRequests(statusRoute)).toMatchObject([
    { body: { status: 'lost', lostReason: 'Price too low' } },
  ]);
});

test('explains a rejected status change', async () => {
  const { backend, statusRoute } = await openStatusSheet();
  backend.setError(statusRoute, 409, { code: 'lead_converted' });

  await selectOption('Contacted');

  expect(await screen.findByText('This lead has already been converted.')).toBeOnTheScreen();
});

test('hides Reopen while the reopening is queued', async () => {
  const { platform, user } = await openLead(buildLead({ status: 'lost', lostReason: 'Price too low' }));
  await act(async () => platform.connectivity.emit(false));

  await user.press(screen.getByText('Reopen'));
  await selectOption('Interested');

  await screen.findByText('Interested · Pending');
  expect(screen.queryByText('Reopen')).not.toBeOnTheScreen();
});
