import { existsSync } from 'node:fs';

import { readPackageJson, resolvePackagePath } from './files';
import { OVERRIDES } from './overrides';

export interface Country {
  code: string;
  name: string;
  /** name, its variants and short forms, and the name in each official language. */
  searchNames: string[];
  workDays: number[];
}

type TextByCode = Record<string, string>;

interface TerritoriesFile {
  main: Record<string, { localeDisplayNames: { territories: TextByCode } }>;
}

interface SupplementalData {
  weekData: { weekendStart: TextByCode; weekendEnd: TextByCode };
  territoryInfo: Record<
    string,
    { languagePopulation?: Record<string, { _officialStatus?: string }> }
  >;
}

const CLDR_WEEKDAY_IDS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const WORLD_CODE = '001';
const OFFICIAL_STATUSES = ['official', 'de_facto_official'];

function readSupplementalData<Name extends keyof SupplementalData>(
  name: Name,
): SupplementalData[Name] {
  const packagePath = `cldr-core/supplemental/${name}.json`;
  return readPackageJson<{ supplemental: SupplementalData }>(packagePath).supplemental[name];
}

const weekData = readSupplementalData('weekData');
const territoryInfo = readSupplementalData('territoryInfo');

/** Returns the name in locale, followed by its variants. Empty if CLDR lacks the locale. */
function readCountryNames(code: string, locale: string): string[] {
  const packagePath = `cldr-localenames-full/main/${locale}/territories.json`;
  if (!existsSync(resolvePackagePath(packagePath))) return [];
  const file = readPackageJson<TerritoriesFile>(packagePath);
  return Object.entries(file.main[locale].localeDisplayNames.territories)
    .filter(([key]) => key === code || key.startsWith(`${code}-alt-`))
    .map(([, name]) => name);
}

function listOfficialLocales(code: string): string[] {
  return Object.entries(territoryInfo[code].languagePopulation ?? {})
    .filter(([, language]) => OFFICIAL_STATUSES.includes(language._officialStatus ?? ''))
    .map(([locale]) => locale.replace('_', '-'));
}

/** No CLDR weekend is longer than two days, so its start and end are all of its days. */
function listWorkDays(code: string): number[] {
  const weekend = [weekData.weekendStart, weekData.weekendEnd].map(
    (daysByCode) => daysByCode[code] ?? daysByCode[WORLD_CODE],
  );
  return CLDR_WEEKDAY_IDS.flatMap((id, weekday) => (weekend.includes(id) ? [] : [weekday]));
}

export function readCountry(code: string): Country {
  const englishNames = readCountryNames(code, 'en');
  const nativeNames = listOfficialLocales(code).flatMap((locale) => readCountryNames(code, locale));
  const aliases = OVERRIDES.countryAliases[code] ?? [];
  const name = OVERRIDES.countryNames[code] ?? englishNames[0];
  const searchNames = [name, ...englishNames, ...nativeNames, ...aliases];
  return { code, name, searchNames, workDays: listWorkDays(code) };
}
