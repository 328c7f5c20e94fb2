import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import Highlighter from 'lucide-react-native/icons/highlighter';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { getChapter } from '@/data/chapters';
import type { BlockContent } from '@/data/tafseer';
import { copyText, useShareText } from '@/features/verseActions/textSharing';

import { formatPassage, startSelection, type ParagraphRange } from './passage';
import { usePassageSelection } from './PassageContext';

interface PassageButtonsProps {
  block: BlockContent;
  /** The selected paragraphs. Without it, the buttons act on the whole block. */
  range?: ParagraphRange;
}

export function PassageButtons({ block, range }: PassageButtonsProps): ReactElement {
  const shareText = useShareText();
  const { setSelection } = usePassageSelection();
  const subject = range ? 'passage' : 'commentary';
  const color = range ? 'accent' : 'secondaryText';

  function exportText(handleText: (text: string) => unknown): void {
    handleText(formatPassage(block, getChapter(block.chapter).nameLatin, range));
    setSelection(null);
  }

  return (
    <>
      {!range && (
        <IconButton
          label="Select passage"
          glyph={Highlighter}
          color={color}
          onPress={() => setSelection(startSelection(block))}
        />
      )}
      <IconButton
        label={`Copy ${subject}`}
        glyph={Copy}
        color={color}
        onPress={() => exportText(copyText)}
      />
      <IconButton
        label={`Share ${subject}`}
        glyph={Share2}
        color={color}
        onPress={() => exportText(shareText)}
      />
    </>
  );
}
