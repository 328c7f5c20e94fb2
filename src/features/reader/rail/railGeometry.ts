import { TOTAL_VERSE_COUNT, VERSE_COUNTS, getVerseIndex } from '@/quran/references';

/**
 * The index in Quran order of the first verse of each rail stop, ascending from 0.
 * A stop is one verse in a translation and one block in a commentary.
 */
export type RailStops = readonly number[];

export const VERSE_STOPS: RailStops = Array.from(
  { length: TOTAL_VERSE_COUNT },
  (_, verseIndex) => verseIndex,
);

const CHAPTER_STOPS: RailStops = VERSE_COUNTS.map((_, chapterIndex) =>
  getVerseIndex({ chapter: chapterIndex + 1, number: 1 }),
);

export const FINE_STEP_HEIGHT = 12;
/** The gap between these two keeps an unsteady finger from alternating between the modes. */
export const FINE_ENTRY_X = 56;
export const FINE_EXIT_X = 32;

export interface RailDrag {
  stopIndex: number;
  /** Where fine mode began, or null while the mapping is linear. */
  fineOrigin: { y: number; stopIndex: number } | null;
}

export interface RailSize {
  height: number;
  stopCount: number;
}

export interface RailStop {
  chapter: number;
  fromVerse: number;
  toVerse: number;
}

function clampStopIndex(stopIndex: number, stopCount: number): number {
  'worklet';
  return Math.max(0, Math.min(stopCount - 1, Math.round(stopIndex)));
}

export function startDrag(y: number, { height, stopCount }: RailSize): RailDrag {
  'worklet';
  return { stopIndex: clampStopIndex((y / height) * (stopCount - 1), stopCount), fineOrigin: null };
}

/** `x` and `y` are relative to the top left corner of the rail and may lie outside it. */
export function moveDrag(drag: RailDrag, x: number, y: number, size: RailSize): RailDrag {
  'worklet';
  if (x < (drag.fineOrigin ? FINE_EXIT_X : FINE_ENTRY_X)) return startDrag(y, size);
  const fineOrigin = drag.fineOrigin ?? { y, stopIndex: drag.stopIndex };
  const stepCount = (y - fineOrigin.y) / FINE_STEP_HEIGHT;
  return {
    stopIndex: clampStopIndex(fineOrigin.stopIndex + stepCount, size.stopCount),
    fineOrigin,
  };
}

/** Returns the index of the stop that contains the verse at `verseIndex`. */
export function findStopIndex(stops: RailStops, verseIndex: number): number {
  'worklet';
  let low = 0;
  let high = stops.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((stops[middle] ?? 0) <= verseIndex) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function getStop(stops: RailStops, stopIndex: number): RailStop {
  'worklet';
  const firstVerseIndex = stops[stopIndex] ?? 0;
  const nextVerseIndex = stops[stopIndex + 1] ?? TOTAL_VERSE_COUNT;
  const chapterIndex = findStopIndex(CHAPTER_STOPS, firstVerseIndex);
  const chapterStart = CHAPTER_STOPS[chapterIndex] ?? 0;
  return {
    chapter: chapterIndex + 1,
    fromVerse: firstVerseIndex - chapterStart + 1,
    toVerse: nextVerseIndex - chapterStart,
  };
}

/** Returns "2:255" or "7:103–171". */
export function formatStop({ chapter, fromVerse, toVerse }: RailStop): string {
  'worklet';
  return fromVerse === toVerse ? `${chapter}:${fromVerse}` : `${chapter}:${fromVerse}–${toVerse}`;
}
