import type { AudioDownload } from '@/data/audioDownloads';
import type { AudioFile } from '@/data/audioManifest';
import type { NetworkType } from '@/services/services';

export const MAX_TRANSFER_COUNT = 2;
export const RESERVED_BYTE_COUNT = 50_000_000;

/** By chapter. */
export type Downloads = ReadonlyMap<number, AudioDownload>;

export interface Connection {
  networkType: NetworkType;
  /** The "Download over mobile data" setting. */
  allowCellular: boolean;
}

export function isPending(download: AudioDownload): boolean {
  return download.state === 'queued' || download.state === 'downloading';
}

export function needsCellularConsent(connection: Connection, download?: AudioDownload): boolean {
  return (
    connection.networkType === 'cellular' && !connection.allowCellular && !download?.allowCellular
  );
}

export function sortByQueuePosition(downloads: Downloads): AudioDownload[] {
  return [...downloads.values()].sort((left, right) => left.queuePosition - right.queuePosition);
}

/** Returns the queued downloads that `connection` permits, in queue order. */
export function listStartable(downloads: Downloads, connection: Connection): AudioDownload[] {
  if (connection.networkType === 'none') return [];
  return sortByQueuePosition(downloads).filter(
    (download) => download.state === 'queued' && !needsCellularConsent(connection, download),
  );
}

export function createQueuedDownload(
  downloads: Downloads,
  file: AudioFile,
  allowCellular: boolean,
): AudioDownload {
  const lastPosition = sortByQueuePosition(downloads).at(-1)?.queuePosition ?? 0;
  return {
    chapter: file.chapter,
    bytesTotal: file.bytes,
    bytesDone: 0,
    localPath: `audio/${file.chapter}.mp3`,
    checksum: file.checksum,
    // A retry keeps its bytes and their checksum. The transfer compares that with the manifest.
    ...downloads.get(file.chapter),
    state: 'queued',
    error: null,
    allowCellular,
    queuePosition: lastPosition + 1,
  };
}

/** Returns the free space that `candidate` needs, counting the rest of the queue. */
export function getRequiredByteCount(downloads: Downloads, candidate: AudioDownload): number {
  return [...[...downloads.values()].filter(isPending), candidate].reduce(
    (sum, download) => sum + download.bytesTotal - download.bytesDone,
    RESERVED_BYTE_COUNT,
  );
}

export function getStoredByteCount(downloads: Downloads): number {
  return [...downloads.values()].reduce((sum, download) => sum + download.bytesDone, 0);
}
