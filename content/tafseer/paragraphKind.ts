import type { Language, TafseerParagraph } from '@/quran/types';

const MAXIMUM_HEADING_LENGTH = 200;
/** The source capitalizes its headings loosely: "Hypocrites revert to Lies to please People". */
const MINIMUM_CAPITALIZED_WORD_SHARE = 0.2;

/** A short line that matches one of these is running text, not a heading. */
const PROSE_PATTERNS = [
  /[.,:;-]['"\])]*$/, // Ends a sentence or a clause.
  /\(\d+(:\d+)?\)/, // Renders a verse, with its number.
  /[,:;] ?["']|[a-z]{3}\. [A-Z]/, // Holds reported speech or a second sentence.
  /\b(recorded|reported|narrated|said) (that|from|to)\b/, // Cites a narration.
  /^(?!.*\b[Ww]hat\b).*\b(said|says|saying|statement|recited|and|until|that|when|of)$/, // Leads into a quotation.
];

/** The sources do not mark kinds. The Urdu commentary quotes inline and has no headings. */
export function classifyParagraph(language: Language, text: string): TafseerParagraph['kind'] {
  if (language === 'ur') return 'body';
  if (isArabicQuotation(text)) return 'quotation';
  return isHeading(text) ? 'heading' : 'body';
}

function isArabicQuotation(text: string): boolean {
  return countMatches(text, /[\u0621-\u064a]/g) > countMatches(text, /[A-Za-z]/g);
}

function isHeading(text: string): boolean {
  if (text.length > MAXIMUM_HEADING_LENGTH || !/^['`]?[A-Z]/.test(text)) return false;
  if (PROSE_PATTERNS.some((pattern) => pattern.test(text))) return false;
  const capitalizedWordCount = countMatches(text, /(^|\s)['`"(]?[A-Z]/g);
  return capitalizedWordCount / countMatches(text, /\S+/g) >= MINIMUM_CAPITALIZED_WORD_SHARE;
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}
