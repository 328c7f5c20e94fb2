import { formatVerseId, getVerseCount, VERSE_COUNTS } from '@/quran/references';
import { joinParagraphs } from '@/quran/tafseerText';
import type { Language, VerseId } from '@/quran/types';

import type { ContentTafseerBlock, TafseerEntry } from '../types';
import { requireText } from '../verses';
import { splitParagraphs } from './paragraphs';

const SOURCE_NAMES: Record<Language, string> = { en: 'English commentary', ur: 'Urdu commentary' };

interface VerseRange {
  chapter: number;
  fromVerse: number;
  toVerse: number;
  text: string;
}

/** Merges consecutive verses with equal text into blocks that cover every verse exactly once. */
export function buildTafseerBlocks(
  language: Language,
  entries: TafseerEntry[],
): ContentTafseerBlock[] {
  const sourceName = SOURCE_NAMES[language];
  return mergeRanges(sourceName, indexEntries(sourceName, entries)).map(({ text, ...range }) => {
    const firstVerseId = formatVerseId({ chapter: range.chapter, number: range.fromVerse });
    const paragraphs = splitParagraphs(language, text);
    if (joinParagraphs(paragraphs) !== text) {
      throw new Error(`${sourceName}: the paragraphs at verse ${firstVerseId} lose source text`);
    }
    return { id: `${language}:${firstVerseId}`, language, ...range, paragraphs };
  });
}

function indexEntries(sourceName: string, entries: TafseerEntry[]): Map<VerseId, string> {
  const texts = new Map<VerseId, string>();
  for (const entry of entries) {
    const verseId = formatVerseId(entry);
    if (texts.has(verseId)) throw new Error(`${sourceName}: verse ${verseId} is in two blocks`);
    if (entry.number > getVerseCount(entry.chapter)) {
      throw new Error(`${sourceName}: the block at verse ${verseId} crosses its chapter's end`);
    }
    texts.set(verseId, entry.text);
  }
  return texts;
}

function mergeRanges(sourceName: string, texts: Map<VerseId, string>): VerseRange[] {
  const ranges: VerseRange[] = [];
  VERSE_COUNTS.forEach((verseCount, chapterIndex) => {
    const chapter = chapterIndex + 1;
    for (let number = 1; number <= verseCount; number += 1) {
      const verseId = formatVerseId({ chapter, number });
      if (!texts.has(verseId)) throw new Error(`${sourceName}: verse ${verseId} is in no block`);
      const text = requireText(sourceName, verseId, texts.get(verseId));
      const previous = ranges.at(-1);
      if (previous?.text !== text) {
        ranges.push({ chapter, fromVerse: number, toVerse: number, text });
      } else if (previous.chapter === chapter) {
        previous.toVerse = number;
      } else {
        throw new Error(`${sourceName}: the block at verse ${verseId} crosses a chapter boundary`);
      }
    }
  });
  return ranges;
}
