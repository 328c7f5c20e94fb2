import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';

import type { ReaderRow } from '../readerRows';
import {
  countRowsToFill,
  extendRange,
  findTopRowIndex,
  sumHeights,
  trimRange,
  type ListMetrics,
  type RowRange,
} from './listGeometry';

/** Rows are removed only at rest, since a removal above the viewport changes the scroll offset. */
const TRIM_DELAY_MS = 500;
/** Less than any row's height, and more than the rounding error in a sum of heights. */
const CONTENT_HEIGHT_TOLERANCE = 16;

interface MountedRowsOptions<Row> {
  rows: Row[];
  canAdjustOffset: boolean;
  anchorKey: string;
  viewportHeight: number;
  endPadding: number;
  onMeasureTopRow: (row: Row) => void;
}

interface MountedRows<Row> {
  mountedRows: Row[];
  /** Null while a mounted row is unmeasured, or the offset has yet to follow a change above. */
  getMetrics: () => ListMetrics | null;
  handleRowLayout: (key: string, height: number) => void;
  handleScroll: (event: NativeScrollEvent) => void;
  cancelTrim: () => void;
}

/** Mounts the rows from the anchor on, then follows the scroll offset in both directions. */
export function useMountedRows<Row extends ReaderRow>({
  rows,
  canAdjustOffset,
  anchorKey,
  viewportHeight,
  endPadding,
  onMeasureTopRow,
}: MountedRowsOptions<Row>): MountedRows<Row> {
  const anchorIndex = rows.findIndex(({ key }) => key === anchorKey);
  // Relative to the anchor, whose index changes when the rest of a chapter's rows arrive.
  const [relativeRange, setRelativeRange] = useState<RowRange>(() => ({
    start: 0,
    end: countRowsToFill(rows, anchorIndex, 1, viewportHeight),
  }));
  const range = { start: anchorIndex + relativeRange.start, end: anchorIndex + relativeRange.end };
  const mountedRows = rows.slice(range.start, range.end);

  const [heightsByKey] = useState(() => new Map<string, number>());
  const offsetRef = useRef(0);
  /** Set from a change of the first mounted row until a scroll event of the new layout arrives. */
  const outdatedContentHeightRef = useRef<number | null>(null);
  const trimTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function getMetrics(): ListMetrics | null {
    const heights = mountedRows.flatMap(({ key }) => heightsByKey.get(key) ?? []);
    const isCurrent =
      heights.length === mountedRows.length && outdatedContentHeightRef.current === null;
    return isCurrent ? { heights, offset: offsetRef.current, viewportHeight } : null;
  }

  function setRange({ start, end }: RowRange, { heights }: ListMetrics): void {
    if (start === range.start && end === range.end) return;
    if (start !== range.start) {
      if (!canAdjustOffset) return;
      outdatedContentHeightRef.current = sumHeights(heights) + endPadding;
    }
    setRelativeRange({ start: start - anchorIndex, end: end - anchorIndex });
  }

  function cancelTrim(): void {
    clearTimeout(trimTimerRef.current);
  }

  function updateRange(): void {
    cancelTrim();
    const metrics = getMetrics();
    if (!metrics) return;
    const topRow = mountedRows[findTopRowIndex(metrics)];
    if (topRow) onMeasureTopRow(topRow);

    const extendedRange = extendRange(range, rows, metrics);
    if (extendedRange.start === range.start && extendedRange.end === range.end) {
      const trimRows = (): void => setRange(trimRange(range, metrics), metrics);
      trimTimerRef.current = setTimeout(trimRows, TRIM_DELAY_MS);
    } else {
      setRange(extendedRange, metrics);
    }
  }

  // Neither of these two causes a layout or scroll event by itself.
  const handleOptionChange = useEffectEvent(updateRange);
  useEffect(() => {
    const frame = requestAnimationFrame(() => handleOptionChange());
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(trimTimerRef.current);
    };
  }, [rows, canAdjustOffset]);

  return {
    mountedRows,
    getMetrics,
    cancelTrim,
    handleRowLayout: (key, height) => {
      heightsByKey.set(key, height);
      updateRange();
    },
    handleScroll: ({ contentOffset, contentSize }) => {
      const outdatedHeight = outdatedContentHeightRef.current ?? -Infinity;
      if (Math.abs(contentSize.height - outdatedHeight) < CONTENT_HEIGHT_TOLERANCE) return;
      outdatedContentHeightRef.current = null;
      offsetRef.current = contentOffset.y;
      updateRange();
    },
  };
}
