import { getChapters } from '@/data/chapters';
import { normalizeText } from '@/quran/normalize';
import { parseVerseQuery, type VerseQuery } from '@/quran/verseQuery';

export type TypedReference = Extract<VerseQuery, { kind: 'verse' | 'invalid' }>;

/** Returns the verse that a query names or, for a pair of numbers, why there is no such verse. */
export function parseTypedReference(text: string): TypedReference | null {
  const verseQuery = parseVerseQuery(text, getChapters());
  if (verseQuery.kind === 'verse') return verseQuery;
  const isNumberPair = /^\d+ \d+$/.test(normalizeText(text));
  return verseQuery.kind === 'invalid' && isNumberPair ? verseQuery : null;
}
