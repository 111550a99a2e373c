import { act, screen, within } from '@testing-library/react-native';

import { createZone } from '@/test/support/builders';
import {
  getControl,
  getDeviceClock,
  getOverlapSummary,
  getTile,
  listHourRanges,
  listTitles,
} from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';
import {
  KOLKATA,
  LONDON,
  LOS_ANGELES,
  NEW_YORK,
  SYDNEY,
  TOKYO,
  UNAVAILABLE_ZONE,
} from '@/test/support/sampleZones';
import { pressButton, pressTile, selectCity } from '@/test/support/userActions';

describe('header', () => {
  test('shows the live local time', async () => {
    const { clock } = await renderApp({ deviceTzId: 'Asia/Kolkata' });

    act(() => clock.advance(7000));

    expect(getDeviceClock()).toHaveTextContent('17:20:07');
  });

  test('shows the local date and UTC offset', async () => {
    await renderApp({ deviceTzId: 'Asia/Kolkata' });

    expect(screen.getByText(/Wed 13 Jan · UTC\+05:30/)).toBeOnTheScreen();
  });
});

describe('tile', () => {
  test('shows every field of its zone', async () => {
    await renderApp({ zones: [{ ...KOLKATA, label: 'Support' }] });

    const tile = within(getTile('Support'));
    const fields = ['Support', 'Kolkata', '17:20:00', 'Wed', 'same day', 'UTC+05:30', '+5h 30m'];
    for (const field of fields) expect(tile.getByText(field, { exact: false })).toBeOnTheScreen();
  });

  test.each([
    ['ON', '2027-01-13T09:00Z'],
    ['STARTS IN 2h 10m', '2027-01-13T06:50Z'],
    ['OFF until Mon 09:00', '2027-01-15T17:00Z'],
  ])('shows "%s" at %s', async (status, now) => {
    await renderApp({ zones: [LONDON], now });

    expect(within(getTile('London')).getByText(status)).toBeOnTheScreen();
  });

  test('changes its status on the tick that starts the shift', async () => {
    const { clock } = await renderApp({ zones: [LONDON], now: '2027-01-13T08:59:59Z' });

    act(() => clock.advance(1000));

    expect(within(getTile('London')).getByText('ON')).toBeOnTheScreen();
  });

  test('shows a difference of two dates', async () => {
    await renderApp({
      zones: [createZone('Pacific/Pago_Pago')],
      deviceTzId: 'Pacific/Kiritimati',
      now: '2027-01-13T10:30Z',
    });

    expect(getTile('Pago Pago')).toHaveTextContent(/−2 days/);
  });

  test('shows the current time as soon as a covering screen closes', async () => {
    const { clock } = await renderApp({ zones: [TOKYO] });
    await pressButton('Settings');
    act(() => clock.advance(30_000));

    await pressButton('Back');

    expect(getTile('Tokyo')).toHaveTextContent(/20:50:30/);
  });
});

describe('timeline', () => {
  test('is hidden without zones', async () => {
    await renderApp();

    expect(screen.queryByRole('adjustable', { name: 'Timeline' })).not.toBeOnTheScreen();
  });

  test("draws each zone's working span in local time", async () => {
    await renderApp({ zones: [LONDON, NEW_YORK] });

    expect(listHourRanges('working-span')).toEqual([
      [9, 17],
      [14, 22],
    ]);
  });

  test('lists both windows of an overlap that crosses midnight', async () => {
    await renderApp({ zones: [LOS_ANGELES, SYDNEY] });

    expect(getOverlapSummary()).toHaveTextContent(
      'Overlap 00:00–01:00, 22:00–24:00 local (3h 00m)',
    );
  });

  test('moves its marker with the current time', async () => {
    const { clock } = await renderApp({ zones: [LONDON] });

    act(() => clock.setTime('2027-01-13T18:00Z'));

    expect(screen.getByTestId('current-time-marker')).toHaveStyle({ left: '75%' });
  });
});

describe('detail line', () => {
  test.each([
    ['Open now · 1h 20m left', NEW_YORK, '2027-01-13T15:40Z'],
    ['Starts in 2h 10m', NEW_YORK, '2027-01-13T11:50Z'],
    ['Next Mon 14:00–17:00 local', NEW_YORK, '2027-01-16T11:50Z'],
    ['Closest fit Thu 08:30–09:30 local', TOKYO, '2027-01-13T11:50Z'],
  ])('reads "%s"', async (expected, zone, now) => {
    await renderApp({ zones: [LONDON, zone], now });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('opens the planner on the day that it names', async () => {
    await renderApp({ zones: [LONDON, NEW_YORK], now: '2027-01-16T11:50Z' });

    await pressButton(/Next Monday/);

    expect(getControl('radio', /^Monday 18 January/)).toBeChecked();
  });
});

describe('a zone that the device lacks', () => {
  test('has a tile that shows the unavailable message', async () => {
    await renderApp({ zones: [UNAVAILABLE_ZONE] });

    expect(getTile('Field Team')).toHaveTextContent(/Timezone unavailable on this device/);
  });

  test('is excluded from the overlap, and the summary counts it', async () => {
    await renderApp({ zones: [LONDON, UNAVAILABLE_ZONE, NEW_YORK] });

    expect(getControl('button', /^Overlap/)).toHaveTextContent(/14:00–17:00.*1 zone left out/);
  });

  test('hides the timeline if no other zone exists', async () => {
    await renderApp({ zones: [UNAVAILABLE_ZONE] });

    expect(screen.queryByRole('adjustable', { name: 'Timeline' })).not.toBeOnTheScreen();
  });

  test('is not a participant in the planner', async () => {
    await renderApp({ zones: [LONDON, UNAVAILABLE_ZONE] });

    await pressButton('Plan a call');

    expect(listTitles('participant-chip')).toEqual(['Me', 'London']);
  });

  test('has a clock again after Change location', async () => {
    await renderApp({ zones: [UNAVAILABLE_ZONE] });
    await pressTile('Field Team');

    await pressButton('Change location');
    await selectCity('Tokyo');
    await pressButton('Save');

    expect(getTile('Field Team')).toHaveTextContent(/20:50:00/);
  });
});

test('the summary names the length of a day with a clock change', async () => {
  await renderApp({ zones: [LONDON], now: '2027-10-31T12:00Z' });

  expect(screen.getByText('Clocks change: today has 25h')).toBeOnTheScreen();
});
