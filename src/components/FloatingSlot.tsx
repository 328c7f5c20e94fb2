import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, MAX_CONTENT_WIDTH } from '@/theme/tokens';

interface FloatingSlotProps {
  bottom: number;
  children: ReactNode;
}

/** Floats a bar above a screen, at the content's width, and lets touches beside it through. */
export function FloatingSlot({ bottom, children }: FloatingSlotProps): ReactElement {
  return (
    <View style={[styles.slot, { bottom }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
});
