import { splitSnippetSpans } from './snippetSpans';

function getQuotedTexts(snippet: string) {
  return splitSnippetSpans(snippet).flatMap(({ text, isQuotation }) => (isQuotation ? [text] : []));
}

test('continues a quotation through a match', () => {
  expect(getQuotedTexts('a ﴿b <em>c</em> d﴾ e')).toEqual(['﴿b ', 'c', ' d﴾']);
});

test('recognizes a quotation whose start was cut off', () => {
  expect(getQuotedTexts('… b﴾ <em>c</em>')).toEqual(['… b﴾']);
});

test('recognizes a quotation whose end was cut off', () => {
  expect(getQuotedTexts('<em>a</em> ﴿b …')).toEqual(['﴿b …']);
});
