import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SearchField } from '@/components/SearchField';
import { SheetHeader } from '@/components/SheetHeader';
import { SHEET_GUTTER } from '@/components/SheetHost';
import { closeSheet, openSheet } from '@/components/sheetStore';
import { getChapters } from '@/data/chapters';
import type { VerseReference } from '@/quran/types';
import { parseVerseQuery, type VerseQuery } from '@/quran/verseQuery';

import { ChapterJuzPicker } from './ChapterJuzPicker';
import { DestinationList } from './DestinationList';
import {
  createChapterDestination,
  createVerseDestination,
  useJuzDestinations,
  type Destination,
} from './destinations';

const TITLE = 'Go to verse';
const MAX_QUERY_LENGTH = 80;

interface GoToVerseProps {
  currentChapter?: number;
  onSelect: (reference: VerseReference) => void;
}

/** Opens the chapter and juz picker with a field for a typed destination. */
export function openGoToVerse(props: GoToVerseProps): void {
  openSheet({ label: TITLE, isTall: true, content: <GoToVerse {...props} /> });
}

function listDestinations(
  query: VerseQuery,
  juzDestinations: readonly Destination[],
): Destination[] {
  switch (query.kind) {
    case 'verse':
      return [createVerseDestination(query.reference)];
    case 'juz':
      return juzDestinations.slice(query.juz - 1, query.juz);
    case 'chapters':
      return query.chapters.map(createChapterDestination);
    case 'invalid':
      return [];
  }
}

function GoToVerse({ currentChapter, onSelect }: GoToVerseProps): ReactElement {
  const [text, setText] = useState('');
  const juzDestinations = useJuzDestinations();
  const query = text.trim() === '' ? null : parseVerseQuery(text, getChapters());
  const destinations = query ? listDestinations(query, juzDestinations) : [];

  function selectReference(reference: VerseReference): void {
    closeSheet();
    onSelect(reference);
  }

  return (
    <View style={styles.content}>
      <View style={styles.header}>
        <SheetHeader title={TITLE} />
        <SearchField
          label="Verse, chapter or juz"
          placeholder="2:255, Baqarah 255 or Para 30"
          value={text}
          onChangeText={setText}
          maxLength={MAX_QUERY_LENGTH}
          enterKeyHint="go"
          submitBehavior="submit"
          onSubmitEditing={() => destinations[0] && selectReference(destinations[0].reference)}
        />
        {query?.kind === 'invalid' && (
          <AppText role="alert" variant="detail" color="error" style={styles.error}>
            {query.message}
          </AppText>
        )}
      </View>
      {query ? (
        <DestinationList
          destinations={destinations}
          onSelect={({ reference }) => selectReference(reference)}
        />
      ) : (
        <ChapterJuzPicker currentChapter={currentChapter} onSelect={selectReference} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  header: { paddingHorizontal: SHEET_GUTTER },
  error: { paddingTop: 10, paddingHorizontal: 16 },
});
