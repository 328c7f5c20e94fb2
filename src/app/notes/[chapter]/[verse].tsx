import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/features/navigation/NotFoundScreen';
import { NoteEditorScreen } from '@/features/notes/NoteEditorScreen';
import { formatVerseId, parseVerseId } from '@/quran/references';

export default function NoteEditorRoute(): ReactElement {
  const { chapter, verse } = useLocalSearchParams();
  const reference = parseVerseId(`${chapter}:${verse}`);
  if (!reference) return <NotFoundScreen />;
  return <NoteEditorScreen key={formatVerseId(reference)} reference={reference} />;
}
