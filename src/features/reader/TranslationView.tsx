import type { ReactElement } from 'react';

import { openVerseActions } from '@/features/verseActions/verseActionSheet';

import { ChapterRowView } from './ChapterRowView';
import { VERSE_STOPS } from './rail/railGeometry';
import { getTranslationTargetKey, type TranslationRow } from './readerRows';
import { useReaderState } from './readerStore';
import { ReaderView } from './ReaderView';
import { usePrefetchChapter, useTranslationContent } from './useTranslationContent';
import { VerseCard } from './VerseCard';

function renderRow(row: TranslationRow): ReactElement {
  return row.type === 'verse' ? (
    <VerseCard verse={row.verse} language={row.language} />
  ) : (
    <ChapterRowView row={row} />
  );
}

function isRowOfVerse(row: TranslationRow, verseNumber: number): boolean {
  return row.key === getTranslationTargetKey(verseNumber);
}

function openRowActions(row: TranslationRow): void {
  if (row.type === 'verse') openVerseActions({ verse: row.verse, section: row.language });
}

export function TranslationView(): ReactElement {
  const query = useTranslationContent(useReaderState((state) => state.target));
  const prefetchChapter = usePrefetchChapter();
  return (
    <ReaderView
      query={query}
      stops={VERSE_STOPS}
      unitName="verse"
      renderRow={renderRow}
      isRowOfVerse={isRowOfVerse}
      prefetchChapter={prefetchChapter}
      onLongPressRow={openRowActions}
    />
  );
}
