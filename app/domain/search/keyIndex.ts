import type { KeyIndex } from './catalogData';

const MIN_CODE_UNIT = '\u0000';
const MAX_CODE_UNIT = '\uffff';

/** Returns the index of the first element of sortedKeys that is not less than key. */
function findLowerBound(sortedKeys: string[], key: string): number {
  let lowIndex = 0;
  let highIndex = sortedKeys.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (sortedKeys[middleIndex] < key) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

function findInRange({ keys, cityIndexes }: KeyIndex, startKey: string, endKey: string): number[] {
  return cityIndexes.slice(findLowerBound(keys, startKey), findLowerBound(keys, endKey));
}

/** Returns the city indexes stored under key, ascending. */
export function findByKey(index: KeyIndex, key: string): number[] {
  return findInRange(index, key, key + MIN_CODE_UNIT);
}

/** Returns the city indexes of every key that starts with prefix. An index may repeat. */
export function findByPrefix(index: KeyIndex, prefix: string): number[] {
  return findInRange(index, prefix, prefix + MAX_CODE_UNIT);
}
