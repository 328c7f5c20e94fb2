import { selectContentVersion } from '@/data/contentVersion';
import { createDatabase } from '@/data/createDatabase';
import type { SqlExecutor } from '@/data/database';

import { openLibsqlConnection } from '../testing/libsqlSqlite';

export function openContentDatabase(databasePath: string): SqlExecutor {
  return createDatabase(openLibsqlConnection(databasePath));
}

export async function readSearchIndexVersion(databasePath: string): Promise<string> {
  return (await selectContentVersion(openContentDatabase(databasePath))).searchIndexVersion;
}
