import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/palettes';
import { useTheme } from '@/theme/ThemeContext';
import { RADII, TOUCH_TARGET } from '@/theme/tokens';

import { Icon, type IconGlyph } from './Icon';

interface IconButtonProps {
  label: string;
  onPress: () => void;
  glyph?: IconGlyph;
  color?: ColorName;
  isFilled?: boolean;
  /** Drawn in place of `glyph`. */
  children?: ReactNode;
}

export function IconButton({
  label,
  onPress,
  glyph,
  color = 'accent',
  isFilled = false,
  children,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && { backgroundColor: colors.cardBorder }]}
    >
      {glyph ? <Icon glyph={glyph} color={color} isFilled={isFilled} /> : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADII.circle,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
