import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type TextStyle } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { useTextStyle, type TextAppearance } from '@/components/AppText';
import { useTheme } from '@/theme/ThemeContext';
import { RADII } from '@/theme/tokens';

import { formatStop, getStop, type RailDrag, type RailStops } from './railGeometry';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

const MAX_FONT_SCALE = 1.15;
const LABEL_HEIGHT = 84;
/** The label sits above the finger, which would cover it in fine mode. */
const FINGER_CLEARANCE = 28;

interface LiveTextProps extends TextAppearance {
  testID: string;
  text: DerivedValue<string>;
  style?: StyleProp<TextStyle>;
}

/** A read-only TextInput, the only text component whose content the UI thread can set. */
function LiveText({ testID, text, style, ...appearance }: LiveTextProps): ReactElement {
  const textStyle = useTextStyle({
    ...appearance,
    color: 'onAccent',
    maxFontScale: MAX_FONT_SCALE,
  });
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));
  return (
    <AnimatedTextInput
      testID={testID}
      readOnly
      tabIndex={-1}
      allowFontScaling={false}
      animatedProps={animatedProps}
      style={[textStyle, styles.text, style]}
    />
  );
}

interface RailLabelProps {
  stops: RailStops;
  unitName: string;
  chapterNames: readonly string[];
  drag: SharedValue<RailDrag | null>;
  touchY: SharedValue<number>;
}

export function RailLabel({
  stops,
  unitName,
  chapterNames,
  drag,
  touchY,
}: RailLabelProps): ReactElement {
  const { colors, shadows } = useTheme();
  const stop = useDerivedValue(() => getStop(stops, drag.get()?.stopIndex ?? 0));
  const reference = useDerivedValue(() => formatStop(stop.get()));
  const chapterName = useDerivedValue(() => chapterNames[stop.get().chapter - 1] ?? '');
  const hint = useDerivedValue<string>(() =>
    drag.get()?.fineOrigin
      ? `Going ${unitName} by ${unitName}`
      : `Slide right to go ${unitName} by ${unitName}`,
  );
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: drag.get() ? 1 : 0,
    transform: [{ translateY: Math.max(0, touchY.get() - LABEL_HEIGHT - FINGER_CLEARANCE) }],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.label,
        { backgroundColor: colors.accent, boxShadow: shadows.floatingBar },
        animatedStyle,
      ]}
    >
      <View style={styles.titleRow}>
        <LiveText
          testID="rail-reference"
          text={reference}
          variant="title"
          fontSize={28}
          style={styles.reference}
        />
        <LiveText
          testID="rail-chapter"
          text={chapterName}
          variant="strongDetail"
          style={styles.chapterName}
        />
      </View>
      <LiveText testID="rail-hint" text={hint} variant="caption" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: 0,
    left: 28,
    width: 284,
    height: LABEL_HEIGHT,
    paddingHorizontal: 16,
    justifyContent: 'center',
    borderRadius: RADII.card,
    pointerEvents: 'none',
  },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  text: { padding: 0, minWidth: 0 },
  reference: { flex: 6, paddingTop: 4 },
  chapterName: { flex: 5, textAlign: 'right' },
});
