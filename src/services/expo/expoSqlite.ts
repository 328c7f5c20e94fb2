import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection, SqliteService } from '../sqlite';

async function openConnection(fileName: string, directory: Directory): Promise<SqliteConnection> {
  const options = {
    // A cached handle can go stale while the audio service keeps the process alive (expo#48999).
    useNewConnection: true,
    // The default finalizes FTS5's own statements, and closing then crashes (expo#38168).
    finalizeUnusedStatementsBeforeClosing: false,
  };
  const database = await openDatabaseAsync(fileName, options, directory.uri);
  return {
    execute: (sql) => database.execAsync(sql),
    query: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}

export function createExpoSqlite(contentAssetId: number): SqliteService {
  const directory = new Directory(Paths.document, 'database');
  return {
    async getBundledFileHash() {
      const { hash } = Asset.fromModule(contentAssetId);
      if (hash === null) throw new Error(`Asset ${contentAssetId} (content.db) has no hash`);
      return hash;
    },
    copyBundledFile: (fileName) =>
      importDatabaseFromAssetAsync(fileName, { assetId: contentAssetId }, directory.uri),
    listFiles: async () => (directory.exists ? directory.list().map((file) => file.name) : []),
    // `move` is atomic within a directory; `rename` copies the file on Android 7.
    renameFile: (fileName, newFileName) =>
      new File(directory, fileName).move(new File(directory, newFileName)),
    deleteFile: async (fileName) => new File(directory, fileName).delete(),
    openFile: (fileName) => openConnection(fileName, directory),
  };
}
