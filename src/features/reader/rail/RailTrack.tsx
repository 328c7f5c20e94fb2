import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getChapter } from '@/data/chapters';
import { getVerseIndex } from '@/quran/references';
import { useTheme } from '@/theme/ThemeContext';
import { RADII } from '@/theme/tokens';

import { useReaderState } from '../readerStore';
import { findStopIndex, formatStop, getStop, type RailDrag, type RailStops } from './railGeometry';

const THUMB_HEIGHT = 30;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RailTrackProps {
  stops: RailStops;
  label: string;
  drag: SharedValue<RailDrag | null>;
  railHeight: SharedValue<number>;
  onAdjust: (stopIndex: number) => void;
}

/** The rail's line and thumb, and its adjustable control for screen readers. */
export function RailTrack({
  stops,
  label,
  drag,
  railHeight,
  onAdjust,
}: RailTrackProps): ReactElement {
  const { colors } = useTheme();
  const stopIndex = useReaderState(({ position }) => findStopIndex(stops, getVerseIndex(position)));
  const stop = getStop(stops, stopIndex);
  const lastIndex = stops.length - 1;

  const thumbStyle = useAnimatedStyle(() => {
    const fraction = (drag.get()?.stopIndex ?? stopIndex) / lastIndex;
    return {
      transform: [
        { translateY: fraction * Math.max(0, railHeight.get() - THUMB_HEIGHT) },
        { scaleX: drag.get() ? 1.5 : 1 },
      ],
    };
  });

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'increment' && stopIndex < lastIndex) onAdjust(stopIndex + 1);
    if (nativeEvent.actionName === 'decrement' && stopIndex > 0) onAdjust(stopIndex - 1);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={stopIndex}
      aria-valuetext={`${getChapter(stop.chapter).nameLatin} ${formatStop(stop)}`}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAction}
      style={StyleSheet.absoluteFill}
    >
      <View style={[styles.line, { backgroundColor: colors.divider }]} />
      <Animated.View style={[styles.thumb, { backgroundColor: colors.accent }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, left: 8, width: 3, borderRadius: RADII.circle },
  thumb: { left: 6.5, width: 6, height: THUMB_HEIGHT, borderRadius: RADII.circle },
});
