import { readRegionNames } from './geoNames';
import { OVERRIDES } from './overrides';

export interface Region {
  code: string;
  countryCode: string;
  /** Empty if GeoNames has no region with this code. */
  name: string;
  /** For example "TX". Empty if the region has none. */
  postalCode: string;
}

const namesByCode = readRegionNames();

export function readRegion(code: string): Region {
  const [countryCode, adminCode] = code.split('.');
  // The GeoNames codes of US states are their postal codes.
  const postalCode = countryCode === 'US' ? adminCode : (OVERRIDES.regionPostalCodes[code] ?? '');
  const name = OVERRIDES.regionNames[code] ?? namesByCode.get(code) ?? '';
  return { code, countryCode, name, postalCode };
}
