import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/palettes';
import { useTheme } from '@/theme/ThemeContext';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function Icon({
  glyph: Glyph,
  color = 'accent',
  size = 22,
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      size={size}
      strokeWidth={1.8}
    />
  );
}
