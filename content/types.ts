import type {
  Chapter,
  Language,
  MushafLine,
  TafseerBlock,
  TafseerParagraph,
  Verse,
  VerseId,
  VerseReference,
} from '@/quran/types';

export type VerseTexts = ReadonlyMap<VerseId, string>;

/** The commentary on one verse. The verses of one block each have the block's whole text. */
export interface TafseerEntry extends VerseReference {
  text: string;
}

/** The translations and commentaries, before validation. */
export interface SourceTexts {
  english: VerseTexts;
  urdu: VerseTexts;
  romanUrdu: VerseTexts;
  tafseer: Record<Language, TafseerEntry[]>;
}

export interface LayoutWord {
  verseId: VerseId;
  /** One-based, within the verse. */
  position: number;
  isOrnament: boolean;
  transliteration: string;
}

/** A printed line as the layout source describes it: which words it holds, but not their text. */
export interface LayoutLine extends Pick<MushafLine, 'page' | 'lineNumber' | 'kind'> {
  words: LayoutWord[];
}

/** The data that comes from npm packages, before validation. Arrays of text are in Quran order. */
export interface PackageData {
  chapters: Chapter[];
  hafs: string[];
  /** A second publisher's copy of `hafs`, used only to check it. */
  independentHafs: string[];
  arabicSimple: string[];
  layoutLines: LayoutLine[];
  locateVerse(reference: VerseReference): Pick<Verse, 'juz' | 'mushafPage'>;
}

export interface ContentVerse extends Verse {
  /**
   * One transliteration per word of `splitHafsWords(arabic)`, aligned by index. It is empty for a
   * word that the source transliterates together with the previous one.
   */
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
