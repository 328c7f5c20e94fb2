import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import type { ColorName } from '@/theme/palettes';
import { useTheme } from '@/theme/ThemeContext';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/tokens';

import { AppText } from './AppText';

/** An eight-pointed star in a 40 × 40 box. */
const STAR_POINTS = Array.from({ length: 16 }, (_, index) => {
  const radius = index % 2 === 0 ? 19 : 15;
  const angle = (index * Math.PI) / 8;
  return `${(20 + radius * Math.cos(angle)).toFixed(2)},${(20 + radius * Math.sin(angle)).toFixed(2)}`;
}).join(' ');

interface StarProps {
  size: number;
  color?: ColorName;
}

export function Star({ size, color = 'accent' }: StarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
      <Polygon
        points={STAR_POINTS}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface StarBadgeProps {
  number: number;
  size?: number;
  color?: ColorName;
}

/** A chapter, verse, juz or page number inside a star. */
export function StarBadge({ number, size = 38, color = 'accent' }: StarBadgeProps): ReactElement {
  const { fontScale } = useTheme();
  return (
    <View style={styles.badge}>
      <Star size={size * Math.min(fontScale, COMPACT_MAX_FONT_SCALE)} color={color} />
      <AppText
        variant="strongDetail"
        color={color}
        fontSize={size * (number < 100 ? 0.33 : 0.29)}
        maxFontScale={COMPACT_MAX_FONT_SCALE}
        style={styles.number}
      >
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  number: { position: 'absolute' },
});
