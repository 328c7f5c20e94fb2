import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { LOGO_PATHS } from '@/theme/logo';
import { useTheme } from '@/theme/ThemeContext';

export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      {LOGO_PATHS.map((path) => (
        <Path key={path} d={path} fill={colors.accent} />
      ))}
    </Svg>
  );
}
