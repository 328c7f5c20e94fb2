import { convertHafsToUnicode, formatVerseOrnament, splitHafsWords } from './hafs';

describe('splitHafsWords', () => {
  test('splits at spaces and no-break spaces', () => {
    expect(splitHafsWords('ا ب\u00a0ج')).toEqual(['ا', 'ب', 'ج']);
  });

  test('keeps the section mark with the next word', () => {
    expect(splitHafsWords('۞\u00a0ا ب')).toEqual(['۞\u00a0ا', 'ب']);
  });
});

describe('convertHafsToUnicode', () => {
  test('converts open tanween to standard tanween', () => {
    expect(convertHafsToUnicode('ب\u0657ب\u065eب\u0656')).toBe('ب\u064bب\u064cب\u064d');
  });

  test('does not convert a converted sukun again', () => {
    expect(convertHafsToUnicode('ب\u06e1ا\u0652')).toBe('ب\u0652ا\u06df');
  });
});

test('formatVerseOrnament writes the number in Arabic-Indic digits', () => {
  expect(formatVerseOrnament(209)).toBe('٢٠٩');
});
