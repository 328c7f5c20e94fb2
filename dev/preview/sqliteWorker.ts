import initializeSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

import type { SqlValue } from '@/services/sqlite';

// sqlite-wasm warns that its other OPFS driver, which the preview does not use, needs HTTP headers.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

const sqlitePromise = initializeSqlite();
let poolPromise: Promise<SAHPoolUtil> | undefined;
const connections = new Map<string, Database>();

/** Opening the pool locks its files, so it waits for the first call, which SingleTabGate delays. */
function getPool(): Promise<SAHPoolUtil> {
  poolPromise ??= sqlitePromise.then((sqlite) =>
    sqlite.installOpfsSAHPoolVfs({ name: 'rehal', initialCapacity: 8 }),
  );
  return poolPromise;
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
    await (await getPool()).importDb(`/${fileName}`, await response.arrayBuffer());
  },
  async listFiles(): Promise<string[]> {
    return (await getPool()).getFileNames().map((path) => path.slice(1));
  },
  /** The pool cannot rename, but it names an imported file only after writing all of it. */
  async renameFile(fileName: string, newFileName: string): Promise<void> {
    const pool = await getPool();
    await pool.importDb(`/${newFileName}`, await pool.exportFile(`/${fileName}`));
    pool.unlink(`/${fileName}`);
  },
  async deleteFile(fileName: string): Promise<void> {
    (await getPool()).unlink(`/${fileName}`);
  },
  async openFile(fileName: string): Promise<void> {
    const pool = await getPool();
    connections.set(fileName, new pool.OpfsSAHPoolDb(`/${fileName}`));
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
