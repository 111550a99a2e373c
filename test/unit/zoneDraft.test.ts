import { changeLocation, createDraft, getFieldError, toggleWorkDay } from '@/app/domain/zoneDraft';
import { parseHours } from '@/test/support/builders';

const BERLIN = { cityId: 'c_2950159', cityName: 'Berlin', tzId: 'Europe/Berlin' };
const TOKYO = { cityId: 'c_1850147', cityName: 'Tokyo', tzId: 'Asia/Tokyo' };
const HOURS = parseHours('07:30-15:45');
const DRAFT = { ...BERLIN, ...HOURS, label: 'Design', workDays: [0, 6] };

test('createDraft prefills the city name and Monday to Friday', () => {
  expect(createDraft(BERLIN, HOURS)).toEqual({
    ...BERLIN,
    ...HOURS,
    label: 'Berlin',
    workDays: [1, 2, 3, 4, 5],
  });
});

describe('changeLocation', () => {
  test('keeps a custom label, the hours and the working days', () => {
    expect(changeLocation(DRAFT, TOKYO)).toEqual({ ...DRAFT, ...TOKYO });
  });

  test.each(['Berlin', ' Berlin ', ''])('replaces the label "%s"', (label) => {
    expect(changeLocation({ ...DRAFT, label }, TOKYO).label).toBe('Tokyo');
  });

  test('keeps a label that only contains the previous city name', () => {
    expect(changeLocation({ ...DRAFT, label: 'Berlin Office' }, TOKYO).label).toBe('Berlin Office');
  });
});

describe('toggleWorkDay', () => {
  test('removes a selected weekday', () => {
    expect(toggleWorkDay([1, 2, 3], 2)).toEqual([1, 3]);
  });

  test('inserts another weekday in ascending order', () => {
    expect(toggleWorkDay([1, 2], 0)).toEqual([0, 1, 2]);
  });

  test('does not mutate workDays', () => {
    const workDays = [1, 2];

    toggleWorkDay(workDays, 0);

    expect(workDays).toEqual([1, 2]);
  });
});

describe('getFieldError', () => {
  test.each([
    ['Enter a label.', 'label', ' '],
    ['Enter a label.', 'label', '\u200b\u3164'],
    ['Use 40 characters or fewer.', 'label', 'a'.repeat(41)],
    ['Pick at least one working day.', 'workDays', []],
  ])('returns "%s" for an invalid %s', (expected, field, value) => {
    expect(getFieldError({ ...DRAFT, [field]: value }, field)).toBe(expected);
  });

  test('ignores an error in another field', () => {
    expect(getFieldError({ ...DRAFT, workDays: [] }, 'label')).toBeUndefined();
  });
});
