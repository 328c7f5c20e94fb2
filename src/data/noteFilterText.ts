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

/** Like `normalizeText`, but keeps each symbol as a token: "100%" becomes "100 %". */
function normalizeWithSymbols(text: string): string {
  return [...text.matchAll(WORDS_OR_SYMBOL)]
    .map(([words, symbol]) =>
      symbol ? (CANONICAL_SYMBOLS[symbol] ?? symbol) : normalizeText(words),
    )
    .filter((tokens) => tokens !== '')
    .join(' ');
}

/** The result is stored with each note, because normalizing megabytes per keystroke is too slow. */
export function createFilterText(body: string): string {
  // Appending "quran" lets that spelling find "Qur’an".
  const joinedWords = normalizeText(body.match(WORD_WITH_APOSTROPHE)?.join(' ') ?? '');
  return `${normalizeWithSymbols(body)}\n${joinedWords}`;
}

/** A note matches `filter` when its filter text contains every term. */
export function createFilterTerms(filter: string): string[] {
  return filter
    .split(/\s+/)
    .map(normalizeWithSymbols)
    .filter((term) => term !== '');
}
