import { formatReference } from '@/data/chapters';
import { getReaderHref } from '@/features/navigation/hrefs';
import { getVerseReference } from '@/quran/references';
import type { SearchItem, SearchScope } from '@/quran/searchResults';
import type { Language, VerseReference } from '@/quran/types';

/** Returns the Reader's address for a verse, in the section that shows the text of `scope`. */
export function getScopeHref(
  scope: SearchScope,
  defaultLanguage: Language,
  reference: VerseReference,
  paragraphIndex?: number,
): string {
  if (scope === 'all' || scope === 'ar') return getReaderHref(defaultLanguage, reference);
  return getReaderHref(scope === 'roman' ? 'ur' : scope, reference, paragraphIndex);
}

/** Returns "Al-Baqarah 2:255" or, for a block of several verses, "Al-Fil 105:1–5". */
export function formatResultReference({ ref, block }: SearchItem): string {
  const reference = getVerseReference(ref);
  const rangeEnd = block && block.toVerse > reference.number ? `–${block.toVerse}` : '';
  return `${formatReference(reference)}${rangeEnd}`;
}
