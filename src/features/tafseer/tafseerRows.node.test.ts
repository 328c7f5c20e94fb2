import { selectBlockStartIndexes, selectChapterBlocks, selectVerseBlocks } from '@/data/tafseer';
import { formatStop, getStop } from '@/features/reader/rail/railGeometry';
import { getVerseCount, getVerseReference } from '@/quran/references';
import type { Language } from '@/quran/types';
import { openTestDatabase } from '@dev/testing/testDatabase';
import { testWithRealContent } from '@dev/testing/testWithRealContent';

import { createTafseerRows, getTafseerTargetKey, MAX_VERSE_GROUP_LENGTH } from './tafseerRows';

async function readChapterRows(language: Language, chapter: number) {
  const blocks = await selectChapterBlocks(await openTestDatabase(), language, chapter);
  return { blocks, rows: createTafseerRows(blocks) };
}

async function findTargetRow(language: Language, verseId: string, paragraphIndex?: number) {
  const reference = getVerseReference(verseId);
  const blocks = await selectVerseBlocks(await openTestDatabase(), language, reference);
  const key = getTafseerTargetKey(blocks, { ...reference, paragraphIndex: paragraphIndex ?? null });
  return createTafseerRows(blocks).find((row) => row.key === key);
}

describe.each(['en', 'ur'] as const)('the rows of the %s commentary', (language) => {
  it("hold each of the chapter's verses once, in order", async () => {
    const { rows } = await readChapterRows(language, 7);

    const verses = rows.flatMap((row) => (row.type === 'verseGroup' ? row.verses : []));

    expect(verses.map(({ number }) => number)).toEqual(
      Array.from({ length: getVerseCount(7) }, (_, index) => index + 1),
    );
  });

  it('group verses only up to the length limit', async () => {
    const { rows } = await readChapterRows(language, 7);

    const lengths = rows.map((row) =>
      row.type === 'verseGroup' && row.verses.length > 1
        ? row.verses.map(({ arabic }) => arabic).join('').length
        : 0,
    );

    expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_VERSE_GROUP_LENGTH);
  });

  it('have unique keys', async () => {
    const { rows } = await readChapterRows(language, 7);

    expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
  });

  it('give each paragraph a position that reopens that paragraph', async () => {
    const { blocks, rows } = await readChapterRows(language, 32);
    const paragraphRows = rows.filter((row) => row.paragraphIndex !== null);

    const reopenedKeys = paragraphRows.map(({ verseNumber, paragraphIndex }) =>
      getTafseerTargetKey(blocks, { number: verseNumber, paragraphIndex }),
    );

    expect(reopenedKeys).toEqual(paragraphRows.map(({ key }) => key));
  });

  it('have one rail stop per block', async () => {
    const stops = await selectBlockStartIndexes(await openTestDatabase(), language);
    const { blocks } = await readChapterRows(language, 1);

    expect(blocks.map((_, stopIndex) => formatStop(getStop(stops, stopIndex)))).toEqual(
      blocks.map(formatStop),
    );
  });
});

describe('the target row', () => {
  it('is the chapter heading for verse 1', async () => {
    expect(await findTargetRow('ur', '36:1')).toMatchObject({ type: 'chapterHeading' });
  });

  it("is the block's start for a paragraph that the block lacks", async () => {
    expect(await findTargetRow('en', '2:255', 9999)).toMatchObject({ type: 'blockHeader' });
  });

  testWithRealContent("is the block's start for any verse of an English block", async () => {
    expect(await findTargetRow('en', '94:5')).toMatchObject({ type: 'blockHeader' });
  });

  testWithRealContent("is the block's start for the first verse of an Urdu block", async () => {
    expect(await findTargetRow('ur', '7:103')).toMatchObject({ type: 'blockHeader' });
  });

  testWithRealContent.each(['7:143', '32:17'])('is the label of %s in Urdu', async (verseId) => {
    const label = new RegExp(`^\\[[^\\]]*${getVerseReference(verseId).number}`);

    expect(await findTargetRow('ur', verseId)).toMatchObject({
      paragraph: { text: expect.stringMatching(label) },
    });
  });
});
