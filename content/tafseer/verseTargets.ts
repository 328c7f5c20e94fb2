import { formatVerseId } from '@/quran/references';
import type { Language, VerseId } from '@/quran/types';
import { splitLeadingVerseLabel, type VerseLabel } from '@/quran/verseLabels';

import type { ContentTafseerBlock } from '../types';

/** The paragraph at which a verse's commentary begins. */
export interface VerseTarget {
  language: Language;
  verseId: VerseId;
  blockId: string;
  paragraphIndex: number;
}

interface LocatedLabel extends VerseLabel {
  blockId: string;
  paragraphIndex: number;
}

/**
 * Finds each verse's label in its own block, else in the chapter's next block, else takes the
 * nearest earlier label in its own block. A verse with none of these gets no target.
 */
export function findVerseTargets(blocks: ContentTafseerBlock[]): VerseTarget[] {
  const labelledBlocks = blocks.filter((block) => block.language === 'ur');
  return labelledBlocks.flatMap((block, blockIndex) => {
    const { language, chapter, fromVerse, toVerse } = block;
    const ownLabels = locateLabels(block);
    const nextBlock = labelledBlocks[blockIndex + 1];
    const labels = [
      ...ownLabels,
      ...(nextBlock?.chapter === chapter ? locateLabels(nextBlock) : []),
    ];

    const targets: VerseTarget[] = [];
    for (let number = fromVerse; number <= toVerse; number += 1) {
      const label =
        labels.find((candidate) => candidate.fromVerse <= number && number <= candidate.toVerse) ??
        ownLabels.findLast(
          (candidate) => fromVerse <= candidate.toVerse && candidate.toVerse < number,
        );
      if (!label) continue;
      const { blockId, paragraphIndex } = label;
      targets.push({
        language,
        verseId: formatVerseId({ chapter, number }),
        blockId,
        paragraphIndex,
      });
    }
    return targets;
  });
}

function locateLabels(block: ContentTafseerBlock): LocatedLabel[] {
  return block.paragraphs.flatMap((paragraph, paragraphIndex) => {
    const { label } = splitLeadingVerseLabel(paragraph.text);
    return label ? [{ ...label, blockId: block.id, paragraphIndex }] : [];
  });
}
