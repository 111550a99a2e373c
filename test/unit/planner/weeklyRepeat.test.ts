import { formatShortDate } from '@/app/domain/format/date';
import { listWeeklyChanges } from '@/app/domain/planner/weeklyRepeat';
import { MS_PER_HOUR } from '@/app/domain/time/units';
import { parseDay } from '@/test/support/builders';
import { BERLIN, LONDON, NEW_YORK, TOKYO } from '@/test/support/sampleZones';

function listChanges(participants, start) {
  const slot = { startUtc: Date.parse(start), endUtc: Date.parse(start) + MS_PER_HOUR };
  return listWeeklyChanges({ participants, deviceTzId: LONDON.tzId, slot });
}

function listChangeDates(participants, start) {
  return listChanges(participants, start).map((change) => formatShortDate(change.day));
}

test('lists each occurrence with the participants whose local time changes', () => {
  expect(listChanges([LONDON, NEW_YORK, TOKYO], '2027-01-12T14:00Z')).toEqual([
    {
      day: parseDay('2027-03-16'),
      startUtc: Date.parse('2027-03-16T14:00Z'),
      previousStartUtc: Date.parse('2027-03-09T14:00Z'),
      participants: [NEW_YORK],
    },
    {
      day: parseDay('2027-03-30'),
      startUtc: Date.parse('2027-03-30T13:00Z'),
      previousStartUtc: Date.parse('2027-03-23T14:00Z'),
      participants: [NEW_YORK, TOKYO],
    },
  ]);
});

test('lists nothing for a zone that changes with the device', () => {
  expect(listChanges([BERLIN], '2027-01-12T14:00Z')).toEqual([]);
});

test('includes a change in week 26', () => {
  expect(listChangeDates([TOKYO], '2027-05-04T08:00Z')).toEqual(['Tue 2 Nov']);
});

test('excludes a change in week 27', () => {
  expect(listChangeDates([TOKYO], '2027-04-27T08:00Z')).toEqual([]);
});

test('lists the device zone when the start time is skipped, and when it returns', () => {
  expect(listChangeDates([LONDON], '2027-03-21T01:30Z')).toEqual(['Sun 28 Mar', 'Sun 4 Apr']);
});

test('lists nothing for no participants', () => {
  expect(listChanges([], '2027-01-12T14:00Z')).toEqual([]);
});
