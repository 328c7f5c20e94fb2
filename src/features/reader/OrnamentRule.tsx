import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { Star } from '@/components/StarBadge';

export function OrnamentRule(): ReactElement {
  return (
    <View style={styles.rule}>
      <Divider style={styles.line} />
      <Star size={16} />
      <Divider style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
  line: { width: 82 },
});
