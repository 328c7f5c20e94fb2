import { useQuery } from '@tanstack/react-query';

import { formatReference, getChapter } from '@/data/chapters';
import { useDatabase } from '@/data/DatabaseContext';
import { selectJuzFirstVerses } from '@/data/verses';
import type { Chapter, Verse, VerseReference } from '@/quran/types';

/** A row that leads to a verse. */
export interface Destination {
  reference: VerseReference;
  badgeNumber: number;
  title: string;
  subtitle: string;
  arabicName?: string;
}

export function createChapterDestination(chapter: Chapter): Destination {
  return {
    reference: { chapter: chapter.id, number: 1 },
    badgeNumber: chapter.id,
    title: chapter.nameLatin,
    subtitle: `${chapter.nameEnglish} · ${chapter.verseCount} verses`,
    arabicName: chapter.nameArabic,
  };
}

export function createVerseDestination(reference: VerseReference): Destination {
  const chapter = getChapter(reference.chapter);
  return {
    ...createChapterDestination(chapter),
    reference,
    title: formatReference(reference),
    subtitle: `Verse ${reference.number} of ${chapter.verseCount}`,
  };
}

function createJuzDestination(firstVerse: Verse): Destination {
  return {
    reference: { chapter: firstVerse.chapter, number: firstVerse.number },
    badgeNumber: firstVerse.juz,
    title: `Juz ${firstVerse.juz}`,
    subtitle: `${formatReference(firstVerse)} · Page ${firstVerse.mushafPage}`,
  };
}

export function useJuzDestinations(): readonly Destination[] {
  const database = useDatabase();
  const { data } = useQuery({
    queryKey: ['juzDestinations'],
    queryFn: async () => (await selectJuzFirstVerses(database)).map(createJuzDestination),
  });
  return data ?? [];
}
