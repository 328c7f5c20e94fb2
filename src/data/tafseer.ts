import { formatVerseId } from '@/quran/references';
import type {
  Language,
  TafseerBlock,
  TafseerParagraph,
  Verse,
  VerseReference,
} from '@/quran/types';

import type { SqlExecutor } from './database';
import { selectVerseRange } from './verses';

/** The paragraph at which the commentary on one verse begins. */
interface VerseStart {
  verseNumber: number;
  paragraphIndex: number;
}

export interface BlockContent extends TafseerBlock {
  verses: Verse[];
  paragraphs: TafseerParagraph[];
  /** In verse order. Empty for a commentary that has no verse labels. */
  verseStarts: VerseStart[];
}

interface ParagraphRow extends Omit<TafseerParagraph, 'isContinuation'> {
  blockId: string;
  isContinuation: number;
}

const BLOCK_COLUMNS = 'id, language, chapter, from_verse AS fromVerse, to_verse AS toVerse';

/** Returns the index in Quran order of each block's first verse, ascending. */
export async function selectBlockStartIndexes(
  database: SqlExecutor,
  language: Language,
): Promise<number[]> {
  const rows = await database.selectAll<{ verseIndex: number }>(
    `SELECT verse_index AS verseIndex FROM tafseer_blocks AS block
     JOIN verses ON verses.chapter = block.chapter AND verses.number = block.from_verse
     WHERE language = ? ORDER BY verse_index`,
    [language],
  );
  return rows.map((row) => row.verseIndex);
}

export async function selectChapterBlocks(
  database: SqlExecutor,
  language: Language,
  chapter: number,
): Promise<BlockContent[]> {
  const blocks = await database.selectAll<TafseerBlock>(
    `SELECT ${BLOCK_COLUMNS} FROM tafseer_blocks WHERE language = ? AND chapter = ?
     ORDER BY from_verse`,
    [language, chapter],
  );
  return selectBlockContents(database, blocks);
}

/** Returns the block that contains a verse, then the next block if the verse's label is there. */
export async function selectVerseBlocks(
  database: SqlExecutor,
  language: Language,
  reference: VerseReference,
): Promise<BlockContent[]> {
  const blocks = await database.selectAll<TafseerBlock>(
    `SELECT ${BLOCK_COLUMNS} FROM tafseer_blocks WHERE language = ? AND chapter = ?
       AND (? BETWEEN from_verse AND to_verse
         OR id = (SELECT block_id FROM tafseer_verse_labels WHERE language = ? AND verse_id = ?))
     ORDER BY from_verse`,
    [language, reference.chapter, reference.number, language, formatVerseId(reference)],
  );
  return selectBlockContents(database, blocks);
}

/** Returns the index of the paragraph with a verse's label, or null if its own block lacks one. */
export async function selectLabelParagraphIndex(
  database: SqlExecutor,
  language: Language,
  reference: VerseReference,
): Promise<number | null> {
  const [label] = await database.selectAll<{ paragraphIndex: number }>(
    `SELECT paragraph_index AS paragraphIndex
     FROM tafseer_verse_labels AS label JOIN tafseer_blocks AS block ON block.id = block_id
     WHERE label.language = ? AND verse_id = ? AND ? BETWEEN from_verse AND to_verse`,
    [language, formatVerseId(reference), reference.number],
  );
  return label?.paragraphIndex ?? null;
}

/** `blocks` are consecutive blocks of one language and chapter. */
async function selectBlockContents(
  database: SqlExecutor,
  blocks: TafseerBlock[],
): Promise<BlockContent[]> {
  const firstBlock = blocks[0];
  const lastBlock = blocks.at(-1);
  if (!firstBlock || !lastBlock) return [];
  const verseRange = [firstBlock.chapter, firstBlock.fromVerse, lastBlock.toVerse] as const;

  const [verses, paragraphs, verseStarts] = await Promise.all([
    selectVerseRange(database, ...verseRange),
    database.selectAll<ParagraphRow>(
      `SELECT block_id AS blockId, kind, separator, text, is_continuation AS isContinuation
       FROM tafseer_blocks AS block JOIN tafseer_paragraphs ON block_id = block.id
       WHERE language = ? AND chapter = ? AND from_verse BETWEEN ? AND ?
       ORDER BY from_verse, paragraph_index`,
      [firstBlock.language, ...verseRange],
    ),
    database.selectAll<VerseStart & { blockId: string }>(
      `SELECT block_id AS blockId, number AS verseNumber, paragraph_index AS paragraphIndex
       FROM verses JOIN tafseer_verse_labels ON language = ? AND verse_id = verses.id
       WHERE chapter = ? AND number BETWEEN ? AND ? ORDER BY number`,
      [firstBlock.language, ...verseRange],
    ),
  ]);

  return blocks.map((block) => ({
    ...block,
    verses: verses.filter(({ number }) => number >= block.fromVerse && number <= block.toVerse),
    paragraphs: paragraphs
      .filter(({ blockId }) => blockId === block.id)
      .map(({ kind, separator, text, isContinuation }) => ({
        kind,
        separator,
        text,
        isContinuation: isContinuation === 1,
      })),
    verseStarts: verseStarts.filter(({ blockId }) => blockId === block.id),
  }));
}
