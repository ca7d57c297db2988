import { parseISO } from 'date-fns';

import { formatPeriod, getPresetRange } from './dateRanges';

test.each([
  ['thisWeek', '2026-06-21', '2026-06-15', '2026-06-21'],
  ['lastWeek', '2027-01-04', '2026-12-28', '2027-01-03'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-09', '2026-12-01', '2026-12-31'],
  ['thisQuarter', '2026-06-15', '2026-04-01', '2026-06-30'],
  ['thisFinancialYear', '2027-03-31', '2026-04-01', '2027-03-31'],
  ['thisFinancialYear', '2027-04-01', '2027-04-01', '2028-03-31'],
  ['lastFinancialYear', '2027-01-09', '2025-04-01', '2026-03-31'],
] as const)('%s on %s runs from %s to %s', (preset, today, startDate, endDate) => {
  expect(getPresetRange(preset, parseISO(today))).toEqual({ startDate, endDate });
});

test.each([
  ['2026-06-15', '2026-06-15', '15 Jun 2026'],
  ['2026-06-15', '2026-06-21', '15–21 Jun 2026'],
  ['2026-06-01', '2026-06-30', 'Jun 2026'],
  ['2026-04-01', '2026-06-30', '1 Apr – 30 Jun 2026'],
  ['2025-06-01', '2026-06-30', '1 Jun 2025 – 30 Jun 2026'],
])('formats %s to %s as "%s"', (startDate, endDate, expectedText) => {
  expect(formatPeriod({ startDate, endDate })).toBe(expectedText);
});
