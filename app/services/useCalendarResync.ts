import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';

import type { Clock } from './clock';

/**
 * Resyncs clock on the calendar-settings event, which only useCalendars exposes. iOS sends it when
 * the zone or the system time changes; a backward change stalls the pending timeout.
 */
export function useCalendarResync(clock: Clock): void {
  const calendars = useCalendars();
  useEffect(() => clock.resync(), [clock, calendars]);
}
