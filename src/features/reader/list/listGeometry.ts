/** Indexes of the mounted rows. `end` is exclusive. */
export interface RowRange {
  start: number;
  end: number;
}

export interface ListMetrics {
  /** The measured heights of the mounted rows, in order. */
  heights: readonly number[];
  /** The scroll offset, from the top edge of the first mounted row. */
  offset: number;
  viewportHeight: number;
}

interface EstimatedRow {
  estimatedHeight: number;
}

/** In viewport heights. The gap between the two keeps a row from being added and removed in turn. */
export const MIN_BUFFER = 1.5;
const MAX_BUFFER = 3;

/** A row stops being the top row when less than this, or less than half of it, is visible. */
const MIN_VISIBLE_HEIGHT = 48;

export function sumHeights(heights: readonly number[]): number {
  return heights.reduce((sum, height) => sum + height, 0);
}

/** Returns how many rows, from `firstIndex` on in `direction`, are estimated to fill `height`. */
export function countRowsToFill(
  rows: readonly EstimatedRow[],
  firstIndex: number,
  direction: 1 | -1,
  height: number,
): number {
  let rowCount = 0;
  for (let filledHeight = 0; filledHeight < height; rowCount++) {
    const row = rows[firstIndex + direction * rowCount];
    if (!row) break;
    filledHeight += row.estimatedHeight;
  }
  return rowCount;
}

/** Returns the index in `heights` of the row that contains `y`, or of the nearest row. */
export function findRowIndex(heights: readonly number[], y: number): number {
  let bottom = 0;
  const index = heights.findIndex((height) => (bottom += height) > y);
  return index === -1 ? heights.length - 1 : index;
}

/** Returns the index in `heights` of the row that the reader is at. */
export function findTopRowIndex({ heights, offset }: ListMetrics): number {
  const index = findRowIndex(heights, offset);
  const visibleHeight = sumHeights(heights.slice(0, index + 1)) - offset;
  const isLeaving = visibleHeight < Math.min(MIN_VISIBLE_HEIGHT, (heights[index] ?? 0) / 2);
  return isLeaving ? Math.min(index + 1, heights.length - 1) : index;
}

/** Adds about one viewport of rows at the end that is shortest of its buffer, if either is. */
export function extendRange(
  { start, end }: RowRange,
  rows: readonly EstimatedRow[],
  { heights, offset, viewportHeight }: ListMetrics,
): RowRange {
  const heightAbove = start === 0 ? Infinity : offset;
  const heightBelow =
    end === rows.length ? Infinity : sumHeights(heights) - offset - viewportHeight;
  if (Math.min(heightAbove, heightBelow) >= MIN_BUFFER * viewportHeight) return { start, end };
  return heightAbove < heightBelow
    ? { start: start - countRowsToFill(rows, start - 1, -1, viewportHeight), end }
    : { start, end: end + countRowsToFill(rows, end, 1, viewportHeight) };
}

/**
 * Removes the rows that lie wholly beyond the largest buffer, but no more height above the viewport
 * than remains below it. iOS and Android clamp the offset to the shorter content before they
 * subtract the removed height, so a larger removal would scroll the list.
 */
export function trimRange(
  { start }: RowRange,
  { heights, offset, viewportHeight }: ListMetrics,
): RowRange {
  const buffer = MAX_BUFFER * viewportHeight;
  const endIndex = findRowIndex(heights, offset + viewportHeight + buffer) + 1;
  const heightBelow = sumHeights(heights.slice(0, endIndex)) - offset - viewportHeight;
  const removableHeight = Math.min(offset - buffer, heightBelow);
  return { start: start + findRowIndex(heights, removableHeight), end: start + endIndex };
}
