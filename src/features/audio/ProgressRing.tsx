import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';

const RADIUS = 10;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: 12, cy: 12, r: RADIUS, fill: 'none', strokeWidth: 2.5 };

/** A ring filled clockwise to `fraction`, from 0 to 1, around a stop square. */
export function ProgressRing({ fraction }: { fraction: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={24} height={24} viewBox="0 0 24 24">
      <Circle {...RING} stroke={colors.divider} />
      <Circle
        {...RING}
        stroke={colors.accent}
        strokeLinecap="round"
        strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
        transform="rotate(-90 12 12)"
      />
      <Rect x={9} y={9} width={6} height={6} rx={1.2} fill={colors.accent} />
    </Svg>
  );
}
