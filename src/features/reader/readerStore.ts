import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { VerseReference } from '@/quran/types';

import type { ReaderLocation } from './readerLocation';

export interface ReaderTarget extends ReaderLocation {
  /** Increases with each jump, so that a second jump to one location is a new target. */
  jumpId: number;
}

interface ReaderState {
  /** The destination of the latest jump. */
  target: ReaderTarget;
  /** The location at the top of the list: the target until the list scrolls to another row. */
  position: ReaderLocation;
  jumpToLocation(location: ReaderLocation): void;
  jumpToVerse(reference: VerseReference): void;
  setPosition(position: ReaderLocation): void;
}

export type ReaderStore = StoreApi<ReaderState>;

/** Each Reader on the navigation stack has its own store. */
export function createReaderStore(location: ReaderLocation): ReaderStore {
  return createStore<ReaderState>((set, get) => ({
    target: { ...location, jumpId: 0 },
    position: location,
    jumpToLocation: (position) =>
      set({ position, target: { ...position, jumpId: get().target.jumpId + 1 } }),
    jumpToVerse: ({ chapter, number }) =>
      get().jumpToLocation({
        section: get().target.section,
        chapter,
        number,
        paragraphIndex: null,
      }),
    setPosition: (position) => set({ position }),
  }));
}

export const ReaderStoreContext = createContext<ReaderStore | null>(null);

export function useReaderStore(): ReaderStore {
  const store = use(ReaderStoreContext);
  if (!store) throw new Error('useReaderStore was called outside ReaderStoreContext');
  return store;
}

export function useReaderState<Value>(selector: (state: ReaderState) => Value): Value {
  return useStore(useReaderStore(), selector);
}
