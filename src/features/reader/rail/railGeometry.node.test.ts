import fc from 'fast-check';

import { TOTAL_VERSE_COUNT, formatVerseId, getReferenceAtIndex } from '@/quran/references';

import {
  FINE_ENTRY_X,
  FINE_EXIT_X,
  FINE_STEP_HEIGHT,
  VERSE_STOPS,
  findStopIndex,
  formatStop,
  getStop,
  moveDrag,
  startDrag,
} from './railGeometry';

const RAIL_X = 10;
const SIZE = { height: 700, stopCount: TOTAL_VERSE_COUNT };
const OPTIONS = { seed: 8 };
const anyY = fc.integer({ min: -200, max: 900 });
const anyVerseIndex = fc.integer({ min: 0, max: TOTAL_VERSE_COUNT - 1 });

describe('linear mode', () => {
  it.each([
    [0, 0],
    [350, 3118],
    [700, 6235],
  ])('maps y %d to stop %d', (y, expectedIndex) => {
    expect(startDrag(y, SIZE).stopIndex).toBe(expectedIndex);
  });

  it('never maps a lower touch to an earlier stop', () => {
    fc.assert(
      fc.property(anyY, fc.nat(700), (y, distance) => {
        expect(startDrag(y + distance, SIZE).stopIndex).toBeGreaterThanOrEqual(
          startDrag(y, SIZE).stopIndex,
        );
      }),
      OPTIONS,
    );
  });
});

describe('fine mode', () => {
  it('begins at the stop shown', () => {
    fc.assert(
      fc.property(anyY, anyY, (railY, entryY) => {
        const drag = startDrag(railY, SIZE);
        expect(moveDrag(drag, FINE_ENTRY_X, entryY, SIZE).stopIndex).toBe(drag.stopIndex);
      }),
      OPTIONS,
    );
  });

  it('reaches any verse within 100 dp of the nearest whole dp on the rail', () => {
    fc.assert(
      fc.property(anyVerseIndex, fc.integer({ min: 400, max: 1100 }), (verseIndex, height) => {
        const size = { ...SIZE, height };
        const y = Math.round((verseIndex / (TOTAL_VERSE_COUNT - 1)) * height);
        const drag = moveDrag(startDrag(y, size), FINE_ENTRY_X, y, size);
        const distance = (verseIndex - drag.stopIndex) * FINE_STEP_HEIGHT;

        expect(Math.abs(distance)).toBeLessThan(100);
        expect(moveDrag(drag, FINE_ENTRY_X, y + distance, size).stopIndex).toBe(verseIndex);
      }),
      OPTIONS,
    );
  });

  it('continues when the finger drifts slightly back', () => {
    const drag = moveDrag(startDrag(100, SIZE), FINE_ENTRY_X, 100, SIZE);
    expect(moveDrag(drag, FINE_EXIT_X, 124, SIZE).stopIndex).toBe(drag.stopIndex + 2);
  });

  it('ends when the finger returns to the rail', () => {
    const drag = moveDrag(startDrag(100, SIZE), FINE_ENTRY_X, 100, SIZE);
    expect(moveDrag(drag, RAIL_X, 300, SIZE)).toEqual(startDrag(300, SIZE));
  });
});

it('selects an existing stop after any path of the finger', () => {
  const anyPath = fc.array(fc.tuple(fc.integer({ min: -20, max: 400 }), anyY));
  fc.assert(
    fc.property(anyY, anyPath, (startY, path) => {
      const drag = path.reduce(
        (current, [x, y]) => moveDrag(current, x, y, SIZE),
        startDrag(startY, SIZE),
      );
      expect(VERSE_STOPS[drag.stopIndex]).toBeDefined();
    }),
    OPTIONS,
  );
});

it('labels each verse stop with its reference', () => {
  const labels = VERSE_STOPS.map((stopIndex) => formatStop(getStop(VERSE_STOPS, stopIndex)));
  expect(labels).toEqual(VERSE_STOPS.map((index) => formatVerseId(getReferenceAtIndex(index))));
});

it('labels a block stop with its verse range', () => {
  expect(formatStop(getStop([0, 7, 12, 13], 1))).toBe('2:1–5');
});

it('finds the stop that contains a verse', () => {
  fc.assert(
    fc.property(fc.uniqueArray(anyVerseIndex), anyVerseIndex, (starts, verseIndex) => {
      const stops = [...new Set([0, ...starts])].sort((left, right) => left - right);
      const expectedIndex = stops.filter((start) => start <= verseIndex).length - 1;
      expect(findStopIndex(stops, verseIndex)).toBe(expectedIndex);
    }),
    OPTIONS,
  );
});
