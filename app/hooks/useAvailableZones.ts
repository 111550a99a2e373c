import { useMemo } from 'react';

import { isTimeZoneAvailable } from '@/app/domain/time/utcOffset';
import type { Zone } from '@/app/domain/zone';

import { useAppState } from './useAppState';

/** Returns the zones whose tzId is in the device's time zone database, in display order. */
export function useAvailableZones(): Zone[] {
  const zones = useAppState((state) => state.zones);
  return useMemo(() => zones.filter((zone) => isTimeZoneAvailable(zone.tzId)), [zones]);
}

export function useUnavailableZoneCount(): number {
  return useAppState((state) => state.zones.length) - useAvailableZones().length;
}
