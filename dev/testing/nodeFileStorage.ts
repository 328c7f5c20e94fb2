import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync, readdirSync, statSync } from 'node:fs';
import { appendFile, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { get, type IncomingMessage } from 'node:http';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';

import { HttpStatusError, type FileStorage } from '@/services/fileStorage';

export interface NodeFileStorage extends FileStorage {
  /** Sets the size of the simulated disk. A write past it fails. */
  setCapacity(byteCount: number): void;
  /** Returns the relative paths of all files, sorted. */
  listFiles(): string[];
  readFile(path: string): Promise<Buffer>;
  writeFile(path: string, content: Buffer): Promise<void>;
}

/** Stores real files under `directory`, and downloads over real HTTP. */
export function createNodeFileStorage(directory: string): NodeFileStorage {
  let capacityByteCount = 10_000_000_000;

  const resolvePath = (path: string): string => join(directory, path);

  function getFileSize(path: string): number {
    return statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? 0;
  }

  function listFiles(): string[] {
    if (!existsSync(directory)) return [];
    return readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((path) => statSync(resolvePath(path), { throwIfNoEntry: false })?.isFile())
      .sort();
  }

  function getFreeByteCount(): number {
    return listFiles().reduce((count, path) => count - getFileSize(path), capacityByteCount);
  }

  function assertFreeSpace(byteCount: number): void {
    if (byteCount > getFreeByteCount()) throw new Error(`no space left for ${byteCount} bytes`);
  }

  return {
    async downloadFile(url, path, { headers, signal, onProgress }) {
      await mkdir(dirname(resolvePath(path)), { recursive: true });
      const response = await new Promise<IncomingMessage>((resolve, reject) => {
        get(url, { headers, signal }, resolve).on('error', reject);
      });
      const { statusCode = 0 } = response;
      if (statusCode >= 300) {
        response.destroy();
        throw new HttpStatusError(url, statusCode);
      }
      const freeByteCount = getFreeByteCount();
      let writtenByteCount = 0;
      response.on('data', (chunk: Buffer) => {
        writtenByteCount += chunk.length;
        if (writtenByteCount > freeByteCount) response.destroy(new Error('no space left'));
        else onProgress(writtenByteCount);
      });
      await pipeline(response, createWriteStream(resolvePath(path)));
    },

    async appendFile(sourcePath, destinationPath) {
      assertFreeSpace(getFileSize(sourcePath));
      await appendFile(resolvePath(destinationPath), await readFile(resolvePath(sourcePath)));
    },

    async computeSha256(path) {
      const hash = createHash('sha256');
      for await (const chunk of createReadStream(resolvePath(path))) hash.update(chunk);
      return hash.digest('hex');
    },

    moveFile: (sourcePath, destinationPath) =>
      rename(resolvePath(sourcePath), resolvePath(destinationPath)),
    deleteFile: (path) => rm(resolvePath(path), { force: true }),
    getFileSize: async (path) => getFileSize(path),
    getFileUri: async (path) => pathToFileURL(resolvePath(path)).href,
    getFreeByteCount: async () => getFreeByteCount(),
    readFile: (path) => readFile(resolvePath(path)),
    listFiles,

    async writeFile(path, content) {
      await mkdir(dirname(resolvePath(path)), { recursive: true });
      await writeFile(resolvePath(path), content);
    },

    setCapacity(byteCount) {
      capacityByteCount = byteCount;
    },
  };
}
