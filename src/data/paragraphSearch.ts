import { normalizeText } from '@/quran/normalize';
import { TAFSEER_SCOPES, type TafseerScope } from '@/quran/searchResults';

import type { SqlExecutor } from './database';
import { formatLooseTerm, quoteFtsString } from './queryTerms';
import { MAX_PARAGRAPH_COUNT, PARAGRAPH_TABLES } from './contentSchema';
import type { TextMatch } from './textSearch';

/** How many of the query's distinct words a paragraph holds. */
export interface ParagraphScore {
  paragraphIndex: number;
  looseCount: number;
  exactCount: number;
}

interface Paragraph {
  paragraphIndex: number;
  text: string;
}

/** Lists the matching paragraphs of each commentary block in `matches`, best first. */
export async function selectParagraphScores(
  database: SqlExecutor,
  matches: TextMatch[],
): Promise<Map<TextMatch, ParagraphScore[]>> {
  const scoresByMatch = new Map<TextMatch, ParagraphScore[]>();
  for (const scope of TAFSEER_SCOPES) {
    const blockMatches = matches.filter((match) => match.scope === scope);
    const terms = blockMatches[0]?.query.terms;
    if (!terms) continue;
    const verseIndexes = blockMatches.map(({ verseIndex }) => verseIndex);
    const countMatches = (expressions: string[]): Promise<Map<number, number>> =>
      countMatchedExpressions(database, scope, verseIndexes, expressions);
    const looseCounts = await countMatches(terms.map(formatLooseTerm));
    const exactCounts = await countMatches(terms.map(({ word }) => quoteFtsString(word)));

    for (const match of blockMatches) {
      const scores = [...looseCounts]
        .filter(([rowId]) => Math.floor(rowId / MAX_PARAGRAPH_COUNT) === match.verseIndex)
        .map(([rowId, looseCount]) => ({
          paragraphIndex: rowId % MAX_PARAGRAPH_COUNT,
          looseCount,
          exactCount: exactCounts.get(rowId) ?? 0,
        }));
      scoresByMatch.set(match, scores.sort(compareScores));
    }
  }
  return scoresByMatch;
}

/** Returns the first paragraph that holds the query as a phrase, or else the best of `scores`. */
export async function selectBestParagraph(
  database: SqlExecutor,
  blockId: string,
  { rank, query }: TextMatch,
  scores: ParagraphScore[],
): Promise<Paragraph> {
  if (rank === 'phrase' && query.words.length > 1) {
    const phrase = ` ${query.words.join(' ')} `;
    for (const { paragraphIndex, exactCount } of scores) {
      if (exactCount < query.terms.length) break;
      const paragraph = await selectParagraph(database, blockId, paragraphIndex);
      if (` ${normalizeText(paragraph.text)} `.includes(phrase)) return paragraph;
    }
  }
  return selectParagraph(database, blockId, scores[0]?.paragraphIndex ?? 0);
}

/** Maps the `rowid` of each paragraph in the given blocks to the count of expressions it matches. */
async function countMatchedExpressions(
  database: SqlExecutor,
  scope: TafseerScope,
  verseIndexes: number[],
  expressions: string[],
): Promise<Map<number, number>> {
  const table = PARAGRAPH_TABLES[scope];
  // FTS5 skips to a rowid bound only if it is an integer, and drivers may bind numbers as reals.
  const row = await database.selectFirst<{ rowIds: string }>(
    `SELECT json_group_array(${table}.rowid) AS rowIds
     FROM json_each(?) AS expression CROSS JOIN ${table}
     WHERE ${table} MATCH expression.value
       AND ${table}.rowid BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER)
       AND ${table}.rowid / ${MAX_PARAGRAPH_COUNT} IN (SELECT value FROM json_each(?))`,
    [
      JSON.stringify(expressions),
      Math.min(...verseIndexes) * MAX_PARAGRAPH_COUNT,
      (Math.max(...verseIndexes) + 1) * MAX_PARAGRAPH_COUNT,
      JSON.stringify(verseIndexes),
    ],
  );
  const counts = new Map<number, number>();
  for (const rowId of JSON.parse(row?.rowIds ?? '[]') as number[]) {
    counts.set(rowId, (counts.get(rowId) ?? 0) + 1);
  }
  return counts;
}

async function selectParagraph(
  database: SqlExecutor,
  blockId: string,
  paragraphIndex: number,
): Promise<Paragraph> {
  const paragraph = await database.selectFirst<Paragraph>(
    `SELECT paragraph_index AS paragraphIndex, text FROM tafseer_paragraphs
     WHERE block_id = ? AND paragraph_index = ?`,
    [blockId, paragraphIndex],
  );
  if (!paragraph) throw new RangeError(`Block ${blockId} has no paragraph ${paragraphIndex}`);
  return paragraph;
}

function compareScores(first: ParagraphScore, second: ParagraphScore): number {
  return (
    second.looseCount - first.looseCount ||
    second.exactCount - first.exactCount ||
    first.paragraphIndex - second.paragraphIndex
  );
}
