import { splitTokens } from '@/quran/normalize';
import {
  isTafseerScope,
  TEXT_SCOPES,
  type SearchScope,
  type TextScope,
} from '@/quran/searchResults';
import type { TextQuery } from '@/quran/textMatching';

import { SEARCH_TABLES } from './contentSchema';
import type { SqlExecutor } from './database';
import { buildTextQuery, formatLooseTerm, quoteFtsString } from './queryTerms';

/** Natural text has fewer words than this per distinct word. */
const MAX_WORDS_PER_TERM = 4;

/** Best first. The server ranks by the same rules. */
const MATCH_RANKS = ['phrase', 'exactWords', 'looseWords'] as const;
type MatchRank = (typeof MATCH_RANKS)[number];

export interface TextMatch {
  scope: TextScope;
  /** The index of the verse, or of the commentary block's first verse. */
  verseIndex: number;
  rank: MatchRank;
  query: TextQuery;
}

/** Returns every match of `normalizedQuery`, in the order of the results. */
export async function selectTextMatches(
  database: SqlExecutor,
  normalizedQuery: string,
  scope: SearchScope,
): Promise<TextMatch[]> {
  const words = splitTokens(normalizedQuery);
  const matches: TextMatch[] = [];
  const verseMatches = new Map<number, TextMatch>();
  for (const textScope of scope === 'all' ? TEXT_SCOPES : [scope]) {
    const query = await buildTextQuery(database, words, textScope);
    for (const match of await selectScopeMatches(database, query, textScope)) {
      const rival = verseMatches.get(match.verseIndex);
      if (isTafseerScope(textScope)) matches.push(match);
      else if (!rival || compareRanks(match, rival) < 0) verseMatches.set(match.verseIndex, match);
    }
  }
  // The sort is stable, which keeps an English block before the Urdu block of the same verse.
  return [...verseMatches.values(), ...matches].sort(compareMatches);
}

/** Each rank's rows are a subset of the next rank's, so a row has the best rank that lists it. */
async function selectScopeMatches(
  database: SqlExecutor,
  query: TextQuery,
  scope: TextScope,
): Promise<TextMatch[]> {
  const selectRows = (expression: string): Promise<number[]> =>
    selectRowIds(database, SEARCH_TABLES[scope], expression);

  const looseRows = await selectRows(query.terms.map(formatLooseTerm).join(' AND '));
  if (looseRows.length === 0) return [];
  const exactRows = new Set(
    await selectRows(query.terms.map(({ word }) => quoteFtsString(word)).join(' AND ')),
  );
  const phraseRows =
    query.words.length > 1 ? new Set(await selectPhraseRowIds(database, query, scope)) : exactRows;

  const getRank = (rowId: number): MatchRank => {
    if (phraseRows.has(rowId)) return 'phrase';
    return exactRows.has(rowId) ? 'exactWords' : 'looseWords';
  };
  return looseRows.map((verseIndex) => ({ scope, verseIndex, rank: getRank(verseIndex), query }));
}

/**
 * FTS5 reads a word's positions again for each repetition in a phrase, so a very repetitive phrase
 * is matched in full only if its start occurs.
 */
async function selectPhraseRowIds(
  database: SqlExecutor,
  { words, terms }: TextQuery,
  scope: TextScope,
): Promise<number[]> {
  const selectRows = (phraseWords: readonly string[]): Promise<number[]> =>
    selectRowIds(database, SEARCH_TABLES[scope], quoteFtsString(phraseWords.join(' ')));

  const leadingWords = words.slice(0, terms.length * MAX_WORDS_PER_TERM);
  const rowIds = await selectRows(leadingWords);
  return rowIds.length > 0 && leadingWords.length < words.length ? selectRows(words) : rowIds;
}

/** One JSON value crosses the native boundary much faster than thousands of rows. */
async function selectRowIds(
  database: SqlExecutor,
  table: string,
  expression: string,
): Promise<number[]> {
  const row = await database.selectFirst<{ rowIds: string }>(
    `SELECT json_group_array(rowid) AS rowIds FROM ${table} WHERE ${table} MATCH ?`,
    [expression],
  );
  return JSON.parse(row?.rowIds ?? '[]') as number[];
}

function compareRanks(first: TextMatch, second: TextMatch): number {
  return MATCH_RANKS.indexOf(first.rank) - MATCH_RANKS.indexOf(second.rank);
}

function compareMatches(first: TextMatch, second: TextMatch): number {
  return (
    compareRanks(first, second) ||
    Number(isTafseerScope(first.scope)) - Number(isTafseerScope(second.scope)) ||
    first.verseIndex - second.verseIndex
  );
}
