import { createIntlOffsetReader } from '@/app/domain/time/intlOffset';
import { getUtcOffsetMinutes } from '@/app/domain/time/utcOffset';
import TZ_FALLBACKS from '@/assets/data/tz-fallbacks.json';
import { installFakeIntl, restoreIntl } from '@/test/support/fakeIntl';

const OUTDATED_RULES = {
  'America/Vancouver': 'America/Los_Angeles',
  'Canada/Pacific': 'America/Los_Angeles',
  'America/Havana': 'America/New_York',
};

afterEach(restoreIntl);

test.each([
  ['reads fallbackTzId after fromUtc', 'America/Vancouver', '2027-01-15', -420],
  ['reads tzId before fromUtc', 'America/Vancouver', '2026-01-15', -480],
  ['reads fallbackTzId before untilUtc', 'America/Havana', '2027-01-15', -240],
  ['reads tzId after untilUtc', 'America/Havana', '2028-01-15', -300],
  ['reads fallbackTzId for another name of tzId', 'Canada/Pacific', '2027-01-15', -420],
])('an outdated database %s', (_name, tzId, date, expected) => {
  installFakeIntl({ rulesByTzId: OUTDATED_RULES });

  expect(getUtcOffsetMinutes(tzId, Date.parse(date))).toBe(expected);
});

test('a database that agrees at probeUtc keeps its own later rules', () => {
  installFakeIntl({ rulesByTzId: { 'America/Vancouver': 'America/Denver' } });

  expect(getUtcOffsetMinutes('America/Vancouver', Date.parse('2027-07-15'))).toBe(-360);
});

test('a database without tzId reads fallbackTzId', () => {
  installFakeIntl({ unknownTzIds: ['America/Coyhaique'] });

  expect(getUtcOffsetMinutes('America/Coyhaique', Date.parse('2027-07-15'))).toBe(-180);
});

test('a database without fallbackTzId reads tzId', () => {
  installFakeIntl({ unknownTzIds: ['Asia/Riyadh'] });

  expect(getUtcOffsetMinutes('Asia/Amman', Date.parse('2027-07-15'))).toBe(180);
});

describe.each(TZ_FALLBACKS)('the row for $tzId', (row) => {
  test('has a probeUtc between fromUtc and untilUtc', () => {
    const untilUtc = row.untilUtc === null ? Infinity : Date.parse(row.untilUtc);

    expect(Date.parse(row.probeUtc)).toBeGreaterThanOrEqual(Date.parse(row.fromUtc));
    expect(Date.parse(row.probeUtc)).toBeLessThan(untilUtc);
  });

  test('has a fallbackTzId that Intl accepts', () => {
    expect(createIntlOffsetReader(row.fallbackTzId)).not.toBeNull();
  });

  test('has a fallbackTzId without a row of its own', () => {
    expect(TZ_FALLBACKS.map(({ tzId }) => tzId)).not.toContain(row.fallbackTzId);
  });
});
