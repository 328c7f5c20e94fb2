import fc from 'fast-check';

import { joinParagraphs } from '@/quran/tafseerText';

import { MAXIMUM_PART_LENGTH, splitParagraphs } from './paragraphs';

test('splits at one or two newlines', () => {
  expect(splitParagraphs('en', 'one\ntwo\n\nthree')).toMatchObject([
    { text: 'one', separator: '', isContinuation: false },
    { text: 'two', separator: '\n', isContinuation: false },
    { text: 'three', separator: '\n\n', isContinuation: false },
  ]);
});

test('splits a long paragraph at sentence ends', () => {
  const parts = splitParagraphs('en', 'This is one sentence, of many. '.repeat(100).trim());
  expect(parts.map(({ text }) => text.at(-1))).toEqual(['.', '.', '.', '.']);
});

test('splits a long paragraph without punctuation at spaces', () => {
  const parts = splitParagraphs('en', 'word '.repeat(1000).trim());
  expect(Math.max(...parts.map(({ text }) => text.length))).toBeLessThanOrEqual(
    MAXIMUM_PART_LENGTH,
  );
});

test('never splits inside a quotation', () => {
  const quotation = `﴿${'لفظ۔ '.repeat(100)}﴾`;
  const parts = splitParagraphs('ur', `${'لفظ '.repeat(120)}${quotation}${' لفظ'.repeat(120)}`);
  expect(parts.map(({ text }) => text.includes(quotation)).sort()).toEqual([false, true]);
});

test('starts a part at each Urdu verse label', () => {
  expect(splitParagraphs('ur', '[1] ایک۔[2] دو')).toMatchObject([
    { text: '[1] ایک۔', isContinuation: false },
    { text: '[2] دو', separator: '', isContinuation: true },
  ]);
});

test('joined paragraphs equal any source text', () => {
  const fragment = fc.constantFrom(
    ...['Word', 'لفظ', ' ', '\u00a0', '. ', '۔', '\n', '\n\n', '﴿', '﴾', '[3]'],
    'long text '.repeat(60),
  );
  const source = fc.array(fragment, { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(fc.constantFrom('en', 'ur'), source, (language, fragments) => {
      const text = fragments.join('').trim();
      expect(joinParagraphs(splitParagraphs(language, text))).toBe(text);
    }),
    { seed: 1, numRuns: 200 },
  );
});
