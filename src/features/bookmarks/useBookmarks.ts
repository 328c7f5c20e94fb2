import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';

import { useDatabase } from '@/data/DatabaseContext';
import type { Language, VerseId } from '@/quran/types';

import { toggleBookmark, useBookmarkStore } from './bookmarkStore';

export function useIsVerseBookmarked(verseId: VerseId): boolean {
  return useBookmarkStore((state) => state.bookmarks.has(verseId));
}

export function useIsPageBookmarked(page: number): boolean {
  return useBookmarkStore((state) => state.bookmarks.has(page));
}

export function useToggleVerseBookmark(): (verseId: VerseId, language: Language) => void {
  const database = useDatabase();
  return useCallback(
    (verseId, language) => {
      void toggleBookmark(database, {
        kind: 'verse',
        id: randomUUID(),
        verseId,
        section: language,
        createdAt: Date.now(),
      });
    },
    [database],
  );
}

export function useTogglePageBookmark(): (page: number) => void {
  const database = useDatabase();
  return useCallback(
    (page) => {
      void toggleBookmark(database, {
        kind: 'page',
        id: randomUUID(),
        page,
        createdAt: Date.now(),
      });
    },
    [database],
  );
}
