import { cpSync } from 'node:fs';

import type { SqliteService, SqlValue } from '@/services/sqlite';

import { createTemporaryDirectory } from './cleanup';

/** Wraps `sqlite` so that `runStep` runs, or refuses, each operation that can write a file. */
export function interceptSteps(
  sqlite: SqliteService,
  runStep: <Result>(operation: () => Promise<Result>) => Promise<Result>,
): SqliteService {
  return {
    ...sqlite,
    copyBundledFile: (fileName) => runStep(() => sqlite.copyBundledFile(fileName)),
    renameFile: (fileName, newFileName) => runStep(() => sqlite.renameFile(fileName, newFileName)),
    deleteFile: (fileName) => runStep(() => sqlite.deleteFile(fileName)),
    async openFile(fileName) {
      const connection = await sqlite.openFile(fileName);
      return {
        ...connection,
        execute: (sql) => runStep(() => connection.execute(sql)),
        query: <Row>(sql: string, parameters: SqlValue[]) =>
          runStep(() => connection.query<Row>(sql, parameters)),
      };
    },
  };
}

/** Returns a copy of `directory`, journals included, as a process terminated now would leave it. */
export function snapshotDirectory(directory: string): string {
  const snapshot = createTemporaryDirectory();
  cpSync(directory, snapshot, { recursive: true });
  return snapshot;
}
