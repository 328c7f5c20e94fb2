import { joinParagraphs } from './tafseerText';

test('joins paragraphs with their separators, omitting the first', () => {
  const paragraphs = [
    { separator: '\n\n', text: 'One.' },
    { separator: ' ', text: 'Two.' },
    { separator: '\n', text: 'Three.' },
  ];
  expect(joinParagraphs(paragraphs)).toBe('One. Two.\nThree.');
});
