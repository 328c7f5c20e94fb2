import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { useTheme } from '@/theme/ThemeContext';
import { GUTTER, LIST_GAP, RADII } from '@/theme/tokens';

const CARD_OPACITIES = [1, 0.7, 0.45, 0.2];

/** The outlines of the first results, shown until they arrive. */
export function ResultSkeleton(): ReactElement {
  const { colors } = useTheme();
  const lineStyle = [styles.line, { backgroundColor: colors.cardBorder }];
  return (
    <View aria-hidden style={styles.list}>
      {CARD_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.card, { opacity }]}>
          <View style={[lineStyle, styles.reference]} />
          <View style={lineStyle} />
          <View style={[lineStyle, styles.lastLine]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingHorizontal: GUTTER, gap: LIST_GAP, overflow: 'hidden' },
  card: { gap: 14 },
  line: { height: 12, borderRadius: RADII.circle },
  reference: { width: '38%' },
  lastLine: { width: '72%' },
});
