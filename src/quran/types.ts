export type Language = 'en' | 'ur';

export const TEXT_SECTIONS = ['en', 'tafseerEn', 'ur', 'tafseerUr'] as const;
export type TextSection = (typeof TEXT_SECTIONS)[number];
export type Section = TextSection | 'mushaf';

/** A verse's chapter and number in the form "2:255". User records are keyed by it. */
export type VerseId = string;

export interface VerseReference {
  chapter: number;
  number: number;
}

export interface Chapter {
  id: number;
  nameArabic: string;
  nameLatin: string;
  nameEnglish: string;
  verseCount: number;
  revelation: 'meccan' | 'medinan';
}

export interface Verse extends VerseReference {
  id: VerseId;
  /** King Fahd Complex Hafs encoding, which renders correctly only in the Hafs font. */
  arabic: string;
  /** Ordinary spelling in standard Unicode, for search and screen readers. */
  arabicSimple: string;
  transliteration: string;
  english: string;
  urdu: string;
  romanUrdu: string;
  mushafPage: number;
  juz: number;
}

export interface TafseerBlock {
  /** Language, chapter and first verse in the form "en:2:255". */
  id: string;
  language: Language;
  chapter: number;
  fromVerse: number;
  toVerse: number;
}

export interface TafseerParagraph {
  kind: 'heading' | 'body' | 'quotation';
  text: string;
  /** The source's whitespace between the previous paragraph and this one. May be empty. */
  separator: string;
  /** True for the later parts of a source paragraph, split at a sentence end or a verse label. */
  isContinuation: boolean;
}

/** One of the printed lines of a Mushaf page. */
export interface MushafLine {
  page: number;
  /** One-based. */
  lineNumber: number;
  kind: 'text' | 'heading' | 'basmala';
  /** Hafs words and verse ornaments separated by U+0020, or the chapter's name for a heading. */
  text: string;
  /** The verse of the first word. For a heading or basmala, the verse that follows it. */
  firstVerseId: VerseId;
  /** The width in the Hafs font of each word of `splitHafsWords(text)`. */
  wordWidthsEm: number[];
  isCentered: boolean;
}
