import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { createBundledFile } from '@dev/testing/bundledFile';
import { createTemporaryDirectory } from '@dev/testing/cleanup';
import { interceptSteps } from '@dev/testing/interruptedSqlite';
import { createLibsqlSqlite } from '@dev/testing/libsqlSqlite';

import { hideToast, useToastStore } from '@/components/toastStore';
import { selectPageBookmarks, selectVerseBookmarks, type Bookmark } from '@/data/bookmarks';
import type { Database } from '@/data/database';
import { openDatabase } from '@/data/openDatabase';
import {
  listBookmarks,
  loadBookmarks,
  removeBookmark,
  toggleBookmark,
  useBookmarkStore,
} from '@/features/bookmarks/bookmarkStore';
import { openNoteSession } from '@/features/notes/noteSession';
import { loadNotes, useNoteStore } from '@/features/notes/noteStore';

const VERSE_IDS = ['1:1', '2:255'];

/** The index of the storage operation that fails, or null. A step that has fewer succeeds. */
const fault = fc.option(fc.nat(4), { freq: 2 });
const bookmarkKey = fc.constantFrom<string | number>(...VERSE_IDS, 50, 604);
const noteText = fc.oneof(fc.constantFrom('', 'same', ' same\n'), fc.string({ unit: 'grapheme' }));
const stepArbitrary = fc.oneof(
  fc.record({ kind: fc.constantFrom('toggle', 'remove'), key: bookmarkKey, fault }),
  fc.record({ kind: fc.constant('undo'), fault }),
  fc.record({ kind: fc.constantFrom('restart', 'updateContent'), fault: fc.option(fc.nat(30)) }),
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constantFrom('writeDraft', 'save', 'delete', 'discardChanges'),
      verseId: fc.constantFrom(...VERSE_IDS),
      text: noteText,
      isWritable: fc.constantFrom(true, true, false),
      fault,
    }),
  },
);
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What the user is entitled to find for one verse. */
interface ExpectedNote {
  savedBody: string | null;
  editorText: string;
  editorTextAfterRestart: string;
}

function createExpectedNote(savedBody: string | null): ExpectedNote {
  return { savedBody, editorText: savedBody ?? '', editorTextAfterRestart: savedBody ?? '' };
}

/** Runs the app's stores on real database files, beside a model of what they must hold. */
class Simulation {
  private readonly directory = createTemporaryDirectory();
  private readonly bookmarks = new Map<string | number, Bookmark>();
  private readonly notes = Object.fromEntries(
    VERSE_IDS.map((id) => [id, createExpectedNote(null)]),
  );
  private database: Database;
  private undo: { key: string | number; bookmark: Bookmark; press: () => void } | null = null;
  private operationsUntilFault: number | null = null;
  private clock = 0;

  constructor(private readonly bundledFiles: string[]) {}

  async runStep(step: Step) {
    hideToast();
    if ('key' in step) await this.changeBookmark(step.kind, step.key, step.fault);
    else if ('verseId' in step) await this.editNote(step);
    else if (step.kind === 'undo') await this.pressUndo(step.fault);
    else {
      if (step.kind === 'updateContent') this.bundledFiles.reverse();
      await this.runWithFault(step.fault, () => this.launch().catch(() => this.launch()));
    }
  }

  async launch() {
    const sqlite = createLibsqlSqlite(this.directory, this.bundledFiles[0]);
    this.database = await openDatabase(interceptSteps(sqlite, this.runOperation));
    await loadBookmarks(this.database);
    await loadNotes(this.database);
    this.undo = null;
    for (const note of Object.values(this.notes)) note.editorText = note.editorTextAfterRestart;
  }

