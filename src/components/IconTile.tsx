import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { RADII } from '@/theme/tokens';

/** A tinted square behind an icon. */
export function IconTile({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.accentTint }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    borderRadius: RADII.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
