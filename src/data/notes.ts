import type { VerseId } from '@/quran/types';

import type { Database, SqlExecutor } from './database';
import { createFilterTerms, createFilterText } from './noteFilterText';

export interface NoteDraft {
  verseId: VerseId;
  body: string;
  updatedAt: number;
}

export interface Note extends NoteDraft {
  id: string;
}

export interface NoteBodies {
  savedBody: string | null;
  draftBody: string | null;
}

/** A row of the Notes list: the verse's draft if it has one, otherwise its saved note. */
export interface NoteSummary {
  verseId: VerseId;
  firstLine: string;
  updatedAt: number;
  isDraft: boolean;
}

/** More characters than a row shows on the widest screen. */
const EXCERPT_LENGTH = 200;

export async function selectNoteVerseIds(database: SqlExecutor): Promise<VerseId[]> {
  const rows = await database.selectAll<{ verseId: VerseId }>(
    'SELECT verse_id AS verseId FROM notes',
  );
  return rows.map((row) => row.verseId);
}

export async function selectNoteBodies(
  database: SqlExecutor,
  verseId: VerseId,
): Promise<NoteBodies> {
  const bodies = await database.selectFirst<NoteBodies>(
    `SELECT (SELECT body FROM notes WHERE verse_id = ?) AS savedBody,
       (SELECT body FROM note_drafts WHERE verse_id = ?) AS draftBody`,
    [verseId, verseId],
  );
  return bodies ?? { savedBody: null, draftBody: null };
}

/** Returns one summary per verse, most recently changed first. */
export async function selectNoteSummaries(database: SqlExecutor): Promise<NoteSummary[]> {
  const rows = await database.selectAll<NoteDraft & { isDraft: 0 | 1 }>(
    `SELECT verse_id AS verseId, updated_at AS updatedAt, 1 AS isDraft,
       substr(ltrim(body, char(9, 10, 13, 32)), 1, ${EXCERPT_LENGTH}) AS body
     FROM note_drafts
     UNION ALL
     SELECT verse_id, updated_at, 0, substr(body, 1, ${EXCERPT_LENGTH})
     FROM notes WHERE verse_id NOT IN (SELECT verse_id FROM note_drafts)
     ORDER BY updatedAt DESC, verseId`,
  );
  return rows.map(({ verseId, updatedAt, isDraft, body }) => ({
    verseId,
    updatedAt,
    isDraft: isDraft === 1,
    firstLine: body.split(/[\r\n]/, 1)[0] ?? '',
  }));
}

/** Returns the verses whose saved note or draft contains every word of `filter`. */
export async function selectMatchingNoteVerseIds(
  database: SqlExecutor,
  filter: string,
): Promise<Set<VerseId>> {
  const rows = await database.selectAll<{ verseId: VerseId }>(
    `SELECT verse_id AS verseId
     FROM (SELECT verse_id, filter_text FROM notes
           UNION ALL SELECT verse_id, filter_text FROM note_drafts)
     WHERE NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(filter_text, value) = 0)`,
    [JSON.stringify(createFilterTerms(filter))],
  );
  return new Set(rows.map((row) => row.verseId));
}

/** Also deletes the verse's draft. An existing note keeps its ID and creation time. */
export function upsertNote(database: Database, note: Note): Promise<void> {
  const { id, verseId, body, updatedAt } = note;
  return database.runTransaction(async (transaction) => {
    await transaction.run(
      `INSERT INTO notes (id, verse_id, created_at, updated_at, body, filter_text)
       VALUES (?, ?, ?, ?, ?, ?)
       ON CONFLICT (verse_id) DO UPDATE
       SET updated_at = excluded.updated_at, body = excluded.body, filter_text = excluded.filter_text
       WHERE body != excluded.body`,
      [id, verseId, updatedAt, updatedAt, body, createFilterText(body)],
    );
    await deleteNoteDraft(transaction, verseId);
  });
}

/** Also deletes the verse's draft. */
export function deleteNote(database: Database, verseId: VerseId): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.run('DELETE FROM notes WHERE verse_id = ?', [verseId]);
    await deleteNoteDraft(transaction, verseId);
  });
}

export function upsertNoteDraft(database: SqlExecutor, draft: NoteDraft): Promise<void> {
  return database.run(
    'REPLACE INTO note_drafts (verse_id, updated_at, body, filter_text) VALUES (?, ?, ?, ?)',
    [draft.verseId, draft.updatedAt, draft.body, createFilterText(draft.body)],
  );
}

export function deleteNoteDraft(database: SqlExecutor, verseId: VerseId): Promise<void> {
  return database.run('DELETE FROM note_drafts WHERE verse_id = ?', [verseId]);
}
