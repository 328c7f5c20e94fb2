import type { ReactElement } from 'react';

import { HeaderBar } from '@/components/HeaderBar';
import { Screen } from '@/components/Screen';
import { ErrorState, LoadingState } from '@/components/states';
import { formatReference } from '@/data/chapters';
import { goBack } from '@/features/navigation/goBack';
import { formatVerseId } from '@/quran/references';
import type { VerseReference } from '@/quran/types';

import { NoteForm } from './NoteForm';
import { useNoteSession } from './useNoteSession';

export function NoteEditorScreen({ reference }: { reference: VerseReference }): ReactElement {
  const { session, retry } = useNoteSession(formatVerseId(reference));
  const title = formatReference(reference);
  return (
    <Screen>
      {session === 'loading' && <LoadingState />}
      {session === 'failed' && (
        <>
          <HeaderBar title={title} onBack={goBack} />
          <ErrorState message="This note couldn’t be opened." onRetry={retry} />
        </>
      )}
      {typeof session === 'object' && <NoteForm title={title} session={session} />}
    </Screen>
  );
}
