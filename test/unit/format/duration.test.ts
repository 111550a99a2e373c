import {
  formatCompactDuration,
  formatDuration,
  formatTimeDifference,
  formatUtcOffset,
} from '@/app/domain/format/duration';

test.each([
  [5, '5m'],
  [125, '2h 05m'],
  [180, '3h 00m'],
  [1500, '25h 00m'],
])('formatDuration of %i is "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [30, '30m'],
  [60, '1h'],
  [330, '5h 30m'],
])('formatCompactDuration of %i is "%s"', (minutes, expected) => {
  expect(formatCompactDuration(minutes)).toBe(expected);
});

test.each([
  [0, 'UTC+00:00'],
  [345, 'UTC+05:45'],
  [840, 'UTC+14:00'],
  [-210, 'UTC−03:30'],
])('formatUtcOffset of %i is "%s"', (minutes, expected) => {
  expect(formatUtcOffset(minutes)).toBe(expected);
});

test.each([
  [-300, '−5h'],
  [-15, '−15m'],
  [330, '+5h 30m'],
])('formatTimeDifference of %i is "%s"', (minutes, expected) => {
  expect(formatTimeDifference(minutes)).toBe(expected);
});
