import { v4 as generateUuid } from 'uuid';

import type { NotificationDetail, Reminder } from '../../../src/services/generated/api';

export const FOLLOW_UP_TIME = '2026-06-15T14:00:00+05:30';

export function buildNotification(overrides: Partial<NotificationDetail> = {}): NotificationDetail {
  return {
    id: generateUuid(),
    kind: 'follow_up_due',
    actorName: null,
    subject: 'Rakesh Sharma',
    detail: '',
    scheduledAt: FOLLOW_UP_TIME,
    leadId: generateUuid(),
    pickupId: null,
    vehicleId: null,
    stage: null,
    taskId: null,
    task: null,
    createdAt: '2026-06-15T09:55:00+05:30',
    readAt: null,
    ...overrides,
  };
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    kind: 'follow_up',
    itemId: generateUuid(),
    subject: 'Rakesh Sharma',
    detail: '',
    scheduledAt: FOLLOW_UP_TIME,
    remindAt: FOLLOW_UP_TIME,
    ...overrides,
  };
}
