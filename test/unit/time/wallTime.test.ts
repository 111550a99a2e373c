import { getDurationMinutes } from '@/app/domain/intervals';
import { getMinuteOfDay } from '@/app/domain/time/calendar';
import { STEP_MINUTES } from '@/app/domain/time/units';
import { getDayRange, getWallTime, getZoneDay, resolveInstant } from '@/app/domain/time/wallTime';
import { parseDay, parseTime } from '@/test/support/builders';

test.each([
  ['a time before a skipped hour', '2027-03-14', '01:45', '2027-03-14T06:45Z'],
  ['the first skipped time to the transition', '2027-03-14', '02:00', '2027-03-14T07:00Z'],
  ['a later skipped time to the transition', '2027-03-14', '02:45', '2027-03-14T07:00Z'],
  ['a time after a skipped hour', '2027-03-14', '03:15', '2027-03-14T07:15Z'],
  ['a repeated time to its first occurrence', '2027-11-07', '01:30', '2027-11-07T05:30Z'],
  ['the time that ends a repeated hour', '2027-11-07', '02:00', '2027-11-07T07:00Z'],
])('resolveInstant maps %s', (_name, date, time, expected) => {
  const instant = resolveInstant('America/New_York', parseDay(date), parseTime(time));

  expect(instant).toBe(Date.parse(expected));
});

test.each([
  ['Europe/London', '2027-01-13', 96],
  ['Europe/London', '2027-03-28', 92],
  ['Europe/London', '2027-10-31', 100],
  ['Antarctica/Troll', '2027-03-28', 88],
  ['Antarctica/Troll', '2027-10-31', 104],
  ['America/Santiago', '2027-04-03', 100],
  ['GMT+05:30', '2027-03-28', 96],
])('the day in %s on %s has %i quarter hours', (tzId, date, expected) => {
  expect(getDurationMinutes(getDayRange(tzId, parseDay(date))) / STEP_MINUTES).toBe(expected);
});

test('a day without 00:00 starts at 01:00', () => {
  const { startUtc } = getDayRange('America/Santiago', parseDay('2027-09-05'));

  expect(getMinuteOfDay(getWallTime('America/Santiago', startUtc))).toBe(parseTime('01:00'));
});

test('getDayRange spans dayCount days', () => {
  expect(getDayRange('Europe/London', parseDay('2027-03-22'), 7)).toEqual({
    startUtc: Date.parse('2027-03-22T00:00Z'),
    endUtc: Date.parse('2027-03-28T23:00Z'),
  });
});

test.each([
  ['09:59', 1],
  ['10:00', 2],
  ['10:59', 2],
  ['11:00', 1],
])('at %s UTC the date of Kiritimati minus that of Pago Pago is %i', (time, expected) => {
  const now = Date.parse(`2027-01-13T${time}Z`);

  expect(getZoneDay('Pacific/Kiritimati', now) - getZoneDay('Pacific/Pago_Pago', now)).toBe(
    expected,
  );
});
