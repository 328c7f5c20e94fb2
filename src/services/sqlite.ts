export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs any number of statements, without parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns its rows, if it has any. */
  query<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** The files of the app's one database directory, and the content file bundled with the app. */
export interface SqliteService {
  /** Identifies the bundled file's bytes without reading them. */
  getBundledFileHash(): Promise<string>;
  copyBundledFile(fileName: string): Promise<void>;
  listFiles(): Promise<string[]>;
  /** Atomic: `newFileName` either does not exist or names the complete file. */
  renameFile(fileName: string, newFileName: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
  openFile(fileName: string): Promise<SqliteConnection>;
}
