import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useDatabase } from '@/data/DatabaseContext';
import {
  selectNoteFilterTexts,
  selectNoteSummaries,
  type NoteFilterText,
  type NoteSummary,
} from '@/data/notes';

import { useNoteStore } from './noteStore';

interface NoteQueries {
  summaryQuery: UseQueryResult<NoteSummary[]>;
  filterTextQuery: UseQueryResult<NoteFilterText[]>;
}

const QUERY_OPTIONS = { placeholderData: keepPreviousData, structuralSharing: false, gcTime: 0 };

/** Reads what the Notes list shows and filters, and reads it again after a write. */
export function useNoteQueries(): NoteQueries {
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
  // The filter texts can be megabytes, so the list does not wait for them until a filter is typed.
  const filterTextQuery = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['noteFilterTexts', revision],
    queryFn: () => selectNoteFilterTexts(database),
    enabled: isFocused,
  });
  return { summaryQuery, filterTextQuery };
}
