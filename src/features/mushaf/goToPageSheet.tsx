import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SearchField } from '@/components/SearchField';
import { SheetHeader } from '@/components/SheetHeader';
import { SHEET_GUTTER } from '@/components/SheetHost';
import { closeSheet, openSheet } from '@/components/sheetStore';
import { ChapterJuzPicker } from '@/features/chapters/ChapterJuzPicker';
import { formatVerseId, MUSHAF_PAGE_COUNT } from '@/quran/references';
import type { VerseId, VerseReference } from '@/quran/types';
import { GUTTER, LIST_GAP } from '@/theme/tokens';

import { parsePageNumber } from './pageNumber';
import { usePrefetchPage } from './usePageContent';

const TITLE = 'Go to page';

export interface GoToPageProps {
  currentChapter: number | undefined;
  onSelectPage: (page: number) => void;
  /** Receives the first verse of a chosen chapter or juz. */
  onSelectVerse: (verseId: VerseId) => void;
}

export function openGoToPage(props: GoToPageProps): void {
  openSheet({ label: TITLE, isTall: true, content: <GoToPage {...props} /> });
}

function GoToPage({ currentChapter, onSelectPage, onSelectVerse }: GoToPageProps): ReactElement {
  function selectPage(page: number): void {
    closeSheet();
    onSelectPage(page);
  }

  function selectReference(reference: VerseReference): void {
    closeSheet();
    onSelectVerse(formatVerseId(reference));
  }

  return (
    <View style={styles.content}>
      <View style={styles.header}>
        <SheetHeader title={TITLE} />
        <PageForm onSubmit={selectPage} />
      </View>
      <ChapterJuzPicker currentChapter={currentChapter} onSelect={selectReference} />
    </View>
  );
}

function PageForm({ onSubmit }: { onSubmit: (page: number) => void }): ReactElement {
  const prefetchPage = usePrefetchPage();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function changeText(newText: string): void {
    setText(newText);
    setIsInvalid(false);
    const page = parsePageNumber(newText);
    if (page !== null) void prefetchPage(page);
  }

  function submitText(): void {
    const page = parsePageNumber(text);
    if (page === null) setIsInvalid(true);
    else onSubmit(page);
  }

  return (
    <>
      <View style={styles.form}>
        <SearchField
          label="Page number"
          placeholder={`Page 1–${MUSHAF_PAGE_COUNT}`}
          value={text}
          onChangeText={changeText}
          inputMode="numeric"
          enterKeyHint="go"
          submitBehavior="submit"
          onSubmitEditing={submitText}
          style={styles.field}
        />
        <Button label="Go" onPress={submitText} style={styles.button} />
      </View>
      {isInvalid && (
        <AppText role="alert" variant="detail" color="error" style={styles.error}>
          Enter a page from 1 to {MUSHAF_PAGE_COUNT}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  header: { paddingHorizontal: SHEET_GUTTER },
  form: { flexDirection: 'row', gap: LIST_GAP },
  field: { flex: 1 },
  button: { minWidth: 72 },
  error: { paddingTop: LIST_GAP, paddingHorizontal: GUTTER },
});
