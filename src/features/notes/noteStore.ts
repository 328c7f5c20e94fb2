import { create } from 'zustand';

import type { Database } from '@/data/database';
import { selectNoteVerseIds } from '@/data/notes';
import type { VerseId } from '@/quran/types';

interface NoteState {
  /** The verses with a saved note. */
  verseIds: ReadonlySet<VerseId>;
  /** Text whose draft could not be written. The verse's editor reopens with it. */
  unwrittenDrafts: ReadonlyMap<VerseId, string>;
  /** Increases with each write to a note or a draft, so that lists read again. */
  revision: number;
}

export const useNoteStore = create<NoteState>(() => ({
  verseIds: new Set(),
  unwrittenDrafts: new Map(),
  revision: 0,
}));

export async function loadNotes(database: Database): Promise<void> {
  const verseIds = new Set(await selectNoteVerseIds(database));
  useNoteStore.setState({ verseIds, unwrittenDrafts: new Map() });
}

export function recordNoteWrite(verseId: VerseId, hasSavedNote: boolean): void {
  useNoteStore.setState((state) => {
    const verseIds = new Set(state.verseIds);
    if (hasSavedNote) verseIds.add(verseId);
    else verseIds.delete(verseId);
    const unwrittenDrafts = new Map(state.unwrittenDrafts);
    unwrittenDrafts.delete(verseId);
    return { verseIds, unwrittenDrafts, revision: state.revision + 1 };
  });
}

export function recordUnwrittenDraft(verseId: VerseId, text: string): void {
  useNoteStore.setState((state) => ({
    unwrittenDrafts: new Map(state.unwrittenDrafts).set(verseId, text),
  }));
}
