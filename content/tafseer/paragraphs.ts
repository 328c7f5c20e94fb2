import type { Language, TafseerParagraph } from '@/quran/types';
import { findVerseLabels } from '@/quran/verseLabels';

import { classifyParagraph } from './paragraphKind';

/** A longer paragraph is split, so that one list row never holds more text than this. */
export const MAXIMUM_PART_LENGTH = 1200;
const PREFERRED_PART_LENGTH = 1000;
const MINIMUM_PART_LENGTH = 200;

/** A part may end after a match of one of these. Earlier patterns are preferred. */
const BREAK_PATTERNS = [
  // An English sentence end. The "1." that numbers a verse is not one.
  /(?<!\d)[.!?]["')\]]*(?=\s+["'(]?[A-Z\d])|[۔؟][’‘)]*/g,
  /[,;:،؛)](?=\s)/g,
  /\S(?=\s)/g,
];

const INLINE_QUOTATION_PATTERN = /﴿[^﴿﴾]*﴾/g;

/** Splits a block's text such that `joinParagraphs` restores it. `text` must be trimmed. */
export function splitParagraphs(language: Language, text: string): TafseerParagraph[] {
  const paragraphs: TafseerParagraph[] = [];
  let previousEnd = 0;
  for (const [line] of text.matchAll(/\S(?:[^\n]*\S)?/g)) {
    const kind = classifyParagraph(language, line);
    const sections = language === 'ur' ? splitAtVerseLabels(line) : [line];
    sections.flatMap(splitLongText).forEach((part, partIndex) => {
      const start = text.indexOf(part, previousEnd);
      const separator = text.slice(previousEnd, start);
      paragraphs.push({ kind, text: part, separator, isContinuation: partIndex > 0 });
      previousEnd = start + part.length;
    });
  }
  return paragraphs;
}

function splitAtVerseLabels(text: string): string[] {
  const starts = [...new Set([0, ...findVerseLabels(text).map((label) => label.start)])];
  return starts.map((start, index) => text.slice(start, starts[index + 1]).trim());
}

function splitLongText(text: string): string[] {
  const breakIndex = text.length > MAXIMUM_PART_LENGTH ? findBreakIndex(text) : undefined;
  if (breakIndex === undefined) return [text];
  return [text.slice(0, breakIndex), ...splitLongText(text.slice(breakIndex).trimStart())];
}

/** Returns the allowed break that comes nearest to dividing `text` into parts of equal length. */
function findBreakIndex(text: string): number | undefined {
  const idealIndex = text.length / Math.ceil(text.length / PREFERRED_PART_LENGTH);
  const lastIndex = Math.min(MAXIMUM_PART_LENGTH, text.length - MINIMUM_PART_LENGTH);
  const quotations = Array.from(text.matchAll(INLINE_QUOTATION_PATTERN), getMatchRange);

  for (const pattern of BREAK_PATTERNS) {
    const [nearestIndex] = Array.from(text.matchAll(pattern), (match) => getMatchRange(match).end)
      .filter((index) => index >= MINIMUM_PART_LENGTH && index <= lastIndex)
      .filter((index) => !quotations.some(({ start, end }) => start < index && index < end))
      .sort((first, second) => Math.abs(first - idealIndex) - Math.abs(second - idealIndex));
    if (nearestIndex !== undefined) return nearestIndex;
  }
  return undefined;
}

function getMatchRange(match: RegExpExecArray): { start: number; end: number } {
  return { start: match.index, end: match.index + match[0].length };
}
