import type { AudioDownload, DownloadFailure } from '@/data/audioDownloads';

import { needsCellularConsent, type Connection } from './downloadRules';
import { formatByteCount, formatByteProgress } from './formatAudio';

export const FAILURE_MESSAGES: Record<DownloadFailure, string> = {
  connection: 'No connection.',
  timeout: 'The connection stalled.',
  server: 'The server had a problem.',
  unavailable: 'The server no longer has this audio.',
  truncated: 'The server sent an incomplete file.',
  checksum: 'The file arrived damaged.',
  storage: 'Storage is full. Free some space.',
};

export function isWaitingForWifi(download: AudioDownload, connection: Connection): boolean {
  return download.state === 'queued' && needsCellularConsent(connection, download);
}

function describeQueuedState(download: AudioDownload, connection: Connection): string {
  if (connection.networkType === 'none') return 'Waiting for a connection';
  return isWaitingForWifi(download, connection) ? 'Waiting for Wi-Fi' : 'Queued';
}

export function describeDownload(download: AudioDownload, connection: Connection): string {
  const size = formatByteCount(download.bytesTotal);
  switch (download.state) {
    case 'queued':
      return `${describeQueuedState(download, connection)} · ${size}`;
    case 'downloading':
      return formatByteProgress(download.bytesDone, download.bytesTotal);
    case 'failed':
      return `${FAILURE_MESSAGES[download.error ?? 'connection']} Tap to retry.`;
    case 'done':
      return size;
  }
}
