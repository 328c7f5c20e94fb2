import type { Language, VerseId } from '@/quran/types';

import type { Database, SqlExecutor } from './database';

export interface VerseBookmark {
  kind: 'verse';
  id: string;
  verseId: VerseId;
  section: Language;
  createdAt: number;
}

export interface PageBookmark {
  kind: 'page';
  id: string;
  page: number;
  createdAt: number;
}

export type Bookmark = VerseBookmark | PageBookmark;

const VERSE_COLUMNS = `'verse' AS kind, id, verse_id AS verseId, section, created_at AS createdAt`;
const PAGE_COLUMNS = `'page' AS kind, id, page, created_at AS createdAt`;

export function selectVerseBookmarks(database: SqlExecutor): Promise<VerseBookmark[]> {
  return database.selectAll<VerseBookmark>(`SELECT ${VERSE_COLUMNS} FROM verse_bookmarks`);
}

export function selectPageBookmarks(database: SqlExecutor): Promise<PageBookmark[]> {
  return database.selectAll<PageBookmark>(`SELECT ${PAGE_COLUMNS} FROM page_bookmarks`);
}

/** Replaces any bookmark of the same verse or page. */
export function upsertBookmark(database: SqlExecutor, bookmark: Bookmark): Promise<void> {
  if (bookmark.kind === 'verse') {
    return database.run(
      'REPLACE INTO verse_bookmarks (id, verse_id, section, created_at) VALUES (?, ?, ?, ?)',
      [bookmark.id, bookmark.verseId, bookmark.section, bookmark.createdAt],
    );
  }
  return database.run('REPLACE INTO page_bookmarks (id, page, created_at) VALUES (?, ?, ?)', [
    bookmark.id,
    bookmark.page,
    bookmark.createdAt,
  ]);
}

/** Deletes any bookmark of the same verse or page. */
export function deleteBookmark(database: SqlExecutor, bookmark: Bookmark): Promise<void> {
  return bookmark.kind === 'verse'
    ? database.run('DELETE FROM verse_bookmarks WHERE verse_id = ?', [bookmark.verseId])
    : database.run('DELETE FROM page_bookmarks WHERE page = ?', [bookmark.page]);
}

/**
 * Deletes and returns the stored bookmark of `candidate`'s verse or page.
 * If there is none, inserts `candidate` and returns null.
 */
export function insertOrDeleteBookmark(
  database: Database,
  candidate: Bookmark,
): Promise<Bookmark | null> {
  return database.runTransaction(async (transaction) => {
    const storedBookmark = await selectStoredBookmark(transaction, candidate);
    if (storedBookmark) await deleteBookmark(transaction, storedBookmark);
    else await upsertBookmark(transaction, candidate);
    return storedBookmark;
  });
}

function selectStoredBookmark(database: SqlExecutor, bookmark: Bookmark): Promise<Bookmark | null> {
  return bookmark.kind === 'verse'
    ? database.selectFirst(`SELECT ${VERSE_COLUMNS} FROM verse_bookmarks WHERE verse_id = ?`, [
        bookmark.verseId,
      ])
    : database.selectFirst(`SELECT ${PAGE_COLUMNS} FROM page_bookmarks WHERE page = ?`, [
        bookmark.page,
      ]);
}
