import type { Chapter, TafseerBlock, TafseerParagraph, Verse } from '@/quran/types';

export interface ContentVerse extends Verse {
  /** One transliteration per word of `splitHafsWords(arabic)`, aligned by index. */
  wordTransliterations: string[];
}

export interface ContentTafseerBlock extends TafseerBlock {
  paragraphs: TafseerParagraph[];
}

/** The validated text from which the bundled database and the search export are written. */
export interface TextContent {
  chapters: Chapter[];
  /** In Quran order. */
  verses: ContentVerse[];
  /** English blocks, then Urdu blocks, each in Quran order. */
  tafseerBlocks: ContentTafseerBlock[];
}
