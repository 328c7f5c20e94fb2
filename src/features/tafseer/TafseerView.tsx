import { useMemo, useState, type ReactElement } from 'react';

import { ChapterRowView } from '@/features/reader/ChapterRowView';
import { useReaderState } from '@/features/reader/readerStore';
import { ReaderView } from '@/features/reader/ReaderView';

import { BlockHeader, VerseGroup } from './BlockCard';
import { Paragraph } from './Paragraph';
import type { PassageSelection } from './passage';
import { PassageContext } from './PassageContext';
import { TafseerBar } from './TafseerBar';
import { isRowOfVerse, type TafseerRow } from './tafseerRows';
import { useTafseerContent } from './useTafseerContent';

function renderRow(row: TafseerRow): ReactElement {
  switch (row.type) {
    case 'blockHeader':
      return <BlockHeader block={row.block} />;
    case 'verseGroup':
      return <VerseGroup row={row} />;
    case 'paragraph':
      return <Paragraph row={row} />;
    default:
      return <ChapterRowView row={row} />;
  }
}

function renderBar(topRow: TafseerRow): ReactElement {
  return <TafseerBar topRow={topRow} />;
}

export function TafseerView(): ReactElement {
  const target = useReaderState((state) => state.target);
  const { stops, ...query } = useTafseerContent(target);

  const [selection, setSelection] = useState<PassageSelection | null>(null);
  const [selectionTarget, setSelectionTarget] = useState(target);
  if (selectionTarget !== target) {
    setSelectionTarget(target);
    setSelection(null);
  }
  const passageState = useMemo(() => ({ selection, setSelection }), [selection]);

  return (
    <PassageContext value={passageState}>
      <ReaderView
        query={query}
        stops={stops}
        unitName="passage"
        renderRow={renderRow}
        isRowOfVerse={isRowOfVerse}
        renderBar={renderBar}
      />
    </PassageContext>
  );
}
