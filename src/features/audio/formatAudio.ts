const BYTES_PER_MB = 1_000_000;
const BYTES_PER_GB = 1_000_000_000;

/** A file that holds any bytes never reads as 0.0 MB. */
function formatMegabytes(byteCount: number): string {
  return Math.max(byteCount / BYTES_PER_MB, byteCount > 0 ? 0.1 : 0).toFixed(1);
}

/** Uses decimal units, as the phones' storage settings do. */
export function formatByteCount(byteCount: number): string {
  if (byteCount === 0) return '0\u00a0MB';
  if (byteCount >= BYTES_PER_GB) return `${(byteCount / BYTES_PER_GB).toFixed(2)}\u00a0GB`;
  return `${formatMegabytes(byteCount)}\u00a0MB`;
}

export function formatByteProgress(bytesDone: number, bytesTotal: number): string {
  return `${formatMegabytes(bytesDone)} of ${formatMegabytes(bytesTotal)}\u00a0MB`;
}

/** Returns "17:42", or "1:57:08" from one hour. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
