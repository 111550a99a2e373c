import { expandAbbreviations } from '@/app/domain/format/speech';

describe('expandAbbreviations', () => {
  test.each([
    ['2h 10m', '2 hours 10 minutes'],
    ['1h 01m', '1 hour 1 minute'],
    ['(3h 00m)', '(3 hours)'],
    ['45m left', '45 minutes left'],
    ['Sun–Thu', 'Sunday to Thursday'],
    ['9:00 AM–5:00 PM', '9:00 AM to 5:00 PM'],
    ['Open now · around the clock', 'Open now, around the clock'],
  ])('rewrites "%s" as "%s"', (text, expected) => {
    expect(expandAbbreviations(text)).toBe(expected);
  });

  test.each(['Monday', 'UTC+05:30', '−1 day'])('keeps "%s"', (text) => {
    expect(expandAbbreviations(text)).toBe(text);
  });
});
