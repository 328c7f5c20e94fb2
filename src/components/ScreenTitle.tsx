import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, TOUCH_TARGET } from '@/theme/tokens';

import { AppText } from './AppText';

interface ScreenTitleProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The large title row of a tab screen. */
export function ScreenTitle({ title, leading, trailing }: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <AppText role="heading" variant="screenTitle" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    marginTop: 8,
    marginBottom: 10,
    marginLeft: GUTTER + 4,
    marginRight: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  // Newsreader's glyphs sit high in their line box.
  title: { flex: 1, paddingTop: 5 },
});
