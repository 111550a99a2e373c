import { readPackageJson } from './files';

export const UTC_TZ_ID = 'UTC';

export interface TimeZone {
  /** The id in zone.tab, or UTC_TZ_ID. */
  tzId: string;
  /** tzId and its legacy ids. */
  equivalentIds: string[];
  countryCode: string;
}

interface CldrZone {
  _alias?: string;
  _iana?: string;
  _region?: string;
  _deprecated?: boolean;
}

interface CldrZoneFile {
  keyword: { u: { tz: Record<string, CldrZone | string> } };
}

function readCldrZones(): TimeZone[] {
  const file = readPackageJson<CldrZoneFile>('cldr-bcp47/bcp47/timezone.json');
  return Object.entries(file.keyword.u.tz).flatMap(([shortId, zone]) => {
    if (typeof zone === 'string' || zone._deprecated || !zone._alias) return [];
    const equivalentIds = zone._alias.split(' ');
    const countryCode = zone._region ?? shortId.slice(0, 2).toUpperCase();
    return { tzId: zone._iana ?? equivalentIds[0], equivalentIds, countryCode };
  });
}

export function readTzAliasGroups(): string[][] {
  return readCldrZones()
    .map((zone) => zone.equivalentIds)
    .filter((group) => group.length > 1);
}

/** Returns UTC and the zones of zone.tab. */
export function readTimeZones(): TimeZone[] {
  const zones = readCldrZones();
  const utcIds = zones
    .filter((zone) => zone.tzId === 'Etc/UTC' || zone.tzId === 'Etc/GMT')
    .flatMap((zone) => zone.equivalentIds);
  return [
    { tzId: UTC_TZ_ID, equivalentIds: utcIds, countryCode: '' },
    ...zones.filter((zone) => !zone.tzId.startsWith('Etc/')),
  ];
}
