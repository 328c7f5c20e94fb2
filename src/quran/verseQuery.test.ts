import fc from 'fast-check';

import { getChapters, loadChapters } from '@/data/chapters';
import { openTestDatabase } from '@dev/testing/testDatabase';

import { getReferenceAtIndex, isValidReference, TOTAL_VERSE_COUNT } from './references';
import { parseVerseQuery } from './verseQuery';

beforeAll(async () => loadChapters(await openTestDatabase()));

const parseQuery = (query) => parseVerseQuery(query, getChapters());

test.each([
  '2:255',
  '2 255',
  '2.255',
  '۲:۲۵۵',
  '٢٫٢٥٥',
  ' 2 : 255 ',
  '2/255',
  'baqarah 255',
  'baqra255',
  '2-255',
  '2:255-257',
  'baqarah 2-255',
  'baqarah 255-257',
  'البقرة ٢٥٥ – ٢٥٧',
  'Surah Baqarah ayat 255',
  'surah 2 verse 255',
  '(Al-Baqarah 2:255)',
  'البقرة ٢٥٥',
  'ayat ul kursi',
  'Ayatul Kursi',
  'آیت الکرسی',
  'آية الكرسي',
])('"%s" is verse 2:255', (query) => {
  expect(parseQuery(query)).toEqual({ kind: 'verse', reference: { chapter: 2, number: 255 } });
});

test.each([
  'para 30',
  'Parah 30',
  'juz30',
  "Juz' 30",
  'sipara 30',
  'پارہ ۳۰',
  'الجزء ٣٠',
  'juz amma',
])('"%s" is juz 30', (query) => {
  expect(parseQuery(query)).toEqual({ kind: 'juz', juz: 30 });
});

test.each([
  ['2:300', 'Al-Baqarah has 286 verses'],
  ['2:0', 'Al-Baqarah has 286 verses'],
  ['fatiha 8', 'Al-Fatihah has 7 verses'],
  ['115:1', 'Enter a chapter from 1 to 114'],
  ['200', 'Enter a chapter from 1 to 114'],
  ['para 31', 'Enter a juz from 1 to 30'],
])('"%s" is refused with "%s"', (query, message) => {
  expect(parseQuery(query)).toEqual({ kind: 'invalid', message });
});

test('a chapter number followed by a colon lists that chapter first', () => {
  expect(parseQuery('18:').chapters[0].id).toBe(18);
});

test('any verse is found by its chapter’s name and its number', () => {
  fc.assert(
    fc.property(fc.nat(TOTAL_VERSE_COUNT - 1).map(getReferenceAtIndex), (reference) => {
      const query = `${getChapters()[reference.chapter - 1].nameLatin} ${reference.number}`;

      expect(parseQuery(query)).toEqual({ kind: 'verse', reference });
    }),
    { seed: 1, numRuns: 1500 },
  );
});

test('no input yields a verse that does not exist', () => {
  const fragment = fc.oneof(fc.string({ unit: 'binary', maxLength: 4 }), fc.nat(400).map(String));
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 4 }), (fragments) => {
      const query = parseQuery(fragments.join(':'));

      expect(query.kind !== 'verse' || isValidReference(query.reference)).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
