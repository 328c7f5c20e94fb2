import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useDatabase } from '@/data/DatabaseContext';
import { selectNoteSummaries, type NoteSummary } from '@/data/notes';

import { filterNotes } from './filterNotes';
import { useNoteStore } from './noteStore';

export interface NoteList {
  /** The filter that `notes` results from, which lags behind the field while a read runs. */
  filter: string;
  notes: NoteSummary[];
  totalCount: number;
}

export function useNoteList(filter: string): UseQueryResult<NoteList> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const revision = useNoteStore((state) => state.revision);
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['notes', revision, filter],
    queryFn: async () => {
      const allNotes = await queryClient.fetchQuery({
        queryKey: ['notes', revision],
        queryFn: () => selectNoteSummaries(database),
      });
      const notes = await filterNotes(database, allNotes, filter);
      return { filter, notes, totalCount: allNotes.length };
    },
    // Below the editor, the list would otherwise be read again at each draft write.
    enabled: isFocused,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
}
