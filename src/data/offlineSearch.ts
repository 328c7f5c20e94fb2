import { splitHafsWords } from '@/quran/hafs';
import { normalizeWords } from '@/quran/normalize';
import { formatVerseId, getReferenceAtIndex } from '@/quran/references';
import {
  isTafseerScope,
  type SearchItem,
  type SearchRequest,
  type SearchResults,
  type TafseerScope,
  type VerseScope,
} from '@/quran/searchResults';
import { getSectionLanguage } from '@/quran/sections';
import { buildSnippet, highlightRanges, splitDisplayWords } from '@/quran/snippet';
import { findHighlight, type TextQuery } from '@/quran/textMatching';

import type { SqlExecutor } from './database';
import { selectBestParagraph, selectParagraphScores, type ParagraphScore } from './paragraphSearch';
import { searchPhoneticKeys, type PhoneticMatch } from './phoneticSearch';
import { SPELLING_SEPARATOR } from './contentSchema';
import { selectTextMatches, type TextMatch } from './textSearch';
import { selectVerse } from './verses';

const VERSE_TEXT_COLUMNS: Record<VerseScope, string> = {
  ar: 'arabic',
  en: 'english',
  ur: 'urdu',
  roman: 'roman_urdu',
};

/** Searches the bundled index. Unlike the server, it corrects no spelling. */
export async function searchOffline(
  database: SqlExecutor,
  { q, scope, phonetic, offset, limit }: SearchRequest,
): Promise<SearchResults> {
  if (phonetic) {
    const { total, matches } = await searchPhoneticKeys(database, q, { offset, limit });
    const items = await Promise.all(matches.map((match) => buildPhoneticItem(database, match)));
    return { items, total };
  }
  const matches = await selectTextMatches(database, q, scope);
  const pageMatches = matches.slice(offset, offset + limit);
  const paragraphScores = await selectParagraphScores(database, pageMatches);
  const items = await Promise.all(
    pageMatches.map((match) =>
      isTafseerScope(match.scope)
        ? buildTafseerItem(database, match, match.scope, paragraphScores.get(match) ?? [])
        : buildVerseItem(database, match, match.scope),
    ),
  );
  return { items, total: matches.length };
}

async function buildPhoneticItem(database: SqlExecutor, match: PhoneticMatch): Promise<SearchItem> {
  const { arabic } = await selectVerse(database, match.verseId);
  const highlight = highlightRanges([
    { firstIndex: match.firstWordIndex, lastIndex: match.lastWordIndex },
  ]);
  const snippet = buildSnippet(splitHafsWords(arabic), highlight);
  return { ref: match.verseId, kind: 'verse', scope: 'ar', snippet };
}

async function buildVerseItem(
  database: SqlExecutor,
  { verseIndex, query }: TextMatch,
  scope: VerseScope,
): Promise<SearchItem> {
  const verse = await database.selectFirst<{ id: string; text: string; ordinarySpelling: string }>(
    `SELECT id, ${VERSE_TEXT_COLUMNS[scope]} AS text, arabic_normalized AS ordinarySpelling
     FROM verses WHERE verse_index = ?`,
    [verseIndex],
  );
  if (!verse) throw new RangeError(`verseIndex ${verseIndex} is not in the verses table`);
  const snippet =
    scope === 'ar'
      ? buildArabicSnippet(verse.text, verse.ordinarySpelling, query)
      : buildTextSnippet(verse.text, query);
  return { ref: verse.id, kind: 'verse', scope, snippet };
}

async function buildTafseerItem(
  database: SqlExecutor,
  match: TextMatch,
  scope: TafseerScope,
  paragraphScores: ParagraphScore[],
): Promise<SearchItem> {
  const { verseIndex, query } = match;
  const reference = getReferenceAtIndex(verseIndex);
  const block = await database.selectFirst<{ id: string; toVerse: number }>(
    `SELECT id, to_verse AS toVerse FROM tafseer_blocks
     WHERE language = ? AND chapter = ? AND from_verse = ?`,
    [getSectionLanguage(scope), reference.chapter, reference.number],
  );
  if (!block) throw new RangeError(`No ${scope} block starts at verseIndex ${verseIndex}`);
  const { paragraphIndex, text } = await selectBestParagraph(
    database,
    block.id,
    match,
    paragraphScores,
  );
  return {
    ref: formatVerseId(reference),
    kind: 'tafseer',
    scope,
    snippet: buildTextSnippet(text, query),
    block: { ...block, paragraphIndex },
  };
}

function buildArabicSnippet(arabic: string, ordinarySpelling: string, query: TextQuery): string {
  const words = splitHafsWords(arabic);
  const spellings = [ordinarySpelling.split(SPELLING_SEPARATOR), normalizeWords(words)];
  return buildSnippet(words, findHighlight(spellings, query));
}

function buildTextSnippet(text: string, query: TextQuery): string {
  const words = splitDisplayWords(text);
  return buildSnippet(words, findHighlight([normalizeWords(words)], query));
}
