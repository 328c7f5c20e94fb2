import { memo, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { ScrollView, useWindowDimensions, View, type ScrollViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ReaderRow } from '../readerRows';
import { findRowIndex, MIN_BUFFER, sumHeights } from './listGeometry';
import { useMountedRows } from './useMountedRows';

/** The Reader's header and a chapter's closing row together are taller than this. */
const END_PADDING_REDUCTION = 200;
const MAINTAIN_POSITION = { minIndexForVisible: 0 };

export interface AnchoredListHandle<Row> {
  /** `y` is measured from the list's top edge. */
  findRowAt(y: number): Row | undefined;
  /** Scrolls a row near the viewport to the top edge. Returns false for any other row. */
  scrollToNearbyRow(row: Row): boolean;
}

interface AnchoredListProps<Row> {
  ref?: Ref<AnchoredListHandle<Row>>;
  rows: Row[];
  /** While false, no row is added or removed above the viewport. */
  canAdjustOffset: boolean;
  /** The row that is at the top edge on mount. Later values are ignored. */
  anchorKey: string;
  renderRow: (row: Row) => ReactElement;
  /** `isUserScroll` is false for the rows that `scrollToNearbyRow` passes. */
  onTopRowChange: (row: Row, isUserScroll: boolean) => void;
}

interface RowContentProps<Row> {
  row: Row;
  renderRow: (row: Row) => ReactElement;
}

function RowContent<Row>({ row, renderRow }: RowContentProps<Row>): ReactElement {
  return renderRow(row);
}

// `memo` drops the type parameter.
const MemoizedRowContent = memo(RowContent) as typeof RowContent;

/**
 * A virtualized list that opens with one row exactly at its top edge. To jump, mount it again.
 *
 * The anchor is the first row mounted, so it is in position on the first frame. Other rows are then
 * added and removed in normal flow, while `maintainVisibleContentPosition` holds the visible ones
 * still. No position is ever estimated. FlashList does estimate them, and with rows from 40 to
 * 3,000 dp tall it loses its offset correction, both after a jump and when scrolling upwards.
 */
export function AnchoredList<Row extends ReaderRow>({
  ref,
  rows,
  canAdjustOffset,
  anchorKey,
  renderRow,
  onTopRowChange,
}: AnchoredListProps<Row>): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [initialKey] = useState(anchorKey);
  const topKeyRef = useRef(initialKey);
  const destinationKeyRef = useRef<string | null>(null);
  const [isDrawn, setIsDrawn] = useState(false);
  const isMotionReduced = useReducedMotion();
  const viewportHeight = useWindowDimensions().height;
  // The padding lets a chapter's last rows reach the top edge.
  const endPadding = viewportHeight - END_PADDING_REDUCTION;

  const { mountedRows, getMetrics, handleRowLayout, handleScroll, cancelTrim } = useMountedRows({
    rows,
    canAdjustOffset: canAdjustOffset && isDrawn,
    anchorKey: initialKey,
    viewportHeight,
    endPadding,
    onMeasureTopRow: (row) => {
      if (row.key === topKeyRef.current) return;
      const isUserScroll = destinationKeyRef.current === null;
      if (row.key === destinationKeyRef.current) destinationKeyRef.current = null;
      topKeyRef.current = row.key;
      onTopRowChange(row, isUserScroll);
    },
  });

  useImperativeHandle(ref, () => ({
    findRowAt: (y) => {
      const metrics = getMetrics();
      return metrics ? mountedRows[findRowIndex(metrics.heights, metrics.offset + y)] : undefined;
    },
    scrollToNearbyRow: (row) => {
      const metrics = getMetrics();
      const index = mountedRows.indexOf(row);
      if (!metrics || index === -1) return false;
      const y = sumHeights(metrics.heights.slice(0, index));
      // Rows added above would move the destination while the scroll is under way.
      const needsEarlierRows = mountedRows[0] !== rows[0] && y < MIN_BUFFER * viewportHeight;
      if (needsEarlierRows || y - metrics.offset > MIN_BUFFER * viewportHeight) return false;
      cancelTrim();
      destinationKeyRef.current = row.key === topKeyRef.current ? null : row.key;
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
      return true;
    },
  }));

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="reader-list"
      maintainVisibleContentPosition={MAINTAIN_POSITION}
      contentContainerStyle={{ paddingBottom: endPadding }}
      showsVerticalScrollIndicator={false}
      // The top of the content is only the first mounted row.
      scrollsToTop={false}
      // Android focuses selectable text on a touch, and would scroll it from under the finger.
      scrollsChildToFocus={false}
      scrollEventThrottle={16}
      // Layout events precede the native mount. Rows added above in that same mount would have no
      // visible row to hold still, and the list would open at the first of them.
      onLayout={() => requestAnimationFrame(() => setIsDrawn(true))}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      onScrollBeginDrag={() => {
        destinationKeyRef.current = null;
      }}
    >
      {mountedRows.map((row) => (
        <View
          key={row.key}
          onLayout={({ nativeEvent }) => handleRowLayout(row.key, nativeEvent.layout.height)}
        >
          <MemoizedRowContent row={row} renderRow={renderRow} />
        </View>
      ))}
    </ScrollView>
  );
}
