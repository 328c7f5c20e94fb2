import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useTheme } from '@/theme/ThemeContext';
import { RADII } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconGlyph } from './Icon';
import { ScrollContent } from './ScrollContent';

/** Local reads end sooner than this, so they show no spinner. */
const SPINNER_DELAY_MS = 200;
/** A window is short below this height in dp, multiplied by `fontScale`. */
const SHORT_WINDOW_HEIGHT = 600;

interface EmptyStateProps {
  glyph: IconGlyph;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void } | undefined;
  /** Omits the icon in a short window, where it would push the action under the tab bar. */
  isBelowSearchField?: boolean;
}

/** Fills the rest of a screen with an icon, a message and what to do next. */
export function EmptyState({
  glyph,
  title,
  message,
  action,
  isBelowSearchField = false,
}: EmptyStateProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT * fontScale;
  const showsIcon = !(isBelowSearchField && isWindowShort);
  return (
    <ScrollContent contentContainerStyle={styles.centered}>
      {showsIcon && (
        <View style={[styles.circle, { backgroundColor: colors.accentTint }]}>
          <Icon glyph={glyph} size={32} />
        </View>
      )}
      {title && (
        <AppText role="heading" variant="title" style={styles.text}>
          {title}
        </AppText>
      )}
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </ScrollContent>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({
  title = 'Something went wrong',
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      glyph={TriangleAlert}
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={styles.centered}>
      <ActivityIndicator aria-label={label} size="large" color={colors.accent} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 16,
    paddingHorizontal: 32,
    gap: 6,
  },
  circle: {
    width: 76,
    height: 76,
    marginBottom: 10,
    borderRadius: RADII.circle,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { marginTop: 10 },
});
