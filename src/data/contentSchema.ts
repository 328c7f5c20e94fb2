import { SEARCH_SCHEMA } from './searchSchema';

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
