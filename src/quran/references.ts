import type { VerseId, VerseReference } from './types';

/** Verses per chapter in the Hafs numbering. The content build checks its sources against them. */
export const VERSE_COUNTS: readonly number[] = [
  7, 286, 200, 176, 120, 165, 206, 75, 129, 109, 123, 111, 43, 52, 99, 128, 111, 110, 98, 135, 112,
  78, 118, 64, 77, 227, 93, 88, 69, 60, 34, 30, 73, 54, 45, 83, 182, 88, 75, 85, 54, 53, 89, 59, 37,
  35, 38, 29, 18, 45, 60, 49, 62, 55, 78, 96, 29, 22, 24, 13, 14, 11, 11, 18, 12, 12, 30, 52, 52,
  44, 28, 28, 20, 56, 40, 31, 50, 40, 46, 42, 29, 19, 36, 25, 22, 17, 19, 26, 30, 20, 15, 21, 11, 8,
  8, 19, 5, 8, 8, 11, 11, 8, 3, 9, 5, 4, 7, 3, 6, 3, 5, 4, 5, 6,
];

export const CHAPTER_COUNT = 114;
export const TOTAL_VERSE_COUNT = 6236;
export const JUZ_COUNT = 30;
export const MUSHAF_PAGE_COUNT = 604;

/** Returns 0 for a chapter that does not exist. */
export function getVerseCount(chapter: number): number {
  return VERSE_COUNTS[chapter - 1] ?? 0;
}

export function isValidReference({ chapter, number }: VerseReference): boolean {
  return Number.isInteger(number) && number >= 1 && number <= getVerseCount(chapter);
}

export function formatVerseId({ chapter, number }: VerseReference): VerseId {
  return `${chapter}:${number}`;
}

/** Parses "2:255". Returns null for any other form and for a verse that does not exist. */
export function parseVerseId(text: string): VerseReference | null {
  const match = /^(\d{1,3}):(\d{1,3})$/.exec(text);
  const reference = match && { chapter: Number(match[1]), number: Number(match[2]) };
  return reference && isValidReference(reference) ? reference : null;
}

/** Parses a verse ID from a trusted source, such as the database. */
export function getVerseReference(verseId: VerseId): VerseReference {
  const reference = parseVerseId(verseId);
  if (!reference) throw new RangeError(`verseId "${verseId}" does not name a verse`);
  return reference;
}

/** Returns the zero-based index of a verse in Quran order. */
export function getVerseIndex({ chapter, number }: VerseReference): number {
  return VERSE_COUNTS.slice(0, chapter - 1).reduce((sum, count) => sum + count, number - 1);
}

export function getReferenceAtIndex(verseIndex: number): VerseReference {
  let remainingCount = verseIndex;
  for (const [chapterIndex, verseCount] of VERSE_COUNTS.entries()) {
    if (remainingCount < verseCount)
      return { chapter: chapterIndex + 1, number: remainingCount + 1 };
    remainingCount -= verseCount;
  }
  throw new RangeError(`verseIndex ${verseIndex} is not below ${TOTAL_VERSE_COUNT}`);
}

/** In chapter 1 the basmala is verse 1, and chapter 9 has none. */
export function hasOpeningBasmala(chapter: number): boolean {
  return chapter !== 1 && chapter !== 9;
}
