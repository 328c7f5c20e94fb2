import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { GUTTER, RADII } from '@/theme/tokens';

import { Touchable, type TouchableProps } from './Touchable';

export function useCardStyle(isHighlighted = false): StyleProp<ViewStyle> {
  const { colors, shadows } = useTheme();
  return [
    styles.card,
    {
      borderColor: isHighlighted ? colors.accent : colors.cardBorder,
      backgroundColor: isHighlighted ? colors.accentTint : colors.cardFill,
      boxShadow: shadows.card,
    },
  ];
}

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useCardStyle(), style]} {...viewProps} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactElement {
  return <Touchable style={[useCardStyle(), style]} {...touchableProps} />;
}

const styles = StyleSheet.create({
  card: { padding: GUTTER, borderRadius: RADII.card, borderWidth: 1 },
});
