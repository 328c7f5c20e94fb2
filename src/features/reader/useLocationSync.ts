import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useSavePosition } from '@/features/position/positionStore';
import { formatVerseId } from '@/quran/references';

import {
  formatReaderParameters,
  isSameLocation,
  type ReaderLocation,
  type ReaderParameters,
} from './readerLocation';
import type { ReaderStore } from './readerStore';

/** Keeps database writes and the navigator's re-render out of a jump and out of a fast scroll. */
const SAVE_DELAY_MS = 150;
const ROUTE_UPDATE_DELAY_MS = 400;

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

/** Jumps when the route's parameters change, and rewrites them in place after any other jump. */
export function useRouteSync(store: ReaderStore, routeLocation: ReaderLocation): void {
  const navigation = useNavigation<{ setParams: (parameters: ReaderParameters) => void }>();
  const { section, chapter, number, paragraphIndex } = routeLocation;

  useEffect(() => {
    const location = { section, chapter, number, paragraphIndex };
    const { target, jumpToLocation } = store.getState();
    if (!isSameLocation(location, target)) jumpToLocation(location);
  }, [store, section, chapter, number, paragraphIndex]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(({ target }, previousState) => {
      if (target === previousState.target) return;
      clearTimeout(timer);
      timer = setTimeout(
        () => navigation.setParams(formatReaderParameters(target)),
        ROUTE_UPDATE_DELAY_MS,
      );
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, navigation]);
}
