import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { PagerProps } from '@/services/pager';
import { DURATIONS_MS } from '@/theme/tokens';

const ACTIVATION_DISTANCE = 12;
const PAGE_TURN_DISTANCE = 40;

/** Stands in for react-native-pager-view, which has no web build. */
export function PreviewPager({
  pageCount,
  pageIndex,
  onSwipe,
  renderPage,
}: PagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [dragOffset, setDragOffset] = useState(0);
  const indexes = [pageIndex - 1, pageIndex, pageIndex + 1].filter(
    (index) => index >= 0 && index < pageCount,
  );

  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      const hasNeighbor = indexes.includes(pageIndex + Math.sign(translationX));
      setDragOffset(hasNeighbor ? translationX : 0);
    },
    onDeactivate: ({ translationX, canceled }) => {
      setDragOffset(0);
      const targetIndex = pageIndex + Math.sign(translationX);
      const isPageTurn = !canceled && Math.abs(translationX) >= PAGE_TURN_DISTANCE;
      if (isPageTurn && indexes.includes(targetIndex)) onSwipe(targetIndex);
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.pager}>
        {indexes.map((index) => (
          <Animated.View
            key={index}
            style={[
              StyleSheet.absoluteFill,
              {
                transform: [{ translateX: (pageIndex - index) * width + dragOffset }],
                transitionProperty: 'transform',
                transitionDuration: dragOffset !== 0 || isMotionReduced ? 0 : DURATIONS_MS.enter,
              },
            ]}
          >
            {renderPage(index)}
          </Animated.View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
