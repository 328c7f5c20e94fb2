import type { TextSection, VerseId, VerseReference } from '@/quran/types';

export function getReaderHref(
  section: TextSection,
  { chapter, number }: VerseReference,
  paragraphIndex: number | null = null,
): string {
  const query = paragraphIndex === null ? '' : `?paragraph=${paragraphIndex}`;
  return `/read/${section}/${chapter}/${number}${query}`;
}

export function getMushafHref(page: number, highlightedVerseId?: VerseId): string {
  return `/mushaf/${page}${highlightedVerseId ? `?verse=${highlightedVerseId}` : ''}`;
}

export function getNoteHref({ chapter, number }: VerseReference): string {
  return `/notes/${chapter}/${number}`;
}

export function getChaptersHref(section: TextSection): string {
  return `/chapters?section=${section}`;
}
