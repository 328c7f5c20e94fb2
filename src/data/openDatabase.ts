import type { SqliteConnection, SqliteService } from '@/services/sqlite';

import { createDatabase } from './createDatabase';
import type { Database } from './database';
import { deleteObsoleteFiles, findCurrentFileNumber, formatFileName } from './databaseFiles';
import { installContent, selectInstalledFileHash } from './installContent';
import { migrateUserTables } from './migrateUserTables';
import { USER_MIGRATIONS } from './userMigrations';

interface OpenDatabaseOptions {
  migrations?: readonly string[];
  /** Called before the bundled content is copied, which can take seconds. */
  onInstallStart?: () => void;
}

interface MigratedFile {
  connection: SqliteConnection;
  path: string;
  installedFileHash: string | undefined;
}

async function openMigratedFile(
  sqlite: SqliteService,
  fileNumber: number,
  migrations: readonly string[],
): Promise<MigratedFile> {
  const connection = await sqlite.openFile(formatFileName(fileNumber));
  try {
    await migrateUserTables(connection, migrations);
    const [main] = await connection.query<{ file: string }>('PRAGMA database_list', []);
    if (!main) throw new Error('PRAGMA database_list returned no row');
    const installedFileHash = await selectInstalledFileHash(connection);
    return { connection, path: main.file, installedFileHash };
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/**
 * Opens the app's database, first installing the bundled content if it is missing or different.
 * The current file is deleted only after its successor is complete, so an interruption at any
 * point loses no user row and the next call finishes the job.
 */
export async function openDatabase(
  sqlite: SqliteService,
  { migrations = USER_MIGRATIONS, onInstallStart }: OpenDatabaseOptions = {},
): Promise<Database> {
  await deleteObsoleteFiles(sqlite);
  const bundledFileHash = await sqlite.getBundledFileHash();
  const fileNumber = await findCurrentFileNumber(sqlite);
  const current = fileNumber > 0 ? await openMigratedFile(sqlite, fileNumber, migrations) : null;
  if (current?.installedFileHash === bundledFileHash) return createDatabase(current.connection);

  await current?.connection.close();
  onInstallStart?.();
  const fileName = formatFileName(fileNumber + 1);
  const previousFilePath = current?.path ?? null;
  try {
    await installContent(sqlite, { fileName, bundledFileHash, migrations, previousFilePath });
  } finally {
    await deleteObsoleteFiles(sqlite);
  }
  return createDatabase(await sqlite.openFile(fileName));
}
