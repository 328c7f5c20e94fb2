/**
 * Migrations of the user tables. `PRAGMA user_version` holds the number applied.
 * A released entry never changes; a schema change appends one.
 * Timestamps are milliseconds since the Unix epoch.
 */
export const USER_MIGRATIONS: readonly string[] = [
  `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  arabic_size TEXT NOT NULL CHECK (arabic_size IN ('small', 'medium', 'large')),
  text_size TEXT NOT NULL CHECK (text_size IN ('small', 'medium', 'large')),
  mushaf_fit_page INTEGER NOT NULL,
  show_transliteration INTEGER NOT NULL,
  show_roman_urdu INTEGER NOT NULL,
  default_language TEXT NOT NULL CHECK (default_language IN ('en', 'ur')),
  allow_cellular INTEGER NOT NULL,
  theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark'))
) STRICT;

CREATE TABLE last_position (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  section TEXT NOT NULL CHECK (section IN ('mushaf', 'en', 'ur', 'tafseerEn', 'tafseerUr')),
  verse_id TEXT NOT NULL,
  page INTEGER,
  paragraph_index INTEGER,
  updated_at INTEGER NOT NULL
) STRICT;

CREATE TABLE verse_bookmarks (
  id TEXT PRIMARY KEY,
  verse_id TEXT NOT NULL UNIQUE,
  section TEXT NOT NULL CHECK (section IN ('en', 'ur')),
  created_at INTEGER NOT NULL
) STRICT;

CREATE TABLE page_bookmarks (
  id TEXT PRIMARY KEY,
  page INTEGER NOT NULL UNIQUE CHECK (page BETWEEN 1 AND 604),
  created_at INTEGER NOT NULL
) STRICT;

CREATE TABLE notes (
  id TEXT PRIMARY KEY,
  verse_id TEXT NOT NULL UNIQUE,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  first_line TEXT NOT NULL,
  body TEXT NOT NULL
) STRICT;

-- With this index and the next table, listing and filtering notes read no body.
CREATE INDEX note_summaries ON notes (updated_at, verse_id, first_line);

CREATE TABLE note_filter_texts (
  verse_id TEXT PRIMARY KEY,
  filter_text TEXT NOT NULL
) STRICT;

CREATE TABLE note_drafts (
  verse_id TEXT PRIMARY KEY,
  updated_at INTEGER NOT NULL,
  body TEXT NOT NULL
) STRICT;

CREATE TABLE audio_downloads (
  chapter INTEGER PRIMARY KEY CHECK (chapter BETWEEN 1 AND 114),
  state TEXT NOT NULL CHECK (state IN ('queued', 'downloading', 'done', 'failed')),
  bytes_total INTEGER NOT NULL,
  bytes_done INTEGER NOT NULL,
  local_path TEXT NOT NULL,
  checksum TEXT NOT NULL,
  error TEXT,
  allow_cellular INTEGER NOT NULL,
  queue_position INTEGER NOT NULL
) STRICT;

CREATE TABLE audio_manifest (
  chapter INTEGER PRIMARY KEY CHECK (chapter BETWEEN 1 AND 114),
  bytes INTEGER NOT NULL,
  checksum TEXT NOT NULL
) STRICT;

CREATE TABLE verse_timings (
  chapter INTEGER NOT NULL,
  checksum TEXT NOT NULL,
  verse INTEGER NOT NULL,
  start_ms INTEGER NOT NULL,
  PRIMARY KEY (chapter, checksum, verse)
) STRICT, WITHOUT ROWID;
`,
];
