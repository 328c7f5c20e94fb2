import type { Language, TafseerParagraph } from '@/quran/types';

const MAXIMUM_HEADING_LENGTH = 200;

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
  return (
    text.length <= MAXIMUM_HEADING_LENGTH && /^['`]?[A-Z]/.test(text) && !/[.,:;"]$/.test(text)
  );
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}
