import { foldText } from '@/app/domain/search/foldText';

import type { SourceCity } from './geoNames';

/** Returns the folded last segment of tzId, such as "buenos aires". */
export function getZoneLocation(tzId: string): string {
  return foldText(tzId.slice(tzId.lastIndexOf('/') + 1));
}

/** Returns the first of zoneCities that tzId is named after. */
export function findNamesakeCity<T extends SourceCity>(
  tzId: string,
  zoneCities: T[],
): T | undefined {
  const location = getZoneLocation(tzId);
  const isLocation = (name: string): boolean => foldText(name) === location;
  return (
    zoneCities.find(
      (city) => isLocation(city.name.replace(/ City$/, '')) || isLocation(city.name),
    ) ?? zoneCities.find((city) => city.alternateNames.some(isLocation))
  );
}

/** Returns the zone's own city: its namesake, or else the first of zoneCities. */
export function findZoneCity<T extends SourceCity>(tzId: string, zoneCities: T[]): T {
  return findNamesakeCity(tzId, zoneCities) ?? zoneCities[0];
}
