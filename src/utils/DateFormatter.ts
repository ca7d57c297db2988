import { differenceInCalendarDays, differenceInMinutes, format, isSameYear, parseISO } from 'date-fns';
import { fromZonedTime, toZonedTime } from 'date-fns-tz';
import type { TFunction } from 'i18next';

import { formatDate } from './formatDate';
import type { PickupTime } from '../services/generated/api';

/** A `Date`, or an ISO string with an offset. */
type Instant = Date | string;

// Hermes on iOS can reject "Asia/Kolkata". India's offset is constant, and date-fns-tz applies it without Intl.
function resolveTimeZone(timeZone: string): string {
  return timeZone === 'Asia/Kolkata' ? '+05:30' : timeZone;
}

const RELATIVE_DAY_KEYS = { [-1]: 'dates.yesterday', 0: 'dates.today', 1: 'dates.tomorrow' } as const;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

// Hindi names the part of the day where English says am or pm.
const DAY_PERIODS = [
  { name: 'earlyMorning', endHour: 4 },
  { name: 'morning', endHour: 12 },
  { name: 'afternoon', endHour: 16 },
  { name: 'evening', endHour: 20 },
] as const;

/** Formats instants in the business time zone, whatever the device's zone is. */
export class DateFormatter {
  constructor(
    readonly now: Date,
    private readonly timeZone: string,
    private readonly t: TFunction,
  ) {}

  /** Returns a `Date` whose device-local fields show the business's wall-clock time. */
  toWallClock(instant: Instant): Date {
    return toZonedTime(instant, resolveTimeZone(this.timeZone));
  }

  fromWallClock(wallClock: Date): Date {
    return fromZonedTime(wallClock, resolveTimeZone(this.timeZone));
  }

  isPast(instant: Instant): boolean {
    return new Date(instant) < this.now;
  }

  /** 0 for today, 1 for tomorrow, -1 for yesterday. */
  getDayOffset(instant: Instant): number {
    return differenceInCalendarDays(this.toWallClock(instant), this.toWallClock(this.now));
  }

  /** "2:00 pm" */
  formatTime(instant: Instant): string {
    const wallClock = this.toWallClock(instant);
    const dayPeriod = DAY_PERIODS.find(({ endHour }) => wallClock.getHours() < endHour)?.name ?? 'night';
    return this.t(`dates.times.${dayPeriod}`, { time: format(wallClock, 'h:mm') });
  }

  /** "Today", "6 Jan" or "6 Jan 2025" */
  formatDay(instant: Instant): string {
    const dayOffset = this.getDayOffset(instant);
    if (dayOffset === -1 || dayOffset === 0 || dayOffset === 1) {
      return this.t(RELATIVE_DAY_KEYS[dayOffset]);
    }
    const isThisYear = isSameYear(this.toWallClock(instant), this.toWallClock(this.now));
    return formatDate(this.toWallClock(instant), isThisYear ? 'dayMonth' : 'dayMonthYear');
  }

  /** "2027-01-11", as the API takes a day. */
  formatCalendarDate(instant: Instant): string {
    return format(this.toWallClock(instant), 'yyyy-MM-dd');
  }

  /** Returns the start of a day such as "2027-01-11". */
  parseCalendarDate(calendarDate: string): Date {
    return this.fromWallClock(parseISO(calendarDate));
  }

  /** "Monday, 11 January" */
  formatLongDay(instant: Instant): string {
    return formatDate(this.toWallClock(instant), 'longWeekday');
  }

  /** "Today, 2:00 pm" */
  formatDayAndTime(instant: Instant): string {
    return this.t('dates.dayAndTime', { day: this.formatDay(instant), time: this.formatTime(instant) });
  }

  /** Omits the day when it is today. */
  formatRecentTime(instant: Instant): string {
    return this.getDayOffset(instant) === 0 ? this.formatTime(instant) : this.formatDayAndTime(instant);
  }

  /** "Today, 12–3 pm" */
  formatPickupTime({ scheduledAt, slot }: PickupTime): string {
    return this.t('dates.dayAndTime', {
      day: this.formatDay(scheduledAt),
      time: this.t(`pickups.slots.${slot}`),
    });
  }

  /** "4 days": the time since `instant`, rounded down, and at least 1 minute. */
  formatElapsed(instant: Instant): string {
    const minuteCount = Math.max(1, differenceInMinutes(this.now, instant));
    if (minuteCount >= MINUTES_PER_DAY) {
      return this.t('dates.days', { count: Math.floor(minuteCount / MINUTES_PER_DAY) });
    }
    if (minuteCount >= MINUTES_PER_HOUR) {
      return this.t('dates.hours', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
    }
    return this.t('dates.minutes', { count: minuteCount });
  }
}
