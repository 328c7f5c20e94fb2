import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/ThemeContext';
import { MAX_CONTENT_WIDTH } from '@/theme/tokens';

import { BackgroundGradient } from './BackgroundGradient';

interface ScreenProps {
  hasGradient?: boolean;
  isFullWidth?: boolean;
  children: ReactNode;
}

/** An opaque background and a centred column, clear of the status bar and side cutouts. */
export function Screen({
  hasGradient = true,
  isFullWidth = false,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {hasGradient && <BackgroundGradient />}
      <View style={[styles.column, !isFullWidth && styles.limitedWidth]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  column: { flex: 1, width: '100%' },
  limitedWidth: { maxWidth: MAX_CONTENT_WIDTH },
});
