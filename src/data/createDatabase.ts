import type { SqliteConnection, SqlValue } from '@/services/sqlite';

import type { Database, SqlExecutor } from './database';
import { runInTransaction } from './transaction';

function createExecutor(query: SqliteConnection['query']): SqlExecutor {
  return {
    selectAll: (sql, parameters = []) => query(sql, parameters),
    async selectFirst<Row>(sql: string, parameters: SqlValue[] = []) {
      const [firstRow] = await query<Row>(sql, parameters);
      return firstRow ?? null;
    },
    async run(sql, parameters = []) {
      await query(sql, parameters);
    },
  };
}

/** Queues every call, so that no outside statement runs inside another caller's transaction. */
export function createDatabase(connection: SqliteConnection): Database {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  const transaction = createExecutor(connection.query);
  return {
    ...createExecutor((sql, parameters) => enqueueTask(() => connection.query(sql, parameters))),
    runTransaction: (task) =>
      enqueueTask(() => runInTransaction(connection, () => task(transaction))),
  };
}
