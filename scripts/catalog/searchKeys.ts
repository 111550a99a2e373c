import { foldText } from '@/app/domain/search/foldText';

import { removeDuplicates } from './collections';
import { isNationalCapital, type SourceCity } from './geoNames';

/** These thresholds keep the catalog within its bundle size and heap limits. */
const MIN_POPULATION_FOR_LATIN_NAMES = 50_000;
const MIN_POPULATION_FOR_ALL_SCRIPTS = 500_000;

const MIN_LATIN_KEY_LENGTH = 4;
const LATIN_KEY_PATTERN = /[a-z]/;
/** GeoNames writes airport codes in uppercase and machine transliterations in lowercase. */
const PROPER_NAME_PATTERN = /^\p{Lu}.*\p{Ll}/u;

const EQUIVALENT_WORDS = [
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['sankt', 'st'],
  ['fort', 'ft'],
  ['mount', 'mt'],
];

function swapEquivalentWords(key: string): string {
  return key.replace(/\S+/g, (word) => {
    const pair = EQUIVALENT_WORDS.find((words) => words.includes(word));
    return pair?.find((otherWord) => otherWord !== word) ?? word;
  });
}

function expandUmlauts(name: string): string {
  return name.normalize('NFD').replace(/([aou])\u0308/gi, '$1e');
}

/** Returns "Coeur d Alene" for "Coeur d'Alene". */
function splitElisions(name: string): string {
  return name.replace(/\b([dlno])['’]/gi, '$1 ');
}

/** Returns the folded spellings of names: "St. Louis" yields "st louis" and "saint louis". */
export function listKeys(names: string[]): string[] {
  const keys = names
    .flatMap((name) => [
      name,
      name.replaceAll('&', 'and'),
      expandUmlauts(name),
      splitElisions(name),
    ])
    .map(foldText)
    .flatMap((key) => [key, swapEquivalentWords(key)]);
  return removeDuplicates(keys).filter(Boolean);
}

/** Returns keys, each also without its spaces: "new york" and "newyork". */
export function addJoinedKeys(keys: string[]): string[] {
  return removeDuplicates(keys.flatMap((key) => [key, key.replaceAll(' ', '')]));
}

/** Returns the folded name from each later word on: "de janeiro" and "janeiro". */
export function listSuffixKeys(name: string): string[] {
  const words = foldText(name).split(' ');
  return words.map((_, index) => words.slice(index).join(' ')).slice(1);
}

function shouldIndexAlternateName(name: string, city: SourceCity): boolean {
  const key = foldText(name);
  if (!LATIN_KEY_PATTERN.test(key)) {
    return isNationalCapital(city) || city.population >= MIN_POPULATION_FOR_ALL_SCRIPTS;
  }
  return key.length >= MIN_LATIN_KEY_LENGTH && PROPER_NAME_PATTERN.test(name);
}

/** Returns the keys of the city's native and foreign names, and of its name without spaces. */
export function listAlternateKeys(city: SourceCity): string[] {
  if (!isNationalCapital(city) && city.population < MIN_POPULATION_FOR_LATIN_NAMES) return [];
  const names = city.alternateNames.filter((name) => shouldIndexAlternateName(name, city));
  return [...names.map(foldText), ...addJoinedKeys(listKeys([city.name]))].filter(Boolean);
}
