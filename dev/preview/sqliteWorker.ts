import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

import type { SqlValue } from '@/services/sqlite';

import { openSqlitePool, type SqlitePool } from './sqlitePool';

// sqlite-wasm warns that its other OPFS driver, which the preview does not use, needs HTTP headers.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

const sqlitePromise = initializeSqlite();
let poolPromise: Promise<SqlitePool> | undefined;
const connections = new Map<string, Database>();

/** Opening the pool locks its files, so it waits for the first call, which SingleTabGate delays. */
function getPool(): Promise<SqlitePool> {
  poolPromise ??= sqlitePromise.then(openSqlitePool);
  return poolPromise;
}

function getPoolPath({ catalog }: SqlitePool, fileName: string): string {
  const path = catalog.get(fileName);
  if (!path) throw new Error(`fileName "${fileName}" does not exist`);
  return path;
}

function getConnection(fileName: string): Database {
  const connection = connections.get(fileName);
  if (!connection) throw new Error(`fileName "${fileName}" is not open`);
  return connection;
}

const methods = {
  async importFile(fileName: string, url: string): Promise<void> {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    const pool = await getPool();
    const path = `/${crypto.randomUUID()}`;
    await pool.files.importDb(path, await response.arrayBuffer());
    pool.catalog.set(fileName, path);
    await pool.saveCatalog();
  },
  async listFiles(): Promise<string[]> {
    return [...(await getPool()).catalog.keys()];
  },
  async renameFile(fileName: string, newFileName: string): Promise<void> {
    const pool = await getPool();
    pool.catalog.set(newFileName, getPoolPath(pool, fileName)).delete(fileName);
    await pool.saveCatalog();
  },
  async deleteFile(fileName: string): Promise<void> {
    const pool = await getPool();
    pool.catalog.delete(fileName);
    await pool.saveCatalog();
  },
  async openFile(fileName: string): Promise<void> {
    const pool = await getPool();
    connections.set(fileName, new pool.files.OpfsSAHPoolDb(getPoolPath(pool, fileName)));
  },
  async execute(fileName: string, sql: string): Promise<void> {
    getConnection(fileName).exec(sql);
  },
  async query(fileName: string, sql: string, parameters: SqlValue[]): Promise<unknown[]> {
    const bind = parameters.length > 0 ? parameters : undefined;
    return getConnection(fileName).selectObjects(sql, bind);
  },
  async close(fileName: string): Promise<void> {
    getConnection(fileName).close();
    connections.delete(fileName);
  },
};

export type SqliteWorkerMethods = typeof methods;

expose(methods);
