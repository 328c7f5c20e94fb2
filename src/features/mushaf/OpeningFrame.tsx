import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Star } from '@/components/StarBadge';
import { useTheme } from '@/theme/ThemeContext';

const INNER_INSET = 5;
const VERTICAL_MARGIN = 6;
/** The share of the frame's free height that lies above the text. */
const ARCH_SHARE = 0.62;

/** Returns the outline of a pointed arch that fills `width` × `height`, less `inset`. */
function getArchPath(width: number, height: number, archHeight: number, inset: number): string {
  const [left, right, middle] = [inset, width - inset, width / 2];
  const [top, bottom] = [inset * 1.4, height - inset];
  const shoulderY = archHeight * 0.3 + inset;
  const neckY = archHeight * 0.36 + inset;
  const radius = 14 - inset;
  return `M${left} ${archHeight} C${left} ${shoulderY} ${middle * 0.72} ${neckY} ${middle} ${top}
    C${width - middle * 0.72} ${neckY} ${right} ${shoulderY} ${right} ${archHeight}
    V${bottom - radius} Q${right} ${bottom} ${right - radius} ${bottom}
    H${left + radius} Q${left} ${bottom} ${left} ${bottom - radius} Z`;
}

interface OpeningFrameProps {
  width: number;
  availableHeight: number;
  /** The height of `children`. */
  textHeight: number;
  children: ReactNode;
}

/** The arch around the eight lines of pages 1 and 2, which the print illuminates. */
export function OpeningFrame({
  width,
  availableHeight,
  textHeight,
  children,
}: OpeningFrameProps): ReactElement {
  const { colors } = useTheme();
  const height = availableHeight - 2 * VERTICAL_MARGIN;
  const archHeight = (height - textHeight) * ARCH_SHARE;
  const starSize = archHeight * 0.16;
  return (
    <View style={{ width, height }}>
      <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path
          d={getArchPath(width, height, archHeight, 1)}
          fill={colors.accentTint}
          stroke={colors.accent}
        />
        <Path
          d={getArchPath(width, height, archHeight, INNER_INSET + 1)}
          fill={colors.surface}
          stroke={colors.accent}
          strokeOpacity={0.35}
        />
      </Svg>
      <View style={[styles.ornament, { height: archHeight, paddingTop: archHeight * 0.25 }]}>
        <Star size={starSize * 1.8} />
        <View style={[styles.ornament, styles.innerStar, { top: archHeight * 0.25 }]}>
          <Star size={starSize} color="bookmark" />
        </View>
      </View>
      {children}
      <View style={[styles.ornament, styles.closingOrnament]}>
        <Star size={starSize / 2} />
        <Star size={starSize} color="bookmark" />
        <Star size={starSize / 2} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ornament: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12 },
  innerStar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  closingOrnament: { flex: 1 },
});
