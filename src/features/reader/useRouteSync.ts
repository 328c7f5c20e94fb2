import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import {
  formatReaderParameters,
  isSameLocation,
  type ReaderLocation,
  type ReaderParameters,
} from './readerLocation';
import type { ReaderStore } from './readerStore';

/** Keeps the navigator's re-render out of a jump. */
const ROUTE_UPDATE_DELAY_MS = 400;

/** Jumps when the route's parameters change, and rewrites them in place after any other jump. */
export function useRouteSync(store: ReaderStore, routeLocation: ReaderLocation): void {
  const navigation = useNavigation<{ setParams: (parameters: ReaderParameters) => void }>();
  const { section, chapter, number, paragraphIndex } = routeLocation;
  // Written parameters can arrive after the next jump, and must not undo it.
  const writtenLocationRef = useRef(routeLocation);

  useEffect(() => {
    const location = { section, chapter, number, paragraphIndex };
    if (isSameLocation(location, writtenLocationRef.current)) return;
    writtenLocationRef.current = location;
    store.getState().jumpToLocation(location);
  }, [store, section, chapter, number, paragraphIndex]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(({ target }, previousState) => {
      if (target === previousState.target) return;
      clearTimeout(timer);
      timer = setTimeout(() => {
        writtenLocationRef.current = target;
        navigation.setParams(formatReaderParameters(target));
      }, ROUTE_UPDATE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, navigation]);
}
