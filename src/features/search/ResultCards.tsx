import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useBottomInset } from '@/components/bottomInset';
import type { SearchItem } from '@/quran/searchResults';
import { useTheme } from '@/theme/ThemeContext';
import { GUTTER, LIST_GAP } from '@/theme/tokens';

import { ResultCard } from './ResultCard';
import type { ResultList } from './useSearchResults';

interface ResultCardsProps {
  results: ResultList;
  /** True while the results belong to the previous query. */
  isStale: boolean;
  isLoadingNextPage: boolean;
  onEndReached: () => void;
}

export function ResultCards({
  results,
  isStale,
  isLoadingNextPage,
  onEndReached,
}: ResultCardsProps): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  const { query, isOffline, items, correctedQuery } = results;
  return (
    <View role="region" aria-label="Search results" aria-busy={isStale} style={styles.region}>
      <FlashList
        // Another query or source starts a new list, at its top.
        key={JSON.stringify([query, isOffline])}
        data={items}
        renderItem={renderResult}
        keyExtractor={({ scope, ref }) => `${scope} ${ref}`}
        getItemType={({ scope }) => scope}
        ListHeaderComponent={correctedQuery ? <Correction text={correctedQuery} /> : null}
        ListFooterComponent={
          <View style={styles.footer}>
            {isLoadingNextPage && (
              <ActivityIndicator aria-label="Loading more results" color={colors.accent} />
            )}
          </View>
        }
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={{ paddingBottom }}
      />
    </View>
  );
}

function renderResult({ item }: { item: SearchItem }): ReactElement {
  return <ResultCard item={item} />;
}

function Correction({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="detail" color="secondaryText" numberOfLines={3} style={styles.correction}>
      Showing results for <AppText variant="strongDetail">{text}</AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  region: { flex: 1 },
  correction: { marginHorizontal: GUTTER + 4, marginBottom: LIST_GAP },
  footer: { height: 32, justifyContent: 'center' },
});
