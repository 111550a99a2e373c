import { formatCount, formatList } from '@/app/domain/format/text';

test.each([
  [0, '0 zones'],
  [1, '1 zone'],
  [2, '2 zones'],
])('formatCount of %i is "%s"', (count, expected) => {
  expect(formatCount(count, 'zone')).toBe(expected);
});

test.each([
  [[], ''],
  [['A'], 'A'],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C'], 'A, B and C'],
  [['A', 'B', 'C', 'D', 'E'], 'A, B, C and 2 more'],
])('formatList of %j is "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
