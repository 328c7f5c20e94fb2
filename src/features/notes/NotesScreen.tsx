import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/components/bottomInset';
import { formatCount } from '@/components/formatCount';
import { HeaderBar } from '@/components/HeaderBar';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { EmptyState, ErrorState, LoadingState } from '@/components/states';
import { useKeyboardHeight } from '@/components/useKeyboardHeight';
import type { NoteSummary } from '@/data/notes';
import { goBack } from '@/features/navigation/goBack';
import { getChaptersHref } from '@/features/navigation/hrefs';
import { useSettings } from '@/features/preferences/settingsStore';
import { GUTTER, LIST_GAP } from '@/theme/tokens';

import { NoteRow } from './NoteRow';
import { useNoteList, type NoteList } from './useNoteList';

export function NotesScreen(): ReactElement {
  const [filter, setFilter] = useState('');
  const { list, isError, retry } = useNoteList(filter);
  const defaultLanguage = useSettings((settings) => settings.defaultLanguage);
  const keyboardHeight = useKeyboardHeight();

  function renderBody(): ReactElement {
    if (isError) {
      return <ErrorState message="Your notes couldn’t be read." onRetry={retry} />;
    }
    if (!list) return <LoadingState />;
    if (list.totalCount === 0) {
      return (
        <EmptyState
          glyph={NotebookPen}
          message="No notes yet. Long-press a verse and choose Add note."
          action={{
            label: 'Start reading',
            onPress: () => router.dismissTo(getChaptersHref(defaultLanguage)),
          }}
        />
      );
    }
    if (list.notes.length === 0) {
      return (
        <EmptyState
          isBelowSearchField
          glyph={SearchX}
          title="No matching notes"
          message="Try another word, a chapter’s name, or a verse such as 2:255."
          action={{ label: 'Show all notes', onPress: () => setFilter('') }}
        />
      );
    }
    return <NoteRows notes={list.notes} filter={filter} />;
  }

  return (
    <Screen>
      <HeaderBar title="Notes" subtitle={list ? formatNoteCount(list) : ''} onBack={goBack} />
      {list?.totalCount !== 0 && (
        <SearchField
          label="Filter by text or verse"
          value={filter}
          onChangeText={setFilter}
          style={styles.field}
        />
      )}
      <View style={[styles.body, { marginBottom: keyboardHeight }]}>{renderBody()}</View>
    </Screen>
  );
}

function NoteRows({ notes, filter }: { notes: NoteSummary[]; filter: string }): ReactElement {
  const listRef = useRef<FlashListRef<NoteSummary>>(null);
  const paddingBottom = useBottomInset() + GUTTER;

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter]);

  return (
    <FlashList
      ref={listRef}
      data={notes}
      keyExtractor={(note) => note.verseId}
      renderItem={renderNote}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
}

function renderNote({ item }: { item: NoteSummary }): ReactElement {
  return <NoteRow note={item} />;
}

function formatNoteCount({ notes, totalCount }: NoteList): string {
  if (totalCount === 0) return '';
  const total = `${formatCount(totalCount)} ${totalCount === 1 ? 'note' : 'notes'}`;
  return notes.length === totalCount ? total : `${formatCount(notes.length)} of ${total}`;
}

const styles = StyleSheet.create({
  field: { marginHorizontal: GUTTER, marginBottom: LIST_GAP },
  body: { flex: 1 },
});
