/**
 * Phonetic keys and queries share one alphabet, with one letter for each sound that Latin spelling
 * can tell apart. Doubled letters and long vowels are single, w is `u` and y is `i`. Three letters
 * stand for digraphs: `c` (th), `v` (dh) and `x` (kh).
 */

type Replacement = [pattern: RegExp, replacement: string];

/** The source has ee and oo in the names of the disjoined letters, and o for u after a hamza. */
const IRREGULAR_VOWELS: Replacement[] = [
  [/ee/g, 'ī'],
  [/oo/g, 'ū'],
  [/o/g, 'u'],
];

/** Marks the letters that connected or paused recitation drops, by writing them in uppercase. */
const OPTIONAL_LETTER_RULES: Replacement[] = [
  // Ta marbuta is read as t, as h or not at all.
  [/at(?=[AIU]N?$)/, 'aTH'],
  // The connecting vowel of the article, of relative pronouns and of verbs.
  [/(^|-)a?l(?=-|ladh|lat|lāt)/, '$1Al'],
  [/(^|-)i(?!nn|ll|yy)(?=[^aiuāīū]{2})(?![dt]h[aiuāīū])/, '$1I'],
  [/(^|-)u(?=[^aiuāīū]{1,2}'|dh?kh?|nẓ)/, '$1U'],
  // The article's l before a sun letter.
  [/l(?=-[tdrzsṣḍṭẓn])/, 'L'],
  [/^(wa|fa)?lil(?='?[tdrzsṣḍṭẓn])/, '$1liL'],
  // An ayn or hamza that closes a syllable, which some spellings write as k.
  [/([aiuIU])[ʿ'](?![aiuāīūAIU])/g, '$1Q'],
];

const TRANSLITERATION_LETTERS: Replacement[] = [
  [/th/g, 'c'],
  [/kh/g, 'x'],
  [/dh|ẓ/g, 'z'],
  [/sh|ṣ/g, 's'],
  [/gh/g, 'g'],
  [/ḍ/g, 'v'],
  [/ṭ/g, 't'],
  [/ḥ/g, 'h'],
  [/q/g, 'k'],
  [/ā/g, 'a'],
  [/[īy]/g, 'i'],
  [/[ūw]/g, 'u'],
  [/[^a-zA-Z]/g, ''],
];

const CONSONANT_PAIR_RULES: Replacement[] = [
  // `reducePhoneticQuery` reads these pairs as digraphs, which drops their second letter.
  [/([tdvszkg])h/g, '$1H'],
  [/([tdvszkg])x/g, '$1X'],
  [/ts/g, 'tS'],
  [/([dv])l/g, '$1L'],
  [/si(?=[auAU])/g, 'sI'],
  // Assimilation inside a word.
  [/nb/g, 'NMb'],
  [/dt/g, 'Dt'],
];

/** Assimilation of a word's last consonant to the next word's first letter. */
const ASSIMILATION_RULES: Replacement[] = [
  [/n(?= [lrmui])/g, 'N'],
  [/[nN](?= b)/g, 'NM'],
  [/l(?= r)/g, 'L'],
  [/d(?= t)/g, 'D'],
  [/t(?= d)/g, 'T'],
];

const QUERY_SPELLINGS: Replacement[] = [
  // Letters with marks, then the marks themselves.
  [/s\u030c|s\u0327/g, 'sh'],
  [/g\u030c/g, 'j'],
  [/h\u032e/g, 'kh'],
  [/t\u0331/g, 'th'],
  [/d\u0331/g, 'dh'],
  [/ı/g, 'i'],
  [/[\u0300-\u036f]/g, ''],
  // Chat digits. 2 and 3 are hamza and ayn, which keys omit.
  [/3['’]/g, 'gh'],
  [/7['’]|5/g, 'kh'],
  [/7/g, 'H'],
  [/6/g, 't'],
  [/8/g, 'q'],
  [/9/g, 's'],
  // Letters that have another meaning in the key's alphabet.
  [/ch/g, 'kh'],
  [/ck|q/g, 'k'],
  [/c/g, 'j'],
  [/v/g, 'w'],
  // Digraphs.
  [/ng(?!h)/g, 'q'],
  [/s[hy]/g, 's'],
  [/t+[hs]/g, 'c'],
  [/d+zh?|zh/g, 'z'],
  [/d+[hl]/g, 'v'],
  [/k+h/g, 'x'],
  [/gh/g, 'g'],
  [/ph/g, 'f'],
  [/H/g, 'h'],
  [/ee|y/g, 'i'],
  [/w/g, 'u'],
  [/[^a-z]/g, ''],
  [/(.)\1+/g, '$1'],
];

function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** A case ending is a final short vowel or tanween, in a word of more than one syllable. */
function markCaseEnding(word: string): string {
  return word.replace(
    /^(.*[aiuāīū].*)([aiu]n?)$/,
    (_word, stem: string, ending: string) => stem + ending.toUpperCase(),
  );
}

/** The remaining letter is optional only if the whole run was. */
function collapseRepeatedLetters(word: string): string {
  return word.replace(/(.)\1+/gi, (run, letter: string) =>
    run === run.toUpperCase() ? letter : letter.toLowerCase(),
  );
}

function buildWordKey(transliteration: string): string {
  const word = applyReplacements(transliteration.toLowerCase(), IRREGULAR_VOWELS);
  const markedWord = applyReplacements(markCaseEnding(word), OPTIONAL_LETTER_RULES);
  const letters = collapseRepeatedLetters(applyReplacements(markedWord, TRANSLITERATION_LETTERS));
  return applyReplacements(letters, CONSONANT_PAIR_RULES);
}

/**
 * Returns a verse's sounds as one space-separated token per element of `wordTransliterations`.
 * An uppercase letter is optional: a spelling may have it or not. 1:1 is
 * "bismI AlahI ALrahmanI ALrahimI".
 */
export function buildPhoneticKey(wordTransliterations: string[]): string {
  const wordKeys = wordTransliterations.map((transliteration) =>
    transliteration.split(' ').map(buildWordKey).join(''),
  );
  return applyReplacements(wordKeys.join(' '), ASSIMILATION_RULES);
}

/**
 * Returns the sounds of a Latin spelling as lowercase letters with no spaces, or '' when `text` has
 * no Latin letter. Some are ambiguous and match several letters of a key: `c`, `v`, `e`, `o`, `p`,
 * and `q`, which is "ng": n and g, a nasal n, or an ayn in Javanese spelling.
 */
export function reducePhoneticQuery(text: string): string {
  const decomposedText = text.normalize('NFKD').toLowerCase();
  return /[a-z]/.test(decomposedText) ? applyReplacements(decomposedText, QUERY_SPELLINGS) : '';
}
