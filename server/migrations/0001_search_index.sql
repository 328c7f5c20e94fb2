-- A migration that changes what the import stores must also empty search_index, so that the next
-- import does not skip its version.
CREATE TABLE search_index (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  version text NOT NULL
);

CREATE TYPE text_scope AS ENUM ('ar', 'en', 'ur', 'roman', 'tafseerEn', 'tafseerUr');

-- One text of a verse, or one commentary block.
CREATE TABLE search_documents (
  scope text_scope NOT NULL,
  verse_index integer NOT NULL, -- Zero-based, in Quran order; a block's first verse.
  reference text NOT NULL,
  block_id text,
  to_verse integer,
  phonetic_key text,
  -- Without positions, since a tsvector drops them in a long block. See src/index/lexeme.rs.
  lexemes tsvector NOT NULL,
  -- Every token with a space on both sides, one line per spelling. Phrases are checked here.
  normalized_text text NOT NULL,
  -- The byte offset in normalized_text of the space that ends each paragraph.
  paragraph_end_offsets integer[] NOT NULL,
  PRIMARY KEY (scope, verse_index)
);

-- Uncompressed, because a phrase search reads this column of many rows.
ALTER TABLE search_documents ALTER normalized_text SET STORAGE EXTERNAL;

CREATE INDEX search_documents_lexemes_index ON search_documents USING gin (lexemes);

-- A verse has one paragraph. See src/index/paragraph.rs for the format of the two texts.
CREATE TABLE search_paragraphs (
  scope text_scope NOT NULL,
  verse_index integer NOT NULL,
  paragraph_index integer NOT NULL,
  display_text text NOT NULL,
  spellings text NOT NULL,
  PRIMARY KEY (scope, verse_index, paragraph_index)
);

CREATE TABLE search_tokens (
  scope text_scope NOT NULL,
  token text COLLATE "C" NOT NULL,
  occurrence_count integer NOT NULL,
  forms text[] NOT NULL, -- Other words that find the token, such as the token without its article.
  stem text,
  PRIMARY KEY (scope, token)
);

-- The built-in english_stem discards stop words, which a query must match like any other word.
CREATE TEXT SEARCH DICTIONARY english_stem_with_stop_words (TEMPLATE = snowball, LANGUAGE = english);

-- Null for anything but lowercase ASCII letters, whose handling does not depend on the locale.
CREATE FUNCTION stem_english_word(word text) RETURNS text
LANGUAGE sql STABLE
RETURN CASE
  WHEN word COLLATE "C" ~ '^[a-z]+$' THEN (ts_lexize('english_stem_with_stop_words', word))[1]
END;
