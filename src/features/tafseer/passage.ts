import type { BlockContent } from '@/data/tafseer';
import { SECTION_AUTHORS, getTafseerSection } from '@/quran/sections';
import { joinParagraphs } from '@/quran/tafseerText';
import type { TafseerBlock } from '@/quran/types';

/** Inclusive paragraph indexes within one block. */
export interface ParagraphRange {
  firstIndex: number;
  lastIndex: number;
}

export interface PassageSelection {
  block: BlockContent;
  /** The paragraphs tapped so far: none, the first end of the passage, or both ends. */
  tappedIndexes: readonly number[];
}

export function startSelection(block: BlockContent): PassageSelection {
  return { block, tappedIndexes: [] };
}

/** The second tap completes a passage. A third one, or a tap in another block, starts a new one. */
export function selectParagraph(
  selection: PassageSelection,
  block: BlockContent,
  paragraphIndex: number,
): PassageSelection {
  const isSecondTap = selection.block.id === block.id && selection.tappedIndexes.length === 1;
  return {
    block,
    tappedIndexes: isSecondTap ? [...selection.tappedIndexes, paragraphIndex] : [paragraphIndex],
  };
}

export function getSelectedRange({ tappedIndexes }: PassageSelection): ParagraphRange | null {
  return tappedIndexes.length === 0
    ? null
    : { firstIndex: Math.min(...tappedIndexes), lastIndex: Math.max(...tappedIndexes) };
}

/** Returns the selected range if it includes the paragraph, otherwise null. */
export function findRangeOfParagraph(
  selection: PassageSelection,
  blockId: string,
  paragraphIndex: number,
): ParagraphRange | null {
  const range = selection.block.id === blockId ? getSelectedRange(selection) : null;
  return range && range.firstIndex <= paragraphIndex && paragraphIndex <= range.lastIndex
    ? range
    : null;
}

export function formatSelectionStatus(selection: PassageSelection): string {
  const range = getSelectedRange(selection);
  if (!range) return 'Tap the first paragraph';
  if (selection.tappedIndexes.length === 1) return 'Now tap the last one';
  const paragraphCount = range.lastIndex - range.firstIndex + 1;
  return paragraphCount === 1 ? '1 paragraph' : `${paragraphCount} paragraphs`;
}

function formatVerseRange({ fromVerse, toVerse }: TafseerBlock): string {
  return fromVerse === toVerse ? `${fromVerse}` : `${fromVerse}–${toVerse}`;
}

/** Returns "Verse 255" or "Verses 1–5". */
export function formatBlockTitle(block: TafseerBlock): string {
  return `${block.fromVerse === block.toVerse ? 'Verse' : 'Verses'} ${formatVerseRange(block)}`;
}

/** Returns the text of `range`, or of the whole block, then a line with its reference. */
export function formatPassage(
  block: BlockContent,
  chapterName: string,
  range?: ParagraphRange,
): string {
  const paragraphs = range
    ? block.paragraphs.slice(range.firstIndex, range.lastIndex + 1)
    : block.paragraphs;
  const author = SECTION_AUTHORS[getTafseerSection(block.language)];
  const reference = `${chapterName} ${block.chapter}:${formatVerseRange(block)}`;
  return `${joinParagraphs(paragraphs)}\n(Tafseer ${author}, ${reference})`;
}
