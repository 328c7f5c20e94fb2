import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { showToast } from '@/components/toastStore';
import { useDatabase } from '@/data/DatabaseContext';
import { getNoteHref } from '@/features/navigation/hrefs';
import { getVerseReference } from '@/quran/references';
import type { VerseId } from '@/quran/types';

import { openNoteSession, type NoteSession } from './noteSession';
import { useNoteStore } from './noteStore';

const DRAFT_INTERVAL_MS = 2000;

interface NoteSessionResult {
  session: NoteSession | 'loading' | 'failed';
  retry: () => void;
}

/**
 * Opens a session and keeps its draft written. Each return to the screen opens a new one, because
 * a screen above it may have changed the same note.
 */
export function useNoteSession(verseId: VerseId): NoteSessionResult {
  const database = useDatabase();
  const isFocused = useIsFocused();
  const [session, setSession] = useState<NoteSessionResult['session']>('loading');
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!isFocused) return undefined;
    let isCurrent = true;
    let stopAutosave: (() => void) | undefined;
    openNoteSession(database, verseId).then(
      (openedSession) => {
        if (!isCurrent) return;
        stopAutosave = startAutosave(openedSession);
        setSession(openedSession);
      },
      () => isCurrent && setSession('failed'),
    );
    return () => {
      isCurrent = false;
      stopAutosave?.();
    };
  }, [database, verseId, isFocused, attemptCount]);

  return { session, retry: () => setAttemptCount(attemptCount + 1) };
}

/** Returns a function that stops the timer and writes the draft a last time. */
function startAutosave(session: NoteSession): () => void {
  const timer = setInterval(() => void session.writeDraft(), DRAFT_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', () => void session.writeDraft());
  return () => {
    clearInterval(timer);
    subscription.remove();
    void writeFinalDraft(session);
  };
}

async function writeFinalDraft(session: NoteSession): Promise<void> {
  await session.writeDraft();
  if (!useNoteStore.getState().unwrittenDrafts.has(session.verseId)) return;
  showToast({
    message: 'Couldn’t save your draft. It is kept only until the app closes.',
    tone: 'error',
    action: {
      label: 'Reopen',
      onPress: () => router.push(getNoteHref(getVerseReference(session.verseId))),
    },
  });
}
