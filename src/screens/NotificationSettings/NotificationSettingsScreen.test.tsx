import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { createTestPlatform } from '../../../dev/jest/createTestPlatform';
import { renderApp } from '../../../dev/jest/renderApp';

const UPDATE_ROUTE = 'PUT /notification-settings/mention';

function renderSettings({ isPermissionGranted = true } = {}) {
  const platform = createTestPlatform();
  platform.pushGateway.isPermissionGranted = isPermissionGranted;
  const backend = new FakeBackend().setResponse('GET /notification-settings', [
    { kind: 'mention', isEnabled: true },
    { kind: 'task_assigned', isEnabled: true },
  ]);
  return renderApp({ path: 'notification-settings', backend, platform });
}

test('switches a kind off before the server responds', async () => {
  const { user, backend } = await renderSettings();
  backend.setHandler(UPDATE_ROUTE, () => new Promise(() => {}));

  await user.press(await screen.findByRole('switch', { name: /^Mentions/ }));

  await waitFor(() =>
    expect(backend.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { isEnabled: false } }]),
  );
  expect(screen.getByRole('switch', { name: /^Mentions/ })).not.toBeChecked();
});

test('keeps a pending change when another one succeeds', async () => {
  const { user, backend } = await renderSettings();
  backend.setHandler(UPDATE_ROUTE, () => new Promise(() => {}));
  backend.setResponse('PUT /notification-settings/task_assigned', null);
  const [mentionSwitch, taskSwitch] = await screen.findAllByRole('switch');
  await user.press(mentionSwitch);

  await user.press(taskSwitch);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(mentionSwitch).not.toBeChecked();
});

test('restores the switch when the server is unreachable', async () => {
  const { user, backend } = await renderSettings();
  const mentionSwitch = await screen.findByRole('switch', { name: /^Mentions/ });
  backend.setHandler('GET /notification-settings', () => null);

  await user.press(mentionSwitch);

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /^Mentions/ })).toBeChecked();
});

test('links to the phone settings when the permission is denied', async () => {
  const { user, platform } = await renderSettings({ isPermissionGranted: false });

  await user.press(await screen.findByText('Notifications are off for this phone'));

  expect(platform.permissions.openAppSettings).toHaveBeenCalled();
});

test('shows a permission that was granted in the phone settings', async () => {
  const { platform } = await renderSettings({ isPermissionGranted: false });
  await screen.findByText('Notifications are off for this phone');

  platform.pushGateway.isPermissionGranted = true;
  await act(async () => platform.appLifecycle.emit(true));

  expect(await screen.findByText('Notifications are on for this phone')).toBeOnTheScreen();
});

test('links to the alarm permission when reminders may be late', async () => {
  const platform = createTestPlatform();
  platform.reminderScheduler.canScheduleExactly.mockResolvedValue(false);
  const backend = new FakeBackend().setResponse('GET /notification-settings', []);
  await renderApp({ backend, platform, path: 'notification-settings' });

  await userEvent.press(await screen.findByText('Reminders may be up to an hour late'));

  expect(platform.reminderScheduler.openAlarmSettings).toHaveBeenCalledTimes(1);
});
