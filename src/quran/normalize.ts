import { toLatinDigits } from './digits';

/** The ligatures ﷺ and ﷻ, which would decompose into whole phrases. */
const HONORIFIC_LIGATURES = /[\ufdfa\ufdfb]/g;
/** Presentation forms of diacritics, which would decompose into a space and a mark. */
const SPACING_DIACRITICS = /[\ufc5e-\ufc63\ufe70-\ufe7f]/g;
/** Accents, vowel and pause marks, tatweel, small letters, zero-width and direction marks. */
const IGNORED_CHARACTERS = /[\p{M}\p{Lm}\p{Cf}]/gu;
const INNER_APOSTROPHES = /([a-z])['`‘’′]+(?=[a-z])/g;
/** Spellings differ in the seat of a hamza inside a word. A final one tells ماء from ما. */
const INNER_HAMZAS = /ء+(?=\p{L})/gu;
/** Typists often omit the space after a bari ye, which only ends a word, and before a number. */
const FINAL_LETTERS = /ے|[\u0621-\u06d3](?=\d)/g;
const SEPARATORS = /[^\p{L}\p{Nd}\n]+/gu;

const CANONICAL_LETTERS: Record<string, string> = {
  '\u0671': 'ا', // Alef wasla
  '\u0672': 'ا', // Alef with wavy hamza above
  '\u0673': 'ا', // Alef with wavy hamza below
  '\u0649': 'ي', // Alef maqsura
  '\u06cc': 'ي', // Urdu and Persian ya
  '\u06d0': 'ي', // Pashto ya
  '\u06a9': 'ك', // Urdu and Persian kaf
  '\u06aa': 'ك', // Swash kaf
  '\u0629': 'ه', // Ta marbuta
  '\u06c3': 'ه', // Urdu ta marbuta
  '\u06c1': 'ه', // Urdu ha
  '\u06be': 'ه', // Do-chashmi ha
  '\u06d5': 'ه', // Persian final ha
  '\u0131': 'i', // Turkish dotless i
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(CANONICAL_LETTERS).join('')}]`, 'g');

/**
 * Reduces text to the form in which it is compared: lowercase tokens of letters and Latin digits,
 * joined by single spaces.
 */
export function normalizeText(text: string): string {
  return normalizeLines(text.replace(/\n/g, ' ')).trim();
}

/** Equals `words.map(normalizeText)` for words without a line break, and is much faster. */
export function normalizeWords(words: readonly string[]): string[] {
  const lines = normalizeLines(words.join('\n')).split('\n');
  return lines.slice(0, words.length).map((line) => line.trim());
}

/** Splits the result of `normalizeText` into its tokens. */
export function splitTokens(normalizedText: string): string[] {
  return normalizedText === '' ? [] : normalizedText.split(' ');
}

/** Keeps line breaks. Decomposition separates an accent, hamza or madda from its letter. */
function normalizeLines(text: string): string {
  return toLatinDigits(text)
    .replace(HONORIFIC_LIGATURES, ' ')
    .replace(SPACING_DIACRITICS, '')
    .replace(/´/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(VARIANT_LETTERS, (letter) => CANONICAL_LETTERS[letter] ?? letter)
    .replace(INNER_APOSTROPHES, '$1')
    .replace(INNER_HAMZAS, '')
    .replace(FINAL_LETTERS, '$& ')
    .replace(SEPARATORS, ' ');
}
