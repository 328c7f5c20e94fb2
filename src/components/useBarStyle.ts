import type { ViewStyle } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { RADII } from '@/theme/tokens';

/** The opaque, rounded surface of the header, the tab bar and the mini-player. */
export function useBarStyle(shadow: 'header' | 'floatingBar' = 'floatingBar'): ViewStyle {
  const { colors, shadows } = useTheme();
  return {
    borderRadius: RADII.bar,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
    boxShadow: shadows[shadow],
  };
}
