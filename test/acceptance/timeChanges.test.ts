import { act, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { MS_PER_MINUTE } from '@/app/domain/time/units';
import { createDeviceClock } from '@/app/services/clock';
import { createZone } from '@/test/support/builders';
import { installFakeIntl, restoreIntl } from '@/test/support/fakeIntl';
import {
  getControl,
  getDeviceClock,
  getOverlapSummary,
  getTile,
  listHourRanges,
} from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';
import { LONDON, NEW_YORK, TOKYO } from '@/test/support/sampleZones';
import { openCitySearch, searchCity } from '@/test/support/userActions';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

describe('at local midnight', () => {
  test('the overlap rolls over', async () => {
    const { clock } = await renderApp({ zones: [LONDON, NEW_YORK], now: '2027-01-17T23:59:59Z' });
    expect(getOverlapSummary()).toHaveTextContent('No common window today');

    act(() => clock.advance(1000));

    expect(getOverlapSummary()).toHaveTextContent('Overlap 14:00–17:00 local (3h 00m)');
  });

  test('the date badge rolls over', async () => {
    const { clock } = await renderApp({ zones: [NEW_YORK], now: '2027-01-13T23:59:59Z' });
    expect(getTile('New York')).toHaveTextContent(/same day/);

    act(() => clock.advance(1000));

    expect(getTile('New York')).toHaveTextContent(/−1 day/);
  });
});

test('a tile follows a daylight-saving transition', async () => {
  const { clock } = await renderApp({ zones: [NEW_YORK], now: '2027-03-14T06:59:59Z' });

  act(() => clock.advance(1000));

  expect(getTile('New York')).toHaveTextContent(/03:00:00.*UTC−04:00/);
});

describe('the header, badges and timeline follow', () => {
  test('a change of the device zone', async () => {
    const { clock } = await renderApp({ zones: [LONDON, NEW_YORK] });

    act(() => clock.setTimeZoneId('Pacific/Auckland'));

    expect(getDeviceClock()).toHaveTextContent('00:50:00');
    expect(screen.getByText(/Thu 14 Jan · UTC\+13:00/)).toBeOnTheScreen();
    expect(getTile('London')).toHaveTextContent(/−1 day/);
    expect(listHourRanges('overlap-band')).toEqual([[3, 6]]);
  });

  test('a backward change of the system time', async () => {
    const { clock } = await renderApp({ zones: [TOKYO] });

    act(() => clock.setTime('2026-07-15T20:00Z'));

    expect(getDeviceClock()).toHaveTextContent('21:00:00');
    expect(screen.getByText(/Wed 15 Jul · UTC\+01:00/)).toBeOnTheScreen();
    expect(getTile('Tokyo')).toHaveTextContent(/\+1 day/);
    expect(listHourRanges('overlap-band')).toEqual([[1, 9]]);
  });

  test('a fixed-offset device id', async () => {
    await renderApp({ zones: [LONDON], deviceTzId: 'GMT+05:30', now: '2027-01-13T19:00Z' });

    expect(getDeviceClock()).toHaveTextContent('00:30:00');
    expect(screen.getByText(/Thu 14 Jan · UTC\+05:30/)).toBeOnTheScreen();
    expect(getTile('London')).toHaveTextContent(/−1 day/);
    expect(listHourRanges('overlap-band')).toEqual([[14.5, 22.5]]);
  });
});

test('an unknown device zone falls back to UTC with a notice', async () => {
  await renderApp({ zones: [TOKYO], deviceTzId: 'Antarctica/Unknown' });

  expect(getDeviceClock()).toHaveAccessibleName('UTC time 11:50');
  expect(screen.getByRole('alert', { name: /local times are shown in UTC/ })).toBeOnTheScreen();
});

describe('with the device clock', () => {
  function setDeviceZone(timeZone) {
    getCalendars.mockReturnValue([{ timeZone }]);
  }

  function setAppState(status) {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') act(() => listener(status));
    }
  }

  beforeEach(async () => {
    jest.setSystemTime(Date.parse('2027-01-13T11:50:00Z'));
    setDeviceZone('Europe/London');
    await renderApp({ zones: [TOKYO], clock: createDeviceClock() });
  });

  test('a tile advances with the system time', async () => {
    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(getTile('Tokyo')).toHaveTextContent(/20:50:02/);
  });

  test('the clocks resync on foreground return, before the next tick', () => {
    setAppState('background');
    jest.setSystemTime(Date.parse('2027-01-13T14:05:30Z'));

    setAppState('active');

    expect(getDeviceClock()).toHaveTextContent('14:05:30');
    expect(getTile('Tokyo')).toHaveTextContent(/23:05:30/);
  });

  test('a zone change in the background shows on foreground return', () => {
    setAppState('background');
    setDeviceZone('America/New_York');

    setAppState('active');

    expect(getDeviceClock()).toHaveTextContent('06:50:00');
  });

  test('a zone change without an event shows within a minute', async () => {
    setDeviceZone('America/New_York');

    await act(() => jest.advanceTimersByTimeAsync(MS_PER_MINUTE));

    expect(getDeviceClock()).toHaveTextContent('06:51:00');
  });
});

describe('on a database that predates the permanent UTC−07:00 of Vancouver', () => {
  const VANCOUVER = createZone('America/Vancouver');

  beforeEach(() => {
    installFakeIntl({ rulesByTzId: { 'America/Vancouver': 'America/Los_Angeles' } });
  });
  afterEach(restoreIntl);

  test('the tile has the new offset', async () => {
    await renderApp({ zones: [VANCOUVER] });

    expect(getTile('Vancouver')).toHaveTextContent(/04:50:00.*UTC−07:00/);
  });

  test('the search result has the new offset', async () => {
    await renderApp();
    await openCitySearch();

    await searchCity('Vancouver');

    expect(getControl('button', /^Vancouver, British Columbia/)).toHaveTextContent(
      /04:50.*UTC−07:00/,
    );
  });

  test('the header has the new offset', async () => {
    await renderApp({ deviceTzId: VANCOUVER.tzId });

    expect(getDeviceClock()).toHaveTextContent('04:50:00');
    expect(screen.getByText(/UTC−07:00/)).toBeOnTheScreen();
  });

  test('the overlap has the new offset', async () => {
    await renderApp({ zones: [LONDON, VANCOUVER] });

    expect(getOverlapSummary()).toHaveTextContent('Overlap 16:00–17:00 local (1h 00m)');
  });
});

describe('on a database that has Europe/Kyiv only under its former id', () => {
  afterEach(restoreIntl);

  test('the tile shows the time', async () => {
    installFakeIntl({ unknownTzIds: ['Europe/Kyiv'] });

    await renderApp({ zones: [createZone('Europe/Kyiv')] });

    expect(getTile('Kyiv')).toHaveTextContent(/13:50:00/);
  });
});
