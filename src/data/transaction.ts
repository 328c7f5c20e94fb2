import type { SqliteConnection } from '@/services/sqlite';

export async function runInTransaction<Result>(
  connection: SqliteConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN');
  try {
    const result = await task();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After some errors, a full disk among them, SQLite has already rolled back and ROLLBACK fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
