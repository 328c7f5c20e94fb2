/** The wording of SQLite, of Android, of iOS and of a browser. */
const FULL_DISK_PATTERN = /disk is full|ENOSPC|no space left|enough space|quota/i;

export function isDiskFullError(error: unknown): boolean {
  return FULL_DISK_PATTERN.test(String(error));
}
