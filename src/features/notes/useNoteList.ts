import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useDatabase } from '@/data/DatabaseContext';
import { selectNoteFilterTexts, selectNoteSummaries, type NoteSummary } from '@/data/notes';

import { filterNotes } from './filterNotes';
import { useNoteStore } from './noteStore';

export interface NoteList {
  notes: NoteSummary[];
  totalCount: number;
}

interface NoteListResult {
  /** Null while it loads. */
  list: NoteList | null;
  isError: boolean;
  retry: () => void;
}

const QUERY_OPTIONS = { placeholderData: keepPreviousData, structuralSharing: false, gcTime: 0 };

export function useNoteList(filter: string): NoteListResult {
  const database = useDatabase();
  const revision = useNoteStore((state) => state.revision);
  // Below the editor, the list would otherwise be read again at each draft write.
  const isFocused = useIsFocused();
  const summaryQuery = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['noteSummaries', revision],
    queryFn: () => selectNoteSummaries(database),
    enabled: isFocused,
  });
  // The filter texts can be megabytes, so they load while the list renders, before anything is typed.
  const filterTextQuery = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['noteFilterTexts', revision],
    queryFn: () => selectNoteFilterTexts(database),
    enabled: isFocused,
  });

  const summaries = summaryQuery.data;
  const filterTexts = filter === '' ? null : filterTextQuery.data;
  const list = useMemo(() => {
    if (!summaries || filterTexts === undefined) return null;
    const notes = filterTexts ? filterNotes(summaries, filterTexts, filter) : summaries;
    return { notes, totalCount: summaries.length };
  }, [summaries, filterTexts, filter]);

  return {
    list,
    isError: summaryQuery.isError || filterTextQuery.isError,
    retry: () => void Promise.all([summaryQuery.refetch(), filterTextQuery.refetch()]),
  };
}
