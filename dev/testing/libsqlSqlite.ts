import { copyFileSync, readdirSync, renameSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import Libsql from 'libsql';

import type { SqliteConnection, SqliteService, SqlValue } from '@/services/sqlite';

export function openLibsqlConnection(filePath: string): SqliteConnection {
  const database = new Libsql(filePath);
  // libsql turns foreign keys on; SQLite on a phone leaves them off.
  database.exec('PRAGMA foreign_keys = OFF');
  return {
    execute: async (sql) => void database.exec(sql),
    query: async <Row>(sql: string, parameters: SqlValue[]) =>
      // The spreads move libsql's values into Jest's realm, where toStrictEqual accepts them.
      [...database.prepare(sql).all(parameters)].map((row) => ({ ...(row as object) }) as Row),
    close: async () => void database.close(),
  };
}

export function createLibsqlSqlite(directory: string, bundledFilePath: string): SqliteService {
  const resolveFile = (fileName: string): string => path.join(directory, fileName);
  return {
    getBundledFileHash: async () => `${bundledFilePath}@${statSync(bundledFilePath).mtimeMs}`,
    copyBundledFile: async (fileName) => copyFileSync(bundledFilePath, resolveFile(fileName)),
    listFiles: async () => [...readdirSync(directory)],
    renameFile: async (fileName, newFileName) =>
      renameSync(resolveFile(fileName), resolveFile(newFileName)),
    deleteFile: async (fileName) => rmSync(resolveFile(fileName)),
    openFile: async (fileName) => openLibsqlConnection(resolveFile(fileName)),
  };
}
