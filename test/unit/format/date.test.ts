import {
  formatDayDifference,
  formatLongDate,
  formatMonth,
  formatShortDate,
  formatWeek,
  formatWeekday,
} from '@/app/domain/format/date';
import { parseDay } from '@/test/support/builders';

test.each([
  ['Tue', formatWeekday],
  ['Tue 29 Feb', formatShortDate],
  ['Tuesday 29 February', formatLongDate],
  ['February 2028', formatMonth],
])('formats 2028-02-29 as "%s"', (expected, formatDay) => {
  expect(formatDay(parseDay('2028-02-29'))).toBe(expected);
});

test.each([
  ['2027-03-15', '15–21 Mar 2027'],
  ['2027-03-29', '29 Mar–4 Apr 2027'],
  ['2026-12-28', '28 Dec–3 Jan 2027'],
])('formatWeek from %s is "%s"', (weekStart, expected) => {
  expect(formatWeek(parseDay(weekStart))).toBe(expected);
});

test.each([
  [-2, '−2 days'],
  [-1, '−1 day'],
  [0, 'same day'],
  [1, '+1 day'],
  [2, '+2 days'],
])('formatDayDifference of %i is "%s"', (dayDifference, expected) => {
  expect(formatDayDifference(dayDifference)).toBe(expected);
});
