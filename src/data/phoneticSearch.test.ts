import fc from 'fast-check';

import { reducePhoneticQuery } from '@/quran/phonetic';
import { openTestDatabase } from '@dev/testing/testDatabase';

import { searchPhoneticKeys } from './phoneticSearch';

async function searchSpelling(spelling: string, page = { offset: 0, limit: 20 }) {
  return searchPhoneticKeys(await openTestDatabase(), reducePhoneticQuery(spelling), page);
}

async function searchVerseIds(spelling: string, page?: { offset: number; limit: number }) {
  const { matches } = await searchSpelling(spelling, page);
  return matches.map(({ verseId }) => verseId);
}

test.each([
  ['joined words', 'bismillah', '1:1'],
  ['a consonant skeleton', 'rhmn', '1:1'],
  ['South Asian spelling', 'ghairil maghzoobi alaihim', '1:7'],
  ['Indonesian spelling', 'idzaa jaa-a nashrullohi wal fat-h', '110:1'],
  ['Turkish spelling', 'elem yecal keydehum fi tadlil', '105:2'],
  ['chat digits', 'iyyaka na3budu', '1:5'],
  ['an assimilated tanween', 'fi jidiha hablum mim masad', '111:5'],
  ['an unassimilated tanween', 'fi jidiha hablun min masadin', '111:5'],
  ['ta marbuta in pause', 'narun hamiyah', '101:11'],
  ['disjoined letters', 'kaaf haa yaa ain saad', '19:1'],
  ['a phrase across a verse end', 'arrahmanir rahim maliki yaumiddin', '1:3'],
])('finds a verse first from %s', async (_description, spelling, expectedVerseId) => {
  expect((await searchVerseIds(spelling))[0]).toBe(expectedVerseId);
});

test('reports the display words of a match', async () => {
  const { matches } = await searchSpelling('inna lillahi wa inna ilaihi rajiun');
  expect(matches).toEqual([{ verseId: '2:156', firstWordIndex: 5, lastWordIndex: 9 }]);
});

test('ends the words of a match that crosses a verse end at that end', async () => {
  const { matches } = await searchSpelling('allahu ahad allahus samad');
  expect(matches).toEqual([{ verseId: '112:1', firstWordIndex: 2, lastWordIndex: 3 }]);
});

test('ranks a match that agrees in vowels before an earlier one that does not', async () => {
  const verseIds = await searchVerseIds('muhammad', { offset: 0, limit: 100 });
  expect(verseIds.indexOf('48:29')).toBeLessThan(verseIds.indexOf('17:79'));
});

test('matches a query that has no consonant', async () => {
  expect((await searchSpelling('aya')).total).toBeGreaterThan(0);
});

test.each(['xqzjkwvbf', '', 'eo'.repeat(1000), 'nga'.repeat(600)])(
  'finds nothing for letters that spell no phrase (case %#)',
  async (spelling) => {
    expect(await searchSpelling(spelling)).toEqual({ total: 0, matches: [] });
  },
);

test('returns the same verses in two pages as in one', async () => {
  const firstPage = await searchVerseIds('rahman', { offset: 0, limit: 20 });
  const secondPage = await searchVerseIds('rahman', { offset: 20, limit: 20 });
  expect([...firstPage, ...secondPage]).toEqual(
    await searchVerseIds('rahman', { offset: 0, limit: 40 }),
  );
});

test('keeps the total at an offset past the end', async () => {
  const { total } = await searchSpelling('rahman');
  const page = await searchSpelling('rahman', { offset: total, limit: 20 });
  expect(page).toEqual({ total, matches: [] });
});

test('finds a verse from its own transliteration', async () => {
  const database = await openTestDatabase();
  const verses = await database.selectAll<{ id: string; transliteration: string }>(
    'SELECT id, transliteration FROM verses',
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...verses), async ({ id, transliteration }) => {
      const query = reducePhoneticQuery(transliteration);
      const { matches } = await searchPhoneticKeys(database, query, { offset: 0, limit: 100 });
      expect(matches.map(({ verseId }) => verseId)).toContain(id);
    }),
    { seed: 1, numRuns: 50 },
  );
});
