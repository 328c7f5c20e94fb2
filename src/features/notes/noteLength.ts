/** In Unicode code points. */
export const MAX_NOTE_LENGTH = 5000;

/**
 * One visible character: a flag, or a code point with its marks, skin tone, tags and joined emoji.
 * Hermes has no Intl.Segmenter.
 */
const GRAPHEME =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d[^]?)*/gu;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/**
 * Returns `nextText` within the length limit. Only the inserted text is cut, at a whole character,
 * so a long paste in the middle does not push out the end of the note.
 */
export function limitNoteEdit(previousText: string, nextText: string): string {
  if (countCodePoints(nextText) <= MAX_NOTE_LENGTH) return nextText;
  const { prefix, insertion, suffix } = splitEdit(previousText, nextText);
  return (
    prefix + truncateText(insertion, MAX_NOTE_LENGTH - countCodePoints(prefix + suffix)) + suffix
  );
}

function splitEdit(
  previousText: string,
  nextText: string,
): { prefix: string; insertion: string; suffix: string } {
  const previous = Array.from(previousText);
  const next = Array.from(nextText);
  const isAppended = nextText.startsWith(previousText);
  const suffixLength = isAppended
    ? 0
    : countEqualLeadingItems([...previous].reverse(), [...next].reverse());
  const prefixLength = countEqualLeadingItems(
    previous.slice(0, previous.length - suffixLength),
    next,
  );
  const suffixStart = next.length - suffixLength;
  return {
    prefix: next.slice(0, prefixLength).join(''),
    insertion: next.slice(prefixLength, suffixStart).join(''),
    suffix: next.slice(suffixStart).join(''),
  };
}

function countEqualLeadingItems(left: string[], right: string[]): number {
  const mismatchIndex = left.findIndex((item, index) => item !== right[index]);
  return mismatchIndex === -1 ? left.length : mismatchIndex;
}

function truncateText(text: string, maxLength: number): string {
  let length = 0;
  for (const match of text.matchAll(GRAPHEME)) {
    length += countCodePoints(match[0]);
    if (length > maxLength) return text.slice(0, match.index);
  }
  return text;
}
