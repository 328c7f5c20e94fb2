import { useNoteQueries } from './useNoteQueries';

/** Keeps the Notes list in memory on the screen that links to it, so that it opens with no read. */
export function NoteListPreloader(): null {
  useNoteQueries();
  return null;
}
