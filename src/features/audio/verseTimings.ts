/** Players round a seek to a frame or a millisecond, which can land just before the verse. */
const SEEK_TOLERANCE_MS = 50;
const UNTIMED_STEP_MS = 15_000;

interface Timeline {
  verseStartsMs: readonly number[];
  positionMs: number;
  durationMs: number;
}

/** Returns the number of the verse at `positionMs`, or null for a chapter without timings. */
export function findVerseNumber(
  verseStartsMs: readonly number[],
  positionMs: number,
): number | null {
  if (verseStartsMs.length === 0) return null;
  const nextIndex = verseStartsMs.findIndex((startMs) => startMs > positionMs + SEEK_TOLERANCE_MS);
  return nextIndex === -1 ? verseStartsMs.length : Math.max(nextIndex, 1);
}

/** Returns the start of the next or previous verse, or a position 15 s away without timings. */
export function getStepPositionMs(
  { verseStartsMs, positionMs, durationMs }: Timeline,
  direction: 1 | -1,
): number {
  const verseNumber = findVerseNumber(verseStartsMs, positionMs);
  if (verseNumber === null) {
    return Math.min(Math.max(positionMs + direction * UNTIMED_STEP_MS, 0), durationMs);
  }
  return verseStartsMs[Math.max(verseNumber - 1 + direction, 0)] ?? positionMs;
}
