interface FileDownloadOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (writtenByteCount: number) => void;
}

/** The server answered with a status outside 2xx. */
export class HttpStatusError extends Error {
  readonly status: number;

  constructor(url: string, status: number) {
    super(`GET ${url} returned status ${status}`);
    this.status = status;
  }
}

/** Files in the documents directory. Every path is relative to it. */
export interface FileStorage {
  /**
   * Writes the body of any 2xx response to `path`, creating its directory. Rejects with
   * `HttpStatusError` for another status. After an abort the promise may never settle.
   */
  downloadFile(url: string, path: string, options: FileDownloadOptions): Promise<void>;
  /** Holds the whole source in memory. Creates the destination if it does not exist. */
  appendFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Replaces the destination if it exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns 0 if the file does not exist. */
  getFileSize(path: string): Promise<number>;
  /** Returns a URI that `AudioPlayer.load` accepts. */
  getFileUri(path: string): Promise<string>;
  /** Returns the digest in lowercase hexadecimal. */
  computeSha256(path: string): Promise<string>;
  getFreeByteCount(): Promise<number>;
}
