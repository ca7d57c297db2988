import type { TFunction } from 'i18next';

import type { LeadSummary, NotificationDetail, TaskName, TaskSummary } from '../services/generated/api';

export function formatCustomerName(
  lead: Pick<LeadSummary, 'customerName' | 'erasedAt'>,
  t: TFunction,
): string {
  return lead.erasedAt ? t('records.erasure.customerName') : lead.customerName;
}

/** Builds an automatic task's title from the current name in `subject`, if given, since `title` can be stale. */
export function formatTaskTitle(
  { kind, title, erasedAt, subject }: TaskName & Partial<Pick<TaskSummary, 'subject'>>,
  t: TFunction,
): string {
  if (erasedAt && !title) {
    return t('records.erasure.taskTitle');
  }
  if (kind === 'manual') {
    return title;
  }
  return subject
    ? t(`tasks.automaticTitles.${kind}`, { name: subject.customerName })
    : t(`tasks.storedTitles.${kind}`, { title });
}

export function formatNotificationSubject({ task, subject }: NotificationDetail, t: TFunction): string {
  return task ? formatTaskTitle(task, t) : subject;
}
