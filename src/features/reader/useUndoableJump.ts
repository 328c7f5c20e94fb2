import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { hideToast, showToast, useToastStore, type Toast } from '@/components/toastStore';
import { formatReference } from '@/data/chapters';
import { formatVerseId } from '@/quran/references';
import type { VerseReference } from '@/quran/types';

import { useReaderStore } from './readerStore';

/** Returns a function that jumps to a verse and offers, in a toast, to go back. */
export function useUndoableJump(): (reference: VerseReference) => void {
  const store = useReaderStore();
  const toastRef = useRef<Toast | null>(null);

  // The offer cannot work once another screen is in front.
  useFocusEffect(
    useCallback(
      () => () => {
        if (useToastStore.getState().toast === toastRef.current) hideToast();
      },
      [],
    ),
  );

  return useCallback(
    (reference) => {
      const { position, jumpToLocation, jumpToVerse } = store.getState();
      jumpToVerse(reference);
      toastRef.current = {
        message: formatReference(reference),
        action: {
          label: `Back to ${formatVerseId(position)}`,
          onPress: () => jumpToLocation(position),
        },
      };
      showToast(toastRef.current);
    },
    [store],
  );
}
