import type { VerseId } from '@/quran/types';

import { useNoteStore } from './noteStore';

export function useHasNote(verseId: VerseId): boolean {
  return useNoteStore((state) => state.verseIds.has(verseId));
}
