import { useBookmarkList } from '@/features/bookmarks/useBookmarkList';
import { useNoteQueries } from '@/features/notes/useNoteQueries';

/** Reads what Bookmarks and Notes show first, so that both open from memory. */
export function ListPreloader(): null {
  useBookmarkList('verse');
  useNoteQueries();
  return null;
}
