import { create } from 'zustand';

import type { Database } from '@/data/database';
import { selectNoteVerseIds } from '@/data/notes';
import type { VerseId } from '@/quran/types';

interface NoteState {
  /** The verses with a saved note. */
  verseIds: ReadonlySet<VerseId>;
}

export const useNoteStore = create<NoteState>(() => ({ verseIds: new Set() }));

export async function loadNotes(database: Database): Promise<void> {
  useNoteStore.setState({ verseIds: new Set(await selectNoteVerseIds(database)) });
}
