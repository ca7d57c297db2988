import type { TFunction } from 'i18next';

import type { TaskSummary } from '../../services/generated/api';
import type { DateFormatter } from '../../utils/DateFormatter';

export type DueGroup = 'overdue' | 'today' | 'upcoming';

const RELATIVE_DUE_KEYS = {
  [-1]: 'tasks.dueYesterday',
  0: 'tasks.dueToday',
  1: 'tasks.dueTomorrow',
} as const;

/** Returns null for a finished task. */
export function getDueGroup({ status, dueAt }: TaskSummary, dates: DateFormatter): DueGroup | null {
  if (status === 'done' || status === 'cancelled') {
    return null;
  }
  if (dates.isPast(dueAt)) {
    return 'overdue';
  }
  return dates.getDayOffset(dueAt) === 0 ? 'today' : 'upcoming';
}

/** Returns text such as "Due today, 5:00 pm". */
export function formatDueTime(
  { dueAt }: Pick<TaskSummary, 'dueAt'>,
  dates: DateFormatter,
  t: TFunction,
): string {
  const dayOffset = dates.getDayOffset(dueAt);
  return dayOffset === -1 || dayOffset === 0 || dayOffset === 1
    ? t(RELATIVE_DUE_KEYS[dayOffset], { time: dates.formatTime(dueAt) })
    : t('tasks.due', { time: dates.formatDayAndTime(dueAt) });
}
