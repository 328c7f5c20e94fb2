import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { GUTTER } from '@/theme/tokens';

import { useBottomInset } from './bottomInset';

/** A screen's scrolling body, with gutters, that ends clear of the floating bars. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactElement {
  const paddingBottom = useBottomInset() + GUTTER;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: GUTTER } });
