import type { SqlValue } from '@/services/sqlite';

export type { SqlValue };

/** Runs one statement at a time, with positional `?` parameters. */
export interface SqlExecutor {
  selectAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  selectFirst<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
}

/** The app's one SQLite database. Statements and transactions run in the order of their calls. */
export interface Database extends SqlExecutor {
  /** Commits when `task` resolves and rolls back when it rejects. `task` uses only its argument. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}
