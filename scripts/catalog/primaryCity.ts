import { foldText } from '@/app/domain/search/foldText';

import { isNationalCapital, type SourceCity } from './geoNames';

/** Returns the folded last segment of tzId, such as "buenos aires". */
export function getZoneLocation(tzId: string): string {
  return foldText(tzId.slice(tzId.lastIndexOf('/') + 1));
}

/** Both "Panama" and "Panama City" are named after "panama". */
export function isNamedAfter(city: SourceCity, foldedName: string): boolean {
  return [foldedName, `${foldedName} city`].includes(foldText(city.name));
}

/** Returns the first of zoneCities that tzId is named after. */
export function findNamesakeCity<City extends SourceCity>(
  tzId: string,
  zoneCities: City[],
): City | undefined {
  const location = getZoneLocation(tzId);
  return (
    zoneCities.find((city) => isNamedAfter(city, location)) ??
    zoneCities.find((city) => city.alternateNames.map(foldText).includes(location))
  );
}

/** Returns the namesake of tzId, or else the national capital, or else the first of zoneCities. */
export function findPrimaryCity<City extends SourceCity>(tzId: string, zoneCities: City[]): City {
  return findNamesakeCity(tzId, zoneCities) ?? zoneCities.find(isNationalCapital) ?? zoneCities[0];
}
