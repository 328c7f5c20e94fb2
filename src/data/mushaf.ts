import type { MushafLine } from '@/quran/types';

import type { SqlExecutor } from './database';

interface MushafLineRow extends Omit<MushafLine, 'wordWidthsEm' | 'isCentered'> {
  wordWidthsEm: string;
  isCentered: number;
}

export async function selectPageLines(database: SqlExecutor, page: number): Promise<MushafLine[]> {
  const rows = await database.selectAll<MushafLineRow>(
    `SELECT page, line_number AS lineNumber, kind, text, first_verse_id AS firstVerseId,
       word_widths_em AS wordWidthsEm, is_centered AS isCentered
     FROM mushaf_lines WHERE page = ? ORDER BY line_number`,
    [page],
  );
  return rows.map((row) => ({
    ...row,
    wordWidthsEm: JSON.parse(row.wordWidthsEm) as number[],
    isCentered: row.isCentered === 1,
  }));
}
