import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { computeSha256, writeFileAtomically } from '../files';
import { SOURCE_CACHE_DIRECTORY } from '../paths';
import type { Source } from './sourceLock';

const CONCURRENT_DOWNLOAD_COUNT = 6;

/** No base URL delivered a file, or the mirror lacks it. A checksum mismatch is a plain `Error`. */
export class SourceUnavailableError extends Error {}

export interface FetchOptions {
  /** When set, files are read from here and never downloaded. */
  mirrorDirectory: string | undefined;
  cacheDirectory: string;
  progressStream: { isTTY?: boolean; write(text: string): unknown };
}

/** Returns the local path of each of `fileNames`, in order, after verifying its checksum. */
export async function fetchSourceFiles(
  source: Source,
  fileNames: string[],
  options: Partial<FetchOptions> = {},
): Promise<string[]> {
  const { mirrorDirectory, cacheDirectory, progressStream }: FetchOptions = {
    mirrorDirectory: process.env.CONTENT_MIRROR_DIRECTORY,
    cacheDirectory: SOURCE_CACHE_DIRECTORY,
    progressStream: process.stderr,
    ...options,
  };
  const directory = path.resolve(mirrorDirectory || cacheDirectory, source.mirrorPath);
  if (mirrorDirectory) await verifyMirrorFiles(source, fileNames, directory);
  else await downloadMissingFiles(source, fileNames, directory, progressStream);
  return fileNames.map((fileName) => path.join(directory, fileName));
}

async function verifyMirrorFiles(
  source: Source,
  fileNames: string[],
  directory: string,
): Promise<void> {
  for (const fileName of fileNames) {
    const filePath = path.join(directory, fileName);
    if (!existsSync(filePath)) {
      throw new SourceUnavailableError(`${source.name}: the mirror has no file ${filePath}`);
    }
    const mismatch = describeChecksumMismatch(source, fileName, await readFile(filePath));
    if (mismatch) throw new Error(`${source.name}: ${filePath}: ${mismatch}`);
  }
}

async function downloadMissingFiles(
  source: Source,
  fileNames: string[],
  directory: string,
  progressStream: FetchOptions['progressStream'],
): Promise<void> {
  const missingFileNames: string[] = [];
  for (const fileName of new Set(fileNames)) {
    if (!(await isCached(source, fileName, directory))) missingFileNames.push(fileName);
  }

  const fileCount = missingFileNames.length;
  for (let start = 0; start < fileCount; start += CONCURRENT_DOWNLOAD_COUNT) {
    const batch = missingFileNames.slice(start, start + CONCURRENT_DOWNLOAD_COUNT);
    // On a terminal, the carriage return makes the next line overwrite this one.
    const lineEnd = progressStream.isTTY ? '\r' : '\n';
    progressStream.write(`${source.name}: downloaded ${start} of ${fileCount} files${lineEnd}`);
    await Promise.all(
      batch.map(async (fileName) =>
        writeFileAtomically(path.join(directory, fileName), await downloadFile(source, fileName)),
      ),
    );
  }
  if (fileCount > 0) {
    progressStream.write(`${source.name}: downloaded ${fileCount} of ${fileCount} files\n`);
  }
}

async function isCached(source: Source, fileName: string, directory: string): Promise<boolean> {
  const filePath = path.join(directory, fileName);
  if (!existsSync(filePath)) return false;
  return describeChecksumMismatch(source, fileName, await readFile(filePath)) === null;
}

async function downloadFile(source: Source, fileName: string): Promise<Uint8Array> {
  const failures: string[] = [];
  let hasChecksumMismatch = false;
  for (const baseUrl of source.baseUrls) {
    const url = `${baseUrl}/${fileName}`;
    try {
      const bytes = await requestBytes(url);
      const mismatch = describeChecksumMismatch(source, fileName, bytes);
      if (!mismatch) return bytes;
      hasChecksumMismatch = true;
      failures.push(`${url}: ${mismatch}`);
    } catch (error) {
      failures.push(`${url}: ${describeRequestError(error as Error)}`);
    }
  }
  const message = [`${source.name}: cannot download ${fileName}`, ...failures].join('\n  ');
  throw hasChecksumMismatch ? new Error(message) : new SourceUnavailableError(message);
}

async function requestBytes(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  const body = await response.arrayBuffer();
  if (!response.ok) throw new Error(`HTTP status ${response.status}`);
  return new Uint8Array(body);
}

/**
 * fetch() rejects with "fetch failed" and puts the network error in `cause`. For a host with
 * several addresses, that is an AggregateError with a code and an empty message.
 */
function describeRequestError(error: Error): string {
  const cause = error.cause as NodeJS.ErrnoException | undefined;
  return cause?.message || cause?.code || error.message;
}

function describeChecksumMismatch(
  source: Source,
  fileName: string,
  bytes: Uint8Array,
): string | null {
  const expected = source.sha256[fileName];
  const actual = computeSha256(bytes);
  if (expected === undefined || actual === expected) return null;
  return `checksum mismatch: SHA-256 is ${actual}, expected ${expected}`;
}
