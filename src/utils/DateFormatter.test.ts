import { i18n } from '../i18n';
import { DateFormatter } from './DateFormatter';

function createFormatter(timeZone = 'Asia/Kolkata') {
  return new DateFormatter(new Date('2026-06-15T10:00:00+05:30'), timeZone, i18n.t);
}

// The device's time zone can equal at most one of these.
test.each([
  ['Asia/Kolkata', 'Tomorrow, 12:10 am'],
  ['UTC', 'Today, 6:40 pm'],
  ['America/Los_Angeles', 'Tomorrow, 11:40 am'],
])('formats in the business time zone %s', (timeZone, expectedText) => {
  expect(createFormatter(timeZone).formatDayAndTime('2026-06-15T18:40:00Z')).toBe(expectedText);
});

test.each([
  ['2026-06-14T23:59:00+05:30', 'Yesterday'],
  ['2026-06-15T00:00:00+05:30', 'Today'],
  ['2026-06-15T23:59:00+05:30', 'Today'],
  ['2026-06-16T00:00:00+05:30', 'Tomorrow'],
  ['2026-01-01T00:10:00+05:30', '1 Jan'],
  ['2025-12-31T23:50:00+05:30', '31 Dec 2025'],
])('formats the day of %s as %s', (instant, expectedText) => {
  expect(createFormatter().formatDay(instant)).toBe(expectedText);
});

test.each([
  ['2026-06-15T10:05:00+05:30', '1 minute'],
  ['2026-06-15T09:01:00+05:30', '59 minutes'],
  ['2026-06-15T09:00:00+05:30', '1 hour'],
  ['2026-06-14T10:01:00+05:30', '23 hours'],
  ['2026-06-11T10:00:00+05:30', '4 days'],
])('formats the time since %s as %s', (instant, expectedText) => {
  expect(createFormatter().formatElapsed(instant)).toBe(expectedText);
});

test('reads a picked wall-clock time in the business time zone', () => {
  expect(createFormatter().fromWallClock(new Date(2026, 5, 16, 9, 0))).toEqual(
    new Date('2026-06-16T03:30:00Z'),
  );
});

describe('in Hindi', () => {
  beforeEach(() => i18n.changeLanguage('hi'));
  afterEach(() => i18n.changeLanguage('en'));

  test.each([
    ['2026-06-14T03:59:00+05:30', 'बीते कल, रात 3:59'],
    ['2026-06-15T04:00:00+05:30', 'आज, सुबह 4:00'],
    ['2026-06-16T12:00:00+05:30', 'कल, दोपहर 12:00'],
    ['2026-01-06T16:00:00+05:30', '6 जनवरी, शाम 4:00'],
    ['2025-12-31T20:00:00+05:30', '31 दिसंबर 2025, रात 8:00'],
  ])('formats %s as %s', (instant, expectedText) => {
    expect(createFormatter().formatDayAndTime(instant)).toBe(expectedText);
  });

  test('names the weekday', () => {
    expect(createFormatter().formatLongDay('2026-06-15T10:00:00+05:30')).toBe('सोमवार, 15 जून');
  });
});

test('converts to India’s time when Intl rejects its zone name', () => {
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockImplementation(() => {
    throw new RangeError('Incorrect timeZone information provided');
  });

  const time = new DateFormatter(new Date(), 'Asia/Kolkata', i18n.t).formatTime('2026-06-15T08:30:00Z');
  formatToParts.mockRestore();

  expect(time).toBe('2:00 pm');
});
