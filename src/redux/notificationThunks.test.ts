import { v4 as generateUuid } from 'uuid';

import { signOut } from './authThunks';
import { FakeBackend, type FakeResponse } from '../../dev/jest/FakeBackend';
import { buildNotification, buildReminder, FOLLOW_UP_TIME } from '../../dev/jest/factories/notifications';
import { flushPromises } from '../../dev/jest/flushPromises';
import { startLiveStore } from '../../dev/jest/startLiveStore';
import { i18n } from '../i18n';
import type { NotificationDetail, Reminder } from '../services/generated/api';

const itemId = generateUuid();
const pushEvent = { type: 'push.sent', notificationId: generateUuid() } as const;

async function connectStore({ pushes = [] as NotificationDetail[], reminders = [] as Reminder[] } = {}) {
  const backend = new FakeBackend()
    .setResponse('GET /pushes/pending', pushes)
    .setResponse('GET /reminders', reminders);
  const testContext = await startLiveStore({ backend });
  await testContext.acceptConnection();
  async function sendPush(notification: NotificationDetail) {
    backend.setResponse('GET /pushes/pending', [notification]);
    await testContext.emitEvent(pushEvent);
  }
  return { ...testContext, ...testContext.platform, sendPush };
}

describe('pushes', () => {
  test('registers the device token with the gateway and the server', async () => {
    const { backend, pushGateway } = await connectStore();

    expect(pushGateway.tokens).toEqual(['test-device']);
    expect(backend.getRequests('PUT /pushes/token')).toMatchObject([{ body: { token: 'test-device' } }]);
  });

  test('displays a push in the background, where timers do not run', async () => {
    const { appLifecycle, pushGateway, sendPush } = await connectStore();
    appLifecycle.emit(false);

    await sendPush(
      buildNotification({
        kind: 'mention',
        actorName: 'सीता',
        subject: 'Refuel',
        detail: '@Priya see {{time}}',
        taskId: itemId,
      }),
    );

    expect(pushGateway.displayedPushes).toMatchObject([
      {
        title: 'सीता mentioned you',
        body: 'Refuel: @Priya see {{time}}',
        data: { url: `scrapline://tasks/${itemId}` },
      },
    ]);
  });

  test('displays a missed push at start', async () => {
    const backend = new FakeBackend().setResponse('GET /pushes/pending', [buildNotification()]);

    const { platform } = await startLiveStore({ backend });

    expect(platform.pushGateway.displayedPushes).toMatchObject([{ body: 'Rakesh Sharma · Today, 2:00 pm' }]);
  });

  test('acknowledges a displayed push', async () => {
    const notification = buildNotification();
    const { backend, sendPush } = await connectStore();

    await sendPush(notification);

    expect(backend.getRequests('POST /pushes/acknowledge')).toMatchObject([
      { body: { notificationIds: [notification.id] } },
    ]);
  });

  test('acknowledges a displayed push when the storage is full', async () => {
    const { backend, keyValueStorage, sendPush } = await connectStore();
    jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('disk full'));

    await sendPush(buildNotification());

    expect(backend.getRequests('POST /pushes/acknowledge')).toHaveLength(1);
  });

  test('summarizes many missed pushes in one', async () => {
    const { pushGateway } = await connectStore({
      pushes: Array.from({ length: 5 }, () => buildNotification()),
    });

    expect(pushGateway.displayedPushes).toMatchObject([
      { title: '5 new notifications', data: { url: 'scrapline://inbox' } },
    ]);
  });

  test('does not repeat a push after a lost acknowledgement and a restart', async () => {
    const { backend, platform, unsubscribe } = await connectStore({ pushes: [buildNotification()] });
    unsubscribe();

    await startLiveStore({ backend, platform });

    expect(platform.pushGateway.displayedPushes).toHaveLength(1);
  });

  test('does not display a push whose response arrives after unsubscribing', async () => {
    const { backend, pushGateway, emitEvent, unsubscribe } = await connectStore();
    let sendResponse = (_response: FakeResponse) => {};
    backend.setHandler('GET /pushes/pending', () => new Promise(resolve => (sendResponse = resolve)));
    await emitEvent(pushEvent);

    unsubscribe();
    sendResponse({ status: 200, body: [buildNotification()] });
    await flushPromises();

    expect(pushGateway.displayedPushes).toEqual([]);
  });
});

