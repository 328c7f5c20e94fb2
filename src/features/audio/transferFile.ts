import type { AudioDownload, DownloadFailure } from '@/data/audioDownloads';
import { HttpStatusError, type FileStorage } from '@/services/fileStorage';

import { AudioError } from './audioError';
import { raceAbort } from './raceAbort';

export interface TransferLimits {
  /** The size of one Range request: the most that is held in memory or transferred twice. */
  segmentByteCount: number;
  /** The longest wait for the next byte. */
  stallTimeoutMs: number;
}

export const TRANSFER_LIMITS: TransferLimits = {
  segmentByteCount: 2_000_000,
  stallTimeoutMs: 20_000,
};

interface Transfer extends Pick<AudioDownload, 'localPath' | 'bytesTotal' | 'checksum'> {
  url: string;
  fileStorage: FileStorage;
  limits: TransferLimits;
  signal: AbortSignal;
  onProgress: (bytesDone: number) => void;
  /** Receives the size of the file on disk. A rejection ends the transfer. */
  beforeRequest: (bytesDone: number) => Promise<void>;
}

function getSegmentPath(localPath: string): string {
  return `${localPath}.segment`;
}

export async function deleteTransferFiles(
  fileStorage: FileStorage,
  localPath: string,
): Promise<void> {
  await fileStorage.deleteFile(getSegmentPath(localPath));
  await fileStorage.deleteFile(localPath);
}

function getRequestFailure(error: unknown): DownloadFailure {
  if (!(error instanceof HttpStatusError)) return 'connection';
  return error.status === 404 ? 'unavailable' : 'server';
}

async function downloadSegment(transfer: Transfer, start: number, end: number): Promise<void> {
  const { fileStorage, limits, signal } = transfer;
  const request = new AbortController();
  const abortRequest = (): void => request.abort();
  let stallTimer = setTimeout(abortRequest, limits.stallTimeoutMs);
  signal.addEventListener('abort', abortRequest);
  try {
    const download = fileStorage.downloadFile(transfer.url, getSegmentPath(transfer.localPath), {
      headers: { Range: `bytes=${start}-${end - 1}` },
      signal: request.signal,
      onProgress(writtenByteCount) {
        if (request.signal.aborted) return;
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortRequest, limits.stallTimeoutMs);
        transfer.onProgress(Math.min(start + writtenByteCount, transfer.bytesTotal));
      },
    });
    await raceAbort(download, request.signal);
  } catch (error) {
    if (request.signal.aborted) throw new AudioError('timeout', error);
    // The native tasks report a full disk and a lost connection with the same error type.
    const isDiskFull = (await fileStorage.getFreeByteCount()) < end - start;
    throw new AudioError(isDiskFull ? 'storage' : getRequestFailure(error), error);
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortRequest);
  }
}

/** Adds the bytes from `start` to the local file, and returns its new size. */
async function transferSegment(transfer: Transfer, start: number): Promise<number> {
  const { fileStorage, localPath, bytesTotal, limits } = transfer;
  const segmentPath = getSegmentPath(localPath);
  const end = Math.min(start + limits.segmentByteCount, bytesTotal);
  try {
    await downloadSegment(transfer, start, end);
    const segmentSize = await fileStorage.getFileSize(segmentPath);
    if (segmentSize === bytesTotal) {
      // The file fits in one segment, or the server ignored Range and sent all of it.
      await fileStorage.moveFile(segmentPath, localPath);
      return bytesTotal;
    }
    if (segmentSize !== end - start) throw new AudioError('truncated');
    await fileStorage.appendFile(segmentPath, localPath);
    return end;
  } finally {
    await fileStorage.deleteFile(segmentPath);
  }
}

/**
 * Completes the file at `localPath` from the bytes that it already has, and verifies it.
 * A native download task cannot resume on iOS after a network error or termination, so each
 * segment is a task of its own. Any rejection but an `AudioError` comes from storage or `signal`.
 */
export async function transferFile(transfer: Transfer): Promise<void> {
  const { fileStorage, localPath } = transfer;
  // Termination can leave a segment behind.
  await fileStorage.deleteFile(getSegmentPath(localPath));
  let bytesDone = await fileStorage.getFileSize(localPath);
  while (bytesDone < transfer.bytesTotal) {
    await transfer.beforeRequest(bytesDone);
    if (transfer.signal.aborted) throw new Error('signal was aborted');
    bytesDone = await transferSegment(transfer, bytesDone);
  }
  if ((await fileStorage.computeSha256(localPath)) !== transfer.checksum) {
    await fileStorage.deleteFile(localPath);
    throw new AudioError('checksum');
  }
}
