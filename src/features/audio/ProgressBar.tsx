import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { RADII } from '@/theme/tokens';

/** A track filled to `fraction`, from 0 to 1. The text beside it carries the value. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.divider }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: RADII.circle } });
