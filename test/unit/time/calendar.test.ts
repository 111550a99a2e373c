import { getMonthStart, getWeekday, getWeekStart } from '@/app/domain/time/calendar';
import { parseDay } from '@/test/support/builders';

test.each([
  ['2027-01-17', 0],
  ['2027-01-16', 6],
  ['1969-12-22', 1],
])('getWeekday of %s is %i', (date, expected) => {
  expect(getWeekday(parseDay(date))).toBe(expected);
});

test.each(['2027-03-15', '2027-03-21'])('getWeekStart of %s is Monday 2027-03-15', (date) => {
  expect(getWeekStart(parseDay(date))).toBe(parseDay('2027-03-15'));
});

test.each([
  [0, '2027-01-01'],
  [1, '2027-02-01'],
  [-1, '2026-12-01'],
])('getMonthStart of 2027-01-31 with monthOffset %i is %s', (monthOffset, expected) => {
  expect(getMonthStart(parseDay('2027-01-31'), monthOffset)).toBe(parseDay(expected));
});
