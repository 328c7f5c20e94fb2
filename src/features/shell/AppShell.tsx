import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useSheetStore } from '@/components/sheetStore';
import { SheetHost } from '@/components/SheetHost';
import { AudioHost } from '@/features/audio/AudioHost';
import { useTheme } from '@/theme/ThemeContext';

import { DockedPlayer, DockedToast } from './dockedBars';

/** The stack navigator, and above it the mini-player, the sheet and the toast. */
export function AppShell(): ReactElement {
  const { scheme, colors } = useTheme();
  const isSheetOpen = useSheetStore((state) => state.isOpen);
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <View
        collapsable={false}
        accessibilityElementsHidden={isSheetOpen}
        importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'}
        style={styles.navigator}
      >
        <Stack
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? 'fade' : 'default',
            // A swipe from anywhere on the screen would compete with the Mushaf's pager and the rail.
            fullScreenGestureEnabled: false,
          }}
        />
        <DockedPlayer />
      </View>
      <AudioHost />
      <SheetHost />
      <DockedToast />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ navigator: { flex: 1 } });
