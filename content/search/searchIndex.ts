import type Database from 'libsql';

import {
  ENGLISH_SCOPES,
  MAX_PARAGRAPH_COUNT,
  PARAGRAPH_TABLES,
  SEARCH_TABLES,
  SPELLING_SEPARATOR,
  type FormLanguage,
} from '@/data/contentSchema';

import type { TextContent } from '../types';
import { buildDocuments, collectTokens, type SearchDocument } from './documents';
import { writeSearchExport } from './searchExport';
import { buildWordForms, type WordForms } from './wordForms';

/**
 * Fills the offline search tables and the search columns of `verses`, whose rows must exist, and
 * writes the server's export of the same documents. Returns `searchIndexVersion`.
 */
export function writeSearchIndex(
  database: Database.Database,
  content: TextContent,
  searchExportPath: string,
): string {
  const documents = buildDocuments(content);
  const wordForms = buildWordForms(documents);
  updateVerses(database, documents);
  insertDocuments(database, documents);
  insertParagraphs(database, documents);
  insertEnglishTokens(database, documents);
  insertWordForms(database, wordForms);
  return writeSearchExport(documents, wordForms, searchExportPath);
}

function updateVerses(database: Database.Database, documents: SearchDocument[]): void {
  const update = database.prepare(
    'UPDATE verses SET arabic_normalized = ?, phonetic_key = ? WHERE verse_index = ?',
  );
  for (const { scope, verseIndex, phoneticKey, paragraphs } of documents) {
    if (scope !== 'ar') continue;
    update.run([paragraphs[0]?.spellings[0]?.join(SPELLING_SEPARATOR), phoneticKey, verseIndex]);
  }
}

function insertDocuments(database: Database.Database, documents: SearchDocument[]): void {
  for (const [scope, table] of Object.entries(SEARCH_TABLES)) {
    const columns = scope === 'ar' ? ['ordinary', 'uthmani'] : ['text'];
    const insert = database.prepare(
      `INSERT INTO ${table} (rowid, ${columns.join(', ')}) VALUES (?${', ?'.repeat(columns.length)})`,
    );
    for (const { verseIndex, paragraphs } of documents.filter((entry) => entry.scope === scope)) {
      const texts = columns.map((_, spellingIndex) =>
        paragraphs.map(({ spellings }) => spellings[spellingIndex]?.join(' ')).join(' '),
      );
      // libsql binds a number as a real, which FTS5 refuses as a rowid.
      insert.run([BigInt(verseIndex), ...texts]);
    }
    mergeSegments(database, table);
  }
}

function insertParagraphs(database: Database.Database, documents: SearchDocument[]): void {
  for (const [scope, table] of Object.entries(PARAGRAPH_TABLES)) {
    const insert = database.prepare(`INSERT INTO ${table} (rowid, text) VALUES (?, ?)`);
    for (const { ref, verseIndex, paragraphs } of documents.filter(
      (entry) => entry.scope === scope,
    )) {
      if (paragraphs.length > MAX_PARAGRAPH_COUNT) {
        throw new RangeError(`${scope} block ${ref} has over ${MAX_PARAGRAPH_COUNT} paragraphs`);
      }
      paragraphs.forEach(({ spellings }, paragraphIndex) => {
        const rowId = verseIndex * MAX_PARAGRAPH_COUNT + paragraphIndex;
        insert.run([BigInt(rowId), spellings[0]?.join(' ')]);
      });
    }
    mergeSegments(database, table);
  }
}

function insertEnglishTokens(database: Database.Database, documents: SearchDocument[]): void {
  const insert = database.prepare('INSERT INTO search_english_tokens (token) VALUES (?)');
  for (const token of collectTokens(documents, ENGLISH_SCOPES)) {
    if (/^[a-z]+$/.test(token)) insert.run([token]);
  }
  mergeSegments(database, 'search_english_tokens');
}

function insertWordForms(
  database: Database.Database,
  wordForms: Record<FormLanguage, WordForms>,
): void {
  const insert = database.prepare(
    'INSERT INTO search_word_forms (language, form, token) VALUES (?, ?, ?)',
  );
  for (const [language, formsByToken] of Object.entries(wordForms)) {
    for (const [token, forms] of formsByToken) {
      for (const form of forms) insert.run([language, form, token]);
    }
  }
}

function mergeSegments(database: Database.Database, table: string): void {
  database.exec(`INSERT INTO ${table} (${table}) VALUES ('optimize')`);
}
