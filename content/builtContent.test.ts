import { statSync } from 'node:fs';

import { readPreparedContent } from '@dev/preparedContent';
import { openTestDatabase } from '@dev/testing/testDatabase';
import { testWithRealContent } from '@dev/testing/testWithRealContent';

import { selectVerse } from '@/data/verses';

async function countRows(fromClause: string) {
  const database = await openTestDatabase();
  const row = await database.selectFirst<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM ${fromClause}`,
  );
  return row?.rowCount;
}

test.each([
  ['chapters', 114],
  ['verses', 6236],
  ['juz', 30],
  ['mushaf_pages', 604],
  ["mushaf_lines WHERE kind = 'text'", 8820],
  ["mushaf_lines WHERE kind = 'heading'", 114],
  ["mushaf_lines WHERE kind = 'basmala'", 112],
])('%s has %i rows', async (fromClause, expected) => {
  expect(await countRows(fromClause)).toBe(expected);
});

test('2:255 is on page 42 in juz 3', async () => {
  expect(await selectVerse(await openTestDatabase(), '2:255')).toMatchObject({
    mushafPage: 42,
    juz: 3,
  });
});

test('the database is at most 55 MB', () => {
  expect(statSync(readPreparedContent().databasePath).size).toBeLessThanOrEqual(55_000_000);
});

testWithRealContent('the commentaries have 1,903 English and 1,741 Urdu blocks', async () => {
  expect(await countRows("tafseer_blocks WHERE language = 'en'")).toBe(1903);
  expect(await countRows("tafseer_blocks WHERE language = 'ur'")).toBe(1741);
});

testWithRealContent('no commentary paragraph exceeds 1,200 characters', async () => {
  expect(await countRows('tafseer_paragraphs WHERE length(text) > 1200')).toBe(0);
});

testWithRealContent('the Urdu commentary on 32:17 opens in the next block', async () => {
  const condition = "verse_id = '32:17' AND block_id = 'ur:32:18'";
  expect(await countRows(`tafseer_verse_labels WHERE ${condition}`)).toBe(1);
});

testWithRealContent('the real content holds no placeholder', async () => {
  expect(await countRows("verses WHERE roman_urdu LIKE 'Placeholder%'")).toBe(0);
  expect(await countRows("tafseer_paragraphs WHERE text LIKE '%Placeholder%'")).toBe(0);
});
