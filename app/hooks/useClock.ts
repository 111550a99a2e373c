import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/app/contexts/AppContext';
import type { EpochDay } from '@/app/domain/time/calendar';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/app/domain/time/units';
import { isTimeZoneAvailable } from '@/app/domain/time/utcOffset';
import { getZoneDay } from '@/app/domain/time/wallTime';
import type { Clock } from '@/app/services/clock';

/** Re-renders on the ticks that change the result of selectValue. */
function useClockValue<Value>(selectValue: (clock: Clock) => Value, isSubscribed = true): Value {
  const { clock } = useServices();
  const subscribeToTicks = useCallback(
    (listener: () => void) => (isSubscribed ? clock.subscribe(listener) : () => {}),
    [clock, isSubscribed],
  );
  return useSyncExternalStore(subscribeToTicks, () => selectValue(clock));
}

function floorTime(clock: Clock, unitMs: number): number {
  return Math.floor(clock.now() / unitMs) * unitMs;
}

function isDeviceZoneAvailable(clock: Clock): boolean {
  return isTimeZoneAvailable(clock.getTimeZoneId());
}

function getDeviceTzId(clock: Clock): string {
  return isDeviceZoneAvailable(clock) ? clock.getTimeZoneId() : 'UTC';
}

/** Returns the current instant, floored to the second. It pauses while the screen is covered. */
export function useCurrentSecond(): number {
  return useClockValue((clock) => floorTime(clock, MS_PER_SECOND), useIsFocused());
}

/** Returns the current instant, floored to the minute. */
export function useCurrentMinute(): number {
  return useClockValue((clock) => floorTime(clock, MS_PER_MINUTE));
}

/** Returns the device zone, or UTC if the time zone database lacks it. */
export function useDeviceTzId(): string {
  return useClockValue(getDeviceTzId);
}

export function useIsDeviceZoneAvailable(): boolean {
  return useClockValue(isDeviceZoneAvailable);
}

/** Returns the date in the device zone. */
export function useToday(): EpochDay {
  return useClockValue((clock) => getZoneDay(getDeviceTzId(clock), clock.now()));
}
