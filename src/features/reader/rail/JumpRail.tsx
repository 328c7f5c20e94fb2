import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { useBottomInset } from '@/components/bottomInset';
import { getChapters } from '@/data/chapters';
import { getReferenceAtIndex } from '@/quran/references';
import type { VerseReference } from '@/quran/types';

import { useReaderState } from '../readerStore';
import { useUndoableJump } from '../useUndoableJump';
import type { RailStops } from './railGeometry';
import { RailLabel } from './RailLabel';
import { RailTrack } from './RailTrack';
import { useRailGesture } from './useRailGesture';

const TOUCH_WIDTH = 28;

interface JumpRailProps {
  stops: RailStops;
  /** What the label calls one stop. */
  unitName: 'verse' | 'passage';
  /** `y` is measured from the top edge of the rail, which is that of the list. */
  onLongPressRow: (y: number) => void;
  onHoverChapter: ((chapter: number) => void) | undefined;
}

/** Memoized, since each render sends the gesture's callbacks and `stops` to the UI thread. */
export const JumpRail = memo(function JumpRail({
  stops,
  unitName,
  onLongPressRow,
  onHoverChapter,
}: JumpRailProps): ReactElement {
  const bottom = useBottomInset();
  const railHeight = useSharedValue(1);
  const jumpToVerse = useReaderState((state) => state.jumpToVerse);
  const jumpWithUndo = useUndoableJump();
  const chapterNames = useMemo(() => getChapters().map(({ nameLatin }) => nameLatin), []);

  function getStopReference(stopIndex: number): VerseReference {
    return getReferenceAtIndex(stops[stopIndex] ?? 0);
  }

  const { gesture, drag, touchY } = useRailGesture({
    stops,
    railHeight,
    onSelectStop: (stopIndex) => jumpWithUndo(getStopReference(stopIndex)),
    onEnterChapter: (chapter) => onHoverChapter?.(chapter),
    onLongPressRow,
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => railHeight.set(Math.max(1, nativeEvent.layout.height))}
          style={[styles.touchArea, { bottom }]}
        >
          <RailTrack
            stops={stops}
            label={`Jump to ${unitName}`}
            drag={drag}
            railHeight={railHeight}
            onAdjust={(stopIndex) => jumpToVerse(getStopReference(stopIndex))}
          />
        </View>
      </GestureDetector>
      <RailLabel
        stops={stops}
        unitName={unitName}
        chapterNames={chapterNames}
        drag={drag}
        touchY={touchY}
      />
    </>
  );
});

const styles = StyleSheet.create({
  touchArea: { position: 'absolute', top: 0, left: 0, width: TOUCH_WIDTH },
});
