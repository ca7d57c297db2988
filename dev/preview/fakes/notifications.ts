import type { PushContent, PushGateway, ReminderScheduler } from '../../../src/platform/notifications';
import { useDeviceState } from '../deviceState';
import { DISPLAYED_PUSHES_KEY } from '../storageKeys';

const REMINDERS_KEY = 'preview.reminders';
const ALARM_INTERVAL_MS = 1_000;

type StoredReminder = PushContent & { timeMs: number };

function displayBanner({ title, body, data }: PushContent): void {
  const { areNotificationsAllowed, banners } = useDeviceState.getState();
  if (areNotificationsAllowed) {
    const push = { title, body, data };
    const displayedPushes = JSON.parse(sessionStorage.getItem(DISPLAYED_PUSHES_KEY) ?? '[]');
    sessionStorage.setItem(DISPLAYED_PUSHES_KEY, JSON.stringify([...displayedPushes, push]));
    useDeviceState.setState({ banners: [push, ...banners.filter(banner => banner.data.id !== data.id)] });
  }
}

export const fakePushGateway: PushGateway = {
  register: async () => undefined,
  send: async (_userId, title, body, data) => displayBanner({ title, body, data }),
  hasPermission: async () => useDeviceState.getState().areNotificationsAllowed,
  dismissPushes: async () => useDeviceState.setState({ banners: [] }),
};

function readReminders(): StoredReminder[] {
  return JSON.parse(localStorage.getItem(REMINDERS_KEY) ?? '[]');
}

function replaceReminder(id: string, replacements: StoredReminder[]): void {
  const otherReminders = readReminders().filter(({ data }) => data.id !== id);
  localStorage.setItem(REMINDERS_KEY, JSON.stringify([...otherReminders, ...replacements]));
}

/** Keeps reminders in localStorage, so that they survive a reload as a phone's alarms survive a restart. */
export function createFakeReminderScheduler(): ReminderScheduler {
  setInterval(() => {
    for (const reminder of readReminders().filter(({ timeMs }) => timeMs <= Date.now())) {
      replaceReminder(reminder.data.id, []);
      displayBanner(reminder);
    }
  }, ALARM_INTERVAL_MS);

  return {
    scheduleReminder: async (content, time) =>
      replaceReminder(content.data.id, [{ ...content, timeMs: time.getTime() }]),
    canScheduleExactly: async () => true,
    openAlarmSettings: async () => undefined,
    cancelReminder: async id => replaceReminder(id, []),
    listScheduledIds: async () => readReminders().map(({ data }) => data.id),
  };
}
