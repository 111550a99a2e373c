import { getCalendars } from 'expo-localization';
import { AppState, Platform } from 'react-native';

import { MS_PER_MINUTE, MS_PER_SECOND } from '@/app/domain/time/units';

export interface Clock {
  /** Returns the system time in epoch milliseconds. */
  now(): number;
  /** Returns the cached device zone: an IANA id, or a fixed offset such as GMT+05:30. */
  getTimeZoneId(): string;
  /** Calls listener on each second boundary and on each resync. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  /** Re-reads the device zone, restarts the timer and notifies the subscribers synchronously. */
  resync(): void;
}

function readTimeZoneId(): string {
  // The type is nullable for browsers only.
  return getCalendars()[0].timeZone ?? 'UTC';
}

function getEpochMinute(): number {
  return Math.floor(Date.now() / MS_PER_MINUTE);
}

/** Returns a clock with one timer for all subscribers. Its AppState listeners are never removed. */
export function createDeviceClock(): Clock {
  const listeners = new Set<() => void>();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let isInBackground = false;
  let tzId = readTimeZoneId();
  let tzIdReadMinute = getEpochMinute();

  function refreshTimeZoneId(): void {
    tzId = readTimeZoneId();
    tzIdReadMinute = getEpochMinute();
  }

  /** Replaces the pending timeout with one for the next second boundary, if a tick is needed. */
  function resetTimer(): void {
    clearTimeout(timeoutId);
    if (isInBackground || listeners.size === 0) return;
    timeoutId = setTimeout(emitTick, MS_PER_SECOND - (Date.now() % MS_PER_SECOND));
  }

  function emitTick(): void {
    // Android sends no event when the device zone changes.
    if (getEpochMinute() !== tzIdReadMinute) refreshTimeZoneId();
    resetTimer();
    listeners.forEach((listener) => listener());
  }

  function resyncClock(): void {
    refreshTimeZoneId();
    emitTick();
  }

  function addListener(listener: () => void): () => void {
    listeners.add(listener);
    if (listeners.size === 1) {
      refreshTimeZoneId();
      resetTimer();
    }
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) clearTimeout(timeoutId);
    };
  }

  // An iOS app is still visible while it is inactive, so only background stops the timer.
  AppState.addEventListener('change', (status) => {
    isInBackground = status === 'background';
    if (isInBackground) clearTimeout(timeoutId);
    else resyncClock();
  });
  // An Android app stays active while the notification shade or another window has the focus.
  if (Platform.OS === 'android') AppState.addEventListener('focus', resyncClock);

  return {
    now: () => Date.now(),
    getTimeZoneId: () => tzId,
    subscribe: addListener,
    resync: resyncClock,
  };
}
