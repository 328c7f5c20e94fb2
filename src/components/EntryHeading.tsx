import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface EntryHeadingProps {
  name: string;
  /** Follows `name` in the accent colour, as in "Al-Baqarah 2:255" and "Page 50". */
  number: string;
  detail: string;
  badge?: ReactNode;
}

/** The first line of a list card. `detail` moves to a second line when both do not fit. */
export function EntryHeading({ name, number, detail, badge }: EntryHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText variant="strongLabel" style={styles.title}>
        {name}{' '}
        <AppText variant="strongLabel" color="accent">
          {number}
        </AppText>
      </AppText>
      {badge}
      <AppText variant="caption" color="secondaryText">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  title: { flexGrow: 1, flexShrink: 1 },
});
