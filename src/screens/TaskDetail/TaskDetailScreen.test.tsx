import { screen, waitFor } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { createDeferred } from '../../../dev/jest/createDeferred';
import { buildComment, buildTask } from '../../../dev/jest/factories/tasks';
import { buildProfile } from '../../../dev/jest/factories/users';
import { openTask } from '../../../dev/jest/openScreens';
import { fillField, pressButton, selectOption } from '../../../dev/jest/userActions';

test.each([
  ['Done', 'follow_up', 'How did the call go?'],
  ['Done', 'pickup', 'Mark as collected'],
  ['Book pickup', 'rebooking', 'Book pickup'],
])('%s on a %s task opens %s', async (buttonLabel, kind, expectedHeading) => {
  await openTask(buildTask({ kind, relatedId: generateUuid() }));

  await pressButton(buttonLabel);

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('hides the actions that the server does not allow', async () => {
  await openTask(
    buildTask({
      relatedType: 'lead',
      relatedId: generateUuid(),
      canStart: false,
      canComplete: false,
      canEdit: false,
    }),
  );

  expect(screen.queryAllByRole('button', { name: /Start|Done|More actions|Open lead/ })).toEqual([]);
});

test('reassigns the task without changing its other fields', async () => {
  const assignee = buildProfile({ name: 'Neha Kapoor' });
  const { backend, task } = await openTask(
    buildTask({ priority: 'high' }),
    new FakeBackend().setResponse('GET /users', [assignee]),
  );
  backend.setResponse(`PATCH /tasks/${task.id}`, task);

  await pressButton('More actions');
  await pressButton('Reassign');
  await selectOption(/Neha Kapoor/);

  await screen.findByText('Task given to Neha Kapoor');
  expect(backend.getBodies(`PATCH /tasks/${task.id}`)).toEqual([{ assigneeId: assignee.id }]);
});

test('cancels the task only after a confirmation', async () => {
  const { backend, task } = await openTask();
  backend.setResponse(`POST /tasks/${task.id}/cancel`, task);
  await pressButton('More actions');
  await pressButton('Cancel task');
  expect(backend.getRequests(`POST /tasks/${task.id}/cancel`)).toEqual([]);

  await pressButton('Cancel task');

  expect(await screen.findByText('Task cancelled')).toBeOnTheScreen();
});

test('marks the unread mentions as read', async () => {
  const unreadComment = buildComment({ hasUnreadMention: true });

  const { backend } = await openTask(buildTask({ comments: [buildComment(), unreadComment] }));

  await waitFor(() =>
    expect(backend.getRequests('POST /mentions/read')).toMatchObject([
      { body: { commentIds: [unreadComment.id] } },
    ]),
  );
});

test('mentions the selected one of two users with the same name', async () => {
  const users = ['Sales', 'Stores'].map(name =>
    buildProfile({ name: 'Suresh Pal', department: { id: generateUuid(), name } }),
  );
  const { backend, task } = await openTask(buildTask(), new FakeBackend().setResponse('GET /users', users));
  backend.setResponse(`POST /tasks/${task.id}/comments`, { id: task.id });

  await fillField('Comment', 'Ask @su');
  await pressButton(/Stores/);
  await pressButton('Send comment');

  await waitFor(() => expect(screen.getByLabelText('Comment')).toHaveDisplayValue(''));
  expect(backend.getRequests(`POST /tasks/${task.id}/comments`)).toMatchObject([
    { body: { text: 'Ask @Suresh Pal', mentions: [users[1].id] } },
  ]);
});

test('keeps a comment that the server rejects', async () => {
  const { backend, task } = await openTask();
  backend.setError(`POST /tasks/${task.id}/comments`, 422, { code: 'validation_failed' });

  await fillField('Comment', 'On my way');
  await pressButton('Send comment');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('On my way');
});

test('rejects a comment of more than 2,000 characters', async () => {
  await openTask();

  await fillField('Comment', 'a'.repeat(2001));
  await pressButton('Send comment');

  expect(await screen.findByText('Use at most 2000 characters')).toBeOnTheScreen();
});

test('asks before discarding an unsent comment', async () => {
  await openTask();
  await fillField('Comment', 'On my way');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('does not offer to discard a comment that has been submitted', async () => {
  const { backend, task } = await openTask();
  const response = createDeferred();
  backend.setHandler(`POST /tasks/${task.id}/comments`, () => response.promise);
  await fillField('Comment', 'On my way');
  await pressButton('Send comment');

  await pressButton('Back');

  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  response.resolve({ status: 200, body: { id: task.id } });
  await screen.findByText('Comment added');
  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
});

test('replaces Start with a label, so that Done does not take its position', async () => {
  const { backend, task } = await openTask();
  const startedTask = { ...task, status: 'in_progress', canStart: false };
  backend
    .setResponse(`POST /tasks/${task.id}/start`, startedTask)
    .setResponse(`GET /tasks/${task.id}`, startedTask);

  await pressButton('Start');

  expect(await screen.findByText('Started')).toBeOnTheScreen();
});

test('reopens a finished task', async () => {
  const { backend, task } = await openTask(
    buildTask({ status: 'done', canStart: false, canComplete: false, canEdit: false, canReopen: true }),
  );
  backend.setResponse(`POST /tasks/${task.id}/reopen`, task);

  await pressButton('More actions');
  await pressButton('Reopen task');

  await screen.findByText('Task reopened');
  expect(backend.getRequests(`POST /tasks/${task.id}/reopen`)).toHaveLength(1);
});

test('gives a new id to a comment that is typed after a failed one was cleared', async () => {
  const { backend, task, user } = await openTask();
  const route = `POST /tasks/${task.id}/comments`;
  backend.setError(route, 500, { code: 'internal_error' });
  await fillField('Comment', 'Gate code 4411');
  await pressButton('Send comment');

  await user.clear(screen.getByLabelText('Comment'));
  await fillField('Comment', 'Bring a tow rope');
  await pressButton('Send comment');

  expect(new Set(backend.getBodies(route).map(body => body.id)).size).toBe(2);
});
