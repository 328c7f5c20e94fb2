import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/palettes';
import { useTheme } from '@/theme/ThemeContext';
import { RADII, TOUCH_TARGET } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { content: 'onAccent', fill: 'accent', border: 'accent' },
  secondary: { content: 'accent', fill: 'cardFill', border: 'cardBorder' },
  destructive: { content: 'onErrorFill', fill: 'errorFill', border: 'errorFill' },
  secondaryDestructive: { content: 'error', fill: 'cardFill', border: 'cardBorder' },
  text: { content: 'secondaryText', fill: null, border: null },
  textDestructive: { content: 'error', fill: null, border: null },
} satisfies Record<
  string,
  { content: ColorName; fill: ColorName | null; border: ColorName | null }
>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  glyph?: IconGlyph;
  isDisabled?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  glyph,
  isDisabled = false,
  maxFontScale = 1.5,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill, border } = VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        fill ? { backgroundColor: colors[fill], borderColor: colors[border] } : styles.unfilled,
        style,
      ]}
    >
      {glyph && <Icon glyph={glyph} color={content} size={18} />}
      <AppText
        variant="strongLabel"
        fontSize={15}
        color={content}
        maxFontScale={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderRadius: RADII.bar,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  unfilled: { borderWidth: 0, paddingHorizontal: 8 },
  label: { flexShrink: 1, textAlign: 'center' },
});
