import {
  formatVerseId,
  getReferenceAtIndex,
  getVerseIndex,
  parseVerseId,
  TOTAL_VERSE_COUNT,
} from './references';

const ALL_INDEXES = Array.from({ length: TOTAL_VERSE_COUNT }, (_, index) => index);

test('every verse index converts to a verse ID and back', () => {
  const verseIds = ALL_INDEXES.map((index) => formatVerseId(getReferenceAtIndex(index)));

  expect(verseIds.map((verseId) => getVerseIndex(parseVerseId(verseId)))).toEqual(ALL_INDEXES);
});

test('the last verse index is 114:6', () => {
  expect(getReferenceAtIndex(TOTAL_VERSE_COUNT - 1)).toEqual({ chapter: 114, number: 6 });
});

test.each(['0:1', '115:1', '2:0', '2:287', '2', '2:1.5', '-2:1', ''])(
  '"%s" is no verse ID',
  (text) => {
    expect(parseVerseId(text)).toBeNull();
  },
);
