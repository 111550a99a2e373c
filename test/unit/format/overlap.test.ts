import { formatOverlap } from '@/app/domain/format/overlap';

function createInterval(startTime, endTime) {
  return {
    startUtc: Date.parse(`2027-01-13T${startTime}Z`),
    endUtc: Date.parse(`2027-01-13T${endTime}Z`),
  };
}

const NO_WINDOW = { intervals: [], totalMinutes: 0 };
const ONE_WINDOW = { intervals: [createInterval('14:00', '16:30')], totalMinutes: 150 };
const WHOLE_DAY = { intervals: [createInterval('00:00', '24:00')], totalMinutes: 1440 };
const TWO_WINDOWS = {
  intervals: [createInterval('00:00', '02:00'), createInterval('23:00', '24:00')],
  totalMinutes: 180,
};

describe('formatOverlap', () => {
  test.each([
    ['no window', NO_WINDOW, 'No common window today'],
    ['one window', ONE_WINDOW, 'Overlap 14:00–16:30 local (2h 30m)'],
    ['two windows', TWO_WINDOWS, 'Overlap 00:00–02:00, 23:00–24:00 local (3h 00m)'],
    ['a whole day', WHOLE_DAY, 'Overlap 00:00–24:00 local (24h 00m)'],
  ])('formats %s', (_name, overlap, expected) => {
    expect(formatOverlap('Europe/London', overlap, '24h')).toBe(expected);
  });

  test('uses the times of deviceTzId', () => {
    expect(formatOverlap('Asia/Kolkata', ONE_WINDOW, '24h')).toContain('19:30–22:00');
  });

  test('applies clockFormat to every window', () => {
    expect(formatOverlap('Europe/London', TWO_WINDOWS, '12h')).toContain(
      '12:00 AM–2:00 AM, 11:00 PM–12:00 AM',
    );
  });
});
