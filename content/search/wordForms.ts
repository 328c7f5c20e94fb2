import type { FormLanguage } from '@/data/contentSchema';
import { normalizeText, splitTokens } from '@/quran/normalize';

import { stripParticles } from './arabicParticles';
import { collectTokens, type SearchDocument } from './documents';

/** Maps a token to the other strings that find it. */
export type WordForms = Map<string, Set<string>>;

/** A dagger alef that stands for an unwritten alef, and not one on a waw or ya that replaces it. */
const DAGGER_ALEF = /(?<![وى])\u0670/;

export function buildWordForms(documents: SearchDocument[]): Record<FormLanguage, WordForms> {
  return {
    ar: buildArabicForms(documents.filter(({ scope }) => scope === 'ar')),
    ur: buildUrduForms(collectTokens(documents, ['ur', 'tafseerUr'])),
  };
}

function buildArabicForms(documents: SearchDocument[]): WordForms {
  const paragraphs = documents.flatMap((document) => document.paragraphs);
  const ordinaryWords = new Set(paragraphs.flatMap(({ spellings }) => spellings[0] ?? []));
  const wordForms: WordForms = new Map();
  for (const { words, spellings } of paragraphs) {
    words.forEach((hafsWord, wordIndex) => {
      const [ordinary = '', uthmani = ''] = spellings.map((spelling) => spelling[wordIndex]);
      const [firstToken = ''] = splitTokens(ordinary);
      addForms(wordForms, firstToken, stripParticles(firstToken, hafsWord));

      // Forms belong to a token wherever it occurs, and the Uthmani قل can be the ordinary قال.
      if (uthmani !== ordinary && ordinaryWords.has(uthmani)) return;
      addForms(wordForms, uthmani, stripParticles(uthmani, hafsWord));

      // People often write alefs in their own way: رحمان for رحمن, السموات for السماوات.
      for (const variant of listAlefVariants(hafsWord).map(normalizeText)) {
        if (variant !== ordinary) {
          addForms(wordForms, uthmani, [variant, ...stripParticles(variant, hafsWord)]);
        }
      }
    });
  }
  return wordForms;
}

/** Lists the word with each of its dagger alefs either written in full or left out. */
function listAlefVariants(hafsWord: string): string[] {
  const [firstPart = '', ...laterParts] = hafsWord.split(DAGGER_ALEF);
  return laterParts.reduce(
    (starts, part) => starts.flatMap((start) => [`${start}${part}`, `${start}ا${part}`]),
    [firstPart],
  );
}

/**
 * An Arabic keyboard has neither ے nor ں. Normalization keeps both, since they tell words apart:
 * بیٹے is "sons" and بیٹی is "daughter".
 */
function buildUrduForms(tokens: Set<string>): WordForms {
  const wordForms: WordForms = new Map();
  for (const token of tokens) {
    addForms(wordForms, token, [token.replaceAll('ے', 'ي').replaceAll('ں', 'ن')]);
  }
  return wordForms;
}

function addForms(wordForms: WordForms, token: string, forms: string[]): void {
  for (const form of forms) {
    if (form !== token) wordForms.set(token, (wordForms.get(token) ?? new Set<string>()).add(form));
  }
}
