import type { SqliteConnection } from '@/services/sqlite';

import { runInTransaction } from './transaction';

/** Applies the migrations that the file lacks, all or none. */
export async function migrateUserTables(
  connection: SqliteConnection,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version', []);
  const appliedCount = row?.user_version ?? 0;
  if (appliedCount === migrations.length) return;
  if (appliedCount > migrations.length) {
    throw new RangeError(
      `user_version is ${appliedCount}, but this build knows ${migrations.length} migrations`,
    );
  }
  await runInTransaction(connection, async () => {
    for (const migration of migrations.slice(appliedCount)) await connection.execute(migration);
    await connection.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
