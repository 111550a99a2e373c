/** Lowercase letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'a',
  ǝ: 'a',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};

const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const NON_ASCII_PATTERN = /[^ -~]/;
/** Combining accents, Arabic vowel marks and the marks of emoji sequences. */
const IGNORED_MARK_PATTERN = /[\u0300-\u036f\u064b-\u065f\u20e3\ufe00-\ufe0f]/g;
const APOSTROPHE_PATTERN = /['`´‘’\u02b9-\u02bf]/g;
const SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}]+/gu;

function foldLetters(text: string): string {
  // ASCII text skips normalize, which is a JNI call on Android.
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter]);
}

/**
 * Returns text as lowercase words without accents or apostrophes, separated by single spaces.
 * Letters and digits of every script are kept. Punctuation, symbols and emoji separate words.
 */
export function foldText(text: string): string {
  return foldLetters(text.replace(APOSTROPHE_PATTERN, '')).replace(SEPARATOR_PATTERN, ' ').trim();
}
