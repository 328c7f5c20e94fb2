import { getReferenceAtIndex, TOTAL_VERSE_COUNT } from '@/quran/references';

import { buildTafseerBlocks } from './blocks';

/** One block per chapter. */
const ENTRIES = Array.from({ length: TOTAL_VERSE_COUNT }, (_, index) => {
  const reference = getReferenceAtIndex(index);
  return { ...reference, text: `On chapter ${reference.chapter}.` };
});

test('merges consecutive verses with equal text', () => {
  const entries = ENTRIES.with(2, { chapter: 1, number: 3, text: 'On verse 3.' });
  expect(buildTafseerBlocks('en', entries).slice(0, 3)).toMatchObject([
    { id: 'en:1:1', fromVerse: 1, toVerse: 2 },
    { id: 'en:1:3', fromVerse: 3, toVerse: 3 },
    { id: 'en:1:4', fromVerse: 4, toVerse: 7 },
  ]);
});

test('rejects a verse in no block', () => {
  expect(() => buildTafseerBlocks('ur', ENTRIES.toSpliced(2, 1))).toThrow(
    'Urdu commentary: verse 1:3 is in no block',
  );
});

test('rejects a verse in two blocks', () => {
  const entries = [...ENTRIES, { chapter: 1, number: 3, text: 'Again.' }];
  expect(() => buildTafseerBlocks('en', entries)).toThrow('verse 1:3 is in two blocks');
});

test('rejects an empty text', () => {
  const entries = ENTRIES.with(2, { chapter: 1, number: 3, text: '' });
  expect(() => buildTafseerBlocks('en', entries)).toThrow('verse 1:3 is empty');
});

test('rejects a block that continues into the next chapter', () => {
  const entries = ENTRIES.with(7, { chapter: 2, number: 1, text: 'On chapter 1.' });
  expect(() => buildTafseerBlocks('en', entries)).toThrow('2:1 crosses a chapter boundary');
});

test("rejects a verse past its chapter's end", () => {
  const entries = [...ENTRIES, { chapter: 1, number: 8, text: 'On chapter 1.' }];
  expect(() => buildTafseerBlocks('en', entries)).toThrow("1:8 crosses its chapter's end");
});
