import { listUpcomingClockChanges, listWeekClockChanges } from '@/app/domain/planner/clockChanges';
import { MS_PER_WEEK } from '@/app/domain/time/units';
import zoneOffsets from '@/test/fixtures/zone-offsets.json';
import { createZone, parseDay } from '@/test/support/builders';
import { installFakeIntl, restoreIntl } from '@/test/support/fakeIntl';
import { BERLIN, LOS_ANGELES, NEW_YORK, TOKYO } from '@/test/support/sampleZones';

function listUpcomingChanges(zones, now, deviceTzId = 'Europe/London') {
  return listUpcomingClockChanges({ zones, deviceTzId, now: new Date(now).getTime() });
}

function listWeekChanges(zones, weekStart) {
  const deviceTzId = 'Europe/London';
  return listWeekClockChanges({ zones, deviceTzId, weekStart: parseDay(weekStart) });
}

function getChangeDay({ zoneAdjustment, deviceAdjustment }) {
  return (zoneAdjustment ?? deviceAdjustment).day;
}

afterEach(restoreIntl);

describe('listUpcomingClockChanges', () => {
  test.each([
    ['2027-03-07T06:59Z', 0],
    ['2027-03-07T07:00Z', 1],
    ['2027-03-14T06:59Z', 1],
    ['2027-03-14T07:00Z', 0],
  ])('at %s returns %i for a change at 2027-03-14T07:00Z', (now, expectedCount) => {
    expect(listUpcomingChanges([NEW_YORK], now)).toHaveLength(expectedCount);
  });

  test('gives zones that change on the same date one notice', () => {
    expect(listUpcomingChanges([NEW_YORK, TOKYO, LOS_ANGELES], '2027-03-10')).toMatchObject([
      { cityNames: ['New York', 'Los Angeles'] },
    ]);
  });

  test('names a city once if several zones are in it', () => {
    expect(listUpcomingChanges([NEW_YORK, NEW_YORK], '2027-03-10')[0].cityNames).toEqual([
      'New York',
    ]);
  });

  test('orders notices by time', () => {
    const changes = listUpcomingChanges([TOKYO, createZone('Asia/Jerusalem')], '2027-03-24');

    expect(changes.map(getChangeDay)).toEqual(['2027-03-26', '2027-03-28'].map(parseDay));
  });

  test('ignores a zone that changes at the same instant as the device', () => {
    expect(listUpcomingChanges([BERLIN], '2027-03-24')).toEqual([]);
  });

  test.each([
    ['only the first transition', '2027-03-07T08:00Z'],
    ['both transitions', '2027-03-10T12:00Z'],
    ['only the second transition', '2027-03-14T08:00Z'],
  ])('ignores a zone that changes hours after the device, with %s in range', (_name, now) => {
    expect(listUpcomingChanges([LOS_ANGELES], now, 'America/New_York')).toEqual([]);
  });

  test('ignores a transition that only an outdated database has', () => {
    installFakeIntl({ rulesByTzId: { 'America/Vancouver': 'America/Los_Angeles' } });

    expect(listUpcomingChanges([createZone('America/Vancouver')], '2027-03-10')).toEqual([]);
  });

  test('returns at most 5 notices for all zones in any week of 2027', () => {
    const zones = zoneOffsets.map(({ tzId }) => createZone(tzId));

    const counts = Array.from(
      { length: 52 },
      (_, week) => listUpcomingChanges(zones, Date.parse('2027-01-04') + week * MS_PER_WEEK).length,
    );

    expect(Math.max(...counts)).toBeLessThanOrEqual(5);
  });

  test('returns nothing for no zones', () => {
    expect(listUpcomingChanges([], '2027-03-24')).toEqual([]);
  });
});

describe('listWeekClockChanges', () => {
  test.each([
    ['2027-03-01', []],
    ['2027-03-08', ['2027-03-14']],
    ['2027-03-15', ['2027-03-14']],
    ['2027-03-22', ['2027-03-14', '2027-03-28']],
    ['2027-03-29', ['2027-03-28']],
    ['2027-04-05', []],
  ])('for New York in the week of %s returns the changes of %j', (weekStart, expectedDates) => {
    const changes = listWeekChanges([NEW_YORK], weekStart);

    expect(changes.map(getChangeDay)).toEqual(expectedDates.map(parseDay));
  });

  test('gives a change the same key as listUpcomingClockChanges', () => {
    const [upcoming] = listUpcomingChanges([NEW_YORK], '2027-03-10');

    expect(listWeekChanges([LOS_ANGELES, NEW_YORK], '2027-03-15')[0].key).toBe(upcoming.key);
  });

  test('gives different changes different keys', () => {
    const [first, second] = listWeekChanges([NEW_YORK], '2027-03-22');

    expect(first.key).not.toBe(second.key);
  });
});
