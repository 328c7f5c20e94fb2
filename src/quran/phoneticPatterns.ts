/** Regular expressions that find a reduced query in phonetic keys, which are one per line. */
export interface PhoneticPatterns {
  /** Matches the query's consonants, with any vowels between them. Global. */
  skeleton: RegExp;
  /** Match the vowels too. Each is stricter than the one before it. */
  refinements: RegExp[];
}

/** Bounds the backtracking of a pattern. Later letters, past about 10 words, are ignored. */
const MAX_QUERY_LENGTH = 64;

/** The key letters for which people type a query letter, where that is more than itself. */
const READINGS: Record<string, string> = {
  c: 'ctsz',
  d: 'dvz',
  e: 'ai',
  h: 'hx',
  j: 'jz',
  k: 'kq',
  o: 'au',
  p: 'fb',
  q: 'ng',
  s: 'sc',
  t: 'tc',
  v: 'vdz',
  x: 'xhks',
  z: 'zv',
};

const OPTIONAL_LETTERS = '[A-Z \\n]*';
const VOWELS_AND_OPTIONAL_LETTERS = '[aiuA-Z \\n]*';

function isVowel(letter: string): boolean {
  return 'aeiou'.includes(letter);
}

/**
 * "ng" may be an ayn, and an e or o beside another vowel may share that vowel's key letter.
 * Consecutive letters are never both optional, since such a pattern backtracks exponentially.
 */
function isOptional(previousLetter: string, letter: string, nextLetter: string): boolean {
  if ('eoq'.includes(previousLetter)) return false;
  const isBesideVowel = isVowel(previousLetter) || isVowel(nextLetter);
  return letter === 'q' || ('eo'.includes(letter) && isBesideVowel);
}

function buildSource(letters: string[], separator: string): string {
  const letterSources = letters.map((letter, index) => {
    const readings = READINGS[letter] ?? letter;
    const source = `[${readings}${readings.toUpperCase()}]`;
    const previousLetter = letters[index - 1];
    const nextLetter = letters[index + 1];
    if (previousLetter === undefined) return source;
    if (nextLetter === undefined) return separator + source;
    // A query has one letter where a word of the key ends with the next word's first letter.
    const innerSource = `${separator}${source}(?:${OPTIONAL_LETTERS}[${readings}])?`;
    return isOptional(previousLetter, letter, nextLetter) ? `(?:${innerSource})?` : innerSource;
  });
  return letterSources.join('');
}

/** `reducedQuery` is a result of `reducePhoneticQuery` that is not empty. */
export function buildPhoneticPatterns(reducedQuery: string): PhoneticPatterns {
  const letters = [...reducedQuery.slice(0, MAX_QUERY_LENGTH)];
  const consonants = letters.filter((letter) => !isVowel(letter));
  const source = buildSource(letters, OPTIONAL_LETTERS);
  const skeletonSource = buildSource(consonants, VOWELS_AND_OPTIONAL_LETTERS);
  const wholeWordsSource = `\\b[A-Z]*${source}[A-Z]*\\b`;
  return {
    skeleton: new RegExp(consonants.length > 0 ? skeletonSource : source, 'g'),
    refinements: [source, wholeWordsSource, `${wholeWordsSource}(?=\\n)`].map(
      (refinementSource) => new RegExp(refinementSource),
    ),
  };
}
