/** Matches the space between two one-letter words, which remains of "u.s.a." after folding. */
const INITIALS_SPACE_PATTERN = /\b([a-z]) (?=[a-z]\b)/g;
const GENERIC_SUFFIX_PATTERN =
  / ((local |standard )?time( ?zone)?|city|state|province|prefecture|region|islands?)$/;

/** Returns the forms of foldedQuery to try in order, until one matches a city. */
export function listQueryVariants(foldedQuery: string): string[] {
  const [firstWord, ...otherWords] = foldedQuery.split(' ');
  const variants = [
    foldedQuery.replace(INITIALS_SPACE_PATTERN, '$1'),
    foldedQuery,
    foldedQuery.replace(GENERIC_SUFFIX_PATTERN, ''),
    foldedQuery.replaceAll(' ', ''),
    // Moves a leading qualifier to the end, as in "france paris".
    [...otherWords, firstWord].join(' '),
  ];
  return [...new Set(variants)];
}
