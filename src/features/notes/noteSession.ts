import { createStore, type StoreApi } from 'zustand';

import { showToast } from '@/components/toastStore';
import type { Database } from '@/data/database';
import {
  deleteNote,
  deleteNoteDraft,
  selectNoteBodies,
  upsertNote,
  upsertNoteDraft,
  type NoteBodies,
} from '@/data/notes';
import { isDiskFullError } from '@/data/storageErrors';
import type { VerseId } from '@/quran/types';

import { limitNoteEdit } from './noteLength';
import { recordNoteWrite, recordUnwrittenDraft, useNoteStore } from './noteStore';

export type DraftStatus = 'none' | 'restored' | 'saved' | 'failed';

interface NoteSessionState {
  text: string;
  draftStatus: DraftStatus;
}

/** One visit to a verse's note editor. No method rejects: a failure keeps the text and shows a toast. */
export class NoteSession {
  readonly store: StoreApi<NoteSessionState>;
  readonly savedBody: string | null;
  /** The text that the database holds or is about to hold. Null when a write has failed. */
  private writtenText: string | null;
  /** True from the start of a save, deletion or discard, unless that fails. */
  private isEnding = false;

  constructor(
    private readonly database: Database,
    readonly verseId: VerseId,
    { savedBody, draftBody }: NoteBodies,
  ) {
    const storedText = draftBody ?? savedBody ?? '';
    const unwrittenText = useNoteStore.getState().unwrittenDrafts.get(verseId);
    const text = unwrittenText ?? storedText;
    const draftStatus = text === (savedBody ?? '') ? 'none' : 'restored';
    this.savedBody = savedBody;
    this.writtenText = unwrittenText === undefined ? storedText : null;
    this.store = createStore<NoteSessionState>(() => ({ text, draftStatus }));
  }

  get text(): string {
    return this.store.getState().text;
  }

  get hasChanges(): boolean {
    return this.text.trim() !== (this.savedBody ?? '');
  }

  changeText(nextText: string): void {
    // SQLite bindings end a string at a NUL character.
    const cleanText = nextText.replaceAll('\0', '');
    const text = limitNoteEdit(this.text, cleanText);
    if (text !== cleanText) {
      showToast({ message: 'A note holds 5,000 characters. The rest wasn’t added.' });
    }
    this.store.setState(({ draftStatus }) => ({
      text,
      draftStatus: draftStatus === 'failed' ? 'failed' : 'none',
    }));
  }

  /** Stores the text as the verse's draft, or deletes the draft if the text equals the saved note. */
  async writeDraft(): Promise<void> {
    const { database, verseId, text, hasChanges } = this;
    if (this.isEnding || text === this.writtenText) return;
    this.writtenText = text;
    try {
      if (hasChanges)
        await upsertNoteDraft(database, { verseId, body: text, updatedAt: Date.now() });
      else await deleteNoteDraft(database, verseId);
      recordNoteWrite(verseId, this.savedBody !== null);
      this.store.setState({ draftStatus: hasChanges && text === this.text ? 'saved' : 'none' });
    } catch {
      this.writtenText = null;
      recordUnwrittenDraft(verseId, text);
      this.store.setState({ draftStatus: 'failed' });
    }
  }

  /** Resolves to true when the session has ended, as do `delete` and `discardChanges`. */
  save(newNoteId: string): Promise<boolean> {
    return this.end('Couldn’t save the note', async () => {
      const { database, verseId } = this;
      const body = this.text.trim();
      await upsertNote(database, { id: newNoteId, verseId, body, updatedAt: Date.now() });
      recordNoteWrite(verseId, true);
      showToast({ message: 'Note saved' });
    });
  }

  delete(): Promise<boolean> {
    return this.end('Couldn’t delete the note', async () => {
      await deleteNote(this.database, this.verseId);
      recordNoteWrite(this.verseId, false);
      showToast({ message: 'Note deleted' });
    });
  }

  discardChanges(): Promise<boolean> {
    return this.end('Couldn’t discard the draft', async () => {
      await deleteNoteDraft(this.database, this.verseId);
      recordNoteWrite(this.verseId, this.savedBody !== null);
    });
  }

  private async end(failureMessage: string, write: () => Promise<void>): Promise<boolean> {
    if (this.isEnding) return false;
    this.isEnding = true;
    try {
      await write();
      return true;
    } catch (error) {
      this.isEnding = false;
      showToast({ message: `${failureMessage}: ${describeWriteError(error)}`, tone: 'error' });
      await this.writeDraft();
      return false;
    }
  }
}

export async function openNoteSession(database: Database, verseId: VerseId): Promise<NoteSession> {
  return new NoteSession(database, verseId, await selectNoteBodies(database, verseId));
}

function describeWriteError(error: unknown): string {
  return isDiskFullError(error)
    ? 'your phone’s storage is full. Free some space and try again.'
    : 'your phone’s storage can’t be written to. Try again.';
}
