import { getLabelLength, zoneDraftSchema, zoneSchema } from '@/app/domain/zone';
import { TOKYO } from '@/test/support/sampleZones';

test('getLabelLength counts code points after trimming', () => {
  expect(getLabelLength('  🌙 東京 ')).toBe(4);
});

describe('zoneDraftSchema', () => {
  test('trims the label', () => {
    expect(zoneDraftSchema.parse({ ...TOKYO, label: ' HQ ' }).label).toBe('HQ');
  });

  test.each(['id', 'order', 'createdAt', 'updatedAt'])('strips the stored field %s', (field) => {
    expect(zoneDraftSchema.parse(TOKYO)).not.toHaveProperty(field);
  });
});

describe('zoneSchema', () => {
  test.each([
    ['a label of 40 code points', { label: '🌙'.repeat(40) }],
    ['the first and the last step of a day', { workStart: 0, workEnd: 1425 }],
    ['workEnd < workStart', { workStart: 1320, workEnd: 360 }],
    ['workEnd = workStart', { workStart: 540, workEnd: 540 }],
    ['a tzId that the device lacks', { tzId: 'Antarctica/Unknown' }],
  ])('accepts %s', (_name, overrides) => {
    expect(zoneSchema.safeParse({ ...TOKYO, ...overrides }).success).toBe(true);
  });

  test.each([
    ['an empty id', { id: '' }],
    ['an empty tzId', { tzId: '' }],
    ['a label of only spaces', { label: '  ' }],
    ['a label of 41 code points', { label: 'a'.repeat(41) }],
    ['a time that is not a multiple of 15', { workStart: 547 }],
    ['a negative time', { workStart: -15 }],
    ['a time of 1440', { workEnd: 1440 }],
    ['empty workDays', { workDays: [] }],
    ['weekday 7', { workDays: [7] }],
  ])('rejects %s', (_name, overrides) => {
    expect(zoneSchema.safeParse({ ...TOKYO, ...overrides }).success).toBe(false);
  });
});
