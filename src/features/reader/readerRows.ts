import { getVerseCount } from '@/quran/references';
import { getTranslation } from '@/quran/sections';
import type { Language, Verse } from '@/quran/types';

export interface ReaderRow {
  /** Unique in a chapter's list. */
  key: string;
  /** A rough, low figure in dp. It decides how many rows mount at once, never where one is. */
  estimatedHeight: number;
  /** With `paragraphIndex`, the reading position while this row is at the top. */
  verseNumber: number;
  paragraphIndex: number | null;
}

export interface ChapterRow extends ReaderRow {
  type: 'previousChapter' | 'chapterHeading' | 'chapterEnd';
  chapter: number;
}

interface VerseRow extends ReaderRow {
  type: 'verse';
  verse: Verse;
  language: Language;
}

export type TranslationRow = ChapterRow | VerseRow;

export const CHAPTER_HEADING_KEY = 'chapterHeading';

const CHAPTER_ROW_HEIGHT = 100;
const VERSE_CARD_FRAME_HEIGHT = 120;
const HEIGHT_PER_CHARACTER = 0.6;

export function estimateTextHeight(text: string): number {
  return text.length * HEIGHT_PER_CHARACTER;
}

function createChapterRow(
  type: ChapterRow['type'],
  chapter: number,
  verseNumber: number,
): ChapterRow {
  return {
    key: type,
    type,
    estimatedHeight: CHAPTER_ROW_HEIGHT,
    chapter,
    verseNumber,
    paragraphIndex: null,
  };
}

export function createOpeningRows(chapter: number): ChapterRow[] {
  const heading = createChapterRow(CHAPTER_HEADING_KEY, chapter, 1);
  return chapter > 1 ? [createChapterRow('previousChapter', chapter, 1), heading] : [heading];
}

export function createClosingRow(chapter: number): ChapterRow {
  return createChapterRow('chapterEnd', chapter, getVerseCount(chapter));
}

function getVerseRowKey(verseNumber: number): string {
  return `verse:${verseNumber}`;
}

export function createTranslationRows(
  chapter: number,
  verses: Verse[],
  language: Language,
): TranslationRow[] {
  const verseRows = verses.map((verse): VerseRow => ({
    key: getVerseRowKey(verse.number),
    type: 'verse',
    estimatedHeight:
      VERSE_CARD_FRAME_HEIGHT + estimateTextHeight(verse.arabic + getTranslation(verse, language)),
    verseNumber: verse.number,
    paragraphIndex: null,
    verse,
    language,
  }));
  return [...createOpeningRows(chapter), ...verseRows, createClosingRow(chapter)];
}

/** Verse 1 opens at the chapter heading, which holds the basmala that is read before it. */
export function getTranslationTargetKey(verseNumber: number): string {
  return verseNumber === 1 ? CHAPTER_HEADING_KEY : getVerseRowKey(verseNumber);
}
