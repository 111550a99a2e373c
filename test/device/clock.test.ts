import { getCalendars } from 'expo-localization';
import { AppState, Platform } from 'react-native';

import { getUtcOffsetMinutes } from '@/app/domain/time/utcOffset';
import { createDeviceClock } from '@/app/services/clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function setDeviceZone(timeZone) {
  getCalendars.mockReturnValue([{ timeZone }]);
}

function emitAppStateEvent(eventName, status) {
  for (const [name, listener] of AppState.addEventListener.mock.calls) {
    if (name === eventName) listener(status);
  }
}

/** Returns a clock with one subscriber, and the live list of that subscriber's call times. */
function startClock() {
  const clock = createDeviceClock();
  const tickTimes = [];
  const unsubscribe = clock.subscribe(() => {
    tickTimes.push(new Date(clock.now()).toISOString().slice(11, 23));
  });
  return { clock, tickTimes, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-13T11:50:07.250Z') });
  setDeviceZone('Europe/London');
});

afterEach(() => {
  jest.useRealTimers();
});

describe('timer', () => {
  test('ticks on each second boundary', () => {
    const { tickTimes } = startClock();
    jest.advanceTimersByTime(3000);
    expect(tickTimes).toEqual(['11:50:08.000', '11:50:09.000', '11:50:10.000']);
  });

  test('returns to the boundary after a late tick', () => {
    const { tickTimes } = startClock();
    jest.setSystemTime(Date.now() + 400);
    jest.advanceTimersByTime(1500);
    expect(tickTimes).toEqual(['11:50:08.400', '11:50:09.000']);
  });

  test('is shared by all subscribers', () => {
    const clock = createDeviceClock();
    for (let index = 0; index < 100; index += 1) clock.subscribe(jest.fn());
    jest.advanceTimersByTime(1000);
    expect(jest.getTimerCount()).toBe(1);
  });

  test('notifies each subscriber once per tick', () => {
    const clock = createDeviceClock();
    const listeners = Array.from({ length: 100 }, () => jest.fn());
    for (const listener of listeners) clock.subscribe(listener);
    jest.advanceTimersByTime(1000);
    for (const listener of listeners) expect(listener).toHaveBeenCalledTimes(1);
  });

  test('keeps running while a subscriber remains', () => {
    const { clock, tickTimes } = startClock();
    const unsubscribe = clock.subscribe(jest.fn());
    unsubscribe();
    jest.advanceTimersByTime(1000);
    expect(tickTimes).toEqual(['11:50:08.000']);
  });

  test('stops when the last subscriber unsubscribes', () => {
    const { unsubscribe } = startClock();
    unsubscribe();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('stops when the last subscriber unsubscribes during a tick', () => {
    const unsubscribe = createDeviceClock().subscribe(() => unsubscribe());
    jest.advanceTimersByTime(1000);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('is replaced on resync after a backward change of the system time', () => {
    const { clock, tickTimes } = startClock();
    jest.setSystemTime(Date.parse('2027-01-13T09:00:00.900Z'));
    clock.resync();
    jest.advanceTimersByTime(1000);
    expect(tickTimes).toEqual(['09:00:00.900', '09:00:01.000']);
  });
});

describe('app state', () => {
  test('background stops the timer', () => {
    startClock();
    emitAppStateEvent('change', 'background');
    expect(jest.getTimerCount()).toBe(0);
  });

  test('a resync in the background starts no timer', () => {
    const { clock } = startClock();
    emitAppStateEvent('change', 'background');
    clock.resync();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('inactive keeps the timer running', () => {
    const { tickTimes } = startClock();
    emitAppStateEvent('change', 'inactive');
    jest.advanceTimersByTime(1000);
    expect(tickTimes).toContain('11:50:08.000');
  });

  test('active notifies immediately and restarts the timer', () => {
    const { tickTimes } = startClock();
    emitAppStateEvent('change', 'background');
    jest.setSystemTime(Date.parse('2027-01-13T15:00:00.600Z'));
    emitAppStateEvent('change', 'active');
    jest.advanceTimersByTime(1000);
    expect(tickTimes).toEqual(['15:00:00.600', '15:00:01.000']);
  });

  test('focus notifies immediately, on Android only', () => {
    const { tickTimes } = startClock();
    emitAppStateEvent('focus');
    expect(tickTimes).toEqual(Platform.select({ android: ['11:50:07.250'], ios: [] }));
  });
});

describe('device zone', () => {
  test('is cached within a minute', () => {
    const { clock } = startClock();
    getCalendars.mockClear();
    jest.advanceTimersByTime(52_000);
    clock.getTimeZoneId();
    expect(getCalendars).not.toHaveBeenCalled();
  });

  test('is re-read at the next minute boundary', () => {
    const { clock } = startClock();
    setDeviceZone('Asia/Tokyo');
    jest.advanceTimersByTime(52_750);
    expect(clock.getTimeZoneId()).toBe('Asia/Tokyo');
  });

  test('is re-read on active, before the subscribers are notified', () => {
    const clock = createDeviceClock();
    const observedTzIds = [];
    clock.subscribe(() => observedTzIds.push(clock.getTimeZoneId()));
    emitAppStateEvent('change', 'background');
    setDeviceZone('Asia/Tokyo');
    emitAppStateEvent('change', 'active');
    expect(observedTzIds).toEqual(['Asia/Tokyo']);
  });

  test('is re-read for the first subscriber', () => {
    const clock = createDeviceClock();
    setDeviceZone('Asia/Tokyo');
    clock.subscribe(jest.fn());
    expect(clock.getTimeZoneId()).toBe('Asia/Tokyo');
  });

  test('can be a fixed offset', () => {
    setDeviceZone('GMT+05:30');
    const { clock } = startClock();
    expect(getUtcOffsetMinutes(clock.getTimeZoneId(), clock.now())).toBe(330);
  });
});
