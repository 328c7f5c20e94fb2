import { filterChapters, findNamedChapters } from './chapterSearch';
import { normalizeText } from './normalize';
import { CHAPTER_COUNT, isValidReference, JUZ_COUNT } from './references';
import type { Chapter, VerseReference } from './types';

export type VerseQuery =
  | { kind: 'verse'; reference: VerseReference }
  | { kind: 'juz'; juz: number }
  | { kind: 'chapters'; chapters: readonly Chapter[] }
  | { kind: 'invalid'; message: string };

const NUMBER_RANGE = /^\P{Nd}*\p{Nd}+\s*[-–]\s*\p{Nd}/u;

// The next patterns match normalized text.
const JUZ_WORD = /^(?:juzz?|j[ou]z[ue]?|(?:si?e?)?paa?rah?|س?ي?پار[ها]|(?:ال)?جز[ءو]?)$/;
const FILLER_WORD =
  /^(?:s(?:u|oo)ra[ht]?|chapter|verse|aa?ya[ht]?|no|q|quran|سور[هت]|اي[هت]|نمبر)$/;
const NAMED_VERSES: readonly [RegExp, VerseReference][] = [
  [/(?:[kq][ou]+rs(?:[iy]+|ee)|كرسي)$|throne verse/, { chapter: 2, number: 255 }],
  [/^(?:aa?mana ?(?:r|ar|al)? ?ras(?:u|oo)lu?|امن الرسول)$/, { chapter: 2, number: 285 }],
];

/** Interprets a typed destination: "2:255", "baqarah 255", "para 30", a verse's or chapter's name. */
export function parseVerseQuery(query: string, chapters: readonly Chapter[]): VerseQuery {
  const text = normalizeText(query);
  const namedVerse = NAMED_VERSES.find(([pattern]) => pattern.test(text));
  if (namedVerse) return { kind: 'verse', reference: namedVerse[1] };

  const [firstNumber, secondNumber] = (text.match(/\d+/g) ?? []).map(Number);
  const words = text.split(/[\d ]+/).filter((word) => word !== '' && !FILLER_WORD.test(word));
  const name = words.join(' ');

  if (words.some((word) => JUZ_WORD.test(word))) {
    return parseJuz(words.includes('amma') ? JUZ_COUNT : firstNumber);
  }
  if (firstNumber === undefined) return listChapters(filterChapters(query, chapters));
  if (secondNumber !== undefined) {
    // "Yasin 1-5" is a range of that chapter's verses; "Yasin 36-5" and "1-5" are pairs.
    const [rangeChapter] =
      name && NUMBER_RANGE.test(query) ? findNamedChapters(name, chapters) : [];
    return rangeChapter && rangeChapter.id !== firstNumber
      ? parseVerse(rangeChapter, firstNumber)
      : parseVerse(chapters[firstNumber - 1], secondNumber);
  }
  if (name === '') {
    const matches = filterChapters(String(firstNumber), chapters);
    return matches.length > 0 ? listChapters(matches) : INVALID_CHAPTER_NUMBER;
  }

  const namedChapters = findNamedChapters(name, chapters);
  const candidates = namedChapters.length > 0 ? namedChapters : filterChapters(name, chapters);
  return candidates.length === 1
    ? parseVerse(candidates[0], firstNumber)
    : listChapters(candidates);
}

const INVALID_CHAPTER_NUMBER: VerseQuery = {
  kind: 'invalid',
  message: `Enter a chapter from 1 to ${CHAPTER_COUNT}`,
};

function parseVerse(chapter: Chapter | undefined, number: number): VerseQuery {
  if (!chapter) return INVALID_CHAPTER_NUMBER;
  const reference = { chapter: chapter.id, number };
  if (isValidReference(reference)) return { kind: 'verse', reference };
  return { kind: 'invalid', message: `${chapter.nameLatin} has ${chapter.verseCount} verses` };
}

function parseJuz(juz: number | undefined): VerseQuery {
  if (juz !== undefined && juz >= 1 && juz <= JUZ_COUNT) return { kind: 'juz', juz };
  return { kind: 'invalid', message: `Enter a juz from 1 to ${JUZ_COUNT}` };
}

function listChapters(chapters: readonly Chapter[]): VerseQuery {
  if (chapters.length > 0) return { kind: 'chapters', chapters };
  return { kind: 'invalid', message: 'No chapter has that name. Try 2:255 or Baqarah 255.' };
}
