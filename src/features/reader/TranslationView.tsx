import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';

import { useDatabase } from '@/data/DatabaseContext';
import { selectChapterVerses } from '@/data/verses';
import { openVerseActions } from '@/features/verseActions/verseActionSheet';
import { getSectionLanguage } from '@/quran/sections';

import { ChapterRowView } from './ChapterRowView';
import { VERSE_STOPS } from './rail/railGeometry';
import type { ReaderContentQuery } from './readerContent';
import { createTranslationRows, getTranslationTargetKey, type TranslationRow } from './readerRows';
import { useReaderState, type ReaderTarget } from './readerStore';
import { ReaderView } from './ReaderView';
import { VerseCard } from './VerseCard';

function useTranslationContent(target: ReaderTarget): ReaderContentQuery<TranslationRow> {
  const database = useDatabase();
  const verseQuery = useQuery({
    queryKey: ['chapterVerses', target.chapter],
    queryFn: () => selectChapterVerses(database, target.chapter),
  });
  const verses = verseQuery.data;
  const content = useMemo(
    () =>
      verses && {
        target,
        rows: createTranslationRows(target.chapter, verses, getSectionLanguage(target.section)),
        hasAllRows: true,
        targetKey: getTranslationTargetKey(target.number),
      },
    [target, verses],
  );
  return { content, isError: verseQuery.isError, retry: () => void verseQuery.refetch() };
}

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
  return (
    <ReaderView
      query={query}
      stops={VERSE_STOPS}
      unitName="verse"
      renderRow={renderRow}
      isRowOfVerse={isRowOfVerse}
      onLongPressRow={openRowActions}
    />
  );
}
