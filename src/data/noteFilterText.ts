import { normalizeText } from '@/quran/normalize';

/** Matches a run of words, or else captures one symbol. */
const WORDS_OR_SYMBOL = /[\p{L}\p{M}\p{Nd}\p{Cf}\s]+|(.)/gu;
const WORD_WITH_APOSTROPHE = /\b[a-z]+['‘’][a-z]+/gi;

/** The same symbol as another keyboard types it. */
const CANONICAL_SYMBOLS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '،': ',',
  '؛': ';',
  '؟': '?',
  '۔': '.',
  '٪': '%',
};

/** Also merges Urdu's ے and ں into the letters that an Arabic keyboard has for them. */
function normalizeLetters(text: string): string {
  return normalizeText(text).replaceAll('ے', 'ي').replaceAll('ں', 'ن');
}

/** Like `normalizeLetters`, but keeps each symbol as a token: "100%" becomes "100 %". */
function normalizeWithSymbols(text: string): string {
  return [...text.matchAll(WORDS_OR_SYMBOL)]
    .map(([words, symbol]) =>
      symbol ? (CANONICAL_SYMBOLS[symbol] ?? symbol) : normalizeLetters(words),
    )
    .filter((tokens) => tokens !== '')
    .join(' ');
}

/**
 * Returns the distinct terms of `body`, one per line. The result is stored with each note, because
 * normalizing megabytes when the list opens is too slow.
 */
export function createFilterText(body: string): string {
  // Adding "quran" lets that spelling find "Qur’an".
  const joinedWords = (body.match(WORD_WITH_APOSTROPHE) ?? []).map(normalizeText);
  return [...new Set([...createFilterTerms(body), ...joinedWords])].join('\n');
}

/** A note matches `filter` when its filter text contains every term. */
export function createFilterTerms(filter: string): string[] {
  return [...new Set(filter.split(/\s+/))].map(normalizeWithSymbols).filter((term) => term !== '');
}
