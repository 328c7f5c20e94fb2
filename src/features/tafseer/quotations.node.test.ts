import fc from 'fast-check';

import { splitQuotations } from './quotations';

it('marks the text in ornate brackets as a quotation', () => {
  expect(splitQuotations('﴿قل﴾ یعنی')).toEqual([
    { text: '﴿قل﴾', isQuotation: true },
    { text: ' یعنی', isQuotation: false },
  ]);
});

it('leaves an unclosed bracket as prose', () => {
  expect(splitQuotations('﴿قل یعنی')).toEqual([{ text: '﴿قل یعنی', isQuotation: false }]);
});

it('loses no character', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom('﴿', '﴾', 'ق', ' ') }), (text) => {
      expect(splitQuotations(text).reduce((joined, span) => joined + span.text, '')).toBe(text);
    }),
    { seed: 8 },
  );
});
