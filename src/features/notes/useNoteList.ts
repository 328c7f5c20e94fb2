import { useMemo } from 'react';

import type { NoteSummary } from '@/data/notes';

import { filterNotes } from './filterNotes';
import { useNoteQueries } from './useNoteQueries';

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

export function useNoteList(filter: string): NoteListResult {
  const { summaryQuery, filterTextQuery } = useNoteQueries();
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
