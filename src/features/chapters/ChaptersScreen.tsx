import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useBottomInset } from '@/components/bottomInset';
import { ChipGroup } from '@/components/ChipGroup';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SearchField } from '@/components/SearchField';
import { EmptyState } from '@/components/states';
import { getChapters } from '@/data/chapters';
import { useSettings } from '@/features/preferences/settingsStore';
import { filterChapters } from '@/quran/chapterSearch';
import { SECTION_SHORT_TITLES } from '@/quran/sections';
import { TEXT_SECTIONS, type TextSection } from '@/quran/types';
import { GUTTER, LIST_GAP } from '@/theme/tokens';

import { ChapterRow } from './ChapterRow';

const MAX_FILTER_LENGTH = 60;
const SECTION_OPTIONS = TEXT_SECTIONS.map((value) => ({
  value,
  label: SECTION_SHORT_TITLES[value],
}));

interface ChaptersScreenProps {
  /** Null selects the default translation. */
  requestedSection: TextSection | null;
}

export function ChaptersScreen({ requestedSection }: ChaptersScreenProps): ReactElement {
  const defaultLanguage = useSettings((settings) => settings.defaultLanguage);
  const [filterText, setFilterText] = useState('');
  const paddingBottom = useBottomInset();
  const section = requestedSection ?? defaultLanguage;
  const chapters = filterChapters(filterText, getChapters());

  return (
    <Screen>
      <ScreenTitle title="Chapters" />
      <ChipGroup
        label="Section"
        options={SECTION_OPTIONS}
        value={section}
        onChange={(value) => router.setParams({ section: value })}
      />
      <SearchField
        label="Filter by name or number"
        value={filterText}
        onChangeText={setFilterText}
        maxLength={MAX_FILTER_LENGTH}
        style={styles.filter}
      />
      {chapters.length > 0 ? (
        // A new filter starts a new list, at its top.
        <FlashList
          key={filterText}
          data={chapters}
          extraData={section}
          renderItem={({ item }) => <ChapterRow chapter={item} section={section} />}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={{ paddingBottom }}
        />
      ) : (
        <EmptyState
          isBelowSearchField
          glyph={SearchX}
          title="No chapter found"
          message="Try another spelling, or a chapter number from 1 to 114."
          action={{ label: 'Show all chapters', onPress: () => setFilterText('') }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { marginTop: 6, marginBottom: LIST_GAP, marginHorizontal: GUTTER },
});
