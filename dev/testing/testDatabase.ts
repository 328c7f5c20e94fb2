import { pathToFileURL } from 'node:url';

import { createDatabase } from '@/data/createDatabase';
import type { Database } from '@/data/database';
import { migrateUserTables } from '@/data/migrateUserTables';
import { USER_MIGRATIONS } from '@/data/userMigrations';

import { readPreparedContent } from '../preparedContent';
import { openLibsqlConnection } from './libsqlSqlite';

/** Opens empty user tables in memory, with the prepared content attached read-only, not copied. */
export async function openTestDatabase(): Promise<Database> {
  const connection = openLibsqlConnection(':memory:');
  await migrateUserTables(connection, USER_MIGRATIONS);
  const contentUrl = pathToFileURL(readPreparedContent().databasePath);
  await connection.query('ATTACH ? AS content', [`${contentUrl.href}?mode=ro`]);
  return createDatabase(connection);
}
