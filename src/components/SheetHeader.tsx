import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface SheetHeaderProps {
  title: string;
  /** Shown under the title. */
  children?: ReactNode;
}

export function SheetHeader({ title, children }: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: 2, paddingBottom: 12 } });
