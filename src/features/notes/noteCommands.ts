import { randomUUID } from 'expo-crypto';

import { requestConfirmation } from '@/components/prompts';
import { goBack } from '@/features/navigation/goBack';

import type { NoteSession } from './noteSession';

export async function saveAndClose(session: NoteSession): Promise<void> {
  if (session.text.trim() === '') {
    await confirmAndDelete(session, 'The note is empty, so saving deletes it.');
  } else if (await session.save(randomUUID())) {
    goBack();
  }
}

export function deleteAndClose(session: NoteSession): Promise<void> {
  return confirmAndDelete(session, 'This can’t be undone.');
}

export async function cancelAndClose(session: NoteSession): Promise<void> {
  if (!session.hasChanges) {
    goBack();
    return;
  }
  const isConfirmed = await requestConfirmation({
    title: 'Discard your changes?',
    message:
      session.savedBody === null
        ? 'This note hasn’t been saved.'
        : 'The note goes back to how it was last saved.',
    confirmLabel: 'Discard changes',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
  if (isConfirmed && (await session.discardChanges())) goBack();
}

async function confirmAndDelete(session: NoteSession, message: string): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Delete this note?',
    message,
    confirmLabel: 'Delete note',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
  if (isConfirmed && (await session.delete())) goBack();
}
