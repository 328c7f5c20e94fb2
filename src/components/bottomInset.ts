import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { GUTTER, LIST_GAP, TAB_BAR_HEIGHT } from '@/theme/tokens';

export const HasTabBarContext = createContext(false);

const useDockedBarStore = create<{ height: number }>(() => ({ height: 0 }));

/** Records the height, gap included, of the bar docked at the bottom of every screen. */
export function setDockedBarHeight(height: number): void {
  useDockedBarStore.setState({ height });
}

export function useDockedBarHeight(): number {
  return useDockedBarStore((state) => state.height);
}

/** The distance from the window's bottom edge to the lowest free position for a floating bar. */
export function useBarOffset(hasTabBar: boolean): number {
  const safeOffset = Math.max(useSafeAreaInsets().bottom, GUTTER);
  return safeOffset + (hasTabBar ? TAB_BAR_HEIGHT + LIST_GAP : 0);
}

/** The height at the screen's bottom that the system, the tab bar and the docked bar cover. */
export function useBottomInset(): number {
  return useBarOffset(use(HasTabBarContext)) + useDockedBarHeight();
}
