import { classifyParagraph } from './paragraphKind';

test.each([
  'The Story of the Two Gardens',
  'Travellers may shorten the Prayer',
  'Who were the Helpers?',
  "The Meaning of 'Covenant'",
  'More of what the Messenger said',
])('classifies "%s" as a heading', (text) => {
  expect(classifyParagraph('en', text)).toBe('heading');
});

test.each([
  'The Author says,',
  'This is also in the Two Books.',
  'Then the Narrator recited',
  'A Verse Rendered In English (12)',
  '(A Translation Of A Quotation)',
  'The Narrator added, "When',
  'A sentence that the source cuts off before its quotation',
])('classifies "%s" as body text', (text) => {
  expect(classifyParagraph('en', text)).toBe('body');
});

test('classifies an Arabic paragraph as a quotation', () => {
  expect(classifyParagraph('en', 'هذا نص عربي')).toBe('quotation');
});

test('classifies English with an inline Arabic word as body text', () => {
  expect(classifyParagraph('en', 'the word نص means a text')).toBe('body');
});

test('does not mistake Urdu for an Arabic quotation', () => {
  expect(classifyParagraph('ur', 'یہ ایک جملہ ہے۔')).toBe('body');
});
