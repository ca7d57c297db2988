/** Ranges of calendar dates. A `Date` here is a wall clock (see `DateFormatter.toWallClock`). */

import {
  addMonths,
  differenceInCalendarDays,
  endOfISOWeek,
  endOfMonth,
  endOfQuarter,
  format,
  isSameMonth,
  isSameYear,
  parseISO,
  startOfISOWeek,
  startOfMonth,
  startOfQuarter,
  startOfYear,
  subMonths,
  subWeeks,
  subYears,
} from 'date-fns';

import { formatDate } from './formatDate';
import type { DateRange } from '../services/generated/api';

const APRIL_MONTH_INDEX = 3;

export function buildDateRange(start: Date, end: Date): DateRange {
  return { startDate: format(start, 'yyyy-MM-dd'), endDate: format(end, 'yyyy-MM-dd') };
}

function getWeek(day: Date): DateRange {
  return buildDateRange(startOfISOWeek(day), endOfISOWeek(day));
}

function getMonth(day: Date): DateRange {
  return buildDateRange(startOfMonth(day), endOfMonth(day));
}

function getFinancialYear(day: Date): DateRange {
  const start = addMonths(startOfYear(subMonths(day, APRIL_MONTH_INDEX)), APRIL_MONTH_INDEX);
  return buildDateRange(start, endOfMonth(addMonths(start, 11)));
}

export const RANGE_PRESETS = [
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'thisFinancialYear',
  'lastFinancialYear',
] as const;

type RangePreset = (typeof RANGE_PRESETS)[number];

const RANGE_BUILDERS: Record<RangePreset, (today: Date) => DateRange> = {
  thisWeek: getWeek,
  lastWeek: today => getWeek(subWeeks(today, 1)),
  thisMonth: getMonth,
  lastMonth: today => getMonth(subMonths(today, 1)),
  thisQuarter: today => buildDateRange(startOfQuarter(today), endOfQuarter(today)),
  thisFinancialYear: getFinancialYear,
  lastFinancialYear: today => getFinancialYear(subYears(today, 1)),
};

export function getPresetRange(preset: RangePreset, today: Date): DateRange {
  return RANGE_BUILDERS[preset](today);
}

function isSameRange(left: DateRange, right: DateRange): boolean {
  return left.startDate === right.startDate && left.endDate === right.endDate;
}

export function findRangePreset(range: DateRange, today: Date): RangePreset | undefined {
  return RANGE_PRESETS.find(preset => isSameRange(getPresetRange(preset, today), range));
}

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
}

/**
 * Returns text such as "6 Jan 2027", "1–31 Dec 2026", "1 Apr – 30 Jun 2026" or "1 Apr 2026 – 31 Mar 2027".
 */
export function formatDateRange({ startDate, endDate }: DateRange, { includeYear = true } = {}): string {
  const [start, end] = [parseISO(startDate), parseISO(endDate)];
  const endText = formatDate(end, includeYear ? 'dayMonthYear' : 'dayMonth');
  if (startDate === endDate) {
    return endText;
  }
  if (isSameMonth(start, end)) {
    return `${format(start, 'd')}–${endText}`;
  }
  return `${formatDate(start, isSameYear(start, end) ? 'dayMonth' : 'dayMonthYear')} – ${endText}`;
}

/** Returns "Dec 2026" for a whole month, and otherwise the result of `formatDateRange`. */
export function formatPeriod(period: DateRange, { includeYear = true } = {}): string {
  const start = parseISO(period.startDate);
  return isSameRange(period, getMonth(start))
    ? formatDate(start, 'monthYear')
    : formatDateRange(period, { includeYear });
}
