import type { VerseId } from '@/quran/types';

import type { SourceTexts, VerseTexts } from './types';

interface Correction {
  name: string;
  reason: string;
  /** Returns null when the source no longer has the defect. */
  apply(texts: SourceTexts): Partial<SourceTexts> | null;
}

const ARABIC_COMMA = '،';

/** The only changes made to any source. None adds, removes or rewords a word. */
const CORRECTIONS: Correction[] = [
  {
    name: 'Urdu translation 23:14–16',
    reason: 'the end of verse 14 is stored as verse 15, and verse 15 at the start of verse 16',
    apply({ urdu }) {
      const [verse15, verse16, ...extraClauses] = (urdu.get('23:16') ?? '').split(ARABIC_COMMA);
      if (!verse15 || !verse16 || extraClauses.length > 0) return null;
      return {
        urdu: replaceVerses(urdu, {
          '23:14': `${urdu.get('23:14')} ${urdu.get('23:15')}`,
          '23:15': verse15 + ARABIC_COMMA,
          '23:16': verse16.trim(),
        }),
      };
    },
  },
  {
    name: 'Roman Urdu translation 40:22',
    reason: 'the text is cut off mid-sentence',
    apply({ romanUrdu }) {
      const text = romanUrdu.get('40:22');
      if (!text?.endsWith(' unke')) return null;
      return { romanUrdu: replaceVerses(romanUrdu, { '40:22': `${text}…` }) };
    },
  },
  {
    name: 'Urdu commentary U+0081',
    reason: 'the text holds a control character, which fonts draw as a box',
    apply({ tafseer }) {
      if (!tafseer.ur.some(({ text }) => text.includes('\u0081'))) return null;
      const entries = tafseer.ur.map((entry) => ({
        ...entry,
        text: entry.text.replaceAll('\u0081', ''),
      }));
      return { tafseer: { ...tafseer, ur: entries } };
    },
  },
];

export function applyCorrections(sourceTexts: SourceTexts): SourceTexts {
  let texts = sourceTexts;
  for (const { name, reason, apply } of CORRECTIONS) {
    const changes = apply(texts);
    if (!changes) throw new Error(`Correction "${name}" no longer applies; its reason: ${reason}`);
    texts = { ...texts, ...changes };
  }
  return texts;
}

function replaceVerses(texts: VerseTexts, replacements: Record<VerseId, string>): VerseTexts {
  return new Map([...texts, ...Object.entries(replacements)]);
}
