import { formatZoneTime } from '@/app/domain/format/time';
import { rankMeetingSlots } from '@/app/domain/planner/meetingSlots';
import { createZone, parseDay, parseHours } from '@/test/support/builders';
import { KOLKATA, LONDON, LOS_ANGELES, NEW_YORK, SYDNEY, TOKYO } from '@/test/support/sampleZones';

function createLondonZone(hours) {
  return createZone('Europe/London', parseHours(hours));
}

/** Returns the ranked start times, with the device in the zone of the first participant. */
function listStartTimes(
  participants,
  { date = '2027-01-13', durationMinutes = 60, now = '2027-01-01T00:00Z' } = {},
) {
  const deviceTzId = participants[0]?.tzId ?? 'UTC';
  const day = parseDay(date);
  const query = { participants, deviceTzId, day, durationMinutes, now: Date.parse(now) };
  return rankMeetingSlots(query).map((slot) => formatZoneTime(deviceTzId, slot.startUtc, '24h'));
}

describe('without a common window', () => {
  test('offers London and Tokyo 08:30, then 22:30', () => {
    expect(listStartTimes([LONDON, TOKYO], { date: '2027-01-13' })).toEqual(['08:30', '22:30']);
  });

  test('offers Los Angeles and Kolkata 18:45, then 07:45', () => {
    const startTimes = listStartTimes([LOS_ANGELES, KOLKATA], { date: '2027-01-12' });

    expect(startTimes).toEqual(['18:45', '07:45']);
  });

  test('offers Los Angeles, London, Kolkata and Sydney 22:45 first', () => {
    const participants = [LOS_ANGELES, LONDON, KOLKATA, SYDNEY];

    expect(listStartTimes(participants, { date: '2027-01-12' })[0]).toBe('22:45');
  });

  test('omits a local minimum that costs over 480² more than the best', () => {
    expect(listStartTimes([LONDON, TOKYO], { date: '2027-01-15' })).toEqual(['08:30']);
  });

  test('offers only the earliest of adjacent slots with equal cost', () => {
    expect(listStartTimes([LONDON], { date: '2027-01-16' })).toEqual(['09:00']);
  });

  test('ignores a lower-cost neighbor that is in the past', () => {
    expect(listStartTimes([LONDON, TOKYO], { now: '2027-01-13T09:20Z' })[0]).toBe('09:30');
  });

  test('omits 23:45 when 00:00 on the next day has a lower cost', () => {
    const participants = [createLondonZone('01:00-09:00')];

    expect(listStartTimes(participants, { now: '2027-01-13T23:00Z' })).toEqual([]);
  });
});

describe('with a common window', () => {
  test('offers three starts on the hour, nearest the middle first', () => {
    expect(listStartTimes([LONDON, NEW_YORK])).toEqual(['15:00', '14:00', '16:00']);
  });

  test('prefers the hour to a half hour in the middle of the window', () => {
    const participants = [createLondonZone('09:00-11:30')];

    expect(listStartTimes(participants, { durationMinutes: 90 })).toEqual(['09:00']);
  });

  test('prefers the half hour to a quarter hour', () => {
    expect(listStartTimes([createLondonZone('09:15-10:30')])).toEqual(['09:30']);
  });

  test('aligns to the hours of the device zone', () => {
    expect(listStartTimes([KOLKATA, LONDON])).toEqual(['15:00', '16:00']);
  });

  test('omits slots that overlap a preferred slot', () => {
    expect(listStartTimes([LONDON, NEW_YORK], { durationMinutes: 120 })).toEqual(['14:00']);
  });

  test('offers a slot that ends after midnight', () => {
    expect(listStartTimes([createLondonZone('23:30-00:30')])).toEqual(['23:30']);
  });

  test('offers a slot that starts exactly now', () => {
    expect(listStartTimes([LONDON, NEW_YORK], { now: '2027-01-13T16:00Z' })).toEqual(['16:00']);
  });
});

test('returns no slots for a past day', () => {
  expect(listStartTimes([LONDON], { now: '2027-01-14T00:00Z' })).toEqual([]);
});

test('returns no slots for no participants', () => {
  expect(listStartTimes([])).toEqual([]);
});
