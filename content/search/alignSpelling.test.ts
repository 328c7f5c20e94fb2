import { alignSpelling } from './alignSpelling';

test('pairs words that differ only in long vowels', () => {
  expect(alignSpelling(['ذلك', 'الكتاب'], ['ذلك', 'الكتب'])).toEqual(['ذلك', 'الكتاب']);
});

test('gives two tokens to the word that joins them', () => {
  expect(alignSpelling(['يا', 'ايها', 'الناس'], ['يايها', 'الناس'])).toEqual(['يا ايها', 'الناس']);
});

test('gives a token that spans two words to the first', () => {
  expect(alignSpelling(['بعدما', 'سمعه'], ['بعد', 'ما', 'سمعه'])).toEqual(['بعدما', '', 'سمعه']);
});

test('pairs a word whose Uthmani spelling has one lam fewer', () => {
  expect(alignSpelling(['الليل', 'الا'], ['اليل', 'الا'])).toEqual(['الليل', 'الا']);
});

test('returns null when a word is left over', () => {
  expect(alignSpelling(['قل', 'هو', 'الله'], ['قل', 'هو'])).toBeNull();
});
