import type { VerseId } from '@/quran/types';

import type { SqlExecutor } from './database';

export async function selectNoteVerseIds(database: SqlExecutor): Promise<VerseId[]> {
  const rows = await database.selectAll<{ verseId: VerseId }>(
    'SELECT verse_id AS verseId FROM notes',
  );
  return rows.map((row) => row.verseId);
}
