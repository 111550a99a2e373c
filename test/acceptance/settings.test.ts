import { screen, within } from '@testing-library/react-native';

import APP_CONFIG from '@/app.json';
import { parseHours } from '@/test/support/builders';
import { tapTimeline } from '@/test/support/gestures';
import {
  getControl,
  getDeviceClock,
  getOverlapSummary,
  getText,
  getTile,
  listTileLabels,
  queryHeading,
} from '@/test/support/queries';
import { relaunchApp, renderApp } from '@/test/support/renderApp';
import { LONDON, NEW_YORK, TOKYO } from '@/test/support/sampleZones';
import {
  adjustControl,
  openNewZoneForm,
  pressButton,
  pressControl,
} from '@/test/support/userActions';

// A native build embeds app.json in this module.
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: jest.requireActual('@/app.json').expo },
}));

describe('Settings', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ zones: [LONDON] });
    await pressButton('Settings');
  });

  async function incrementDefaultStart() {
    await pressButton('Default working hours');
    await adjustControl('Start', 'increment');
    await pressButton('Done');
  }

  test('the clock format applies at once', async () => {
    await pressControl('radio', '12h');
    await pressButton('Back');

    expect(getTile('London')).toHaveTextContent(/11:50:00 AM/);
  });

  test('the default working hours prefill a new zone', async () => {
    await incrementDefaultStart();
    await pressButton('Back');

    await openNewZoneForm('Tokyo');

    expect(getControl('button', 'Start 09:15')).toBeOnTheScreen();
  });

  test('the default working hours do not change a saved zone', async () => {
    await incrementDefaultStart();
    await pressButton('Back');

    expect(getTile('London')).toHaveTextContent(/09:00–17:00/);
  });

  test('Keep screen awake toggles the service', async () => {
    await pressControl('switch', 'Keep screen awake');
    expect(services.keepAwake.isEnabled).toBe(true);

    await pressControl('switch', 'Keep screen awake');
    expect(services.keepAwake.isEnabled).toBe(false);
  });

  test('Keep screen awake applies after a relaunch', async () => {
    await pressControl('switch', 'Keep screen awake');

    await relaunchApp(services);

    expect(services.keepAwake.isEnabled).toBe(true);
  });

  test('a cancelled reset keeps the zones', async () => {
    await pressButton('Reset registry');
    await pressButton('Cancel');
    await pressButton('Back');

    expect(listTileLabels()).toEqual(['London']);
  });

  test('a relaunch after a reset opens the quiz, not the onboarding', async () => {
    await pressButton('Reset registry');
    await pressButton('Reset');

    await relaunchApp(services);

    expect(queryHeading('When do you work?')).toBeOnTheScreen();
  });

  test('About has the on-device statement, the version and the GeoNames credit', () => {
    expect(screen.getByText(/stored and computed on this device/)).toBeOnTheScreen();
    expect(screen.getByText(`Amberline ${APP_CONFIG.expo.version}`)).toBeOnTheScreen();
    expect(screen.getByText(/GeoNames, CC BY 4.0/)).toBeOnTheScreen();
  });
});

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
