import type { SqliteConnection, SqliteService } from '@/services/sqlite';

import { TEMPORARY_FILE_NAME } from './databaseFiles';
import { migrateUserTables } from './migrateUserTables';
import { runInTransaction } from './transaction';

interface Installation {
  fileName: string;
  bundledFileHash: string;
  migrations: readonly string[];
  /** The path of the migrated file whose user rows are kept, or null on the first launch. */
  previousFilePath: string | null;
}

async function selectTableNames(connection: SqliteConnection): Promise<string[]> {
  const tables = await connection.query<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
    [],
  );
  return tables.map((table) => table.name);
}

/** Returns the names of the user tables, which are those that the migrations create. */
async function createUserTables(
  connection: SqliteConnection,
  migrations: readonly string[],
): Promise<string[]> {
  const contentTableNames = await selectTableNames(connection);
  await migrateUserTables(connection, migrations);
  const tableNames = await selectTableNames(connection);
  return tableNames.filter((name) => !contentTableNames.includes(name));
}

async function copyUserRows(
  connection: SqliteConnection,
  previousFilePath: string,
  tableNames: string[],
): Promise<void> {
  await connection.query('ATTACH ? AS previous', [previousFilePath]);
  await runInTransaction(connection, async () => {
    for (const name of tableNames) {
      // Rows that a migration inserted give way to the user's.
      await connection.execute(`
        DELETE FROM main."${name}";
        INSERT INTO main."${name}" SELECT * FROM previous."${name}"`);
    }
  });
  await connection.execute('DETACH previous');
}

/** Returns the hash of the bundled file that the open file was installed from. */
export async function selectInstalledFileHash(
  connection: SqliteConnection,
): Promise<string | undefined> {
  const [row] = await connection.query<{ hash: string }>('SELECT hash FROM bundled_file', []);
  return row?.hash;
}

/** Builds a database from the bundled content and the user's rows, then gives it `fileName`. */
export async function installContent(
  sqlite: SqliteService,
  { fileName, bundledFileHash, migrations, previousFilePath }: Installation,
): Promise<void> {
  await sqlite.copyBundledFile(TEMPORARY_FILE_NAME);
  const connection = await sqlite.openFile(TEMPORARY_FILE_NAME);
  try {
    const userTableNames = await createUserTables(connection, migrations);
    if (previousFilePath !== null) await copyUserRows(connection, previousFilePath, userTableNames);
    await connection.execute('CREATE TABLE bundled_file (hash TEXT NOT NULL) STRICT');
    await connection.query('INSERT INTO bundled_file (hash) VALUES (?)', [bundledFileHash]);
  } finally {
    await connection.close();
  }
  await sqlite.renameFile(TEMPORARY_FILE_NAME, fileName);
}
