/** The counts of ordinary tokens and of Uthmani words that can correspond, commonest first. */
const GROUP_SIZES = [
  { tokenCount: 1, wordCount: 1 },
  { tokenCount: 2, wordCount: 1 },
  { tokenCount: 3, wordCount: 1 },
  { tokenCount: 1, wordCount: 2 },
] as const;

/**
 * Distributes a verse's tokens in ordinary spelling over its normalized Uthmani words. The two
 * divide some words differently: يا ايها is one Uthmani word, and بعدما is two. A token that spans
 * two words goes to the first. Returns null when the two are not the same text.
 */
export function alignSpelling(ordinaryTokens: string[], uthmaniWords: string[]): string[] | null {
  const spelling: string[] = [];
  let tokenIndex = 0;
  while (spelling.length < uthmaniWords.length && tokenIndex < ordinaryTokens.length) {
    const tokens = ordinaryTokens.slice(tokenIndex, tokenIndex + 3);
    const words = uthmaniWords.slice(spelling.length, spelling.length + 2);
    const { tokenCount, wordCount } =
      GROUP_SIZES.find(
        (size) =>
          getConsonants(tokens.slice(0, size.tokenCount)) ===
          getConsonants(words.slice(0, size.wordCount)),
      ) ?? GROUP_SIZES[0];
    spelling.push(tokens.slice(0, tokenCount).join(' '));
    if (wordCount === 2) spelling.push('');
    tokenIndex += tokenCount;
  }
  const isComplete =
    spelling.length === uthmaniWords.length && tokenIndex === ordinaryTokens.length;
  return isComplete ? spelling : null;
}

/** Drops what the spellings differ in: long vowels, hamza, and a lam or nun assimilated to a lam. */
function getConsonants(tokens: string[]): string {
  return tokens
    .join('')
    .replace(/[اويء]/g, '')
    .replace(/[لن]+ل/g, 'ل');
}
