import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useWindowDimensions, type NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ReaderRow } from './readerRows';

/** A row stops being the top row when less than this, or less than half of it, is visible. */
const MIN_VISIBLE_HEIGHT = 48;
/** The header and the closing row together are taller than this. */
const END_PADDING_REDUCTION = 220;
const DRAW_DISTANCE = 300;

export interface AnchoredListHandle<Row> {
  /** `y` is measured from the list's top edge. */
  findRowAt(y: number): Row | undefined;
  /** Scrolls to a row that is visible or the next one. Returns false for any other row. */
  scrollToNearbyRow(row: Row): boolean;
}

export interface AnchoredListProps<Row> {
  ref: Ref<AnchoredListHandle<Row>>;
  rows: Row[];
  /** False while `rows` is only the part of the chapter around the anchor. */
  hasAllRows: boolean;
  /** The row that is at the top edge on mount. Later values are ignored. */
  anchorKey: string;
  renderRow: (row: Row) => ReactElement;
  /** `isUserScroll` is false for the rows that `scrollToNearbyRow` passes. */
  onTopRowChange: (row: Row, isUserScroll: boolean) => void;
}

function getRowKey(row: ReaderRow): string {
  return row.key;
}

function getRowType(row: ReaderRow): string {
  return row.type;
}

/**
 * A list that opens with one row exactly at its top edge, whatever the rows' heights.
 *
 * FlashList's `scrollToIndex` and `initialScrollIndex` work from estimated heights and converge
 * over several renders. This list instead mounts with the anchor as its first row, at offset 0, and
 * prepends the earlier rows after the first paint, which FlashList does without moving the
 * visible rows. To jump, mount it again under a new key.
 */
export function AnchoredList<Row extends ReaderRow>({
  ref,
  rows,
  hasAllRows,
  anchorKey,
  renderRow,
  onTopRowChange,
}: AnchoredListProps<Row>): ReactElement {
  const listRef = useRef<FlashListRef<Row>>(null);
  const [initialKey] = useState(anchorKey);
  const [hasPainted, setHasPainted] = useState(false);
  const topKeyRef = useRef(initialKey);
  const destinationRef = useRef<Row | null>(null);
  const isMotionReduced = useReducedMotion();
  const windowHeight = useWindowDimensions().height;

  const includesEarlierRows = hasPainted && hasAllRows;
  const data = useMemo(
    () =>
      includesEarlierRows ? rows : rows.slice(rows.findIndex(({ key }) => key === initialKey)),
    [includesEarlierRows, rows, initialKey],
  );
  // The padding lets the chapter's last rows reach the top edge.
  const contentStyle = useMemo(
    () => ({ paddingBottom: windowHeight - END_PADDING_REDUCTION }),
    [windowHeight],
  );
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<Row>) => renderRow(item),
    [renderRow],
  );

  useImperativeHandle(ref, () => ({
    findRowAt: (y) => {
      const list = listRef.current;
      if (!list) return undefined;
      const offset = list.getAbsoluteLastScrollOffset() + y;
      return data.findLast((_, index) => (list.getLayout(index)?.y ?? Infinity) <= offset);
    },
    scrollToNearbyRow: (row) => {
      const index = data.indexOf(row);
      const layout = listRef.current?.getLayout(index);
      if (!listRef.current || !layout) return false;
      const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
      if (index < startIndex || index > endIndex + 1) return false;
      destinationRef.current = row.key === topKeyRef.current ? null : row;
      listRef.current.scrollToOffset({ offset: layout.y, animated: !isMotionReduced });
      return true;
    },
  }));

  function handleScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }): void {
    const firstIndex = listRef.current?.getFirstVisibleIndex() ?? -1;
    const layout = listRef.current?.getLayout(firstIndex);
    if (!layout) return;
    const visibleHeight = layout.y + layout.height - nativeEvent.contentOffset.y;
    const isLeaving = visibleHeight < Math.min(MIN_VISIBLE_HEIGHT, layout.height / 2);
    const topRow = data[isLeaving ? firstIndex + 1 : firstIndex];
    if (!topRow || topRow.key === topKeyRef.current) return;

    const isUserScroll = destinationRef.current === null;
    if (topRow.key === destinationRef.current?.key) destinationRef.current = null;
    topKeyRef.current = topRow.key;
    onTopRowChange(topRow, isUserScroll);
  }

  return (
    <FlashList
      ref={listRef}
      data={data}
      renderItem={renderItem}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      drawDistance={DRAW_DISTANCE}
      contentContainerStyle={contentStyle}
      showsVerticalScrollIndicator={false}
      onLoad={() => setHasPainted(true)}
      onScroll={handleScroll}
      onScrollBeginDrag={() => {
        destinationRef.current = null;
      }}
    />
  );
}
