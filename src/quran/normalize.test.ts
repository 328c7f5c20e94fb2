import fc from 'fast-check';

import { normalizeText, normalizeWords, splitTokens } from './normalize';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const fromRange = (min: number, max: number) =>
  fc.integer({ min, max }).map((codePoint) => String.fromCodePoint(codePoint));
const anyText = fc.string({
  unit: fc.oneof(
    fromRange(0, 0x17f),
    fromRange(0x600, 0x6ff),
    fromRange(0xfb50, 0xfeff),
    fromRange(0x2000, 0x206f),
    fromRange(0, 0x1ffff),
  ),
  maxLength: 30,
});

test.each([
  ['case and surrounding spaces', '  MERCY \n', 'mercy'],
  ['Latin accents', 'Raḥmān', 'rahman'],
  ['a straight apostrophe', "Qur'an", 'quran'],
  ['a curly apostrophe', 'Qur’an', 'quran'],
  ['a modifier letter for ayn', 'Saʿdi', 'sadi'],
  ['hyphens and punctuation', '(well-pleased),"so"', 'well pleased so'],
  ['Turkish capitals', 'İNSAN ılık', 'insan ilik'],
  ['Arabic and Urdu digits', '٢:۲۵۵', '2 255'],
  ['diacritics', 'قُلْ هُوَ', 'قل هو'],
  ['tatweel', 'رحـــمن', 'رحمن'],
  ['zero-width and direction marks', '\u200fرح\u200cمن\u202c\ufeff', 'رحمن'],
  ['presentation forms', 'ﻻتے ﷲ', 'لاتے الله'],
  ['alef forms', 'أ إ آ ٱ', 'ا ا ا ا'],
  ['the seat of a hamza', 'مؤمن بئر', 'مومن بير'],
  ['a hamza inside a word', 'ءَامَنُوا', 'امنوا'],
  ['alef maqsura and Urdu ya', 'موسى موسی', 'موسي موسي'],
  ['ta marbuta and Urdu ha', 'رحمة رحمۃ رحمہ', 'رحمه رحمه رحمه'],
  ['Urdu kaf', 'کتاب', 'كتاب'],
  ['a missing space after bari ye', 'ہےاور', 'هے اور'],
  ['a number joined to an Arabic word', 'أحد١', 'احد 1'],
  ['an honorific ligature', 'محمد ﷺ', 'محمد'],
])('normalizes %s', (_, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test.each([
  ['ماء', 'ما'],
  ['بیٹے', 'بیٹی'],
  ['ماں', 'مان'],
])('keeps the different words %s and %s apart', (first, second) => {
  expect(normalizeText(first)).not.toBe(normalizeText(second));
});

test('does not join two Urdu words across a quotation mark', () => {
  expect(splitTokens(normalizeText('کہا’’اور'))).toHaveLength(2);
});

test('finds no token in text without letters or digits', () => {
  expect(splitTokens(normalizeText(' *"-%\0۔ '))).toEqual([]);
});

test('returns only letters, digits and single inner spaces for any text', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      expect(normalizeText(text)).toMatch(/^([\p{L}\p{Nd}]+( [\p{L}\p{Nd}]+)*)?$/u);
    }),
    PROPERTY_OPTIONS,
  );
});

test('leaves normalized text unchanged', () => {
  fc.assert(
    fc.property(anyText.map(normalizeText), (text) => {
      expect(normalizeText(text)).toBe(text);
    }),
    PROPERTY_OPTIONS,
  );
});

test('gives the same tokens for a list of words as for their joined text', () => {
  const words = fc.array(anyText.map((text) => text.replace(/\n/g, '')));
  fc.assert(
    fc.property(words, (list) => {
      expect(normalizeWords(list).flatMap(splitTokens)).toEqual(
        splitTokens(normalizeText(list.join(' '))),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps an entry for a word that has no token', () => {
  expect(normalizeWords(['Allah', '-', 'well-pleased,'])).toEqual(['allah', '', 'well pleased']);
});
