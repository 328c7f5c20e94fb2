import type { SAHPoolUtil, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

const CATALOG_FILE_NAME = 'database-catalog.json';

/** sqlite-wasm's file pool cannot rename a file, so a catalog maps each name to a pool path. */
export interface SqlitePool {
  files: SAHPoolUtil;
  catalog: Map<string, string>;
  /** Stores the catalog atomically, then deletes the pool's files that it no longer names. */
  saveCatalog(): Promise<void>;
}

export async function openSqlitePool(sqlite: Sqlite3Static): Promise<SqlitePool> {
  const files = await sqlite.installOpfsSAHPoolVfs({ name: 'rehal', initialCapacity: 8 });
  const rootDirectory = await navigator.storage.getDirectory();
  const catalogFile = await rootDirectory.getFileHandle(CATALOG_FILE_NAME, { create: true });
  const catalogText = await (await catalogFile.getFile()).text();
  const catalog = new Map(JSON.parse(catalogText || '[]') as [string, string][]);

  async function saveCatalog(): Promise<void> {
    const writer = await catalogFile.createWritable();
    await writer.write(JSON.stringify([...catalog]));
    await writer.close();
    const paths = [...catalog.values()];
    for (const filePath of files.getFileNames()) {
      // A journal's path starts with its database's path.
      if (!paths.some((path) => filePath.startsWith(path))) files.unlink(filePath);
    }
  }

  return { files, catalog, saveCatalog };
}
