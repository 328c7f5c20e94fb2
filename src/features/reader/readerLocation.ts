import { parseVerseId } from '@/quran/references';
import { parseTextSection } from '@/quran/sections';
import type { TextSection, VerseReference } from '@/quran/types';

export interface ReaderLocation extends VerseReference {
  section: TextSection;
  /** Zero-based index in the commentary block that contains the verse. */
  paragraphIndex: number | null;
}

export type ReaderParameters = Partial<
  Record<'section' | 'chapter' | 'verse' | 'paragraph', string | undefined>
>;

/** Returns null unless the route parameters name a section, a verse and at most a paragraph. */
export function parseReaderLocation(parameters: ReaderParameters): ReaderLocation | null {
  const { chapter, verse, paragraph } = parameters;
  const section = parseTextSection(parameters.section);
  const reference = parseVerseId(`${chapter}:${verse}`);
  if (!section || !reference) return null;
  if (paragraph === undefined) return { section, ...reference, paragraphIndex: null };
  return /^\d+$/.test(paragraph)
    ? { section, ...reference, paragraphIndex: Number(paragraph) }
    : null;
}

export function formatReaderParameters(location: ReaderLocation): ReaderParameters {
  return {
    section: location.section,
    chapter: String(location.chapter),
    verse: String(location.number),
    paragraph: location.paragraphIndex?.toString(),
  };
}

export function isSameLocation(left: ReaderLocation, right: ReaderLocation): boolean {
  return (
    left.section === right.section &&
    left.chapter === right.chapter &&
    left.number === right.number &&
    left.paragraphIndex === right.paragraphIndex
  );
}
