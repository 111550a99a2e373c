import * as fc from 'fast-check';

import { rankMeetingSlots } from '@/app/domain/planner/meetingSlots';
import { formatOutlook } from '@/app/domain/format/outlook';
import { getOverlapOutlook } from '@/app/domain/planner/outlook';
import { createZone, EVERY_DAY, parseDay, parseHours } from '@/test/support/builders';
import { meetingQueryArbitrary } from '@/test/support/plannerArbitraries';
import { LONDON, LOS_ANGELES, NEW_YORK, TOKYO } from '@/test/support/sampleZones';

const DEVICE_TZ_ID = 'Europe/London';
const LONDON_AND_NEW_YORK = [LONDON, NEW_YORK];
const LONDON_AND_TOKYO = [LONDON, TOKYO];

function getOutlook(zones, now, overrides = {}) {
  const query = { zones, deviceTzId: DEVICE_TZ_ID, now: Date.parse(now), durationMinutes: 60 };
  return getOverlapOutlook({ ...query, ...overrides });
}

function getOutlookText(zones, now, clockFormat = '24h') {
  return formatOutlook(getOutlook(zones, now), DEVICE_TZ_ID, clockFormat);
}

function createLondonZones(hours, overrides = {}) {
  return [createZone('Europe/London', { ...parseHours(hours), ...overrides })];
}

describe('with a common window', () => {
  test.each([
    ['2027-01-13T11:50:00Z', 'Starts in 2h 10m'],
    ['2027-01-13T13:59:30Z', 'Starts in 1m'],
    ['2027-01-13T14:00:00Z', 'Open now · 3h 00m left'],
    ['2027-01-13T15:40:00Z', 'Open now · 1h 20m left'],
    ['2027-01-13T17:00:00Z', 'Next Thu 14:00–17:00 local'],
    ['2027-01-16T12:00:00Z', 'Next Mon 14:00–17:00 local'],
  ])('at %s reads "%s"', (now, expected) => {
    expect(getOutlookText(LONDON_AND_NEW_YORK, now)).toBe(expected);
  });

  test('applies clockFormat', () => {
    const text = getOutlookText(LONDON_AND_NEW_YORK, '2027-01-16T12:00Z', '12h');

    expect(text).toBe('Next Mon 2:00 PM–5:00 PM local');
  });

  test('sets day to the day of the window', () => {
    expect(getOutlook(LONDON_AND_NEW_YORK, '2027-01-16T12:00Z').day).toBe(parseDay('2027-01-18'));
  });

  test('sets day to today for a window that started yesterday', () => {
    const outlook = getOutlook(createLondonZones('22:00-06:00'), '2027-01-14T01:00Z');

    expect(outlook).toMatchObject({ kind: 'open', day: parseDay('2027-01-14') });
  });

  test('counts the time left past midnight', () => {
    const text = getOutlookText(createLondonZones('22:00-06:00'), '2027-01-13T23:00Z');

    expect(text).toBe('Open now · 7h 00m left');
  });

  test('names the end of an open window with 24 hours or more left', () => {
    const text = getOutlookText(createLondonZones('08:00-08:00'), '2027-01-13T12:00Z');

    expect(text).toBe('Open now · until Sat 08:00 local');
  });

  test('describes a window that never ends', () => {
    const zones = createLondonZones('00:00-00:00', { workDays: EVERY_DAY });

    expect(getOutlookText(zones, '2027-03-20T12:00Z')).toBe('Open now · around the clock');
  });

  test('names only the start of an upcoming window of 24 hours or more', () => {
    const text = getOutlookText(createLondonZones('08:00-08:00'), '2027-01-16T12:00Z');

    expect(text).toBe('Next Mon from 08:00 local');
  });

  test('names the date of a window that is 7 days away', () => {
    const zones = createLondonZones('09:00-17:00', { workDays: [3] });

    expect(getOutlookText(zones, '2027-01-13T18:00Z')).toBe('Next Wed 20 Jan 09:00–17:00 local');
  });

  // London and Los Angeles first overlap on 15 March, after the clock change in the United States.
  test.each([
    [14, '2027-03-01T12:00Z', 'next'],
    [15, '2027-02-28T12:00Z', 'closestFit'],
  ])('for a window %i days after %s has kind %s', (_dayCount, now, expected) => {
    const zones = [LONDON, LOS_ANGELES];

    expect(getOutlook(zones, now).kind).toBe(expected);
  });
});

describe('without a common window', () => {
  test.each([
    ['early on Wednesday', '2027-01-13T07:00Z', 'Closest fit Wed 08:30–09:30 local'],
    ['after the best slot on Wednesday', '2027-01-13T08:31Z', 'Closest fit Thu 08:30–09:30 local'],
    ['late on Wednesday', '2027-01-13T23:50Z', 'Closest fit Thu 08:30–09:30 local'],
    ['on Saturday', '2027-01-16T07:00Z', 'Closest fit Mon 08:30–09:30 local'],
  ])('names the earliest day with the lowest cost %s', (_name, now, expected) => {
    expect(getOutlookText(LONDON_AND_TOKYO, now)).toBe(expected);
  });

  test('names the first slot that rankMeetingSlots returns for its day', () => {
    fc.assert(
      fc.property(meetingQueryArbitrary, (query) => {
        const outlook = getOverlapOutlook({ ...query, zones: query.participants });
        fc.pre(outlook.kind === 'closestFit');

        expect(outlook.interval).toEqual(rankMeetingSlots({ ...query, day: outlook.day })[0]);
      }),
    );
  });
});

test.each([
  ['the time', { now: Date.parse('2027-01-13T09:00Z') }, 'Thu 08:30–09:30'],
  ['the date', { now: Date.parse('2027-07-14T06:00Z') }, 'Wed 08:45–09:45'],
  ['the device zone', { deviceTzId: 'Asia/Tokyo' }, 'Wed 17:30–18:30'],
  ['the duration', { durationMinutes: 30 }, 'Wed 08:45–09:15'],
  ['a zone', { zones: [LONDON, createZone('Asia/Sakhalin')] }, 'Wed 08:15–09:15'],
])('is not stale after a change of %s', (_name, changes, expected) => {
  const now = '2027-01-13T07:00Z';
  getOutlook(LONDON_AND_TOKYO, now);

  const outlook = getOutlook(LONDON_AND_TOKYO, now, changes);

  expect(formatOutlook(outlook, changes.deviceTzId ?? DEVICE_TZ_ID, '24h')).toContain(expected);
});

test('returns null for no zones', () => {
  expect(getOutlook([], '2027-01-13T12:00Z')).toBeNull();
});
