import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/theme/palettes';
import { useTheme } from '@/theme/ThemeContext';
import { TEXT_VARIANTS, type TextVariantName } from '@/theme/typography';

export interface TextAppearance {
  variant?: TextVariantName;
  color?: ColorName;
  /** Replaces the variant's size before the system font scale applies. */
  fontSize?: number | undefined;
  /** Multiplies the size, for the reader's text size setting. */
  sizeFactor?: number | undefined;
  maxFontScale?: number | undefined;
}

/**
 * Applies the system font scale itself, so that text, line height and fixed boxes grow by one
 * factor on both platforms. The component that takes the style sets `allowFontScaling={false}`.
 */
export function useTextStyle(appearance: TextAppearance): TextStyle {
  const { colors, fontScale } = useTheme();
  const variant = TEXT_VARIANTS[appearance.variant ?? 'body'];
  const fontSize =
    (appearance.fontSize ?? variant.fontSize) *
    (appearance.sizeFactor ?? 1) *
    Math.min(fontScale, appearance.maxFontScale ?? variant.maxFontScale);
  return {
    ...variant.style,
    color: colors[appearance.color ?? 'text'],
    fontSize,
    lineHeight: Math.round(fontSize * variant.lineHeightRatio),
    includeFontPadding: false,
  };
}

type AppTextProps = TextAppearance & TextProps;

export function AppText({
  variant = 'body',
  color = 'text',
  fontSize,
  sizeFactor,
  maxFontScale,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const textStyle = useTextStyle({ variant, color, fontSize, sizeFactor, maxFontScale });
  return <Text allowFontScaling={false} style={[textStyle, style]} {...textProps} />;
}
