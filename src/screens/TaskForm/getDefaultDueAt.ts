import { addDays, addHours, setHours, startOfDay } from 'date-fns';

import type { DateFormatter } from '../../utils/DateFormatter';

const DEFAULT_DUE_HOUR = 18;
const MIN_NOTICE_HOURS = 1;

/** Returns the first `DEFAULT_DUE_HOUR` that is at least `MIN_NOTICE_HOURS` away. */
export function getDefaultDueAt(dates: DateFormatter): Date {
  const earliestTime = dates.toWallClock(addHours(dates.now, MIN_NOTICE_HOURS));
  const dueTime = setHours(startOfDay(earliestTime), DEFAULT_DUE_HOUR);
  return dates.fromWallClock(dueTime < earliestTime ? addDays(dueTime, 1) : dueTime);
}
