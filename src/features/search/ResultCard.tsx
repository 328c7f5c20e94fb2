import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TouchableCard } from '@/components/Card';
import { useSettings } from '@/features/preferences/settingsStore';
import { convertHafsToUnicode } from '@/quran/hafs';
import { getVerseReference } from '@/quran/references';
import type { SearchItem } from '@/quran/searchResults';
import { parseSnippet } from '@/quran/snippet';
import { GUTTER, LIST_GAP } from '@/theme/tokens';

import { formatResultReference, getScopeHref } from './resultLocation';
import { SCOPE_LABELS } from './scopes';
import { SnippetText } from './SnippetText';
import { VerseExcerpt } from './VerseExcerpt';

export const ResultCard = memo(function ResultCard({ item }: { item: SearchItem }): ReactElement {
  const defaultLanguage = useSettings((settings) => settings.defaultLanguage);
  const reference = formatResultReference(item);

  function openResult(): void {
    Keyboard.dismiss();
    const verse = getVerseReference(item.ref);
    router.push(getScopeHref(item.scope, defaultLanguage, verse, item.block?.paragraphIndex));
  }

  return (
    <TouchableCard
      aria-label={`${reference}, ${SCOPE_LABELS[item.scope]}. ${getSpokenText(item)}`}
      onPress={openResult}
      style={styles.card}
    >
      <View style={styles.header}>
        <AppText variant="strongDetail" color="accent" style={styles.reference}>
          {reference}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {SCOPE_LABELS[item.scope]}
        </AppText>
      </View>
      <SnippetText item={item} />
      {item.scope === 'ar' && <VerseExcerpt verseId={item.ref} />}
    </TouchableCard>
  );
});

function getSpokenText({ scope, snippet }: SearchItem): string {
  const text = parseSnippet(snippet)
    .map((segment) => segment.text)
    .join('');
  return scope === 'ar' ? convertHafsToUnicode(text) : text;
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginBottom: LIST_GAP, paddingVertical: 12, gap: 4 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  reference: { flexGrow: 1, flexShrink: 1 },
});
