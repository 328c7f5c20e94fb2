import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useSavePosition } from '@/features/position/positionStore';
import { formatVerseId } from '@/quran/references';

import type { ReaderStore } from './readerStore';

/** Keeps the write out of a jump and out of a fast scroll. */
const SAVE_DELAY_MS = 250;

/** Saves the position for Continue reading while the screen is focused. */
export function usePositionSaving(store: ReaderStore): void {
  const savePosition = useSavePosition();
  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | null = null;

      function saveCurrentPosition(): void {
        if (timer !== null) clearTimeout(timer);
        timer = null;
        const { section, paragraphIndex, ...reference } = store.getState().position;
        savePosition({ section, verseId: formatVerseId(reference), page: null, paragraphIndex });
      }

      saveCurrentPosition();
      const unsubscribe = store.subscribe(() => {
        if (timer !== null) clearTimeout(timer);
        timer = setTimeout(saveCurrentPosition, SAVE_DELAY_MS);
      });
      return () => {
        unsubscribe();
        if (timer !== null) saveCurrentPosition();
      };
    }, [store, savePosition]),
  );
}
