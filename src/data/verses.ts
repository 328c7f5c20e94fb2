import type { Verse, VerseId } from '@/quran/types';

import type { SqlExecutor } from './database';

const VERSE_COLUMNS = `
  verses.id, chapter, verses.number, arabic, arabic_simple AS arabicSimple, transliteration,
  english, urdu, roman_urdu AS romanUrdu, mushaf_page AS mushafPage, juz`;

export async function selectVerse(database: SqlExecutor, verseId: VerseId): Promise<Verse> {
  const verse = await database.selectFirst<Verse>(
    `SELECT ${VERSE_COLUMNS} FROM verses WHERE id = ?`,
    [verseId],
  );
  if (!verse) throw new RangeError(`verseId "${verseId}" is not in the verses table`);
  return verse;
}

export function selectVerses(database: SqlExecutor, verseIds: VerseId[]): Promise<Verse[]> {
  return database.selectAll<Verse>(
    `SELECT ${VERSE_COLUMNS} FROM verses WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(verseIds)],
  );
}

export function selectChapterVerses(database: SqlExecutor, chapter: number): Promise<Verse[]> {
  return database.selectAll<Verse>(
    `SELECT ${VERSE_COLUMNS} FROM verses WHERE chapter = ? ORDER BY number`,
    [chapter],
  );
}

export function selectVerseRange(
  database: SqlExecutor,
  chapter: number,
  fromVerse: number,
  toVerse: number,
): Promise<Verse[]> {
  return database.selectAll<Verse>(
    `SELECT ${VERSE_COLUMNS} FROM verses WHERE chapter = ? AND number BETWEEN ? AND ?
     ORDER BY number`,
    [chapter, fromVerse, toVerse],
  );
}

export function selectPageVerses(database: SqlExecutor, page: number): Promise<Verse[]> {
  return database.selectAll<Verse>(
    `SELECT ${VERSE_COLUMNS} FROM verses, mushaf_pages AS page
     WHERE page.number = ? AND verse_index
       BETWEEN (SELECT verse_index FROM verses WHERE id = page.first_verse_id)
       AND (SELECT verse_index FROM verses WHERE id = page.last_verse_id)
     ORDER BY verse_index`,
    [page],
  );
}

/** Returns the first verse of each juz, in order. */
export function selectJuzFirstVerses(database: SqlExecutor): Promise<Verse[]> {
  return database.selectAll<Verse>(
    `SELECT ${VERSE_COLUMNS} FROM juz JOIN verses ON verses.id = juz.first_verse_id
     ORDER BY juz.number`,
  );
}
