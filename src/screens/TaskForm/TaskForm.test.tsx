import { act, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../dev/jest/FakeBackend';
import { createDeferred } from '../../../dev/jest/createDeferred';
import { buildTask } from '../../../dev/jest/factories/tasks';
import { openLead, openTask, openVehicle } from '../../../dev/jest/openScreens';
import { renderApp } from '../../../dev/jest/renderApp';
import { fillField, pickDate, pressButton, selectOption } from '../../../dev/jest/userActions';

async function submitNewTask() {
  await pressButton('More actions');
  await pressButton('Add task');
  await fillField('Title', 'Send the quote');
  await pressButton('Save task');
  await screen.findByText('Task added');
}

async function openEditForm() {
  const testContext = await openTask();
  await pressButton('More actions');
  await pressButton('Edit task');
  return testContext;
}

async function pressBackDuringSave() {
  const { backend, task } = await openEditForm();
  const response = createDeferred();
  backend.setHandler(`PATCH /tasks/${task.id}`, () => response.promise);
  await fillField('Title', 'Send the quote');
  await pressButton('Save changes');
  await pressButton('Back');
  return { response, task };
}

test('links a task that is added from a lead', async () => {
  const { backend, lead } = await openLead();
  backend.setResponse('POST /tasks', buildTask());

  await submitNewTask();

  expect(backend.getRequests('POST /tasks')).toMatchObject([
    { body: { relatedType: 'lead', relatedId: lead.id } },
  ]);
});

test('links a task that is added from a vehicle', async () => {
  const { backend, vehicle } = await openVehicle();
  backend.setResponse('POST /tasks', buildTask());

  await submitNewTask();

  expect(backend.getRequests('POST /tasks')).toMatchObject([
    { body: { relatedType: 'vehicle', relatedId: vehicle.id } },
  ]);
});

test('rejects a due time in the past', async () => {
  await renderApp({ path: 'tasks' });
  await pressButton('Add task');
  await fillField('Title', 'Send the quote');

  await pickDate('Due', '2026-06-15T09:00');
  await pressButton('Save task');

  expect(await screen.findByText('Choose a due time in the future')).toBeOnTheScreen();
});

test('saves an overdue task with its due time unchanged', async () => {
  const { backend, task } = await openTask(buildTask({ dueAt: '2026-06-14T10:00:00.000Z' }));
  backend.setResponse(`PATCH /tasks/${task.id}`, task);
  await pressButton('More actions');
  await pressButton('Edit task');

  await selectOption('High');
  await pressButton('Save changes');

  await screen.findByText('Task updated');
  expect(backend.getBodies(`PATCH /tasks/${task.id}`)).toEqual([{ priority: 'high' }]);
});

test('focuses the title of a new task', async () => {
  await renderApp({ path: 'tasks' });

  await pressButton('Add task');

  expect(await screen.findByLabelText('Title')).toHaveProp('autoFocus', true);
});

test('does not focus the title of an existing task', async () => {
  await openEditForm();

  expect(await screen.findByLabelText('Title')).toHaveProp('autoFocus', false);
});

test('stays on the form without a discard confirmation while the save is pending', async () => {
  const { response, task } = await pressBackDuringSave();

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeBusy();
  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  await act(async () => response.resolve({ status: 200, body: task }));
});

test('goes back only one screen when Back was pressed during a successful save', async () => {
  const { response, task } = await pressBackDuringSave();

  await act(async () => response.resolve({ status: 200, body: task }));

  expect(await screen.findByRole('heading', { name: 'Comments' })).toBeOnTheScreen();
});

test('asks before discarding when Back was pressed during a rejected save', async () => {
  const { response } = await pressBackDuringSave();

  await act(async () => response.resolve(buildErrorResponse(422, { code: 'validation_failed' })));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
