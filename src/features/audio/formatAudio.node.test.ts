import { formatByteCount, formatDuration } from './formatAudio';

test.each([
  [0, '0\u00a0MB'],
  [1, '0.1\u00a0MB'],
  [16_800_000, '16.8\u00a0MB'],
  [1_234_000_000, '1.23\u00a0GB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

test.each([
  [999, '0:00'],
  [1_062_000, '17:42'],
  [3_665_000, '1:01:05'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
