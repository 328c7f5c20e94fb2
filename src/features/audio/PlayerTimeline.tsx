import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { getChapter } from '@/data/chapters';
import { getVerseCount } from '@/quran/references';
import { useTheme } from '@/theme/ThemeContext';
import { COMPACT_MAX_FONT_SCALE, RADII, TOUCH_TARGET } from '@/theme/tokens';

import { formatDuration } from './formatAudio';
import type { Track } from './playback';
import { ProgressBar } from './ProgressBar';
import { findVerseNumber, getStepPositionMs } from './verseTimings';

const ACTIVATION_DISTANCE = 8;
const THUMB_SIZE = 10;
const TIME_CHARACTER_WIDTH = 6.6;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const COMPACT_TEXT = { numberOfLines: 1, maxFontScale: COMPACT_MAX_FONT_SCALE };
const TIME_TEXT = {
  variant: 'caption',
  fontSize: 11,
  color: 'secondaryText',
  maxFontScale: 1,
} as const;

interface PlayerTimelineProps {
  track: Track;
  onPress: () => void;
  onSeek: (positionMs: number) => void;
}

/**
 * The chapter, verse and seek bar. Two thumb-sized rows do not fit in the bar, so they share one
 * area: a tap anywhere calls `onPress`, and a horizontal drag anywhere seeks.
 */
export function PlayerTimeline({ track, onPress, onSeek }: PlayerTimelineProps): ReactElement {
  const { colors } = useTheme();
  const [barLayout, setBarLayout] = useState({ x: 0, width: 1 });
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);

  function getPositionMs(touchX: number): number {
    const fraction = Math.min(Math.max((touchX - barLayout.x) / barLayout.width, 0), 1);
    return Math.round(fraction * track.durationMs);
  }

  const seekGesture = usePanGesture({
    testID: 'seek-bar',
    runOnJS: true,
    enabled: track.durationMs > 0,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ x }) => setDragPositionMs(getPositionMs(x)),
    onDeactivate: ({ x, canceled }) => {
      if (!canceled) onSeek(getPositionMs(x));
      setDragPositionMs(null);
    },
  });

  const name = getChapter(track.chapter).nameLatin;
  const isDragging = dragPositionMs !== null;
  const positionMs = dragPositionMs ?? track.positionMs;
  const fraction = track.durationMs > 0 ? Math.min(positionMs / track.durationMs, 1) : 0;
  const verseNumber = findVerseNumber(track.verseStartsMs, positionMs);
  const verseLabel = verseNumber && `Verse ${verseNumber} of ${getVerseCount(track.chapter)}`;
  const duration = formatDuration(track.durationMs);
  const timeStyle = [styles.time, { minWidth: duration.length * TIME_CHARACTER_WIDTH }];

  return (
    <GestureDetector gesture={seekGesture}>
      <View style={styles.timeline}>
        <View
          accessible
          role="slider"
          aria-label="Playback position"
          aria-valuemin={0}
          aria-valuemax={Math.floor(track.durationMs / 1000)}
          aria-valuenow={Math.floor(Math.min(positionMs, track.durationMs) / 1000)}
          aria-valuetext={[verseLabel, `${formatDuration(positionMs)} of ${duration}`]
            .filter(Boolean)
            .join(', ')}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onSeek(getStepPositionMs(track, nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          style={styles.slider}
        />
        <Pressable
          role="button"
          aria-label={`Now playing: ${[name, verseLabel].filter(Boolean).join(', ')}`}
          onPress={onPress}
          style={({ pressed }) => [styles.button, pressed && !isDragging && styles.pressed]}
        >
          <View style={styles.titles}>
            <AppText variant="strongDetail" {...COMPACT_TEXT}>
              {name}
            </AppText>
            <AppText variant="caption" color="secondaryText" {...COMPACT_TEXT} style={styles.verse}>
              {verseLabel}
            </AppText>
          </View>
          <View style={styles.progress}>
            <AppText {...TIME_TEXT} style={timeStyle}>
              {formatDuration(positionMs)}
            </AppText>
            <View
              onLayout={({ nativeEvent }) => setBarLayout(nativeEvent.layout)}
              style={styles.bar}
            >
              <ProgressBar fraction={fraction} />
              <View
                style={[
                  styles.thumb,
                  isDragging && styles.draggedThumb,
                  { left: `${fraction * 100}%`, backgroundColor: colors.accent },
                ]}
              />
            </View>
            <AppText {...TIME_TEXT} style={[timeStyle, styles.duration]}>
              {track.durationMs > 0 ? duration : '–:––'}
            </AppText>
          </View>
        </Pressable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1, alignSelf: 'stretch' },
  slider: { position: 'absolute', right: 0, bottom: 0, left: 0, height: TOUCH_TARGET },
  button: { flexGrow: 1, justifyContent: 'center', gap: 3, paddingVertical: 8, userSelect: 'none' },
  pressed: { opacity: 0.7 },
  titles: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  verse: { flex: 1 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  time: { fontVariant: ['tabular-nums'] },
  duration: { textAlign: 'right' },
  bar: { flex: 1, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADII.circle,
  },
  draggedThumb: { transform: [{ scale: 1.7 }] },
});
