import sourceLock from './sources.lock.json';

/** A set of files that is downloaded at build time, pinned to a commit. */
export interface Source {
  name: string;
  credit: string;
  terms: string;
  /** The files' directory inside a mirror or the download cache. */
  mirrorPath: string;
  /** Tried in order. */
  baseUrls: string[];
  /** By file name. A file without an entry is pinned only by the commit in its URL. */
  sha256: Record<string, string>;
}

export const SOURCE_LOCK: Record<keyof typeof sourceLock, Source> = sourceLock;
