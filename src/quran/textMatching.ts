import { splitTokens } from './normalize';
import { highlightRanges, WORD_COUNT_FROM_ANCHOR, type Highlight, type WordRange } from './snippet';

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

interface Token {
  text: string;
  wordIndex: number;
}

interface WordMatch {
  wordIndex: number;
  term: QueryTerm;
}

/** Highlights the query where it occurs exactly as typed, and otherwise every matching word. */
export function findHighlight(spellings: readonly Spelling[], query: TextQuery): Highlight {
  const tokenLists = spellings.map(listTokens);
  const phraseRanges =
    tokenLists
      .map((tokens) => findPhraseRanges(tokens, query.words))
      .find((ranges) => ranges.length > 0) ?? [];
  if (phraseRanges.length > 0) return highlightRanges(phraseRanges);

  const matches = findWordMatches(tokenLists.flat(), query.terms);
  return {
    wordIndexes: new Set(matches.map(({ wordIndex }) => wordIndex)),
    anchorIndex: findDensestAnchor(matches),
  };
}

function listTokens(spelling: Spelling): Token[] {
  const tokens: Token[] = [];
  spelling.forEach((normalizedWord, wordIndex) => {
    for (const text of splitTokens(normalizedWord)) tokens.push({ text, wordIndex });
  });
  return tokens;
}

function findPhraseRanges(tokens: readonly Token[], phraseWords: readonly string[]): WordRange[] {
  const ranges: WordRange[] = [];
  tokens.forEach(({ wordIndex }, start) => {
    const lastToken = tokens[start + phraseWords.length - 1];
    if (lastToken && phraseWords.every((word, index) => tokens[start + index]?.text === word)) {
      ranges.push({ firstIndex: wordIndex, lastIndex: lastToken.wordIndex });
    }
  });
  return ranges;
}

/** Returns one match for each pair of a token and a term, in the order of the display words. */
function findWordMatches(tokens: readonly Token[], terms: readonly QueryTerm[]): WordMatch[] {
  return terms
    .flatMap((term) => {
      const matchingTexts = new Set([term.word, ...term.variants]);
      return tokens
        .filter(
          ({ text }) => matchingTexts.has(text) || (term.isPrefix && text.startsWith(term.word)),
        )
        .map(({ wordIndex }) => ({ wordIndex, term }));
    })
    .sort((first, second) => first.wordIndex - second.wordIndex);
}

/** Returns the first matched word from which a snippet shows the most distinct query words. */
function findDensestAnchor(matches: readonly WordMatch[]): number {
  let best = { wordIndex: 0, termCount: 0 };
  for (const { wordIndex } of matches) {
    const shownMatches = matches.filter(
      (match) =>
        match.wordIndex >= wordIndex && match.wordIndex < wordIndex + WORD_COUNT_FROM_ANCHOR,
    );
    const termCount = new Set(shownMatches.map(({ term }) => term)).size;
    if (termCount > best.termCount) best = { wordIndex, termCount };
  }
  return best.wordIndex;
}
