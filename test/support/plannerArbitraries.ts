import * as fc from 'fast-check';

import { MEETING_DURATIONS } from '@/app/domain/settings';
import { MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE } from '@/app/domain/time/units';

import { EVERY_DAY, parseDay, parseHours } from './builders';

const TZ_IDS = [
  'Europe/London',
  'America/New_York',
  'America/Los_Angeles',
  'America/Santiago',
  'America/Nuuk',
  'Antarctica/Troll',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** Every date in 2027 on which one of TZ_IDS has a transition. */
const TRANSITION_DAYS = ['03-14', '03-28', '04-04', '09-05', '10-03', '10-31', '11-07'].map(
  (date) => parseDay(`2027-${date}`),
);

/** Office, overnight and 24-hour shifts, and shifts that lie inside a skipped hour. */
const EDGE_CASE_HOURS = [
  '09:00-17:00',
  '22:00-06:00',
  '00:00-00:00',
  '01:30-01:30',
  '01:15-01:45',
  '02:00-02:45',
].map(parseHours);

const minuteOfDay = fc.nat(95).map((step) => step * 15);

const schedule = fc
  .record({
    tzId: fc.constantFrom(...TZ_IDS),
    hours: fc.oneof(
      fc.constantFrom(...EDGE_CASE_HOURS),
      fc.record({ workStart: minuteOfDay, workEnd: minuteOfDay }),
    ),
    workDays: fc.subarray(EVERY_DAY, { minLength: 1 }),
  })
  .map(({ hours, ...fields }) => ({ ...fields, ...hours }));

/** A query for a day within one day of a transition. now is before, within or after that day. */
export const meetingQueryArbitrary = fc
  .record({
    participants: fc.array(schedule, { minLength: 1, maxLength: 4 }),
    deviceTzId: fc.constantFrom(...TZ_IDS),
    day: fc.constantFrom(...TRANSITION_DAYS.flatMap((day) => [day - 1, day, day + 1])),
    durationMinutes: fc.constantFrom(...MEETING_DURATIONS),
    nowMinutes: fc.integer({ min: -2 * MINUTES_PER_DAY, max: MINUTES_PER_DAY }),
  })
  .map(({ nowMinutes, ...query }) => ({
    ...query,
    now: query.day * MS_PER_DAY + nowMinutes * MS_PER_MINUTE,
  }));
