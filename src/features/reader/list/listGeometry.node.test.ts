import fc from 'fast-check';

import {
  MIN_BUFFER,
  countRowsToFill,
  extendRange,
  findTopRowIndex,
  sumHeights,
  trimRange,
  type RowRange,
} from './listGeometry';

const VIEWPORT_HEIGHT = 800;
const OPTIONS = { seed: 8 };

interface TestRow {
  height: number;
  estimatedHeight: number;
}

const anyHeight = fc.integer({ min: 30, max: 3000 });
const anyList = fc
  .array(fc.record({ height: anyHeight, estimatedHeight: anyHeight }), {
    minLength: 1,
    maxLength: 60,
    size: 'max',
  })
  .chain((rows) => fc.record({ rows: fc.constant(rows), topIndex: fc.nat(rows.length - 1) }));

function getHeights(rows: TestRow[], start: number, end: number) {
  return rows.slice(start, end).map(({ height }) => height);
}

/** The metrics of `range` while the row at `topIndex` is at the top edge. */
function getMetrics(rows: TestRow[], { start, end }: RowRange, topIndex: number) {
  return {
    heights: getHeights(rows, start, end),
    offset: sumHeights(getHeights(rows, start, topIndex)),
    viewportHeight: VIEWPORT_HEIGHT,
  };
}

function extendFully(rows: TestRow[], topIndex: number) {
  return rows.reduce<RowRange>(
    (range) => extendRange(range, rows, getMetrics(rows, range, topIndex)),
    { start: topIndex, end: topIndex + 1 },
  );
}

it('fills both buffers, however wrong the estimates are', () => {
  fc.assert(
    fc.property(anyList, ({ rows, topIndex }) => {
      const range = extendFully(rows, topIndex);
      const { heights, offset } = getMetrics(rows, range, topIndex);
      const buffer = MIN_BUFFER * VIEWPORT_HEIGHT;
      const heightBelow = sumHeights(heights) - offset - VIEWPORT_HEIGHT;

      expect(range.start === 0 || offset >= buffer).toBe(true);
      expect(range.end === rows.length || heightBelow >= buffer).toBe(true);
    }),
    OPTIONS,
  );
});

it('fills the viewport before it adds rows above', () => {
  const rows = Array.from({ length: 20 }, () => ({ height: 100, estimatedHeight: 400 }));
  const range = { start: 10, end: 12 };

  expect(extendRange(range, rows, getMetrics(rows, range, 10))).toEqual({ start: 10, end: 14 });
});

it('never trims a row that it would add again', () => {
  fc.assert(
    fc.property(anyList, ({ rows, topIndex }) => {
      const fullRange = { start: 0, end: rows.length };
      const range = trimRange(fullRange, getMetrics(rows, fullRange, topIndex));

      expect(extendRange(range, rows, getMetrics(rows, range, topIndex))).toEqual(range);
    }),
    OPTIONS,
  );
});

it('trims a long list to the rows around the viewport', () => {
  const rows = Array.from({ length: 1000 }, () => ({ height: 400, estimatedHeight: 400 }));
  let range = { start: 0, end: 1000 };

  for (let trimCount = 0; trimCount < 100; trimCount++) {
    range = trimRange(range, getMetrics(rows, range, 500));
  }

  expect(range).toEqual({ start: 494, end: 509 });
});

it('never trims so much that the platform would clamp the offset', () => {
  fc.assert(
    fc.property(anyList, ({ rows, topIndex }) => {
      const fullRange = { start: 0, end: rows.length };
      const metrics = getMetrics(rows, fullRange, topIndex);
      const { start, end } = trimRange(fullRange, metrics);
      fc.pre(start > 0);

      const maxOffset = sumHeights(metrics.heights.slice(start, end)) - metrics.viewportHeight;

      expect(metrics.offset).toBeLessThanOrEqual(maxOffset);
    }),
    OPTIONS,
  );
});

it('finds the top row despite a rounding error in the offset', () => {
  fc.assert(
    fc.property(anyList, fc.integer({ min: -2, max: 2 }), ({ rows, topIndex }, error) => {
      const metrics = getMetrics(rows, { start: 0, end: rows.length }, topIndex);

      expect(findTopRowIndex({ ...metrics, offset: metrics.offset + error })).toBe(topIndex);
    }),
    OPTIONS,
  );
});

it('stops counting rows at the start of the list', () => {
  expect(countRowsToFill([{ estimatedHeight: 10 }, { estimatedHeight: 10 }], 1, -1, 800)).toBe(2);
});
