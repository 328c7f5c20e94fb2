import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/theme/ThemeContext';
import { DURATIONS_MS, RADII, TOUCH_TARGET } from '@/theme/tokens';

import { AppText } from './AppText';

const THUMB_TRAVEL = 18;

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** A label and a switch. The whole row is the touch target. */
export function SwitchRow({
  label,
  description,
  isOn,
  onChange,
  maxFontScale,
  style,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.press }) },
    ],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
    >
      <View style={styles.labels}>
        <AppText variant="label" maxFontScale={maxFontScale}>
          {label}
        </AppText>
        {description && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.divider }]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 10,
  },
  pressed: { opacity: 0.8 },
  labels: { flexShrink: 1, paddingVertical: 10 },
  track: { width: 46, padding: 3, borderRadius: RADII.circle },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADII.circle,
    backgroundColor: '#ffffff',
    boxShadow: '0px 1px 3px rgba(0,0,0,0.3)',
  },
});
