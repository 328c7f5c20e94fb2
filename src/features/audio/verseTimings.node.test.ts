import { findVerseNumber, getStepPositionMs } from './verseTimings';

const VERSE_STARTS_MS = [500, 4000, 9000];

test.each([
  ['before the first verse', 0, 1],
  ['inside a verse', 5000, 2],
  ['at the start of a verse', 4000, 2],
  ['that a seek rounded down', 3999, 2],
  ['in the last verse', 60_000, 3],
])('finds the verse at a position %s', (_description, positionMs, expectedNumber) => {
  expect(findVerseNumber(VERSE_STARTS_MS, positionMs)).toBe(expectedNumber);
});

test.each([
  ['to the next verse', 5000, 1, 9000],
  ['to the previous verse', 5000, -1, 500],
  ['nowhere past the last verse', 9500, 1, 9500],
  ['to the start from the first verse', 900, -1, 500],
] as const)('steps %s', (_description, positionMs, direction, expectedMs) => {
  const timeline = { verseStartsMs: VERSE_STARTS_MS, positionMs, durationMs: 12_000 };

  expect(getStepPositionMs(timeline, direction)).toBe(expectedMs);
});

test('steps by 15 seconds, within the file, without timings', () => {
  const timeline = { verseStartsMs: [], positionMs: 10_000, durationMs: 60_000 };

  expect([getStepPositionMs(timeline, 1), getStepPositionMs(timeline, -1)]).toEqual([25_000, 0]);
});
