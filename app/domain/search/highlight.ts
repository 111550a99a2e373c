import { foldText } from './foldText';

const COMBINING_MARK_PATTERN = /\p{M}/u;

function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}

/** Returns the UTF-16 length of the shortest prefix of text that folds to letterCount letters. */
function measurePrefix(text: string, letterCount: number): number {
  let remainingCount = letterCount;
  let prefixLength = 0;
  for (const character of text) {
    if (remainingCount <= 0 && !COMBINING_MARK_PATTERN.test(character)) break;
    remainingCount -= removeSpaces(foldText(character)).length;
    prefixLength += character.length;
  }
  return prefixLength;
}

/**
 * Returns how many UTF-16 code units at the start of text match query, or 0 if none do.
 * All of text matches if query continues with further words, as in "portland maine".
 */
export function getMatchedPrefixLength(text: string, query: string): number {
  const foldedText = foldText(text);
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return 0;
  if (`${foldedQuery} `.startsWith(`${foldedText} `)) return text.length;

  const queryLetters = removeSpaces(foldedQuery);
  if (!removeSpaces(foldedText).startsWith(queryLetters)) return 0;
  return measurePrefix(text, queryLetters.length);
}
