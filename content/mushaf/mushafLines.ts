import { formatVerseOrnament, splitHafsWords } from '@/quran/hafs';
import { getVerseReference } from '@/quran/references';
import type { Chapter, MushafLine, Verse, VerseId } from '@/quran/types';

import type { LayoutLine, LayoutWord } from '../types';
import { alignWords, groupLayoutWords } from './wordAlignment';

/** Pages 1 and 2 are printed as a centred medallion. */
const LAST_MEDALLION_PAGE = 2;
/** From this page on, the print centres the short closing lines of the chapters. */
const FIRST_PAGE_WITH_SHORT_LINES = 600;
const MAXIMUM_SHORT_LINE_WIDTH_EM = 10;

type LineVerse = Pick<Verse, 'id' | 'number' | 'arabic' | 'mushafPage'>;

export interface MushafInput {
  layoutLines: LayoutLine[];
  chapters: Pick<Chapter, 'nameArabic'>[];
  /** In Quran order, so the first is the basmala. */
  verses: LineVerse[];
  measureWordWidth(word: string): number;
}

/** Fills the layout's lines with the verses' words, and proves that they join back to the verses. */
export function buildMushafLines(input: MushafInput): MushafLine[] {
  const { layoutLines, chapters, verses, measureWordWidth } = input;
  const wordsByLayoutWord = assignWords(layoutLines, verses);

  function getLineText({ kind, words }: LayoutLine, firstVerseId: VerseId): string {
    if (kind === 'text')
      return words.flatMap((word) => wordsByLayoutWord.get(word) ?? []).join(' ');
    if (kind === 'basmala') return verses[0]?.arabic ?? '';
    return chapters[getVerseReference(firstVerseId).chapter - 1]?.nameArabic ?? '';
  }

  const lines = layoutLines.map((line, lineIndex) => {
    const { page, lineNumber, kind } = line;
    const firstVerseId = findNextVerseId(layoutLines, lineIndex);
    const text = getLineText(line, firstVerseId);
    const wordWidthsEm = splitHafsWords(text).map(measureWordWidth);
    const widthEm = wordWidthsEm.reduce((sum, width) => sum + width, 0);
    const isShort = page >= FIRST_PAGE_WITH_SHORT_LINES && widthEm <= MAXIMUM_SHORT_LINE_WIDTH_EM;
    const isCentered = kind !== 'text' || page <= LAST_MEDALLION_PAGE || isShort;
    return { page, lineNumber, kind, text, firstVerseId, wordWidthsEm, isCentered };
  });
  assertLinesJoinToVerses(lines, verses);
  return lines;
}

/** Maps each layout word to the Hafs words or the ornament printed in its position. */
function assignWords(layoutLines: LayoutLine[], verses: LineVerse[]): Map<LayoutWord, string[]> {
  const layoutWordsByVerse = groupLayoutWords(layoutLines);
  const words = new Map<LayoutWord, string[]>();
  for (const { id, arabic } of verses) {
    for (const { layoutWord, text } of alignWords(id, arabic, layoutWordsByVerse.get(id) ?? [])) {
      words.set(layoutWord, [...(words.get(layoutWord) ?? []), text]);
    }
  }
  for (const layoutWord of layoutLines.flatMap((line) => line.words)) {
    if (!layoutWord.isOrnament) continue;
    words.set(layoutWord, [formatVerseOrnament(getVerseReference(layoutWord.verseId).number)]);
  }
  return words;
}

function findNextVerseId(layoutLines: LayoutLine[], lineIndex: number): VerseId {
  const line = layoutLines[lineIndex];
  if (!line) throw new Error('Mushaf layout: the last line has no words');
  return line.words[0]?.verseId ?? findNextVerseId(layoutLines, lineIndex + 1);
}

function assertLinesJoinToVerses(lines: MushafLine[], verses: LineVerse[]): void {
  const printedWords = lines
    .filter((line) => line.kind === 'text')
    .flatMap(({ page, text }) => splitHafsWords(text).map((word) => ({ page, word })));

  let wordIndex = 0;
  for (const { id, number, arabic, mushafPage } of verses) {
    for (const expectedWord of [...splitHafsWords(arabic), formatVerseOrnament(number)]) {
      const printed = printedWords[wordIndex];
      if (printed?.word !== expectedWord) {
        throw new Error(`Mushaf layout: the lines do not join back to verse ${id}`);
      }
      if (printed.page !== mushafPage) {
        throw new Error(
          `Mushaf layout: verse ${id} is on page ${printed.page}, expected ${mushafPage}`,
        );
      }
      wordIndex += 1;
    }
  }
  if (wordIndex < printedWords.length) {
    throw new Error('Mushaf layout: the lines hold words after the last verse');
  }
}
