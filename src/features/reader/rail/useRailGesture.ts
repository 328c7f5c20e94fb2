import {
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/services/ServicesContext';

import { ROW_MARGINS } from '../readerLayout';
import { getStop, moveDrag, startDrag, type RailDrag, type RailStops } from './railGeometry';

const ACTIVATION_DISTANCE = 6;
/** A touch that first moves this far sideways is left to the system's back swipe. */
const FAILURE_DISTANCE = 14;

interface RailGestureOptions {
  stops: RailStops;
  railHeight: SharedValue<number>;
  onSelectStop: (stopIndex: number) => void;
  /** Called with the chapter at which a drag starts, and with each one that it enters. */
  onEnterChapter: (chapter: number) => void;
  /** A long press on the part of the touch area that overlaps the rows. */
  onLongPressRow: (y: number) => void;
}

interface RailGesture {
  gesture: ReturnType<typeof useCompetingGestures>;
  /** Null unless a finger is dragging. */
  drag: SharedValue<RailDrag | null>;
  touchY: SharedValue<number>;
}

export function useRailGesture({
  stops,
  railHeight,
  onSelectStop,
  onEnterChapter,
  onLongPressRow,
}: RailGestureOptions): RailGesture {
  const { playTick } = useServices().haptics;
  const drag = useSharedValue<RailDrag | null>(null);
  const touchY = useSharedValue(0);

  function trackTouch({ x, y }: { x: number; y: number }): void {
    'worklet';
    const size = { height: railHeight.get(), stopCount: stops.length };
    const previousDrag = drag.get();
    const nextDrag = previousDrag ? moveDrag(previousDrag, x, y, size) : startDrag(y, size);
    drag.set(nextDrag);
    touchY.set(Math.max(0, Math.min(y, size.height)));

    const { chapter } = getStop(stops, nextDrag.stopIndex);
    if (previousDrag && getStop(stops, previousDrag.stopIndex).chapter === chapter) return;
    if (previousDrag) scheduleOnRN(playTick);
    scheduleOnRN(onEnterChapter, chapter);
  }

  const panGesture = usePanGesture({
    testID: 'jump-rail',
    maxPointers: 1,
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetX: [-FAILURE_DISTANCE, FAILURE_DISTANCE],
    onActivate: trackTouch,
    onUpdate: trackTouch,
    onDeactivate: ({ canceled }) => {
      'worklet';
      const finalDrag = drag.get();
      drag.set(null);
      if (finalDrag && !canceled) scheduleOnRN(onSelectStop, finalDrag.stopIndex);
    },
  });
  const longPressGesture = useLongPressGesture({
    hitSlop: { left: -ROW_MARGINS.marginLeft },
    onActivate: ({ y }) => {
      'worklet';
      scheduleOnRN(onLongPressRow, y);
    },
  });

  return { gesture: useCompetingGestures(panGesture, longPressGesture), drag, touchY };
}
