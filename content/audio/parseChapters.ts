import { toLatinDigits } from '@/quran/digits';
import { CHAPTER_COUNT } from '@/quran/references';

const USAGE = `Give chapters from 1 to ${CHAPTER_COUNT}, ranges or "all", as in: npm run build:audio -- 1 36 112-114`;

/** Returns the chapters that command-line arguments name, ascending and without duplicates. */
export function parseChapters(commandArguments: string[]): number[] {
  const terms = commandArguments.flatMap((argument) => argument.split(/[\s,]+/)).filter(Boolean);
  if (terms.length === 0) throw new Error(`No chapter was given. ${USAGE}`);
  return [...new Set(terms.flatMap(parseTerm))].sort((left, right) => left - right);
}

function parseTerm(term: string): number[] {
  if (term.toLowerCase() === 'all') return createRange(1, CHAPTER_COUNT);
  const match = /^(\d+)(?:[-–](\d+))?$/.exec(toLatinDigits(term));
  const firstChapter = Number(match?.[1]);
  const lastChapter = Number(match?.[2] ?? firstChapter);
  if (!match || firstChapter < 1 || lastChapter < firstChapter || lastChapter > CHAPTER_COUNT) {
    throw new Error(`"${term}" is not a chapter or a range of chapters. ${USAGE}`);
  }
  return createRange(firstChapter, lastChapter);
}

function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
