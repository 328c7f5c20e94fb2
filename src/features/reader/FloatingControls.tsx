import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/components/bottomInset';
import { FloatingSlot } from '@/components/FloatingSlot';
import { useToastStore } from '@/components/toastStore';
import { useTheme } from '@/theme/ThemeContext';
import { LIST_GAP, TOUCH_TARGET } from '@/theme/tokens';

/** Stacks controls at the bottom of the screen, above the mini-player and any toast. */
export function FloatingControls({ children }: { children: ReactNode }): ReactElement {
  const hasToast = useToastStore((state) => state.toast !== null);
  const toastHeight = TOUCH_TARGET * Math.max(1, useTheme().fontScale);
  const bottom = useBottomInset() + (hasToast ? toastHeight + LIST_GAP : 0);
  return (
    <FloatingSlot bottom={bottom}>
      <View style={styles.stack}>{children}</View>
    </FloatingSlot>
  );
}

const styles = StyleSheet.create({ stack: { gap: LIST_GAP, pointerEvents: 'box-none' } });
