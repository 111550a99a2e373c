import { parseOffsetQuery } from '@/app/domain/search/offsetQuery';

test.each([
  ['utc+5:30', 330],
  ['UTC +5.5', 330],
  ['utc+5,75', 345],
  ['+0530', 330],
  ['+530', 330],
  ['gmt-3', -180],
  ['utc−8', -480],
  ['utc-3:30', -210],
  ['utc+10', 600],
  ['utc 2', 120],
  ['utc-0', 0],
  ['(UTC+09:00)', 540],
  ['ＵＴＣ＋９', 540],
])('parses "%s" as %i minutes', (query, expectedMinutes) => {
  expect(parseOffsetQuery(query)).toBe(expectedMinutes);
});

test.each([
  ['utc+5:', 300],
  ['utc+5:3', 330],
  ['utc+5:4', 345],
])('completes the partial offset "%s" to %i minutes', (query, expectedMinutes) => {
  expect(parseOffsetQuery(query)).toBe(expectedMinutes);
});

test('inverts the sign of an Etc/GMT id', () => {
  expect(parseOffsetQuery('Etc/GMT+5')).toBe(-300);
});

test.each(['', 'utc', 'utc+', '6', 'utc+5:75', 'london+1'])('returns null for "%s"', (query) => {
  expect(parseOffsetQuery(query)).toBeNull();
});
