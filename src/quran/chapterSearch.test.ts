import { getChapters, loadChapters } from '@/data/chapters';
import { openTestDatabase } from '@dev/testing/testDatabase';

import { filterChapters } from './chapterSearch';

beforeAll(async () => loadChapters(await openTestDatabase()));

const findChapterIds = (query) => filterChapters(query, getChapters()).map(({ id }) => id);

test.each([
  ['36', 36],
  ['٣٦', 36],
  ['۳۶', 36],
  [' 036 ', 36],
  ['surah 2', 2],
])('the number "%s" lists chapter %i first', (query, expectedId) => {
  expect(findChapterIds(query)[0]).toBe(expectedId);
});

test.each([
  ['الأنعام', 6],
  ['الانعام', 6],
  ['انعام', 6],
  ['المومنون', 23],
  ['البقرہ', 2],
  ['سورۃ الکہف', 18],
  ['یٰسین', 36],
  ['النسا', 4],
  ['مائدہ', 5],
])('the Arabic or Urdu name "%s" lists chapter %i first', (query, expectedId) => {
  expect(findChapterIds(query)[0]).toBe(expectedId);
});

test.each([
  ['fatiha', 1],
  ['Fateha', 1],
  ['yaseen', 36],
  ['baqara', 2],
  ['bakra', 2],
  ['AL BAQARAH', 2],
  ['rehman', 55],
  ['ar rahmaan', 55],
  ['al-rahman', 55],
  ['Surah-e-Kahf', 18],
  ['surat ul mulk', 67],
  ['tauba', 9],
  ['yousuf', 12],
  ['kausar', 108],
  ['zariyat', 51],
  ['waqia', 56],
  ['muzammil', 73],
  ['mudassir', 74],
  ['nas', 114],
  ['noor', 24],
  ['maeda', 5],
  ['jumma', 62],
  ['mohammed', 47],
  ['anbiya', 21],
  ['quraish', 106],
  ['kafiroon', 109],
  ['lail', 92],
  ['feel', 105],
  ['saad', 38],
  ['aal e imran', 3],
])('the loose spelling "%s" lists chapter %i first', (query, expectedId) => {
  expect(findChapterIds(query)[0]).toBe(expectedId);
});

test.each([
  ['Bani Israil', 17],
  ['Mumin', 40],
  ['momin', 40],
  ['Ha Mim Sajdah', 41],
  ['ha meem sajda', 41],
  ['Dahr', 76],
  ['Lahab', 111],
  ['بنی اسرائیل', 17],
])('the other name "%s" lists chapter %i first', (query, expectedId) => {
  expect(findChapterIds(query)[0]).toBe(expectedId);
});

test('the English meaning finds a chapter', () => {
  expect(findChapterIds('the elephant')).toEqual([105]);
});

test('every chapter is listed first for its own Latin and Arabic names', () => {
  const mismatches = getChapters().flatMap(({ id, nameLatin, nameArabic }) =>
    [nameLatin, nameArabic].filter((name) => findChapterIds(name)[0] !== id),
  );

  expect(mismatches).toEqual([]);
});

test('a blank filter lists all chapters', () => {
  expect(findChapterIds('  ')).toHaveLength(114);
});

test.each(['115', 'xxqz'])('"%s" lists no chapter', (query) => {
  expect(findChapterIds(query)).toEqual([]);
});
