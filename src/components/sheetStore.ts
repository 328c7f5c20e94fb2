import type { ReactNode } from 'react';
import { create } from 'zustand';

import { hideToast } from './toastStore';

export interface Sheet {
  /** The sheet's accessible name. */
  label: string;
  content: ReactNode;
  /** A tall sheet fills the screen, and `content` scrolls by itself. A text field needs one. */
  isTall?: boolean;
  /** Called once, however the sheet is closed or replaced. */
  onClose?: () => void;
}

interface SheetState {
  /** Stays set while the closing animation runs. */
  sheet: Sheet | null;
  isOpen: boolean;
  /** Increases with each opened sheet. */
  sheetKey: number;
}

export const useSheetStore = create<SheetState>(() => ({
  sheet: null,
  isOpen: false,
  sheetKey: 0,
}));

/** Opens `sheet` above the navigator, in place of any other. */
export function openSheet(sheet: Sheet): void {
  closeSheet();
  // An earlier toast would cover the sheet's buttons.
  hideToast();
  useSheetStore.setState(({ sheetKey }) => ({ sheet, isOpen: true, sheetKey: sheetKey + 1 }));
}

export function closeSheet(): void {
  const { sheet, isOpen } = useSheetStore.getState();
  if (!isOpen) return;
  useSheetStore.setState({ isOpen: false });
  sheet?.onClose?.();
}

/** Removes the sheet without a closing animation. */
export function discardSheet(): void {
  closeSheet();
  useSheetStore.setState({ sheet: null });
}
