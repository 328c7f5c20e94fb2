import type { MushafLine, VerseId } from '@/quran/types';

import { groupByVerse, type Line } from './pageLines';

/** The horizontal band of a page that holds one heading, basmala or verse. Measured in lines. */
export interface PageRegion {
  kind: MushafLine['kind'];
  verseId: VerseId;
  start: number;
  end: number;
}

/**
 * Returns bands that do not overlap, in reading order from top to bottom. Verses that share a line
 * share its height, so a screen reader that sorts by position still reads them in order.
 */
export function findPageRegions(lines: readonly Line[]): PageRegion[] {
  const regions: PageRegion[] = [];
  lines.forEach(({ kind, words }, lineIndex) => {
    const segments = groupByVerse(words);
    segments.forEach(({ verseId }, segmentIndex) => {
      const start = lineIndex + segmentIndex / segments.length;
      const end = lineIndex + (segmentIndex + 1) / segments.length;
      const previous = regions.at(-1);
      if (previous?.kind === kind && previous.verseId === verseId) previous.end = end;
      else regions.push({ kind, verseId, start, end });
    });
  });
  return regions;
}
