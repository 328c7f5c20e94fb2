import Database from 'libsql';

import type { MushafLine } from '@/quran/types';
import { CONTENT_SCHEMA } from '@/data/contentSchema';

import { computeSha256 } from './files';
import { writeSearchIndex } from './search/searchIndex';
import { buildTableRows, type TableRow } from './tableRows';
import type { TextContent } from './types';

/** Creates the bundled database at `databasePath` and the search export at `searchExportPath`. */
export async function writeDatabase(
  content: TextContent,
  mushafLines: MushafLine[],
  databasePath: string,
  searchExportPath: string,
): Promise<void> {
  const tableRows = buildTableRows(content, mushafLines);
  const database = new Database(databasePath);
  try {
    // Larger pages leave less space unused around the commentary's long rows.
    database.exec('PRAGMA page_size = 16384');
    // The file is temporary until the build succeeds, so it needs no protection against a crash.
    database.exec('PRAGMA journal_mode = DELETE; PRAGMA synchronous = OFF; BEGIN');
    database.exec(CONTENT_SCHEMA);
    for (const [table, rows] of Object.entries(tableRows)) insertRows(database, table, rows);

    const searchIndexVersion = writeSearchIndex(database, content, searchExportPath);

    const version = computeSha256(JSON.stringify([CONTENT_SCHEMA, tableRows, searchIndexVersion]));
    insertRows(database, 'content_version', [
      { version, search_index_version: searchIndexVersion },
    ]);
    database.exec('COMMIT; VACUUM');
  } finally {
    database.close();
  }
}

function insertRows(database: Database.Database, table: string, rows: TableRow[]): void {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.keys(firstRow);
  const statement = database.prepare(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
  );
  for (const row of rows) statement.run(Object.values(row));
}
