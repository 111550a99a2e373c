import { screen, within } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';

import { colors } from '@/app/constants/theme';
import { createZone } from '@/test/support/builders';
import {
  getControl,
  getHourRange,
  getOverlapSummary,
  listAlerts,
  listItems,
} from '@/test/support/queries';
import { renderApp, renderPlanner } from '@/test/support/renderApp';
import { createNumberedZones, LONDON, NEW_YORK, TOKYO } from '@/test/support/sampleZones';
import { pressButton, pressControl, pressElement } from '@/test/support/userActions';

const ZONES = [LONDON, NEW_YORK];
const NEW_YORK_NOTICE =
  'New York moves its clocks 1h forward on Sun 14 Mar. It is 4h behind you, not 5h, until Sun 28 Mar.';

function getWeekGrid() {
  return within(screen.getByLabelText('Day'));
}

function getSelectedDay() {
  return getWeekGrid().getByRole('radio', { checked: true });
}

function listShadedRectangles(dayName) {
  return within(getControl('radio', dayName)).UNSAFE_queryAllByType(Rect);
}

function listAmberRanges(dayName) {
  return listShadedRectangles(dayName)
    .filter(({ props }) => props.fill === colors.amber)
    .map(getHourRange);
}

describe('week grid', () => {
  test('has the seven days from Monday', async () => {
    await renderPlanner({ zones: ZONES });

    const days = getWeekGrid().getAllByRole('radio');
    expect(days).toHaveLength(7);
    expect(days[0]).toHaveAccessibleName(/^Monday 11 January/);
  });

  test('has one shade per number of working participants', async () => {
    await renderPlanner({ zones: ZONES });

    const rectangles = listShadedRectangles(/^Wednesday/);
    expect(rectangles.map(getHourRange)).toEqual([
      [17, 22],
      [9, 14],
      [14, 17],
    ]);
    expect(new Set(rectangles.map(({ props }) => props.fill)).size).toBe(3);
  });

  test('has no amber where one of many participants is missing', async () => {
    await renderPlanner({ zones: [...createNumberedZones(20, [LONDON.tzId]), TOKYO] });

    expect(listAmberRanges(/^Thursday/)).toEqual([]);
  });

  test('plans next Tuesday from a Saturday', async () => {
    await renderPlanner({ zones: ZONES, now: '2027-01-16T11:50Z' });

    await pressControl('radio', /^Tuesday 19 January/);

    expect(listItems('planner-slot')[0]).toHaveTextContent(/Everyone in hours.*Tue 15:00/);
  });
});

describe('navigation', () => {
  beforeEach(() => renderPlanner({ zones: ZONES }));

  test('Next week keeps the weekday', async () => {
    await pressButton('Next week');

    expect(getSelectedDay()).toHaveAccessibleName(/^Wednesday 20 January/);
  });

  test('Previous week is disabled in the current week', () => {
    expect(getControl('button', 'Previous week')).toBeDisabled();
  });

  test('Previous week selects no day before today', async () => {
    await pressButton('Next week');
    await pressControl('radio', /^Monday/);

    await pressButton('Previous week');

    expect(getSelectedDay()).toHaveAccessibleName(/^Wednesday 13 January/);
  });

  test('Today returns to the current day', async () => {
    await pressButton('Next week');

    await pressButton('Today');

    expect(getSelectedDay()).toHaveAccessibleName(/^Wednesday 13 January/);
  });

  test('the calendar jumps to a date', async () => {
    await pressButton(/jump to a date/);
    await pressButton('Next month');

    await pressButton('Friday 26 February');

    expect(getSelectedDay()).toHaveAccessibleName(/^Friday 26 February/);
  });

  test('the calendar disables past dates', async () => {
    await pressButton(/jump to a date/);

    expect(getControl('button', 'Tuesday 12 January')).toBeDisabled();
  });

  test('paging continues more than a year ahead', async () => {
    await pressButton(/jump to a date/);
    const nextMonthButton = getControl('button', 'Next month');
    for (let monthCount = 0; monthCount < 12; monthCount += 1) await pressElement(nextMonthButton);
    await pressButton('Thursday 13 January');

    await pressButton('Next week');

    expect(getControl('button', /jump to a date/)).toHaveAccessibleName(/^17–23 Jan 2028/);
  });
});

describe('when New York changes its clocks before London', () => {
  test.each([
    ['2027-03-12', 'Overlap 14:00–17:00 local (3h 00m)'],
    ['2027-03-15', 'Overlap 13:00–17:00 local (4h 00m)'],
  ])('the dashboard on %s reads "%s"', async (now, expected) => {
    await renderApp({ zones: ZONES, now });

    expect(getOverlapSummary()).toHaveTextContent(expected);
  });

  test.each([
    ['no notice 8 days before', '2027-03-06T07:00Z', []],
    [
      'the notice 7 days before',
      '2027-03-07T12:00Z',
      [NEW_YORK_NOTICE.replace('It is', 'It will be')],
    ],
    ['no notice afterwards', '2027-03-15T12:00Z', []],
  ])('the dashboard shows %s', async (_name, now, expected) => {
    await renderApp({ zones: ZONES, now });

    expect(listAlerts()).toEqual(expected);
  });

  test('zones that change together share one notice', async () => {
    await renderApp({ zones: [NEW_YORK, createZone('America/Toronto')], now: '2027-03-12' });

    expect(screen.getByRole('alert')).toHaveTextContent(/^New York and Toronto move their clocks/);
  });

  test('the planner shows 14:00–17:00 on 12 March', async () => {
    await renderPlanner({ zones: ZONES, now: '2027-03-12' });

    expect(listAmberRanges(/^Friday 12 March/)).toEqual([[14, 17]]);
  });

  test('the planner shows 13:00–17:00 on 15 March', async () => {
    await renderPlanner({ zones: ZONES, now: '2027-03-12' });

    await pressButton('Next week');

    expect(listAmberRanges(/^Monday 15 March/)).toEqual([[13, 17]]);
  });

  test.each(['2027-03-12', '2027-03-15'])(
    'the planner shows the notice in the week of %s',
    async (now) => {
      await renderPlanner({ zones: ZONES, now });

      expect(listAlerts()).toEqual([NEW_YORK_NOTICE]);
    },
  );

  test('the planner shows no notice in an unaffected week', async () => {
    await renderPlanner({ zones: ZONES, now: '2027-03-03' });

    expect(listAlerts()).toEqual([]);
  });
});
