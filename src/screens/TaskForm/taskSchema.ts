import { addDays, addHours, setHours, startOfDay } from 'date-fns';
import { z } from 'zod';

import { zTaskFields, zUserReference } from '../../services/generated/zod.gen';
import type { DateFormatter } from '../../utils/DateFormatter';
import { requireText } from '../../utils/validation';

const DEFAULT_DUE_HOUR = 18;
const MIN_NOTICE_HOURS = 1;

export const taskSchema = zTaskFields.omit({ assigneeId: true }).extend({
  title: requireText(zTaskFields.shape.title, 'tasks.form.titleRequired'),
  assignee: zUserReference,
  dueAt: z.date(),
});

export type TaskFormValues = z.input<typeof taskSchema>;

/** Returns the first `DEFAULT_DUE_HOUR` that is at least `MIN_NOTICE_HOURS` away. */
export function getDefaultDueAt(dates: DateFormatter): Date {
  const earliestTime = dates.toWallClock(addHours(dates.now, MIN_NOTICE_HOURS));
  const dueTime = setHours(startOfDay(earliestTime), DEFAULT_DUE_HOUR);
  return dates.fromWallClock(dueTime < earliestTime ? addDays(dueTime, 1) : dueTime);
}
