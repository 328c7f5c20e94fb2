import { wrap } from 'comlink';

import type { SqliteService, SqlValue } from '@/services/sqlite';

import type { SqliteWorkerMethods } from './sqliteWorker';

// Both are written by preparePreviewFiles.
const WORKER_URL = '/sqliteWorker.js';
const CONTENT_URL = '/content.db';

/** expo-sqlite's browser build has no FTS5, so the preview runs sqlite-wasm on OPFS in a worker. */
export function createPreviewSqlite(): SqliteService {
  const worker = wrap<SqliteWorkerMethods>(new Worker(WORKER_URL, { type: 'module' }));
  return {
    async getBundledFileHash() {
      const response = await fetch(CONTENT_URL, { method: 'HEAD', cache: 'no-store' });
      const etag = response.headers.get('ETag');
      if (!etag) throw new Error(`HEAD ${CONTENT_URL} returned no ETag`);
      return etag;
    },
    copyBundledFile: (fileName) => worker.importFile(fileName, CONTENT_URL),
    listFiles: () => worker.listFiles(),
    renameFile: (fileName, newFileName) => worker.renameFile(fileName, newFileName),
    deleteFile: (fileName) => worker.deleteFile(fileName),
    async openFile(fileName) {
      await worker.openFile(fileName);
      window.previewQuery = (sql, parameters) => worker.query(fileName, sql, parameters);
      return {
        execute: (sql) => worker.execute(fileName, sql),
        query: <Row>(sql: string, parameters: SqlValue[]) =>
          worker.query(fileName, sql, parameters) as Promise<Row[]>,
        close: () => worker.close(fileName),
      };
    },
  };
}
