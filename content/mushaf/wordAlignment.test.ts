import { alignWords } from './wordAlignment';

function alignTransliterations(verseId: string, arabic: string, transliterations: string[]) {
  const layoutWords = transliterations.map((transliteration, index) => ({
    verseId,
    position: index + 1,
    isOrnament: false,
    transliteration,
  }));
  return alignWords(verseId, arabic, layoutWords).map((word) => word.transliteration);
}

test('divides a layout word that is two Hafs words', () => {
  expect(alignTransliterations('37:130', 'ا ب ج د', ['a', 'b', 'c d'])).toEqual([...'abcd']);
});

test('joins two layout words that are one Hafs word', () => {
  expect(alignTransliterations('15:7', 'اب ج', ['a', 'b', 'c'])).toEqual(['a b', 'c']);
});

test('rejects any other difference in word count', () => {
  expect(() => alignTransliterations('1:1', 'ا ب', ['a'])).toThrow(
    'verse 1:1 has 1 words, expected 2',
  );
});
