import type { PushContent, PushData, PushGateway, ReminderScheduler } from '../../src/platform/notifications';

export class FakePushGateway implements PushGateway {
  readonly tokens: string[] = [];
  displayedPushes: PushContent[] = [];
  isPermissionGranted = true;

  async register(token: string): Promise<void> {
    this.tokens.push(token);
  }

  async send(_userId: string, title: string, body: string, data: PushData): Promise<void> {
    this.displayedPushes.push({ title, body, data });
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async dismissPushes(): Promise<void> {
    this.displayedPushes = [];
  }
}

export class FakeReminderScheduler implements ReminderScheduler {
  scheduledReminders: (PushContent & { time: Date })[] = [];

  async scheduleReminder(content: PushContent, time: Date): Promise<void> {
    await this.cancelReminder(content.data.id);
    this.scheduledReminders.push({ ...content, time });
  }

  async cancelReminder(id: string): Promise<void> {
    this.scheduledReminders = this.scheduledReminders.filter(({ data }) => data.id !== id);
  }

  async listScheduledIds(): Promise<string[]> {
    return this.scheduledReminders.map(({ data }) => data.id);
  }

  readonly canScheduleExactly = jest.fn(async () => true);
  readonly openAlarmSettings = jest.fn(async () => {});

  /** Simulates the display of every reminder, which removes it from the schedule. */
  fireReminders(): void {
    this.scheduledReminders = [];
  }
}
