import { normalizeText, splitTokens } from './normalize';
import { highlightRanges, WORD_COUNT_FROM_ANCHOR, type Highlight, type WordRange } from './snippet';

/** Best first. The server ranks by the same rules. */
export const MATCH_RANKS = ['phrase', 'exactWords', 'looseWords'] as const;
export type MatchRank = (typeof MATCH_RANKS)[number];

/** One distinct word of a query, with the tokens that it matches besides itself. */
export interface QueryTerm {
  word: string;
  /** Its inflections, and its forms with attached particles. */
  variants: readonly string[];
  isPrefix: boolean;
}

export interface TextQuery {
  /** The normalized words in their typed order. */
  words: readonly string[];
  terms: readonly QueryTerm[];
}

/** The normalized text of each display word: no token, one, or several joined by spaces. */
export type Spelling = readonly string[];

/**
 * Returns the index of the first paragraph that holds the phrase, or else of the first that holds
 * the most query words. `rank` is the whole block's; it tells when no better paragraph can follow.
 */
export function findBestParagraph(
  paragraphs: readonly string[],
  query: TextQuery,
  rank: MatchRank,
): number {
  const termCount = query.terms.length;
  // One more matched word outweighs any number of exact matches.
  const getScore = (looseCount: number, exactCount: number): number =>
    looseCount * (termCount + 1) + exactCount;
  const highestScore = getScore(termCount, rank === 'looseWords' ? termCount - 1 : termCount);
  const phrase = ` ${query.words.join(' ')} `;

  let best = { index: 0, score: 0 };
  for (const [index, paragraph] of paragraphs.entries()) {
    const text = ` ${normalizeText(paragraph)} `;
    if (rank === 'phrase' && text.includes(phrase)) return index;
    const looseTerms = query.terms.filter((term) => containsTerm(text, term));
    const exactTerms = looseTerms.filter(({ word }) => text.includes(` ${word} `));
    const score = getScore(looseTerms.length, exactTerms.length);
    if (rank !== 'phrase' && score === highestScore) return index;
    if (score > best.score) best = { index, score };
  }
  return best.index;
}

/** Highlights a phrase of several words where it occurs, and otherwise every matching word. */
export function findHighlight(spellings: readonly Spelling[], query: TextQuery): Highlight {
  const phraseRanges =
    spellings
      .map((spelling) => findPhraseRanges(spelling, query.words))
      .find((ranges) => ranges.length > 0) ?? [];
  if (phraseRanges.length > 0 && query.words.length > 1) return highlightRanges(phraseRanges);

  const matches = findWordMatches(spellings, query.terms);
  return {
    wordIndexes: new Set(matches.map(({ wordIndex }) => wordIndex)),
    anchorIndex: phraseRanges[0]?.firstIndex ?? findDensestAnchor(matches),
  };
}

/** `paddedText` is normalized text with a space at each end. */
function containsTerm(paddedText: string, { word, variants, isPrefix }: QueryTerm): boolean {
  return (
    paddedText.includes(isPrefix ? ` ${word}` : ` ${word} `) ||
    variants.some((variant) => paddedText.includes(` ${variant} `))
  );
}

function findPhraseRanges(spelling: Spelling, phraseWords: readonly string[]): WordRange[] {
  const tokens = spelling.flatMap((text, wordIndex) =>
    splitTokens(text).map((token) => ({ token, wordIndex })),
  );
  return tokens.flatMap(({ wordIndex }, start) => {
    const lastToken = tokens[start + phraseWords.length - 1];
    return lastToken && phraseWords.every((word, index) => tokens[start + index]?.token === word)
      ? [{ firstIndex: wordIndex, lastIndex: lastToken.wordIndex }]
      : [];
  });
}

interface WordMatch {
  wordIndex: number;
  terms: QueryTerm[];
}

function findWordMatches(spellings: readonly Spelling[], terms: readonly QueryTerm[]): WordMatch[] {
  const matchers = terms.map((term) => ({ term, tokens: new Set([term.word, ...term.variants]) }));
  return (spellings[0] ?? []).flatMap((_, wordIndex) => {
    const wordTokens = spellings.flatMap((spelling) => splitTokens(spelling[wordIndex] ?? ''));
    const matchedTerms = matchers
      .filter(({ term, tokens }) =>
        wordTokens.some(
          (token) => tokens.has(token) || (term.isPrefix && token.startsWith(term.word)),
        ),
      )
      .map(({ term }) => term);
    return matchedTerms.length > 0 ? [{ wordIndex, terms: matchedTerms }] : [];
  });
}

/** Returns the first matched word from which a snippet shows the most distinct query words. */
function findDensestAnchor(matches: readonly WordMatch[]): number {
  let best = { wordIndex: 0, termCount: 0 };
  for (const [matchIndex, { wordIndex }] of matches.entries()) {
    const shownTerms = matches
      .slice(matchIndex, matchIndex + WORD_COUNT_FROM_ANCHOR)
      .filter((match) => match.wordIndex < wordIndex + WORD_COUNT_FROM_ANCHOR)
      .flatMap((match) => match.terms);
    const termCount = new Set(shownTerms).size;
    if (termCount > best.termCount) best = { wordIndex, termCount };
  }
  return best.wordIndex;
}
