import fc from 'fast-check';

import { buildPhoneticKey, reducePhoneticQuery } from './phonetic';

describe('buildPhoneticKey', () => {
  test.each([
    ['a case ending', ['kitābun'], 'kitabUN'],
    ['ta marbuta', ['raḥmatan'], 'rahmaTHAN'],
    ["the article's vowel", ['l-qamar'], 'Alkamar'],
    ["the article's l before a sun letter", ['wal-shams'], 'uaLsams'],
    ["a verb's connecting vowel", ["wa-is'taghfir"], 'uaIstagfir'],
    ['an n that assimilates to the next word', ['min', 'rabbihim'], 'miN rabihim'],
    ['an n that becomes m before b', ['min', 'baynihim'], 'miNM bainihim'],
    ['an ayn that closes a syllable', ['yaʿlam'], 'iaQlam'],
    ['an h that a spelling would read as part of a digraph', ['aṣḥāb'], 'asHab'],
  ])('marks %s as optional', (_description, words, expectedKey) => {
    expect(buildPhoneticKey(words)).toBe(expectedKey);
  });

  test('keeps the ending of a word of one syllable', () => {
    expect(buildPhoneticKey(['min', 'qablihim'])).toBe('min kablihim');
  });

  test('reads the names of the disjoined letters', () => {
    expect(buildPhoneticKey(['tta-seen-meem'])).toBe('tasinmim');
  });

  test('has one token of ASCII letters for each word, whatever the words hold', () => {
    const letter = fc.constantFrom(..."aiuāīūlnbthkdsḥṣḍʿ'- ");
    const words = fc.array(fc.string({ unit: letter }), { minLength: 1 });
    fc.assert(
      fc.property(words, (transliterations) => {
        const expectedTokens = transliterations.map(() => expect.stringMatching(/^[a-zA-Z]*$/));
        expect(buildPhoneticKey(transliterations).split(' ')).toEqual(expectedTokens);
      }),
      { seed: 1 },
    );
  });
});

describe('reducePhoneticQuery', () => {
  test.each([
    ['case, spaces and punctuation', " Ar-Rah'man! ", 'arrahman'],
    ['long vowels', 'raheem', 'rahiim'],
    ['accents', 'ar-raḥīm', 'arrahim'],
    ['full-width letters', 'ｒａｈｉｍ', 'rahim'],
    ['chat digits', 'al7amdu na3budu 5alaqa', "alhamdu na'budu khalaqa"],
    ['Indonesian digraphs', 'tsumma syakara dzikr dlarab', 'thumma shakara zikr dharab'],
    ['doubled digraphs', 'kadzdzaba', 'kazaba'],
    ['Turkish letters', 'vecealnâ şemsı', 'wejealna shemsi'],
    ['diphthongs', 'yawma ʿalayhim', 'yauma alaihim'],
  ])('ignores a difference in %s', (_description, spelling, otherSpelling) => {
    expect(reducePhoneticQuery(spelling)).toBe(reducePhoneticQuery(otherSpelling));
  });

  test('keeps apart the letters of a digraph that a space separates', () => {
    expect(reducePhoneticQuery('qad huwa')).toBe('kadhua');
  });

  test('does not read the chat digit 7 as part of a digraph', () => {
    expect(reducePhoneticQuery('fat7')).toBe('fath');
  });

  test.each(['', '2:255', 'الرحمن'])('is empty for "%s", which has no Latin letter', (text) => {
    expect(reducePhoneticQuery(text)).toBe('');
  });

  test('gives lowercase Latin letters with none doubled, for any text', () => {
    const text = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(text, (typedText) => {
        expect(reducePhoneticQuery(typedText)).toMatch(/^(([a-z])(?!\2))*$/);
      }),
      { seed: 1 },
    );
  });
});
