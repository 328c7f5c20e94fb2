import { splitHafsWords } from '@/quran/hafs';
import { normalizeText, normalizeWords, splitTokens } from '@/quran/normalize';
import { buildPhoneticKey } from '@/quran/phonetic';
import { formatVerseId, getVerseIndex } from '@/quran/references';
import type { TextScope } from '@/quran/searchResults';
import { splitDisplayWords } from '@/quran/snippet';
import type { VerseId } from '@/quran/types';

import type { ContentTafseerBlock, ContentVerse, TextContent } from '../types';
import { alignSpelling } from './alignSpelling';

interface SearchParagraph {
  words: string[];
  /** The normalized text of each word: ordinary spelling first and, for Arabic, then Uthmani. */
  spellings: string[][];
}

/** One verse in one text, or one commentary block. */
export interface SearchDocument {
  scope: TextScope;
  ref: VerseId;
  verseIndex: number;
  phoneticKey?: string;
  block?: { id: string; toVerse: number };
  paragraphs: SearchParagraph[];
}

export function buildDocuments({
  verses,
  tafseerBlocks,
}: Pick<TextContent, 'verses' | 'tafseerBlocks'>): SearchDocument[] {
  return [
    ...verses.map(buildArabicDocument),
    ...verses.map((verse) => buildTranslationDocument('en', verse, verse.english)),
    ...verses.map((verse) => buildTranslationDocument('ur', verse, verse.urdu)),
    ...verses.map((verse) => buildTranslationDocument('roman', verse, verse.romanUrdu)),
    ...tafseerBlocks.map(buildBlockDocument),
  ];
}

/** Returns the distinct tokens of the documents in `scopes`. */
export function collectTokens(
  documents: SearchDocument[],
  scopes: readonly TextScope[],
): Set<string> {
  const normalizedWords = new Set<string>();
  for (const { scope, paragraphs } of documents) {
    if (!scopes.includes(scope)) continue;
    for (const spelling of paragraphs.flatMap(({ spellings }) => spellings)) {
      for (const normalizedWord of spelling) normalizedWords.add(normalizedWord);
    }
  }
  return new Set([...normalizedWords].flatMap(splitTokens));
}

function buildArabicDocument(verse: ContentVerse): SearchDocument {
  const words = splitHafsWords(verse.arabic);
  const uthmani = normalizeWords(words);
  const ordinary = alignSpelling(splitTokens(normalizeText(verse.arabicSimple)), uthmani);
  if (!ordinary) throw new Error(`arabicSimple of verse ${verse.id} does not align with arabic`);
  return {
    scope: 'ar',
    ref: verse.id,
    verseIndex: getVerseIndex(verse),
    phoneticKey: buildPhoneticKey(verse.wordTransliterations),
    paragraphs: [{ words, spellings: [ordinary, uthmani] }],
  };
}

function buildTranslationDocument(
  scope: TextScope,
  verse: ContentVerse,
  text: string,
): SearchDocument {
  return {
    scope,
    ref: verse.id,
    verseIndex: getVerseIndex(verse),
    paragraphs: [buildParagraph(text)],
  };
}

function buildBlockDocument(block: ContentTafseerBlock): SearchDocument {
  const firstVerse = { chapter: block.chapter, number: block.fromVerse };
  return {
    scope: block.language === 'en' ? 'tafseerEn' : 'tafseerUr',
    ref: formatVerseId(firstVerse),
    verseIndex: getVerseIndex(firstVerse),
    block: { id: block.id, toVerse: block.toVerse },
    paragraphs: block.paragraphs.map(({ text }) => buildParagraph(text)),
  };
}

function buildParagraph(text: string): SearchParagraph {
  const words = splitDisplayWords(text);
  return { words, spellings: [normalizeWords(words)] };
}
