import { formatGroupLabels } from './groupLabels';

const DECEMBER_WEEK = { period: { startDate: '2026-12-21', endDate: '2026-12-27' } };
const NEW_YEAR_WEEK = { period: { startDate: '2026-12-28', endDate: '2027-01-03' } };

test('omits the year when every period is in one year', () => {
  expect(formatGroupLabels([DECEMBER_WEEK])).toEqual(['21–27 Dec']);
});

test('includes the year when the periods span two years', () => {
  expect(formatGroupLabels([DECEMBER_WEEK, NEW_YEAR_WEEK])).toEqual([
    '21–27 Dec 2026',
    '28 Dec 2026 – 3 Jan 2027',
  ]);
});
