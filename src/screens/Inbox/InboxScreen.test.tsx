import { act, screen, waitFor } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildLead } from '../../../dev/jest/factories/leads';
import { buildNotification } from '../../../dev/jest/factories/notifications';
import { buildPage } from '../../../dev/jest/factories/pages';
import { renderApp } from '../../../dev/jest/renderApp';
import type { NotificationDetail } from '../../services/generated/api';

const lead = buildLead({ customerName: 'Rakesh Sharma' });

function createBackend(notifications: NotificationDetail[]) {
  return new FakeBackend()
    .setResponse('GET /notifications', buildPage(notifications))
    .setResponse('GET /notifications/unread', {
      unreadCount: notifications.length,
      itemIds: notifications.flatMap(({ leadId }) => leadId ?? []),
    })
    .setResponse('POST /notifications/read', '')
    .setResponse(`GET /leads/${lead.id}`, lead);
}

function getReadSelections(backend: FakeBackend) {
  return backend.getRequests('POST /notifications/read').map(({ body }) => body);
}

test('shows the empty state', async () => {
  await renderApp({ path: 'inbox', backend: createBackend([]) });

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('the bell shows the unread count and opens the inbox', async () => {
  const { user } = await renderApp({ backend: createBackend([buildNotification()]) });

  await user.press(await screen.findByRole('button', { name: 'Notifications (1)' }));

  expect(await screen.findByText('5 minutes ago')).toBeOnTheScreen();
});

test('a notification opens its item', async () => {
  const { user } = await renderApp({
    path: 'inbox',
    backend: createBackend([buildNotification({ leadId: lead.id })]),
  });

  await user.press(await screen.findByText('Follow-up due'));

  expect(await screen.findByRole('heading', { name: 'Rakesh Sharma' })).toBeOnTheScreen();
});

test('opening an item from a cold start marks its notifications as read', async () => {
  const backend = createBackend([buildNotification({ leadId: lead.id })]);

  await renderApp({ path: `leads/${lead.id}`, backend });

  await waitFor(() => expect(getReadSelections(backend)).toEqual([{ itemId: lead.id }]));
});

test('a notification without an item is marked as read by a tap', async () => {
  const notification = buildNotification({ kind: 'pickup_unassigned', leadId: null });
  const { user, backend } = await renderApp({ path: 'inbox', backend: createBackend([notification]) });

  await user.press(await screen.findByText('Pickup no longer yours'));

  await waitFor(() => expect(getReadSelections(backend)).toEqual([{ notificationId: notification.id }]));
});

test('marks the whole inbox as read', async () => {
  const { user, backend } = await renderApp({ path: 'inbox', backend: createBackend([buildNotification()]) });

  await user.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  expect(await screen.findByText('All marked as read')).toBeOnTheScreen();
  expect(getReadSelections(backend)).toEqual([{}]);
});

test('does not offer to mark a list that failed to load', async () => {
  const backend = createBackend([buildNotification()]);
  backend.setError('GET /notifications', 500, { code: 'internal_error' });

  await renderApp({ path: 'inbox', backend });

  await screen.findByText('Couldn’t load notifications');
  expect(screen.queryByRole('button', { name: 'Mark all as read' })).not.toBeOnTheScreen();
});

test('a new notification appears without a refresh', async () => {
  const { backend, socketServer } = await renderApp({ path: 'inbox', backend: createBackend([]) });
  await screen.findByText('No notifications yet');
  await act(async () => socketServer.getLastSocket().acceptConnection());
  backend.setResponse('GET /notifications', buildPage([buildNotification()]));

  socketServer.getLastSocket().emitEvent({ type: 'inbox.changed' });

  expect(await screen.findByText('Follow-up due')).toBeOnTheScreen();
});
