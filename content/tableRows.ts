import { normalizeText } from '@/quran/normalize';
import { buildPhoneticKey } from '@/quran/phonetic';
import type { MushafLine } from '@/quran/types';

import { findVerseTargets } from './tafseer/verseTargets';
import type { ContentVerse, TextContent } from './types';

export type TableRow = Record<string, string | number>;

/** Returns the rows of the content tables, by table name, with the schema's column names as keys. */
export function buildTableRows(
  { chapters, verses, tafseerBlocks }: TextContent,
  mushafLines: MushafLine[],
): Record<string, TableRow[]> {
  return {
    chapters: chapters.map((chapter) => ({
      id: chapter.id,
      name_arabic: chapter.nameArabic,
      name_latin: chapter.nameLatin,
      name_english: chapter.nameEnglish,
      verse_count: chapter.verseCount,
      revelation: chapter.revelation,
    })),
    verses: verses.map(buildVerseRow),
    juz: verses
      .filter((verse, index) => verse.juz !== verses[index - 1]?.juz)
      .map((verse) => ({ number: verse.juz, first_verse_id: verse.id })),
    tafseer_blocks: tafseerBlocks.map((block) => ({
      id: block.id,
      language: block.language,
      chapter: block.chapter,
      from_verse: block.fromVerse,
      to_verse: block.toVerse,
    })),
    tafseer_paragraphs: tafseerBlocks.flatMap((block) =>
      block.paragraphs.map((paragraph, paragraphIndex) => ({
        block_id: block.id,
        paragraph_index: paragraphIndex,
        kind: paragraph.kind,
        text: paragraph.text,
        separator: paragraph.separator,
        is_continuation: Number(paragraph.isContinuation),
      })),
    ),
    tafseer_verse_labels: findVerseTargets(tafseerBlocks).map((target) => ({
      language: target.language,
      verse_id: target.verseId,
      block_id: target.blockId,
      paragraph_index: target.paragraphIndex,
    })),
    mushaf_pages: buildPageRows(verses),
    mushaf_lines: mushafLines.map((line) => ({
      page: line.page,
      line_number: line.lineNumber,
      kind: line.kind,
      text: line.text,
      first_verse_id: line.firstVerseId,
      word_widths_em: JSON.stringify(line.wordWidthsEm),
      is_centered: Number(line.isCentered),
    })),
  };
}

function buildVerseRow(verse: ContentVerse, verseIndex: number): TableRow {
  return {
    verse_index: verseIndex,
    id: verse.id,
    chapter: verse.chapter,
    number: verse.number,
    arabic: verse.arabic,
    arabic_simple: verse.arabicSimple,
    arabic_normalized: normalizeText(verse.arabicSimple),
    transliteration: verse.transliteration,
    english: verse.english,
    urdu: verse.urdu,
    roman_urdu: verse.romanUrdu,
    phonetic_key: buildPhoneticKey(verse.wordTransliterations),
    mushaf_page: verse.mushafPage,
    juz: verse.juz,
  };
}

function buildPageRows(verses: ContentVerse[]): TableRow[] {
  const rowsByPage = new Map<number, TableRow>();
  for (const { id, mushafPage } of verses) {
    const firstVerseId = rowsByPage.get(mushafPage)?.first_verse_id ?? id;
    rowsByPage.set(mushafPage, {
      number: mushafPage,
      first_verse_id: firstVerseId,
      last_verse_id: id,
    });
  }
  return [...rowsByPage.values()];
}
