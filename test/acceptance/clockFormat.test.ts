import { screen, within } from '@testing-library/react-native';

import { parseHours } from '@/test/support/builders';
import { tapTimeline } from '@/test/support/gestures';
import {
  getControl,
  getDeviceClock,
  getOverlapSummary,
  getText,
  getTile,
} from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';
import { LONDON, NEW_YORK, TOKYO } from '@/test/support/sampleZones';
import { pressButton } from '@/test/support/userActions';

describe('the 12h format', () => {
  /** Matches a time that has no AM or PM after it, unless it is a UTC offset. */
  const TIME_24H_PATTERN = /(?<![\d:+−])\d{1,2}:\d\d(?!(:\d\d)?\s[AP]M)/;

  function renderIn12h(options) {
    return renderApp({ zones: [LONDON, NEW_YORK], settings: { clockFormat: '12h' }, ...options });
  }

  /** Returns the texts and accessible names, on any mounted screen, that contain a 24h time. */
  function list24hTexts() {
    const options = { includeHiddenElements: true };
    return [
      ...screen.queryAllByText(TIME_24H_PATTERN, options),
      ...screen.queryAllByLabelText(TIME_24H_PATTERN, options),
    ].map(getText);
  }

  test.each([
    ['noon', '2027-01-13T12:00Z', /12:00:00 PM/],
    ['midnight', '2027-01-13T00:00Z', /12:00:00 AM/],
  ])('reads %s correctly in the header and on a tile', async (_name, now, expected) => {
    await renderIn12h({ now });

    expect(getDeviceClock()).toHaveTextContent(expected);
    expect(getTile('London')).toHaveTextContent(expected);
  });

  test('reads an overlap from noon to midnight correctly', async () => {
    await renderIn12h({ zones: [{ ...LONDON, ...parseHours('12:00-00:00') }] });

    expect(getOverlapSummary()).toHaveTextContent('Overlap 12:00 PM–12:00 AM local (12h 00m)');
  });

  test('applies to the axis', async () => {
    await renderIn12h();

    const timeline = within(getControl('adjustable', 'Timeline'));
    const labels = timeline.getAllByText(/\d/, { includeHiddenElements: true }).map(getText);
    expect(labels).toEqual(['12a', '3a', '6a', '9a', '12p', '3p', '6p', '9p', '12a']);
  });

  test('applies to the dashboard and the scrubber panel', async () => {
    await renderIn12h({ zones: [LONDON, TOKYO] });

    await tapTimeline('15:07');

    expect(screen.getByLabelText(/^Tokyo, 12:00 AM/)).toBeOnTheScreen();
    expect(list24hTexts()).toEqual([]);
  });

  test.each([
    ['the search results', ['Add zone'], '8:50 PM'],
    ['the zone form and its wheels', [/^London, /, 'End 5:00 PM'], '5:15 PM'],
    ['Settings', ['Settings'], '9:00 AM–5:00 PM'],
    ['the quiz summary', ['Settings', 'Retake quiz', 'Next', 'Next'], /· 9:00 AM–5:00 PM ·/],
    ['the planner and the slot detail', ['Plan a call', /^3:00 PM to /], /11:00 AM, not 10:00 AM/],
  ])('applies to %s', async (_name, buttonNames, expected) => {
    await renderIn12h();

    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(screen.queryAllByText(expected, { includeHiddenElements: true })).not.toHaveLength(0);
    expect(list24hTexts()).toEqual([]);
  });
});
