import { fireEvent, screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildPage } from '../../../dev/jest/factories/pages';
import { buildTask } from '../../../dev/jest/factories/tasks';
import { buildProfile } from '../../../dev/jest/factories/users';
import { renderApp } from '../../../dev/jest/renderApp';
import { pressButton, selectOption } from '../../../dev/jest/userActions';

async function openTasks(tasks = [buildTask()], profile = buildProfile()) {
  const backend = new FakeBackend()
    .setResponse('GET /tasks', buildPage(tasks))
    .setResponse('GET /users', [profile]);
  await renderApp({ path: 'tasks', backend, profile });
  await screen.findAllByText('Refuel the tow truck');
  return backend;
}

test('groups tasks as overdue, today and upcoming in the business time zone', async () => {
  const dueTimes = ['15T09:00', '15T17:00', '15T23:59', '16T00:00'];

  await openTasks(dueTimes.map(time => buildTask({ dueAt: `2026-06-${time}:00+05:30` })));

  expect(screen.getAllByRole('heading').map(heading => heading.children[0])).toEqual([
    'Tasks',
    'Overdue',
    'Today',
    'Upcoming',
  ]);
});

test('omits Not started on an overdue task', async () => {
  await openTasks([buildTask({ dueAt: '2026-06-14T17:00:00+05:30' })]);

  expect(screen.getByRole('button', { name: /Overdue/ })).not.toHaveTextContent(/Not started/);
});

test('hides the Team view without the permission', async () => {
  await openTasks();

  expect(screen.queryByRole('radio', { name: 'Team' })).not.toBeOnTheScreen();
});

test('filters the Team view by status and assignee', async () => {
  const profile = buildProfile();
  profile.permissions.canViewTeamTasks = true;
  const backend = await openTasks([buildTask()], profile);

  await selectOption('Team');
  await selectOption('In progress');
  await pressButton('Filter by person');
  await selectOption(/Priya Nair/);

  await screen.findByText('Only Priya Nair');
  expect(backend.getRequests('GET /tasks').at(-1).params).toMatchObject({
    view: 'team',
    status: 'in_progress',
    assigneeId: profile.id,
  });
});

test('completes a task through its screen reader action', async () => {
  const task = buildTask();
  const backend = await openTasks([task]);
  backend
    .setResponse(`POST /tasks/${task.id}/done`, { id: task.id })
    .setResponse('GET /tasks', buildPage([]));
  const card = screen.getByRole('button', { name: /Refuel the tow truck/ });
  const doneAction = card.props.accessibilityActions.find(action => action.label === 'Done');

  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: doneAction.name } });

  expect(await screen.findByText('Nothing to do')).toBeOnTheScreen();
});

test('the Overdue filter replaces the status', async () => {
  const backend = await openTasks();
  await selectOption('In progress');

  await selectOption('Overdue');

  expect(backend.getRequests('GET /tasks').at(-1)?.params).toEqual({
    view: 'mine',
    overdue: true,
    cursor: '',
  });
});
