import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useTheme } from '@/theme/ThemeContext';
import { COMPACT_MAX_FONT_SCALE, DURATIONS_MS, LIST_GAP, RADII } from '@/theme/tokens';

const ACTIVATION_DISTANCE = 12;
const ACTION_WIDTH = 84;
/** A release deletes once the whole action is uncovered. */
const DELETE_DISTANCE = ACTION_WIDTH + LIST_GAP;
const SLIDE_ANIMATION = { duration: DURATIONS_MS.exit };

interface SwipeToDeleteProps {
  /** Identifies the content, so that a recycled row starts at rest. */
  itemId: string;
  /** How far the row is from its resting position. */
  distance: SharedValue<number>;
  /** If the item still exists when this resolves, the row slides back. */
  onDelete: () => Promise<void>;
  children: ReactNode;
}

export function SwipeToDelete({
  itemId,
  distance,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  // Most rows are never swiped, so the action mounts on demand.
  const [hasBeenSwiped, setHasBeenSwiped] = useState(false);
  const windowWidth = useWindowDimensions().width;

  useLayoutEffect(() => distance.set(0), [distance, itemId]);

  function deleteItem(): void {
    void onDelete().then(() => distance.set(withTiming(0, SLIDE_ANIMATION)));
  }

  const swipeGesture = usePanGesture({
    testID: `swipe-${itemId}`,
    // @ts-expect-error The typed detector prop is cleared by each gesture update; this one is kept.
    touchAction: 'pan-y',
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setHasBeenSwiped, true);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      distance.set(Math.max(-translationX, 0));
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (canceled || distance.get() < DELETE_DISTANCE) {
        distance.set(withTiming(0, SLIDE_ANIMATION));
        return;
      }
      distance.set(
        withTiming(windowWidth, SLIDE_ANIMATION, (isFinished) => {
          if (isFinished) scheduleOnRN(deleteItem);
        }),
      );
    },
  });
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View>
        {hasBeenSwiped && <DeleteAction distance={distance} />}
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

function DeleteAction({ distance }: { distance: SharedValue<number> }): ReactElement {
  const { colors } = useTheme();
  const actionStyle = useAnimatedStyle(() => ({
    width: Math.max(distance.get() - LIST_GAP, 0),
    opacity: distance.get() < DELETE_DISTANCE ? 0.6 : 1,
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.action, { backgroundColor: colors.errorFill }, actionStyle]}
    >
      <View style={styles.actionLabel}>
        <Icon glyph={Trash} color="onErrorFill" size={20} />
        <AppText variant="caption" color="onErrorFill" maxFontScale={COMPACT_MAX_FONT_SCALE}>
          Delete
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    borderRadius: RADII.card,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  actionLabel: { width: ACTION_WIDTH, alignItems: 'center', gap: 4 },
});
