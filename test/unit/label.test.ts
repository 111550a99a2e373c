import { filterByLabel, foldLabel } from '@/app/domain/label';

describe('foldLabel', () => {
  test.each([
    ['case', 'BERLIN', 'berlin'],
    ['accents', 'São Paulo', 'Sao Paulo'],
    ['extra spaces', ' New   York ', 'New York'],
    ['spaces around an emoji', ' 🌙 ', '🌙'],
  ])('ignores %s', (_name, first, second) => {
    expect(foldLabel(first)).toBe(foldLabel(second));
  });

  test.each([
    ['🌙', '🚀'],
    ['東京', '大阪'],
    ['Team 1', 'Team 2'],
  ])('distinguishes %s from %s', (first, second) => {
    expect(foldLabel(first)).not.toBe(foldLabel(second));
  });
});

describe('filterByLabel', () => {
  const LABELS = ['São Paulo', 'Night Support 🌙', '東京オフィス', 'R&D (Berlin)'];

  test.each([
    ['an empty filter', '', LABELS],
    ['only spaces', '  ', LABELS],
    ['different case and accents', 'SAO', ['São Paulo']],
    ['the middle of a word', 'port', ['Night Support 🌙']],
    ['an emoji', '🌙', ['Night Support 🌙']],
    ['Japanese text', '東京', ['東京オフィス']],
    ['a regular-expression character', '(', ['R&D (Berlin)']],
    ['text that no label contains', 'qqq', []],
  ])('handles %s', (_name, filter, expected) => {
    const items = LABELS.map((label) => ({ label }));

    expect(filterByLabel(items, filter).map(({ label }) => label)).toEqual(expected);
  });
});
