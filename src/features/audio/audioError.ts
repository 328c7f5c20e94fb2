import type { DownloadFailure } from '@/data/audioDownloads';

export class AudioError extends Error {
  constructor(
    readonly failure: DownloadFailure,
    cause?: unknown,
  ) {
    super(`audio request ended with failure "${failure}"`, { cause });
  }
}

/** Every network failure is an `AudioError`, so any other error comes from a file or SQLite. */
export function getFailure(error: unknown): DownloadFailure {
  return error instanceof AudioError ? error.failure : 'storage';
}
