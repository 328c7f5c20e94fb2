import fc from 'fast-check';

import { normalizeText } from '@/quran/normalize';
import { reducePhoneticQuery } from '@/quran/phonetic';
import { getVerseIndex, getVerseReference } from '@/quran/references';
import { SEARCH_SCOPES, type SearchRequest, type SearchScope } from '@/quran/searchResults';
import { parseSnippet } from '@/quran/snippet';
import { openTestDatabase } from '@dev/testing/testDatabase';
import { testWithRealContent } from '@dev/testing/testWithRealContent';

import type { Database } from './database';
import { searchOffline } from './offlineSearch';
import { selectVerse } from './verses';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function search(text: string, scope: SearchScope, overrides: Partial<SearchRequest> = {}) {
  const request = { q: normalizeText(text), scope, phonetic: false, offset: 0, limit: 100 };
  return searchOffline(database, { ...request, ...overrides });
}

async function findRefs(text: string, scope: SearchScope, overrides?: Partial<SearchRequest>) {
  return (await search(text, scope, overrides)).items.map(({ ref }) => ref);
}

function getMatchedTexts(snippet = '') {
  return parseSnippet(snippet).flatMap(({ text, isMatch }) => (isMatch ? [text] : []));
}

describe('matching', () => {
  test.each<[string, string, SearchScope, string]>([
    ['ordinary Arabic spelling', 'الزكاة', 'ar', '2:43'],
    ['Uthmani spelling', 'الزكوة', 'ar', '2:43'],
    ['two words that the Uthmani text joins', 'يا آدم', 'ar', '2:33'],
    ['an Arabic word behind particles', 'عصر', 'ar', '103:1'],
    ['an alef that neither spelling writes', 'الرحمان', 'ar', '1:1'],
    ['a spelling between the two', 'السموات', 'ar', '2:33'],
    ['an English inflection', 'elephants', 'en', '105:1'],
    ['an unfinished last word', 'companions elep', 'en', '105:1'],
    ['stop words alone', 'be and it is', 'en', '36:82'],
    ['Urdu typed on an Arabic keyboard', 'هاتهي والون', 'ur', '105:1'],
  ])('finds %s', async (_, text, scope, expectedRef) => {
    expect(await findRefs(text, scope)).toContain(expectedRef);
  });

  test('requires every word', async () => {
    expect(await search('elephant orphan', 'en')).toEqual({ items: [], total: 0 });
  });

  test.each(['elep companions', 'elep companions elep'])(
    'completes no word but the last of "%s"',
    async (text) => {
      expect(await findRefs(text, 'en')).toEqual([]);
    },
  );

  test('finds the same verses for a word that fills the whole query as for the word', async () => {
    expect(await findRefs('of '.repeat(666), 'en')).toEqual(await findRefs('of', 'en'));
  });

  test('corrects no spelling', async () => {
    expect(await findRefs('elephnat', 'en')).toEqual([]);
  });

  test.each(['arabic', 'arabicSimple', 'english', 'urdu'] as const)(
    'finds the longest verse by its whole %s text',
    async (field) => {
      const verse = await selectVerse(database, '2:282');
      expect((await findRefs(verse[field], 'all'))[0]).toBe('2:282');
    },
  );

  test('finds a verse by its sound', async () => {
    const { items } = await search('', 'en', {
      q: reducePhoneticQuery('bismillah'),
      phonetic: true,
    });
    expect(items[0]).toMatchObject({ ref: '1:1', scope: 'ar' });
    expect(getMatchedTexts(items[0]?.snippet).map(normalizeText)).toEqual(['بسم الله']);
  });
});

