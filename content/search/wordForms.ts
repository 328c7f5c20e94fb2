import type { FormLanguage } from '@/data/searchSchema';
import { normalizeText, splitTokens } from '@/quran/normalize';

import { stripParticles } from './arabicParticles';
import { collectTokens, type SearchDocument } from './documents';

/** Maps a token to the other strings that find it. */
export type WordForms = Map<string, Set<string>>;

/** A dagger alef that stands for an unwritten alef, and not one on a waw or ya that replaces it. */
const DAGGER_ALEF = /(?<![وى])\u0670/g;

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

      // People often write the alef that both spellings omit: رحمان for رحمن.
      const withAlefs = normalizeText(hafsWord.replace(DAGGER_ALEF, 'ا'));
      if (withAlefs !== ordinary) {
        addForms(wordForms, uthmani, [withAlefs, ...stripParticles(withAlefs, hafsWord)]);
      }
    });
  }
  return wordForms;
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
