import type { Section, VerseId } from '@/quran/types';

import type { SqlExecutor } from './database';

export interface Position {
  section: Section;
  /** In the Mushaf, the page's first verse. */
  verseId: VerseId;
  /** Set in the Mushaf. */
  page: number | null;
  /** Set inside a commentary block. */
  paragraphIndex: number | null;
}

export function selectLastPosition(database: SqlExecutor): Promise<Position | null> {
  return database.selectFirst<Position>(
    `SELECT section, verse_id AS verseId, page, paragraph_index AS paragraphIndex
     FROM last_position`,
  );
}

export function saveLastPosition(database: SqlExecutor, position: Position): Promise<void> {
  return database.run(
    `INSERT OR REPLACE INTO last_position (id, section, verse_id, page, paragraph_index, updated_at)
     VALUES (1, ?, ?, ?, ?, ?)`,
    [position.section, position.verseId, position.page, position.paragraphIndex, Date.now()],
  );
}
