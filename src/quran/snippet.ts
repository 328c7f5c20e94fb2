const MAX_UNCUT_WORD_COUNT = 36;
const WINDOW_WORD_COUNT = 30;
const LEADING_WORD_COUNT = 8;
/** The number of words that a cut snippet shows from its anchor on. */
export const WORD_COUNT_FROM_ANCHOR = WINDOW_WORD_COUNT - LEADING_WORD_COUNT;

const PUNCTUATION = '[!-/:-@[-`{-~“”‘’]';
const EDGE_PUNCTUATION = new RegExp(`^(${PUNCTUATION}*)(.*?)(${PUNCTUATION}*)$`);

export interface Highlight {
  wordIndexes: ReadonlySet<number>;
  /** The word around which a long text is cut. */
  anchorIndex: number;
}

/** The indexes of a run's first and last word. */
export interface WordRange {
  firstIndex: number;
  lastIndex: number;
}

export interface SnippetSegment {
  text: string;
  isMatch: boolean;
}

export function splitDisplayWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

export function highlightRanges(ranges: readonly WordRange[]): Highlight {
  const wordIndexes = new Set<number>();
  for (const { firstIndex, lastIndex } of ranges) {
    for (let index = firstIndex; index <= lastIndex; index += 1) wordIndexes.add(index);
  }
  return { wordIndexes, anchorIndex: ranges[0]?.firstIndex ?? 0 };
}

/** Returns HTML-escaped text around the anchor, with each run of highlighted words in one `<em>`. */
export function buildSnippet(words: readonly string[], highlight: Highlight): string {
  const length = words.length <= MAX_UNCUT_WORD_COUNT ? words.length : WINDOW_WORD_COUNT;
  const start = Math.max(
    0,
    Math.min(highlight.anchorIndex - LEADING_WORD_COUNT, words.length - length),
  );
  const runs: SnippetSegment[] = [];
  words.slice(start, start + length).forEach((word, index) => {
    const isMatch = highlight.wordIndexes.has(start + index);
    const lastRun = runs[runs.length - 1];
    if (lastRun?.isMatch === isMatch) lastRun.text += ` ${word}`;
    else runs.push({ text: word, isMatch });
  });
  const parts = runs.map(({ text, isMatch }) => (isMatch ? emphasizeRun(text) : escapeHtml(text)));
  if (start > 0) parts.unshift('…');
  if (start + length < words.length) parts.push('…');
  return parts.join(' ');
}

/** Splits a snippet into plain text segments. `<em>` is its only markup. */
export function parseSnippet(snippet: string): SnippetSegment[] {
  return snippet
    .split(/<\/?em>/)
    .map((text, index) => ({ text: unescapeHtml(text), isMatch: index % 2 === 1 }))
    .filter(({ text }) => text !== '');
}

function emphasizeRun(text: string): string {
  const [, opening = '', core = '', closing = ''] = EDGE_PUNCTUATION.exec(text) ?? [];
  return `${escapeHtml(opening)}<em>${escapeHtml(core)}</em>${escapeHtml(closing)}`;
}

function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

function unescapeHtml(text: string): string {
  return text.replace(/&lt;/g, '<').replace(/&gt;/g, '>').replace(/&amp;/g, '&');
}
