import fc from 'fast-check';

import { selectPageLines } from '@/data/mushaf';
import { selectPageVerses } from '@/data/verses';
import { formatVerseOrnament, splitHafsWords } from '@/quran/hafs';
import { MUSHAF_PAGE_COUNT } from '@/quran/references';
import { openTestDatabase } from '@dev/testing/testDatabase';

import { getWordGapEm, layOutPage } from './pageLayout';
import { measureWords, parseLine, type Line } from './pageLines';
import { findPageRegions } from './pageRegions';

const PHONE = { width: 390, height: 680 };
const TABLET = { width: 820, height: 1020 };
const LANDSCAPE = { width: 844, height: 250 };

let pages: Line[][];

beforeEach(async () => {
  const database = await openTestDatabase();
  pages ??= await Promise.all(
    Array.from({ length: MUSHAF_PAGE_COUNT }, async (_, index) =>
      (await selectPageLines(database, index + 1)).map(parseLine),
    ),
  );
});

function listTextWords(lines: Line[]) {
  return lines.filter((line) => line.kind === 'text').flatMap((line) => line.words);
}

function assertForAnyLayout(check: (layout: ReturnType<typeof layOutPage>, lines: Line[]) => void) {
  const viewport = fc.record({
    width: fc.integer({ min: 320, max: 1200 }),
    height: fc.integer({ min: 200, max: 1200 }),
  });
  const fontSize = fc.constantFrom(null, 22, 28, 34, 51);
  fc.assert(
    fc.property(fc.nat(MUSHAF_PAGE_COUNT - 1), viewport, fontSize, (pageIndex, size, font) =>
      check(layOutPage(pages[pageIndex], size, font), pages[pageIndex]),
    ),
    { seed: 1, numRuns: 300 },
  );
}

test('every word of every page belongs to its own verse', async () => {
  const database = await openTestDatabase();
  for (const [pageIndex, lines] of pages.entries()) {
    const expected = (await selectPageVerses(database, pageIndex + 1)).flatMap((verse) =>
      [...splitHafsWords(verse.arabic), formatVerseOrnament(verse.number)].map(
        (text) => `${verse.id} ${text}`,
      ),
    );
    expect(listTextWords(lines).map((word) => `${word.verseId} ${word.text}`)).toEqual(expected);
  }
});

test('Fit page fills the viewport with the printed lines', () => {
  const layout = layOutPage(pages[49], PHONE, null);
  expect(layout).toMatchObject({ lines: pages[49], lineWidth: 358 });
  expect(layout.lineHeight * 15).toBeGreaterThan(PHONE.height * 0.95);
});

test('Fit page stays legible in landscape, by scrolling', () => {
  expect(layOutPage(pages[49], LANDSCAPE, null).fontSize).toBeGreaterThan(22);
});

test('an exact size keeps the printed lines where they fit', () => {
  expect(layOutPage(pages[49], TABLET, 34)).toMatchObject({ fontSize: 34, isWrapped: false });
});

test('an exact size wraps the lines where they do not fit', () => {
  expect(layOutPage(pages[49], PHONE, 28)).toMatchObject({ fontSize: 28, isWrapped: true });
});

test('no wrapped line begins with a verse ornament', () => {
  const lines = pages.flatMap((page) => layOutPage(page, PHONE, 34).lines);
  expect(lines.filter((line) => line.words[0].isOrnament)).toEqual([]);
});

test("any layout keeps the page's words in order", () => {
  assertForAnyLayout((layout, lines) => {
    expect(listTextWords(layout.lines)).toEqual(listTextWords(lines));
  });
});

test('in any layout, words stay apart and inside the line width', () => {
  assertForAnyLayout(({ lines, lineWidth, fontSize }) => {
    for (const line of lines.filter(({ kind }) => kind === 'text')) {
      const gapEm = getWordGapEm(line, lineWidth / fontSize);
      expect(gapEm).toBeGreaterThan(0.1);
      expect(measureWords(line.words, gapEm) * fontSize).toBeLessThan(lineWidth + 0.01);
    }
  });
});

test("a page's regions run from top to bottom in reading order", () => {
  expect(findPageRegions(pages[603]).slice(0, 5)).toEqual([
    { kind: 'heading', verseId: '112:1', start: 0, end: 1 },
    { kind: 'basmala', verseId: '112:1', start: 1, end: 2 },
    { kind: 'text', verseId: '112:1', start: 2, end: 2 + 1 / 3 },
    { kind: 'text', verseId: '112:2', start: 2 + 1 / 3, end: 2 + 2 / 3 },
    { kind: 'text', verseId: '112:3', start: 2 + 2 / 3, end: 3.5 },
  ]);
});
