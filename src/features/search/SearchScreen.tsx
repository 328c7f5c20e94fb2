import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/components/bottomInset';
import { ChipGroup } from '@/components/ChipGroup';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SearchField } from '@/components/SearchField';
import { SwitchRow } from '@/components/SwitchRow';
import { useKeyboardHeight } from '@/components/useKeyboardHeight';
import type { SearchScope } from '@/quran/searchResults';
import { COMPACT_MAX_FONT_SCALE, GUTTER } from '@/theme/tokens';

import { ReferenceCard } from './ReferenceCard';
import { ResultSummary } from './ResultSummary';
import { SCOPE_OPTIONS } from './scopes';
import { SearchBody } from './SearchBody';
import type { SearchExample } from './SearchExamples';
import { MAX_QUERY_LENGTH, parseSearchQuery } from './searchQuery';
import { parseTypedReference } from './typedReference';
import { useDebouncedText } from './useDebouncedText';
import { useSearchResults } from './useSearchResults';

export function SearchScreen(): ReactElement {
  const { text, settledText, changeText, submitText } = useDebouncedText();
  const [scope, setScope] = useState<SearchScope>('all');
  const [isPhoneticOn, setIsPhoneticOn] = useState(false);
  const parsedQuery = parseSearchQuery(settledText, scope, isPhoneticOn);
  const search = useSearchResults(parsedQuery.status === 'valid' ? parsedQuery.query : null);
  const typedReference = parseTypedReference(settledText);
  // The body pads itself by the bottom inset, so this adds only what the keyboard covers beyond it.
  const keyboardPadding = Math.max(0, useKeyboardHeight() - useBottomInset());

  function submitQuery(): void {
    submitText(text);
    if (text === settledText && search.results?.isOffline) search.restartSearch();
  }

  function selectExample(example: SearchExample): void {
    Keyboard.dismiss();
    setScope(example.scope);
    setIsPhoneticOn(example.isPhonetic ?? false);
    submitText(example.text);
  }

  const isSearching = parsedQuery.status === 'valid';
  return (
    <Screen>
      <ScreenTitle title="Search" />
      <SearchField
        label="Search the Quran"
        placeholder={isPhoneticOn ? 'Type how the Arabic sounds' : 'Search the Quran and tafseer'}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={changeText}
        onSubmitEditing={submitQuery}
        style={styles.field}
      />
      <ChipGroup label="Search in" options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
      <View style={styles.summaryRow}>
        <ResultSummary
          results={isSearching ? search.results : null}
          isLoading={isSearching && search.isLoading}
        />
        <SwitchRow
          label="Phonetic"
          isOn={isPhoneticOn}
          onChange={setIsPhoneticOn}
          maxFontScale={COMPACT_MAX_FONT_SCALE}
        />
      </View>
      {typedReference?.kind === 'verse' && (
        <ReferenceCard reference={typedReference.reference} scope={scope} />
      )}
      <View style={[styles.body, { paddingBottom: keyboardPadding }]}>
        <SearchBody
          queryStatus={parsedQuery.status}
          typedReference={typedReference}
          search={search}
          isPhoneticOn={isPhoneticOn}
          onChangePhonetic={setIsPhoneticOn}
          onSelectExample={selectExample}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: GUTTER, marginBottom: 6 },
  summaryRow: { marginHorizontal: GUTTER + 4, flexDirection: 'row', alignItems: 'center', gap: 8 },
  body: { flex: 1 },
});
