import type { SqliteService } from '@/services/sqlite';

/** A file has this name until it is complete. It never holds the only copy of a user row. */
export const TEMPORARY_FILE_NAME = 'installation.tmp';

const NUMBERED_FILE_PATTERN = /^rehal-(\d+)\.db$/;
const JOURNAL_SUFFIX_PATTERN = /-journal$/;

export function formatFileName(fileNumber: number): string {
  return `rehal-${fileNumber}.db`;
}

function parseFileNumber(fileName: string): number | null {
  const match = NUMBERED_FILE_PATTERN.exec(fileName);
  return match ? Number(match[1]) : null;
}

/** Returns the highest file number, or 0 before the first installation. */
export async function findCurrentFileNumber(sqlite: SqliteService): Promise<number> {
  const fileNames = await sqlite.listFiles();
  return Math.max(0, ...fileNames.map((fileName) => parseFileNumber(fileName) ?? 0));
}

/** Deletes the temporary file and the files numbered below the current one, with their journals. */
export async function deleteObsoleteFiles(sqlite: SqliteService): Promise<void> {
  const currentFileNumber = await findCurrentFileNumber(sqlite);
  for (const fileName of await sqlite.listFiles()) {
    const databaseName = fileName.replace(JOURNAL_SUFFIX_PATTERN, '');
    const fileNumber = parseFileNumber(databaseName);
    const isSuperseded = fileNumber !== null && fileNumber < currentFileNumber;
    if (isSuperseded || databaseName === TEMPORARY_FILE_NAME) await sqlite.deleteFile(fileName);
  }
}
