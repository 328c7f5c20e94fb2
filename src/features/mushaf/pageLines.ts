import { formatVerseOrnament, splitHafsWords } from '@/quran/hafs';
import { formatVerseId, getVerseReference } from '@/quran/references';
import type { MushafLine, VerseId } from '@/quran/types';

export interface Word {
  text: string;
  widthEm: number;
  verseId: VerseId;
  isOrnament: boolean;
}

/** A line as it is drawn: a printed line, or one made by wrapping the printed lines. */
export interface Line extends Pick<MushafLine, 'kind' | 'firstVerseId' | 'isCentered'> {
  words: Word[];
}

/** The consecutive words of one verse on one line. */
export interface VerseSegment {
  verseId: VerseId;
  words: Word[];
}

/** The gap between the words of a centred or a wrapped line. */
export const NATURAL_GAP_EM = 0.24;

/** In the Hafs font this is the line over the words of a prostration. */
const SAJDAH_OVERLINE = '\u06e4';
const OVERLINE_OVERHANG_EM = 1;
const MARK_OVERHANG_EM = 0.3;

/** Returns how far, at most, a word's marks reach past either end of its advance width. */
export function getOverhangEm(text: string): number {
  return text.includes(SAJDAH_OVERLINE) ? OVERLINE_OVERHANG_EM : MARK_OVERHANG_EM;
}

/** Assigns each word its verse: a line starts in `firstVerseId`, and each ornament ends a verse. */
export function parseLine(printedLine: MushafLine): Line {
  const { kind, firstVerseId, isCentered, wordWidthsEm } = printedLine;
  const { chapter, number: firstNumber } = getVerseReference(firstVerseId);
  let number = firstNumber;
  const words = splitHafsWords(printedLine.text).map((text, index) => {
    const verseId = formatVerseId({ chapter, number });
    const isOrnament = text === formatVerseOrnament(number);
    if (isOrnament) number += 1;
    return { text, widthEm: wordWidthsEm[index] ?? 0, verseId, isOrnament };
  });
  return { kind, firstVerseId, isCentered, words };
}

export function measureWords(words: readonly Word[], gapEm: number): number {
  return words.reduce((sum, word) => sum + word.widthEm, 0) + gapEm * (words.length - 1);
}

export function groupByVerse(words: readonly Word[]): VerseSegment[] {
  const segments: VerseSegment[] = [];
  for (const word of words) {
    const segment = segments.at(-1);
    if (segment?.verseId === word.verseId) segment.words.push(word);
    else segments.push({ verseId: word.verseId, words: [word] });
  }
  return segments;
}

/** Breaks a page's text again into lines of at most `lineWidthEm`. Other lines stay as they are. */
export function wrapLines(lines: readonly Line[], lineWidthEm: number): Line[] {
  const wrappedLines: Line[] = [];
  let passageWords: Word[] = [];
  lines.forEach((line, index) => {
    if (line.kind !== 'text') {
      wrappedLines.push(line);
      return;
    }
    passageWords.push(...line.words);
    if (lines[index + 1]?.kind === 'text') return;
    wrappedLines.push(...wrapWords(passageWords, lineWidthEm));
    passageWords = [];
  });
  return wrappedLines;
}

function wrapWords(words: readonly Word[], lineWidthEm: number): Line[] {
  const lines: Line[] = [];
  words.forEach((word, index) => {
    if (word.isOrnament) return;
    // An ornament moves with the word before it, so that no line begins with one.
    const nextWord = words[index + 1];
    const unit = nextWord?.isOrnament ? [word, nextWord] : [word];
    const line = lines.at(-1);
    if (line && measureWords([...line.words, ...unit], NATURAL_GAP_EM) <= lineWidthEm) {
      line.words.push(...unit);
    } else {
      lines.push({ kind: 'text', firstVerseId: word.verseId, isCentered: false, words: unit });
    }
  });
  return lines.map((line, index) => ({ ...line, isCentered: index === lines.length - 1 }));
}
