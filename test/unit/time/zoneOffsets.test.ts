import { getUtcOffsetMinutes } from '@/app/domain/time/utcOffset';
import zoneOffsets from '@/test/fixtures/zone-offsets.json';

const JANUARY = Date.parse('2027-01-15T12:00Z');
const JULY = Date.parse('2027-07-15T12:00Z');

test.each(zoneOffsets)('$tzId has its offsets of January and July 2027', (zone) => {
  const offsets = [JANUARY, JULY].map((instant) => getUtcOffsetMinutes(zone.tzId, instant));

  expect(offsets).toEqual([zone.januaryOffsetMinutes, zone.julyOffsetMinutes]);
});
