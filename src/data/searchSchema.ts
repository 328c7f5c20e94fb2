import type { TafseerScope, TextScope } from '@/quran/searchResults';

export const SEARCH_TABLES: Record<TextScope, string> = {
  ar: 'search_arabic',
  en: 'search_english',
  ur: 'search_urdu',
  roman: 'search_roman_urdu',
  tafseerEn: 'search_tafseer_english',
  tafseerUr: 'search_tafseer_urdu',
};

export const PARAGRAPH_TABLES: Record<TafseerScope, string> = {
  tafseerEn: 'search_paragraphs_english',
  tafseerUr: 'search_paragraphs_urdu',
};

/** A paragraph's `rowid` is its block's `rowid` times this, plus its `paragraph_index`. */
export const MAX_PARAGRAPH_COUNT = 4096;

export type FormLanguage = 'ar' | 'ur';

/** The rows of `search_word_forms` that apply to a scope. The English commentary quotes Arabic. */
export const FORM_LANGUAGES: Partial<Record<TextScope, FormLanguage>> = {
  ar: 'ar',
  ur: 'ur',
  tafseerEn: 'ar',
  tafseerUr: 'ur',
};

export const ENGLISH_SCOPES: readonly TextScope[] = ['en', 'tafseerEn'];

/** Separates the entries of `verses.arabic_normalized`, which has one for each displayed word. */
export const SPELLING_SEPARATOR = '\t';

/** The text is already normalized, and the `ascii` tokenizer splits it at spaces only. */
const INDEX_OPTIONS = `content = '', columnsize = 0, tokenize = 'ascii'`;

/** A row's `rowid` is the `verse_index` of its verse, or of its commentary block's first verse. */
export const SEARCH_SCHEMA = `
CREATE VIRTUAL TABLE search_arabic USING fts5(ordinary, uthmani, ${INDEX_OPTIONS});
CREATE VIRTUAL TABLE search_english USING fts5(text, ${INDEX_OPTIONS});
CREATE VIRTUAL TABLE search_urdu USING fts5(text, ${INDEX_OPTIONS});
CREATE VIRTUAL TABLE search_roman_urdu USING fts5(text, ${INDEX_OPTIONS});
CREATE VIRTUAL TABLE search_tafseer_english USING fts5(text, ${INDEX_OPTIONS});
CREATE VIRTUAL TABLE search_tafseer_urdu USING fts5(text, ${INDEX_OPTIONS});

-- These locate the words within a matching block, and so need no positions.
CREATE VIRTUAL TABLE search_paragraphs_english USING fts5(text, detail = none, ${INDEX_OPTIONS});
CREATE VIRTUAL TABLE search_paragraphs_urdu USING fts5(text, detail = none, ${INDEX_OPTIONS});

-- One row for each English token. Matching a word against it lists the tokens with the same stem,
-- at a tenth of the size of a second, stemmed index.
CREATE VIRTUAL TABLE search_english_tokens USING fts5(
  token, columnsize = 0, detail = none, tokenize = 'porter ascii'
);

-- The other strings that find a token, such as an Arabic word without its particles.
CREATE TABLE search_word_forms (
  language TEXT NOT NULL CHECK (language IN ('ar', 'ur')),
  form TEXT NOT NULL,
  token TEXT NOT NULL,
  PRIMARY KEY (language, form, token)
) STRICT, WITHOUT ROWID;
`;