describe('reminders', () => {
  test('formats a reminder’s time relative to the day of its display', async () => {
    const remindAt = '2026-06-16T08:00:00+05:30';
    const scheduledAt = '2026-06-16T09:00:00+05:30';
    const reminder = buildReminder({
      kind: 'pickup',
      itemId,
      subject: 'DL3CAB4821',
      detail: 'Mayapuri',
      scheduledAt,
      remindAt,
    });

    const { reminderScheduler } = await connectStore({ reminders: [reminder] });

    expect(reminderScheduler.scheduledReminders).toMatchObject([
      {
        time: new Date(remindAt),
        body: 'DL 3C AB 4821 · Today, 9:00 am · Mayapuri',
        data: { url: `scrapline://pickups/${itemId}` },
      },
    ]);
  });

  test('cancels the reminder of a follow-up that no longer exists', async () => {
    const { backend, reminderScheduler, emitEvent } = await connectStore({ reminders: [buildReminder()] });
    backend.setResponse('GET /reminders', []);

    await emitEvent({ type: 'schedule.changed' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(reminderScheduler.scheduledReminders).toEqual([]);
  });

  test('keeps reminders while the server is unreachable', async () => {
    const { platform, reminderScheduler, unsubscribe } = await connectStore({ reminders: [buildReminder()] });
    unsubscribe();

    await startLiveStore({ platform });

    expect(reminderScheduler.scheduledReminders).toMatchObject([{ time: new Date(FOLLOW_UP_TIME) }]);
  });

  test('omits the push of a follow-up whose reminder has appeared', async () => {
    const { pushGateway, reminderScheduler, sendPush } = await connectStore({
      reminders: [buildReminder({ itemId })],
    });
    jest.setSystemTime(new Date(FOLLOW_UP_TIME));
    reminderScheduler.fireReminders();

    await sendPush(buildNotification({ leadId: itemId }));

    expect(pushGateway.displayedPushes).toEqual([]);
  });

  test('replaces a reminder with its push when the device clock is behind', async () => {
    const { pushGateway, reminderScheduler, sendPush } = await connectStore({
      reminders: [buildReminder({ itemId })],
    });

    await sendPush(buildNotification({ leadId: itemId }));
    await sendPush(buildNotification({ leadId: itemId }));

    expect(pushGateway.displayedPushes).toHaveLength(1);
    expect(reminderScheduler.scheduledReminders).toEqual([]);
  });

  test('removes reminders and pushes at sign-out when the storage cannot be read', async () => {
    const { store, keyValueStorage, pushGateway, reminderScheduler } = await connectStore({
      pushes: [buildNotification()],
      reminders: [buildReminder()],
    });
    jest.spyOn(keyValueStorage, 'getItem').mockRejectedValue(new Error('read failed'));

    await store.dispatch(signOut('requested'));

    expect([...reminderScheduler.scheduledReminders, ...pushGateway.displayedPushes]).toEqual([]);
  });

  test('removes reminders and pushes at sign-out', async () => {
    const { store, pushGateway, reminderScheduler } = await connectStore({
      pushes: [buildNotification()],
      reminders: [buildReminder()],
    });

    await store.dispatch(signOut('requested'));

    expect([...reminderScheduler.scheduledReminders, ...pushGateway.displayedPushes]).toEqual([]);
  });
});

describe('in Hindi', () => {
  afterEach(() => i18n.changeLanguage('en'));

  test('displays a push in the current language', async () => {
    const { pushGateway, sendPush } = await connectStore();
    await i18n.changeLanguage('hi');

    await sendPush(buildNotification());

    expect(pushGateway.displayedPushes).toMatchObject([
      { title: 'फ़ॉलो-अप का समय', body: 'Rakesh Sharma · आज, दोपहर 2:00' },
    ]);
  });

  test('translates the title of an automatic task', async () => {
    const { pushGateway, sendPush } = await connectStore();
    await i18n.changeLanguage('hi');

    await sendPush(
      buildNotification({
        kind: 'task_assigned',
        task: { kind: 'rebooking', title: 'DL3CAB4821', erasedAt: null },
      }),
    );

    expect(pushGateway.displayedPushes).toMatchObject([
      { body: 'DL3CAB4821 का पिकअप दोबारा बुक करें · आज, दोपहर 2:00 तक' },
    ]);
  });

  test('reschedules the reminders after a language change', async () => {
    const { reminderScheduler } = await connectStore({ reminders: [buildReminder()] });

    await i18n.changeLanguage('hi');
    await flushPromises();

    expect(reminderScheduler.scheduledReminders).toMatchObject([{ title: 'फ़ॉलो-अप का समय' }]);
  });
});
