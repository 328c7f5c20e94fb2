import { CHAPTER_ALIASES } from './chapterAliases';
import { normalizeText } from './normalize';
import type { Chapter } from './types';

/** "Surah" and its variants, with the "e" of "Surah-e-Kahf" or the "ul" of "Surat ul Mulk". */
const CHAPTER_WORD = /^(?:s(?:u|oo)ra[ht]?(?: ?ul)?(?: e)?|chapter|سور[هت])(?: |$)/;
const ARTICLE = /^(?:(?:a[lnrstzd]|ash|adh|el|the) |ال ?)/;

/** Merges the ways in which Latin letters spell one Arabic sound. Applied in order. */
const SPELLING_RULES: readonly [RegExp, string][] = [
  [/[ ء]/g, ''],
  [/th/g, 's'],
  [/dh/g, 'z'],
  [/q/g, 'k'],
  [/[eiy]+/g, 'i'],
  [/[ouvw]+/g, 'u'],
  [/(.)\1+/g, '$1'],
  [/ah$/, 'a'],
];

function createSpellingKey(name: string): string {
  return SPELLING_RULES.reduce((key, [pattern, letters]) => key.replace(pattern, letters), name);
}

function removeVowels(key: string): string {
  return key.replace(/[aiu]/g, '');
}

const nameKeyCache = new WeakMap<Chapter, string[]>();

/** A chapter's names as spelling keys: as written, without the article, and with a plain "al". */
function getNameKeys(chapter: Chapter): string[] {
  const cachedKeys = nameKeyCache.get(chapter);
  if (cachedKeys) return cachedKeys;
  const names = [chapter.nameLatin, chapter.nameArabic, ...(CHAPTER_ALIASES[chapter.id] ?? [])];
  const keys = names.map(normalizeText).flatMap((name) => {
    const bareName = name.replace(ARTICLE, '');
    return [name, bareName, `al ${bareName}`, `el ${bareName}`].map(createSpellingKey);
  });
  nameKeyCache.set(chapter, keys);
  return keys;
}

function filterByNameKey(
  chapters: readonly Chapter[],
  isMatch: (key: string) => boolean,
): Chapter[] {
  return chapters.filter((chapter) => getNameKeys(chapter).some(isMatch));
}

function normalizeChapterQuery(query: string): string {
  return normalizeText(query).replace(CHAPTER_WORD, '');
}

/** Returns the chapters that `query` names in full, by spelling or else by its consonants. */
export function findNamedChapters(query: string, chapters: readonly Chapter[]): Chapter[] {
  const queryKey = createSpellingKey(normalizeChapterQuery(query));
  const exactMatches = filterByNameKey(chapters, (key) => key === queryKey);
  const consonants = removeVowels(queryKey);
  if (exactMatches.length > 0 || consonants.length < 2) return exactMatches;
  return filterByNameKey(chapters, (key) => removeVowels(key) === consonants);
}

/** Returns the chapters that match a number or the start of a name, best match first. */
export function filterChapters(query: string, chapters: readonly Chapter[]): readonly Chapter[] {
  const text = normalizeChapterQuery(query);
  if (text === '') return chapters;
  if (/^\d+$/.test(text)) {
    return chapters.filter(({ id }) => String(id).startsWith(String(Number(text))));
  }

  const queryKey = createSpellingKey(text);
  const spellingMatches = new Set([
    ...filterByNameKey(chapters, (key) => key === queryKey),
    ...filterByNameKey(chapters, (key) => key.startsWith(queryKey)),
    ...chapters.filter(({ nameEnglish }) => ` ${normalizeText(nameEnglish)}`.includes(` ${text}`)),
  ]);
  if (spellingMatches.size > 0) return [...spellingMatches];

  const namedChapters = findNamedChapters(query, chapters);
  const consonants = removeVowels(queryKey);
  if (namedChapters.length > 0 || consonants.length < 2) return namedChapters;
  return filterByNameKey(chapters, (key) => removeVowels(key).startsWith(consonants));
}
