/** A mark in the Urdu commentary, such as "[5]", at which the commentary on those verses begins. */
export interface VerseLabel {
  /** Index of the opening bracket. */
  start: number;
  /** Index after the closing bracket. */
  end: number;
  fromVerse: number;
  toVerse: number;
}

// Matches "[5]", "[4,3]", "[18، 19]" and "[114-112]". Two labels have a stray U+064B after "[".
const LABEL_PATTERN = /\[\u064b?(\d{1,3}(?: ?[-,،] ?\d{1,3})*)\]/g;

export function findVerseLabels(text: string): VerseLabel[] {
  return Array.from(text.matchAll(LABEL_PATTERN), (match) => {
    const verseNumbers = (match[1] ?? '').split(/[-,،]/).map(Number);
    return {
      start: match.index,
      end: match.index + match[0].length,
      fromVerse: Math.min(...verseNumbers),
      toVerse: Math.max(...verseNumbers),
    };
  });
}

/** Separates the label with which `text` begins, if there is one, from the text after it. */
export function splitLeadingVerseLabel(text: string): {
  label: VerseLabel | null;
  remainder: string;
} {
  const [label] = findVerseLabels(text);
  if (label?.start !== 0) return { label: null, remainder: text };
  return { label, remainder: text.slice(label.end).trimStart() };
}

export function formatVerseLabel({ fromVerse, toVerse }: VerseLabel): string {
  return fromVerse === toVerse ? String(fromVerse) : `${fromVerse}–${toVerse}`;
}
