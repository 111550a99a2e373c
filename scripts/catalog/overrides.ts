import overridesJson from '../data/catalog-overrides.json';

type Lookup<Value> = Record<string, Value | undefined>;

/** docs/city-catalog.md describes each field. */
interface Overrides {
  namesById: Lookup<string>;
  tzIdsById: Lookup<string>;
  includedCities: string[];
  excludedCities: string[];
  cityAliases: Lookup<string[]>;
  regionNames: Lookup<string>;
  regionPostalCodes: Lookup<string>;
  countryNames: Lookup<string>;
  countryAliases: Lookup<string[]>;
  syntheticCityNames: Lookup<string>;
  zoneAbbreviations: Record<string, string[]>;
  secondaryZoneAbbreviations: Record<string, string[]>;
}

export const OVERRIDES: Overrides = overridesJson;

/** Returns the key of includedCities, excludedCities and cityAliases, such as "US:New York". */
export function getOverrideKey(city: { countryCode: string; name: string }): string {
  return `${city.countryCode}:${city.name}`;
}