  async expectModel() {
    const expected = [...this.bookmarks.values()].sort((a, b) => b.createdAt - a.createdAt);
    const storedBookmarks = [
      ...(await selectVerseBookmarks(this.database)),
      ...(await selectPageBookmarks(this.database)),
    ];
    expect(storedBookmarks.sort((a, b) => b.createdAt - a.createdAt)).toEqual(expected);
    for (const kind of ['verse', 'page'] as const) {
      const listedBookmarks = listBookmarks(useBookmarkStore.getState().bookmarks, kind);
      expect(listedBookmarks).toEqual(expected.filter((bookmark) => bookmark.kind === kind));
    }
    for (const [verseId, note] of Object.entries(this.notes)) {
      const session = await openNoteSession(this.database, verseId);
      expect(session.savedBody).toBe(note.savedBody);
      expect(session.text.trim()).toBe(note.editorText.trim());
      expect(useNoteStore.getState().verseIds.has(verseId)).toBe(note.savedBody !== null);
    }
  }

  private readonly runOperation = <Result>(operation: () => Promise<Result>) =>
    this.operationsUntilFault !== null && this.operationsUntilFault-- === 0
      ? Promise.reject(new Error('database or disk is full'))
      : operation();

  /** Returns true if the fault occurred. */
  private async runWithFault(faultIndex: number | null, task: () => Promise<unknown>) {
    this.operationsUntilFault = faultIndex;
    await task();
    const hasFailed = (this.operationsUntilFault ?? 0) < 0;
    this.operationsUntilFault = null;
    return hasFailed;
  }

  private async changeBookmark(kind: string, key: string | number, faultIndex: number | null) {
    const existing = this.bookmarks.get(key);
    const identity = { id: randomUUID(), createdAt: ++this.clock };
    const candidate: Bookmark =
      typeof key === 'string'
        ? { kind: 'verse', verseId: key, section: this.clock % 2 ? 'en' : 'ur', ...identity }
        : { kind: 'page', page: key, ...identity };
    const hasFailed = await this.runWithFault(faultIndex, () =>
      kind === 'remove' && existing
        ? removeBookmark(this.database, existing)
        : toggleBookmark(this.database, candidate),
    );
    const { toast } = useToastStore.getState();
    expect(toast.tone === 'error').toBe(hasFailed);
    if (hasFailed) return;
    if (existing) {
      this.bookmarks.delete(key);
      this.undo = { key, bookmark: existing, press: toast.action.onPress };
    } else {
      this.bookmarks.set(key, candidate);
    }
  }

  private async pressUndo(faultIndex: number | null) {
    if (!this.undo) return;
    const { key, bookmark, press } = this.undo;
    const hasFailed = await this.runWithFault(faultIndex, () => {
      press();
      return new Promise((resolve) => setImmediate(resolve));
    });
    if (!hasFailed) this.bookmarks.set(key, bookmark);
  }

  private async editNote(step: Extract<Step, { verseId: string }>) {
    const { verseId, text } = step;
    const kind = step.kind === 'save' && text.trim() === '' ? 'delete' : step.kind;
    const note = this.notes[verseId];
    const session = await openNoteSession(this.database, verseId);
    session.changeText(text);

    await this.database.run(`PRAGMA query_only = ${!step.isWritable}`);
    const hasFaulted = await this.runWithFault(step.isWritable ? step.fault : null, () =>
      session[kind](randomUUID()),
    );
    await this.database.run('PRAGMA query_only = false');

    if (kind === 'writeDraft' || hasFaulted || !step.isWritable) {
      note.editorText = text;
      // After a failed save, deletion or discard, writable storage still takes the draft.
      const isDraftWritten = step.isWritable && !(kind === 'writeDraft' && hasFaulted);
      if (isDraftWritten) note.editorTextAfterRestart = text;
    } else {
      const savedBodies = { save: text.trim(), delete: null, discardChanges: note.savedBody };
      this.notes[verseId] = createExpectedNote(savedBodies[kind]);
    }
  }
}

test('no sequence of edits, write failures, restarts and content updates loses a record', async () => {
  const bundledFiles = [await createBundledFile('first'), await createBundledFile('second')];

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), async (steps) => {
      const simulation = new Simulation([...bundledFiles]);
      await simulation.launch();
      for (const step of [...steps, { kind: 'restart', fault: null } as const]) {
        await simulation.runStep(step);
        await simulation.expectModel();
      }
    }),
    { seed: 9, numRuns: 25 },
  );
});
