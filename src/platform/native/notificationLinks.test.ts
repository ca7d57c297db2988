import notifee, { EventType } from '@notifee/react-native';

import { addNotificationLinks } from './notificationLinks';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const notification = { data: { url: 'scrapline://tasks/1' } };
const systemLinks = { getInitialUrl: async () => 'scrapline://leads', subscribe: () => () => {} };

test.each([
  [{ notification }, 'scrapline://tasks/1'],
  [null, 'scrapline://leads'],
])('starts with initial notification %j at %s', async (initialNotification, expectedUrl) => {
  notifee.getInitialNotification.mockResolvedValue(initialNotification);

  expect(await addNotificationLinks(systemLinks).getInitialUrl()).toBe(expectedUrl);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('passes only a tap from %s', async method => {
  const listener = jest.fn();
  addNotificationLinks(systemLinks).subscribe(listener);
  const [emitEvent] = notifee[method].mock.lastCall;

  await emitEvent({ type: EventType.DELIVERED, detail: { notification } });
  await emitEvent({ type: EventType.PRESS, detail: { notification } });

  expect(listener.mock.calls).toEqual([['scrapline://tasks/1']]);
});

async function tapBeforeSubscription() {
  notifee.getInitialNotification.mockResolvedValue(null);
  const deepLinks = addNotificationLinks(systemLinks);
  const [emitEvent] = notifee.onForegroundEvent.mock.lastCall;
  await emitEvent({ type: EventType.PRESS, detail: { notification } });
  return deepLinks;
}

test('starts at a notification that was tapped before any subscription', async () => {
  const deepLinks = await tapBeforeSubscription();

  expect(await deepLinks.getInitialUrl()).toBe('scrapline://tasks/1');
});

test('delivers an early tap only once', async () => {
  const deepLinks = await tapBeforeSubscription();
  await deepLinks.getInitialUrl();

  expect(await deepLinks.getInitialUrl()).toBe('scrapline://leads');
});

test('opens the launch notification only for the first session', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: { ...notification, id: 'push-1' } });
  const deepLinks = addNotificationLinks(systemLinks);
  await deepLinks.getInitialUrl();

  expect(await deepLinks.getInitialUrl()).toBe('scrapline://leads');
});
