import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useTheme } from '@/theme/ThemeContext';
import { DURATIONS_MS, TOUCH_TARGET } from '@/theme/tokens';

import { AppText } from './AppText';
import { FloatingSlot } from './FloatingSlot';
import { Icon } from './Icon';
import { hideToast, useToastStore } from './toastStore';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

/** Shows the current toast `bottom` dp above the window's bottom edge. Mounted once. */
export function ToastHost({ bottom }: { bottom: number }): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const { colors, shadows } = useTheme();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.tone ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone, action } = toast;
  return (
    <FloatingSlot bottom={bottom}>
      <Animated.View
        role="alert"
        entering={FadeIn.duration(DURATIONS_MS.press)}
        style={[
          styles.toast,
          { backgroundColor: colors.toastFill, boxShadow: shadows.floatingBar },
        ]}
      >
        {tone === 'error' && <Icon glyph={TriangleAlert} color="onToastFill" size={20} />}
        <AppText variant="detail" color="onToastFill" maxFontScale={1.5} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <AppText variant="strongLabel" color="onToastFill" fontSize={15} maxFontScale={1.5}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </FloatingSlot>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 18,
    borderRadius: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  message: { flex: 1, paddingVertical: 12 },
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
