import { formatVerseId } from '@/quran/references';
import type { Chapter, VerseReference } from '@/quran/types';

import type { SqlExecutor } from './database';

// Chapters never change while the app runs and nearly every row names one, so they are read once.
let chapters: readonly Chapter[] = [];

export async function loadChapters(database: SqlExecutor): Promise<void> {
  chapters = await database.selectAll<Chapter>(
    `SELECT id, name_arabic AS nameArabic, name_latin AS nameLatin, name_english AS nameEnglish,
       verse_count AS verseCount, revelation
     FROM chapters ORDER BY id`,
  );
}

export function getChapters(): readonly Chapter[] {
  return chapters;
}

export function getChapter(chapterId: number): Chapter {
  const chapter = chapters[chapterId - 1];
  if (!chapter) throw new RangeError(`chapterId ${chapterId} is not among the loaded chapters`);
  return chapter;
}

/** Returns, for example, "Al-Baqarah 2:255". */
export function formatReference(reference: VerseReference): string {
  return `${getChapter(reference.chapter).nameLatin} ${formatVerseId(reference)}`;
}

/** Returns, for example, "Meccan · 7 verses". */
export function formatChapterSummary({ revelation, verseCount }: Chapter): string {
  return `${revelation === 'meccan' ? 'Meccan' : 'Medinan'} · ${verseCount}\u00a0verses`;
}
