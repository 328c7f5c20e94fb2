import { useId, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { BRAND_COLORS, GRADIENT_OPACITIES } from '@/theme/palettes';
import { useTheme } from '@/theme/ThemeContext';

export function BackgroundGradient(): ReactElement {
  const { width, height } = useWindowDimensions();
  const { scheme } = useTheme();
  const gradientId = useId();
  const diagonal = Math.hypot(width, height);
  return (
    <Svg aria-hidden width={width} height={height} style={styles.gradient}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop
            offset={0}
            stopColor={BRAND_COLORS.green}
            stopOpacity={GRADIENT_OPACITIES[scheme]}
          />
          <Stop offset={1} stopColor={BRAND_COLORS.green} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse
        cx={width * 0.18}
        cy={height * -0.06}
        rx={diagonal * 0.49}
        ry={diagonal * 0.6}
        fill={`url(#${gradientId})`}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
