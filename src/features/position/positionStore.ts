import { useCallback } from 'react';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { showToast } from '@/components/toastStore';
import type { Database } from '@/data/database';
import { useDatabase } from '@/data/DatabaseContext';
import { saveLastPosition, selectLastPosition, type Position } from '@/data/lastPosition';

interface PositionState {
  position: Position | null;
  hasWriteFailed: boolean;
}

const usePositionStore = create<PositionState>(() => ({ position: null, hasWriteFailed: false }));

export async function loadLastPosition(database: Database): Promise<void> {
  usePositionStore.setState({
    position: await selectLastPosition(database),
    hasWriteFailed: false,
  });
}

export function useLastPosition(): Position | null {
  return usePositionStore((state) => state.position);
}

async function savePosition(database: Database, position: Position): Promise<void> {
  try {
    await saveLastPosition(database, position);
    usePositionStore.setState((state) => ({
      position: shallow(state.position, position) ? state.position : position,
      hasWriteFailed: false,
    }));
  } catch {
    // Scrolling saves often, so only the first of consecutive failures is reported.
    if (usePositionStore.getState().hasWriteFailed) return;
    usePositionStore.setState({ hasWriteFailed: true });
    showToast({ tone: 'error', message: 'Your reading place could not be saved.' });
  }
}

export function useSavePosition(): (position: Position) => void {
  const database = useDatabase();
  return useCallback((position) => void savePosition(database, position), [database]);
}
