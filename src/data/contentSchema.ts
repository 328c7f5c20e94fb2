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
const SEARCH_SCHEMA = `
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

/** Read-only tables, filled by the content build and replaced as a whole by a content update. */
export const CONTENT_SCHEMA = `
CREATE TABLE content_version (
  version TEXT NOT NULL,
  search_index_version TEXT NOT NULL
) STRICT;

CREATE TABLE chapters (
  id INTEGER PRIMARY KEY,
  name_arabic TEXT NOT NULL,
  name_latin TEXT NOT NULL,
  name_english TEXT NOT NULL,
  verse_count INTEGER NOT NULL,
  revelation TEXT NOT NULL CHECK (revelation IN ('meccan', 'medinan'))
) STRICT;

CREATE TABLE verses (
  verse_index INTEGER PRIMARY KEY, -- Zero-based, in Quran order.
  id TEXT NOT NULL UNIQUE,
  chapter INTEGER NOT NULL,
  number INTEGER NOT NULL,
  arabic TEXT NOT NULL,
  arabic_simple TEXT NOT NULL,
  arabic_normalized TEXT NOT NULL,
  transliteration TEXT NOT NULL,
  english TEXT NOT NULL,
  urdu TEXT NOT NULL,
  roman_urdu TEXT NOT NULL,
  phonetic_key TEXT NOT NULL,
  mushaf_page INTEGER NOT NULL,
  juz INTEGER NOT NULL,
  UNIQUE (chapter, number)
) STRICT;

CREATE TABLE juz (
  number INTEGER PRIMARY KEY,
  first_verse_id TEXT NOT NULL
) STRICT;

CREATE TABLE tafseer_blocks (
  id TEXT PRIMARY KEY,
  language TEXT NOT NULL CHECK (language IN ('en', 'ur')),
  chapter INTEGER NOT NULL,
  from_verse INTEGER NOT NULL,
  to_verse INTEGER NOT NULL,
  UNIQUE (language, chapter, from_verse)
) STRICT;

CREATE TABLE tafseer_paragraphs (
  block_id TEXT NOT NULL,
  paragraph_index INTEGER NOT NULL, -- Zero-based.
  kind TEXT NOT NULL CHECK (kind IN ('heading', 'body', 'quotation')),
  text TEXT NOT NULL,
  separator TEXT NOT NULL, -- The source's whitespace before this paragraph.
  is_continuation INTEGER NOT NULL,
  PRIMARY KEY (block_id, paragraph_index)
) STRICT;

-- The paragraph at which a verse's commentary begins. A verse with no row opens at its block's start.
CREATE TABLE tafseer_verse_labels (
  language TEXT NOT NULL,
  verse_id TEXT NOT NULL,
  block_id TEXT NOT NULL,
  paragraph_index INTEGER NOT NULL,
  PRIMARY KEY (language, verse_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE mushaf_pages (
  number INTEGER PRIMARY KEY,
  first_verse_id TEXT NOT NULL,
  last_verse_id TEXT NOT NULL
) STRICT;

CREATE TABLE mushaf_lines (
  page INTEGER NOT NULL,
  line_number INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('text', 'heading', 'basmala')),
  text TEXT NOT NULL, -- Of a text line: Hafs words and verse ornaments, separated by U+0020.
  first_verse_id TEXT NOT NULL, -- The verse of the first word; of other kinds, the next verse.
  word_widths_em TEXT NOT NULL, -- JSON array of each word's width in the Hafs font.
  is_centered INTEGER NOT NULL,
  PRIMARY KEY (page, line_number)
) STRICT, WITHOUT ROWID;
${SEARCH_SCHEMA}`;
