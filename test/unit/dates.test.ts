import { addCalendarDays, toCalendarDate } from '@/lib/dates/calendarDate';
import { formatCalendarRange, formatLongDate } from '@/lib/dates/dateFormat';
import { getTrailingWeekOf, listDatesInRange, mergeConsecutiveDates } from '@/lib/dates/dateRange';
import { getDayPeriod } from '@/lib/dates/dayPeriod';

const WHOLE_YEAR = { start: '2027-01-01', end: '2027-12-31' };

describe.each([
  ['America/Los_Angeles', '2027-03-04T07:30:00Z'],
  ['Europe/Berlin', '2027-03-02T23:30:00Z'],
  ['Pacific/Auckland', '2027-03-02T11:30:00Z'],
])('in %s', (timeZone, instantNearMidnight) => {
  beforeEach(() => setTimeZone(timeZone));

  it('uses the local date where the UTC date differs', () => {
    expect(toCalendarDate(new Date(instantNearMidnight))).toBe('2027-03-03');
  });

  it('formats a stored date without shifting it', () => {
    expect(formatLongDate('2027-03-03', '2027-03-09')).toBe('Wednesday 3 March');
  });

  it('lists 365 distinct days in a year with two clock changes', () => {
    expect(new Set(listDatesInRange(WHOLE_YEAR)).size).toBe(365);
  });

  it('adds one calendar day to every date of that year', () => {
    const dates = listDatesInRange(WHOLE_YEAR);

    expect(dates.slice(0, -1).map((date) => addCalendarDays(date, 1))).toEqual(dates.slice(1));
  });

  it('merges consecutive dates across a month boundary', () => {
    expect(mergeConsecutiveDates(['2027-02-28', '2027-03-01', '2027-03-03'])).toEqual([
      { start: '2027-02-28', end: '2027-03-01' },
      { start: '2027-03-03', end: '2027-03-03' },
    ]);
  });

  it('finds the trailing week that contains a date', () => {
    expect(getTrailingWeekOf('2027-03-29', '2027-04-05')).toEqual({
      start: '2027-03-23',
      end: '2027-03-29',
    });
  });
});

it.each([
  ['2027-03-03', '2027-03-09', '3 Mar – 9 Mar'],
  ['2026-03-03', '2026-03-09', '3 Mar – 9 Mar 2026'],
  ['2026-12-29', '2027-01-04', '29 Dec 2026 – 4 Jan 2027'],
  ['2027-03-03', '2027-03-03', '3 Mar'],
])('formats %s to %s in 2027 as %s', (start, end, expectedText) => {
  expect(formatCalendarRange({ start, end }, '2027-03-09')).toBe(expectedText);
});

it.each([
  ['04:59', 'night'],
  ['05:00', 'morning'],
  ['12:00', 'afternoon'],
  ['18:00', 'evening'],
  ['22:00', 'night'],
])('treats %s as %s', (time, expectedPeriod) => {
  expect(getDayPeriod(new Date(`2027-03-09T${time}`))).toBe(expectedPeriod);
});
