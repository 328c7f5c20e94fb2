import fc from 'fast-check';

import { countCodePoints, limitNoteEdit, MAX_NOTE_LENGTH } from './noteLength';

const createText = (length: number) => 'a'.repeat(length);

test('accepts a note of exactly 5,000 characters', () => {
  expect(limitNoteEdit('', createText(5000))).toBe(createText(5000));
});

test('counts an emoji as one character', () => {
  expect(countCodePoints(limitNoteEdit('', '🌙'.repeat(6000)))).toBe(5000);
});

test.each([
  ['an Arabic letter and its vowel', 'بِ'],
  ['a flag', '🇵🇰'],
  ['an emoji and its skin tone', '🤲🏽'],
  ['joined emoji', '👨‍👩‍👧'],
])('does not separate %s', (_, character) => {
  expect(limitNoteEdit('', createText(4999) + character)).toBe(createText(4999));
});

test('cuts a paste in the middle, not the end of the note', () => {
  const result = limitNoteEdit('Start. End.', `Start. ${createText(6000)}End.`);

  expect(result).toBe(`Start. ${createText(4989)}End.`);
});

test('lets a paste use the room of the selection that it replaces', () => {
  const result = limitNoteEdit(`[${'b'.repeat(4998)}]`, `[${createText(6000)}]`);

  expect(result).toBe(`[${createText(4998)}]`);
});

test('ignores a keystroke in a full note', () => {
  const note = `${createText(2500)}${'b'.repeat(2500)}`;

  expect(limitNoteEdit(note, `${createText(2500)}c${'b'.repeat(2500)}`)).toBe(note);
});

test('keeps the existing text on both sides of any paste, within the limit', () => {
  const text = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 });
  fc.assert(
    fc.property(text, text, text, (before, pasteUnit, after) => {
      const paste = `<${pasteUnit.repeat(MAX_NOTE_LENGTH)}>`;

      const result = limitNoteEdit(`${before}||${after}`, `${before}|${paste}|${after}`);

      expect(countCodePoints(result)).toBeLessThanOrEqual(MAX_NOTE_LENGTH);
      expect(result.startsWith(`${before}|<`) && result.endsWith(`|${after}`)).toBe(true);
    }),
    { seed: 9, numRuns: 30 },
  );
});
