import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { pushGateway, reminderScheduler } from './notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const data = { id: 'push-1', url: 'scrapline://leads/1' };

beforeEach(() => jest.clearAllMocks());

test('requests the permission on registration', async () => {
  await pushGateway.register('token');

  expect(notifee.requestPermission).toHaveBeenCalled();
});

test('displays a push that opens the app with its URL', async () => {
  await pushGateway.send('user-1', 'Title', 'Body', data);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: data.id,
    data: { url: data.url },
    android: { channelId: 'work', smallIcon: 'ic_notification', pressAction: { id: 'default' } },
  });
});

test('omits the style that Notifee rejects for an empty body', async () => {
  await pushGateway.send('user-1', 'Title', '', data);

  expect(notifee.displayNotification.mock.lastCall[0].android).not.toHaveProperty('style');
});

test.each([
  ['android', '&lt;b>R &amp; D'],
  ['ios', '<b>R & D'],
])('displays markup as text on %s', async (os, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', os);

  await pushGateway.send('user-1', 'Title', '<b>R & D', data);

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
});

test.each([
  [AuthorizationStatus.AUTHORIZED, false, true],
  [AuthorizationStatus.AUTHORIZED, true, false],
  [AuthorizationStatus.DENIED, false, false],
  [AuthorizationStatus.NOT_DETERMINED, false, false],
])(
  'maps status=%d and isChannelBlocked=%s to permission=%s',
  async (authorizationStatus, isBlocked, expected) => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    notifee.isChannelBlocked.mockResolvedValue(isBlocked);

    expect(await pushGateway.hasPermission()).toBe(expected);
  },
);

test('displays a silent push on a channel without sound', async () => {
  await pushGateway.send('user-1', 'Title', 'Body', { ...data, isSilent: true });

  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
    id: 'silent',
    importance: AndroidImportance.LOW,
  });
  expect(notifee.displayNotification.mock.lastCall[0].ios).toEqual({});
});

test.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('schedules a reminder under the alarm permission %s as %s', async (permission, alarmType) => {
  notifee.getNotificationSettings.mockResolvedValue({
    android: { alarm: AndroidNotificationSetting[permission] },
  });
  const time = new Date('2026-06-15T14:00:00+05:30');

  await reminderScheduler.scheduleReminder({ title: 'Title', body: 'Body', data }, time);

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(expect.objectContaining({ id: data.id }), {
    type: TriggerType.TIMESTAMP,
    timestamp: time.getTime(),
    alarmManager: { type: AlarmType[alarmType] },
  });
});
