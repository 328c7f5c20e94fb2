import { applyCorrections } from './corrections';
import type { SourceTexts } from './types';

const DEFECTIVE_TEXTS: SourceTexts = {
  english: new Map(),
  urdu: new Map([
    ['23:14', 'start of 14'],
    ['23:15', 'end of 14'],
    ['23:16', 'verse 15، verse 16'],
  ]),
  romanUrdu: new Map([['40:22', 'cut off after unke']]),
  tafseer: { en: [], ur: [{ chapter: 1, number: 1, text: 'a\u0081b' }] },
};

test('moves the boundaries of Urdu 23:14–16', () => {
  expect([...applyCorrections(DEFECTIVE_TEXTS).urdu.values()]).toEqual([
    'start of 14 end of 14',
    'verse 15،',
    'verse 16',
  ]);
});

test('ends Roman Urdu 40:22 with an ellipsis', () => {
  expect(applyCorrections(DEFECTIVE_TEXTS).romanUrdu.get('40:22')).toBe('cut off after unke…');
});

test('drops U+0081 from the Urdu commentary', () => {
  expect(applyCorrections(DEFECTIVE_TEXTS).tafseer.ur[0]?.text).toBe('ab');
});

test.each([
  ['urdu', 'Urdu translation 23:14–16'],
  ['romanUrdu', 'Roman Urdu translation 40:22'],
  ['tafseer', 'Urdu commentary U+0081'],
] as const)('fails when the %s source no longer has its defect', (source, correctionName) => {
  const texts = { ...DEFECTIVE_TEXTS, [source]: applyCorrections(DEFECTIVE_TEXTS)[source] };
  expect(() => applyCorrections(texts)).toThrow(`"${correctionName}" no longer applies`);
});