describe('ranking', () => {
  test('puts a phrase before earlier verses that hold its words apart', async () => {
    expect((await findRefs('قل هو الله', 'ar'))[0]).toBe('112:1');
  });

  test('puts exact words before inflections', async () => {
    const { items } = await search('orphan', 'en');
    const isExact = items.map(({ snippet }) => getMatchedTexts(snippet).includes('orphan'));
    expect(isExact.indexOf(false)).toBeGreaterThan(isExact.lastIndexOf(true));
  });

  test('keeps Quran order within a rank', async () => {
    const indexes = (await findRefs('Moses', 'en')).map((ref) =>
      getVerseIndex(getVerseReference(ref)),
    );
    expect(indexes).toEqual([...indexes].sort((first, second) => first - second));
  });

  test('lists a verse once in All, however many of its texts match', async () => {
    const { items } = await search('موسى', 'all');
    expect(items.filter(({ ref, kind }) => ref === '2:51' && kind === 'verse')).toMatchObject([
      { scope: 'ar' },
    ]);
  });

  testWithRealContent('puts verses before commentary within a rank', async () => {
    const { items } = await search('elephant', 'all');
    expect(items.slice(0, 2).map(({ kind }) => kind)).toEqual(['verse', 'tafseer']);
  });
});

describe('paging', () => {
  test('neither repeats nor skips an item', async () => {
    const pages = await Promise.all(
      [0, 20, 40].map((offset) => findRefs('mercy', 'all', { offset, limit: 20 })),
    );
    expect(pages.flat()).toEqual(await findRefs('mercy', 'all', { limit: 60 }));
  });

  test('gives the exact total and no items past the end', async () => {
    const { items } = await search('orphans', 'en');
    expect(await search('orphans', 'en', { offset: 1000 })).toEqual({
      items: [],
      total: items.length,
    });
  });
});

describe('snippets', () => {
  test('highlight the displayed Uthmani word for a query in ordinary spelling', async () => {
    const { items } = await search('يا آدم', 'ar');
    expect(getMatchedTexts(items[0]?.snippet).map(normalizeText)).toEqual(['يادم']);
  });

  test.each<[string, SearchScope]>([
    ['the believers', 'all'],
    ['كتاب', 'all'],
    ['الله رسول', 'all'],
  ])('highlight a word in every result for %s', async (text, scope) => {
    const { items } = await search(text, scope);
    expect(items.filter(({ snippet }) => !snippet.includes('<em>'))).toEqual([]);
  });

  for (const [language, scope] of [
    ['en', 'tafseerEn'],
    ['ur', 'tafseerUr'],
  ] as const) {
    testWithRealContent(`locate a phrase at the end of the longest ${scope} block`, async () => {
      const paragraph = await database.selectFirst<{
        id: string;
        paragraphIndex: number;
        text: string;
      }>(
        `SELECT block_id AS id, paragraph_index AS paragraphIndex, text FROM tafseer_paragraphs
         WHERE length(text) > 80 AND block_id = (
           SELECT block_id FROM tafseer_paragraphs WHERE block_id LIKE ?
           GROUP BY block_id ORDER BY sum(length(text)) DESC LIMIT 1)
         ORDER BY paragraph_index DESC`,
        [`${language}:%`],
      );
      const phrase = paragraph?.text.split(' ').slice(-12).join(' ') ?? '';
      expect((await search(phrase, scope)).items[0]?.block).toMatchObject({
        id: paragraph?.id,
        paragraphIndex: paragraph?.paragraphIndex,
      });
    });
  }
});

describe('query syntax', () => {
  test.each([
    '"orphans',
    'orphans*',
    '-orphans',
    '%orphans%',
    '(orphans)',
    '^orphans',
    'orphans\0',
  ])('treats the symbols in %j as punctuation', async (text) => {
    expect(await findRefs(text, 'en')).toEqual(await findRefs('orphans', 'en'));
  });

  test.each(['elephant OR orphan', 'elephant NEAR companions', 'elephant NOT orphan'])(
    'treats the operator in "%s" as a word',
    async (text) => {
      expect(await findRefs(text, 'en')).toEqual([]);
    },
  );

  test('answers any mix of symbols, operators and words', async () => {
    const piece = fc.constantFrom(
      ...'"*-%():^+{}\'\\ ',
      'OR',
      'NEAR',
      '<em>',
      'text',
      'god',
      'الله',
    );
    const text = fc.string({ unit: piece, minLength: 2, maxLength: 12 });
    await fc.assert(
      fc.asyncProperty(text, fc.constantFrom(...SEARCH_SCOPES), async (q, scope) => {
        const { items, total } = await search(`${q} god`, scope, { limit: 3 });
        expect(items).toHaveLength(Math.min(total, 3));
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});
