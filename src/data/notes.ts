import type { VerseId } from '@/quran/types';

import type { Database, SqlExecutor } from './database';
import { createFilterText } from './noteFilterText';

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

export interface NoteFilterText {
  verseId: VerseId;
  filterText: string;
}

interface FilterTextRow extends NoteFilterText {
  rowId: number;
}

/** 200 characters are more than a row shows on the widest screen. */
const FIRST_LINE = /^.{0,200}/u;

/** The filter texts can be megabytes. Other statements run between two batches. */
const FILTER_TEXT_BATCH_SIZE = 100;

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
  const drafts = await selectNoteDrafts(database);
  const notes = await database.selectAll<Omit<NoteSummary, 'isDraft'>>(
    `SELECT verse_id AS verseId, first_line AS firstLine, updated_at AS updatedAt FROM notes
     WHERE verse_id NOT IN (SELECT verse_id FROM note_drafts) ORDER BY updated_at DESC`,
  );
  return [
    ...drafts.map(({ body, ...draft }) => ({
      ...draft,
      firstLine: getFirstLine(body),
      isDraft: true,
    })),
    ...notes.map((note) => ({ ...note, isDraft: false })),
  ].sort((left, right) => right.updatedAt - left.updatedAt);
}

/** Returns the filter text of every saved note and every draft. */
export async function selectNoteFilterTexts(database: SqlExecutor): Promise<NoteFilterText[]> {
  const drafts = await selectNoteDrafts(database);
  const filterTexts = drafts.map(({ verseId, body }) => ({
    verseId,
    filterText: createFilterText(body),
  }));
  let lastRowId: number | undefined = 0;
  while (lastRowId !== undefined) {
    const batch: FilterTextRow[] = await selectFilterTextBatch(database, lastRowId);
    filterTexts.push(...batch);
    lastRowId = batch[FILTER_TEXT_BATCH_SIZE - 1]?.rowId;
  }
  return filterTexts;
}

/** Also deletes the verse's draft. An existing note keeps its ID and creation time. */
export function upsertNote(database: Database, note: Note): Promise<void> {
  const { id, verseId, body, updatedAt } = note;
  return database.runTransaction(async (transaction) => {
    await transaction.run(
      `INSERT INTO notes (id, verse_id, created_at, updated_at, first_line, body)
       VALUES (?, ?, ?, ?, ?, ?)
       ON CONFLICT (verse_id) DO UPDATE
       SET updated_at = excluded.updated_at, first_line = excluded.first_line, body = excluded.body
       WHERE body != excluded.body`,
      [id, verseId, updatedAt, updatedAt, getFirstLine(body), body],
    );
    await transaction.run('REPLACE INTO note_filter_texts (verse_id, filter_text) VALUES (?, ?)', [
      verseId,
      createFilterText(body),
    ]);
    await deleteNoteDraft(transaction, verseId);
  });
}

/** Also deletes the verse's draft. */
export function deleteNote(database: Database, verseId: VerseId): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.run('DELETE FROM notes WHERE verse_id = ?', [verseId]);
    await transaction.run('DELETE FROM note_filter_texts WHERE verse_id = ?', [verseId]);
    await deleteNoteDraft(transaction, verseId);
  });
}

export function upsertNoteDraft(database: SqlExecutor, draft: NoteDraft): Promise<void> {
  return database.run('REPLACE INTO note_drafts (verse_id, updated_at, body) VALUES (?, ?, ?)', [
    draft.verseId,
    draft.updatedAt,
    draft.body,
  ]);
}

export function deleteNoteDraft(database: SqlExecutor, verseId: VerseId): Promise<void> {
  return database.run('DELETE FROM note_drafts WHERE verse_id = ?', [verseId]);
}

function selectNoteDrafts(database: SqlExecutor): Promise<NoteDraft[]> {
  return database.selectAll<NoteDraft>(
    'SELECT verse_id AS verseId, updated_at AS updatedAt, body FROM note_drafts',
  );
}

function selectFilterTextBatch(
  database: SqlExecutor,
  afterRowId: number,
): Promise<FilterTextRow[]> {
  return database.selectAll(
    `SELECT rowid AS rowId, verse_id AS verseId, filter_text AS filterText FROM note_filter_texts
     WHERE rowid > ? ORDER BY rowid LIMIT ${FILTER_TEXT_BATCH_SIZE}`,
    [afterRowId],
  );
}

function getFirstLine(body: string): string {
  return FIRST_LINE.exec(body.trim())?.[0] ?? '';
}
