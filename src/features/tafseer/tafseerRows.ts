import type { BlockContent } from '@/data/tafseer';
import type { ReaderLocation } from '@/features/reader/readerLocation';
import {
  CHAPTER_HEADING_KEY,
  createClosingRow,
  createOpeningRows,
  estimateTextHeight,
  type ChapterRow,
  type ReaderRow,
} from '@/features/reader/readerRows';
import { getVerseCount } from '@/quran/references';
import type { TafseerParagraph, Verse } from '@/quran/types';

/** About eight lines of Arabic. A block's verses are split into rows of at most this length. */
export const MAX_VERSE_GROUP_LENGTH = 520;

const BLOCK_HEADER_HEIGHT = 50;
const PARAGRAPH_SPACING = 24;

/** The top of the card that holds a block's Arabic verses. */
interface BlockHeaderRow extends ReaderRow {
  type: 'blockHeader';
  block: BlockContent;
}

/** One slice of that card. */
export interface VerseGroupRow extends ReaderRow {
  type: 'verseGroup';
  block: BlockContent;
  verses: Verse[];
  isLast: boolean;
}

export interface ParagraphRow extends ReaderRow {
  type: 'paragraph';
  block: BlockContent;
  paragraph: TafseerParagraph;
  paragraphIndex: number;
  isLast: boolean;
}

export type TafseerRow = ChapterRow | BlockHeaderRow | VerseGroupRow | ParagraphRow;

function getBlockHeaderKey(block: BlockContent): string {
  return `blockHeader:${block.fromVerse}`;
}

function getParagraphKey(block: BlockContent, paragraphIndex: number): string {
  return `paragraph:${block.fromVerse}:${paragraphIndex}`;
}

function groupVerses(verses: Verse[]): Verse[][] {
  const groups: Verse[][] = [];
  let groupLength = 0;
  for (const verse of verses) {
    const group = groups.at(-1);
    if (group && groupLength + verse.arabic.length <= MAX_VERSE_GROUP_LENGTH) {
      group.push(verse);
      groupLength += verse.arabic.length;
    } else {
      groups.push([verse]);
      groupLength = verse.arabic.length;
    }
  }
  return groups;
}

function createBlockHeaderRow(block: BlockContent): BlockHeaderRow {
  return {
    key: getBlockHeaderKey(block),
    type: 'blockHeader',
    estimatedHeight: BLOCK_HEADER_HEIGHT,
    verseNumber: block.fromVerse,
    paragraphIndex: null,
    block,
  };
}

function createVerseGroupRows(block: BlockContent): VerseGroupRow[] {
  return groupVerses(block.verses).map((verses, groupIndex, groups) => ({
    key: `verseGroup:${block.fromVerse}:${groupIndex}`,
    type: 'verseGroup',
    estimatedHeight: estimateTextHeight(verses.map(({ arabic }) => arabic).join(' ')),
    verseNumber: block.fromVerse,
    paragraphIndex: null,
    block,
    verses,
    isLast: groupIndex === groups.length - 1,
  }));
}

function createParagraphRows(block: BlockContent): ParagraphRow[] {
  let verseNumber = block.fromVerse;
  return block.paragraphs.map((paragraph, paragraphIndex) => {
    // A saved position finds its block by the verse, so a label of an earlier block is skipped.
    const verseStart = block.verseStarts.find(
      (start) => start.paragraphIndex === paragraphIndex && start.verseNumber >= block.fromVerse,
    );
    verseNumber = verseStart?.verseNumber ?? verseNumber;
    return {
      key: getParagraphKey(block, paragraphIndex),
      type: 'paragraph',
      estimatedHeight: PARAGRAPH_SPACING + estimateTextHeight(paragraph.text),
      verseNumber,
      paragraphIndex,
      block,
      paragraph,
      isLast: paragraphIndex === block.paragraphs.length - 1,
    };
  });
}

/** `blocks` are consecutive blocks of one chapter. */
export function createTafseerRows(blocks: BlockContent[]): TafseerRow[] {
  return blocks.flatMap((block) => [
    ...(block.fromVerse === 1 ? createOpeningRows(block.chapter) : []),
    createBlockHeaderRow(block),
    ...createVerseGroupRows(block),
    ...createParagraphRows(block),
    ...(block.toVerse === getVerseCount(block.chapter) ? [createClosingRow(block.chapter)] : []),
  ]);
}

function findBlock(blocks: BlockContent[], verseNumber: number): BlockContent | undefined {
  return blocks.find((block) => block.fromVerse <= verseNumber && verseNumber <= block.toVerse);
}

/**
 * Returns the key of the row at which a location opens: its paragraph if the block has it,
 * else the verse's label, else the start of the block. A block's first verse opens at the start.
 */
export function getTafseerTargetKey(
  blocks: BlockContent[],
  { number, paragraphIndex }: Pick<ReaderLocation, 'number' | 'paragraphIndex'>,
): string {
  const block = findBlock(blocks, number);
  if (!block) throw new RangeError(`verse number ${number} is in none of the blocks`);
  if (paragraphIndex !== null && paragraphIndex < block.paragraphs.length) {
    return getParagraphKey(block, paragraphIndex);
  }
  if (number === 1) return CHAPTER_HEADING_KEY;
  if (number === block.fromVerse) return getBlockHeaderKey(block);

  for (const labelledBlock of blocks) {
    const verseStart = labelledBlock.verseStarts.find((start) => start.verseNumber === number);
    if (verseStart) return getParagraphKey(labelledBlock, verseStart.paragraphIndex);
  }
  return getBlockHeaderKey(block);
}

/**
 * Returns the index of the paragraph of `block` at which the commentary on a verse begins, or null
 * if the block has labels but not this verse's, which may be in the next block.
 */
export function getVerseParagraphIndex(block: BlockContent, verseNumber: number): number | null {
  if (block.verseStarts.length === 0) return 0;
  const verseStart = block.verseStarts.find((start) => start.verseNumber === verseNumber);
  return verseStart?.paragraphIndex ?? null;
}

export function isRowOfVerse(row: TafseerRow, verseNumber: number): boolean {
  return row.type === 'verseGroup' && row.verses.some(({ number }) => number === verseNumber);
}
