import { normalizeText } from '@/quran/normalize';

import { stripParticles } from './arabicParticles';

test.each([
  ['the article', 'ٱلۡقُبُورِ', ['قبور']],
  ['a conjunction, a preposition and the article', 'وَبِٱلۡحَقِّ', ['بالحق', 'الحق', 'حق']],
  ['a question particle with its conjunction', 'أَفَحُكۡمَ', ['حكم']],
  ['a lam that elides the alef of the article', 'لِلنَّاسِ', ['الناس', 'ناس']],
  ['a lam before the name of Allah', 'لِلَّهِ', ['الله']],
  ['a lam before a stem that starts with lam', 'لِلِقَآءِ', ['لقاء']],
  ['a conjunction after a section mark', '۞ وَقَالَ', ['قال']],
])('strips %s', (_, hafsWord, expectedForms) => {
  expect(stripParticles(normalizeText(hafsWord), hafsWord)).toEqual(expectedForms);
});

test.each([
  ['a first letter with another vowel than the particle', 'كِتَٰبٌ'],
  ['a first letter before a long vowel', 'كَانَ'],
  ['a first letter before a sukun', 'بَحۡرٍ'],
  ['the article of the name of Allah', 'ٱللَّهُ'],
  ['the article of a relative pronoun', 'ٱلَّذِينَ'],
])('keeps %s', (_, hafsWord) => {
  expect(stripParticles(normalizeText(hafsWord), hafsWord)).toEqual([]);
});
