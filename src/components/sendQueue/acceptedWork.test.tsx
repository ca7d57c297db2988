import { act, screen } from '@testing-library/react-native';

import { createDeferred } from '../../../dev/jest/createDeferred';
import { buildInteraction } from '../../../dev/jest/factories/interactions';
import { flushPromises } from '../../../dev/jest/flushPromises';
import { openLead, openTask } from '../../../dev/jest/openScreens';
import { fillField, pressButton, selectOption } from '../../../dev/jest/userActions';
import { SLOW_REFETCH_MS } from '../../redux/sendQueue/acceptedItemListener';

async function completeTaskWithFailedRefetch() {
  const testContext = await openTask();
  const { backend, task } = testContext;
  backend.setResponse(`POST /tasks/${task.id}/done`, { id: task.id });
  backend.setHandler(`GET /tasks/${task.id}`, () => null);
  await pressButton('Done');
  await screen.findByText('Done · Pending');
  return testContext;
}

test('keeps an accepted interaction in the timeline when the refetch fails', async () => {
  const { backend, lead } = await openLead();
  backend.setResponse(`POST /leads/${lead.id}/interactions`, buildInteraction());
  backend.setHandler(`GET /leads/${lead.id}`, () => null);
  await pressButton('Log interaction');
  await selectOption('No answer');

  await pressButton('Save');

  expect(await screen.findByText('Call · No answer')).toBeOnTheScreen();
  expect(screen.queryByText('1 pending')).not.toBeOnTheScreen();
});

test('lists an accepted call before the refetch has finished', async () => {
  const { backend, lead } = await openLead();
  backend.setResponse(`POST /leads/${lead.id}/interactions`, buildInteraction());
  backend.setHandler(`GET /leads/${lead.id}`, () => createDeferred().promise);
  await pressButton('Log interaction');
  await selectOption('No answer');

  await pressButton('Save');
  await act(flushPromises);

  expect(screen.getByText('Call · No answer')).toBeOnTheScreen();
  expect(screen.queryByText(/pending/i)).not.toBeOnTheScreen();
});

test('lists an accepted comment before the refetch has finished', async () => {
  const { backend, task } = await openTask();
  backend.setResponse(`POST /tasks/${task.id}/comments`, { id: task.id });
  backend.setHandler(`GET /tasks/${task.id}`, () => createDeferred().promise);
  await fillField('Comment', 'Gate is locked');

  await pressButton('Send comment');
  await act(flushPromises);

  expect(screen.getByText('Gate is locked')).toBeOnTheScreen();
  expect(screen.queryByText(/pending/i)).not.toBeOnTheScreen();
});

test('shows an accepted Done as pending while the refetch is slow', async () => {
  const { backend, task } = await openTask();
  backend.setResponse(`POST /tasks/${task.id}/done`, { id: task.id });
  backend.setHandler(`GET /tasks/${task.id}`, () => createDeferred().promise);

  await pressButton('Done');
  await act(() => jest.advanceTimersByTimeAsync(SLOW_REFETCH_MS));

  expect(screen.getByText('Done · Pending')).toBeOnTheScreen();
});

test('does not offer an accepted Done again when the refetch fails', async () => {
  await completeTaskWithFailedRefetch();

  expect(screen.queryAllByRole('button', { name: /^(Start|Done)$/ })).toEqual([]);
});

test('replaces an accepted Done with the server’s status after a reconnect', async () => {
  const { backend, platform, task } = await completeTaskWithFailedRefetch();
  const doneTask = { ...task, status: 'done', canStart: false, canComplete: false };
  backend.setResponse(`GET /tasks/${task.id}`, doneTask);

  await act(async () => platform.connectivity.emit(true));

  expect(await screen.findByText('Done')).toBeOnTheScreen();
  expect(screen.queryByText('Done · Pending')).not.toBeOnTheScreen();
  expect(backend.getRequests(`POST /tasks/${task.id}/done`)).toHaveLength(1);
});
