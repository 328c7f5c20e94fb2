import { normalizeText } from '@/quran/normalize';
import { reducePhoneticQuery } from '@/quran/phonetic';
import type { SearchRequest, SearchScope } from '@/quran/searchResults';
import { isRightToLeft } from '@/quran/textDirection';

/** The server's limits, which apply to the normalized query. */
export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 2000;

const ARABIC_VOWEL_MARK = /[\u064b-\u0652]/;

export type SearchQuery = Pick<SearchRequest, 'q' | 'scope' | 'phonetic'>;

export type ParsedQuery =
  { status: 'valid'; query: SearchQuery } | { status: 'empty' | 'tooShort' | 'tooLong' };

/** Turns typed text into a query. Text in Arabic or Urdu letters is never searched by sound. */
export function parseSearchQuery(
  text: string,
  scope: SearchScope,
  isPhoneticOn: boolean,
): ParsedQuery {
  if (text.trim() === '') return { status: 'empty' };
  const normalizedText = normalizeQuery(text);
  if (countCharacters(normalizedText) < MIN_QUERY_LENGTH) return { status: 'tooShort' };
  if (countCharacters(normalizedText) > MAX_QUERY_LENGTH) return { status: 'tooLong' };

  const phoneticQuery = isPhoneticOn && !isRightToLeft(text) ? reducePhoneticQuery(text) : '';
  if (phoneticQuery === '') {
    return { status: 'valid', query: { q: normalizedText, scope, phonetic: false } };
  }
  if (phoneticQuery.length < MIN_QUERY_LENGTH) return { status: 'tooShort' };
  return { status: 'valid', query: { q: phoneticQuery, scope: 'ar', phonetic: true } };
}

/** Arabic with vowel marks was pasted, often with a verse number that the indexed text lacks. */
function normalizeQuery(text: string): string {
  const normalizedText = normalizeText(text);
  return ARABIC_VOWEL_MARK.test(text) ? normalizedText.replace(/( \d+){1,2}$/, '') : normalizedText;
}

function countCharacters(text: string): number {
  return Array.from(text).length;
}
