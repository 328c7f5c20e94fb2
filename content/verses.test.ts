import { formatVerseId, getReferenceAtIndex, VERSE_COUNTS } from '@/quran/references';

import type { PackageData } from './types';
import { assertChapterVerseCounts, buildVerses } from './verses';

/** The sources of 1:1 and 1:2 only, so a build that passes both fails at 1:3. */
function createSources() {
  const verseIds = [0, 1].map((index) => formatVerseId(getReferenceAtIndex(index)));
  const words = verseIds.map((verseId) => ({
    verseId,
    position: 1,
    isOrnament: false,
    transliteration: 'ba',
  }));
  const packageData: PackageData = {
    chapters: [],
    hafs: ['بَ', 'بَ'],
    independentHafs: ['بَ', 'بَ'],
    arabicSimple: ['ب', 'ب'],
    layoutLines: [{ page: 1, lineNumber: 1, kind: 'text', words }],
    locateVerse: () => ({ juz: 1, mushafPage: 1 }),
  };
  const createTexts = () => new Map(verseIds.map((verseId) => [verseId, 'text']));
  const texts = { english: createTexts(), urdu: createTexts(), romanUrdu: createTexts() };
  return { packageData, texts };
}

test('names the source and verse of a missing translation', () => {
  const { packageData, texts } = createSources();
  texts.urdu.delete('1:2');
  expect(() => buildVerses(packageData, texts)).toThrow('Urdu translation: verse 1:2 is missing');
});

test('names the source and verse of a blank translation', () => {
  const { packageData, texts } = createSources();
  texts.english.set('1:2', ' ');
  expect(() => buildVerses(packageData, texts)).toThrow('English translation: verse 1:2 is empty');
});

test('rejects Arabic letters that differ from the independent copy', () => {
  const { packageData, texts } = createSources();
  packageData.independentHafs[1] = 'تَ';
  expect(() => buildVerses(packageData, texts)).toThrow('the letters of verse 1:2 differ');
});

test('ignores marks when it compares with the independent copy', () => {
  const { packageData, texts } = createSources();
  packageData.independentHafs[1] = 'بِ';
  expect(() => buildVerses(packageData, texts)).toThrow('Hafs text: verse 1:3 is missing');
});

test('rejects a chapter with the wrong number of verses', () => {
  const chapters = VERSE_COUNTS.with(1, 285).map((verseCount) => ({ verseCount }));
  expect(() => assertChapterVerseCounts(chapters)).toThrow(
    'chapter 2 has 285 verses, expected 286',
  );
});
