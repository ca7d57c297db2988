export interface PushData {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  /** A tap delivers this URL through `DeepLinks`. */
  url: string;
  /** Displays the notification without sound or vibration. */
  isSilent?: boolean;
}

export interface PushContent {
  title: string;
  body: string;
  data: PushData;
}

export interface PushGateway {
  /** Prepares the device to display the pushes for `token`, and prompts if the user has not decided yet. */
  register(token: string): Promise<void>;
  /** Displays a push to `userId`, who is signed in on this device. */
  send(userId: string, title: string, body: string, data: PushData): Promise<void>;
  hasPermission(): Promise<boolean>;
  dismissPushes(): Promise<void>;
}

/** Notifications that the system displays at a set time, also while the app is closed. */
export interface ReminderScheduler {
  scheduleReminder(content: PushContent, time: Date): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  /** Omits the reminders that were already displayed. */
  listScheduledIds(): Promise<string[]>;
  /** Resolves to false if Android may display a reminder up to an hour late. */
  canScheduleExactly(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
}
