import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useCardStyle } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { formatReference } from '@/data/chapters';
import { useSettings } from '@/features/preferences/settingsStore';
import { formatVerseId } from '@/quran/references';
import type { SearchScope } from '@/quran/searchResults';
import type { VerseReference } from '@/quran/types';
import { GUTTER, LIST_GAP } from '@/theme/tokens';

import { getScopeHref } from './resultLocation';
import { VerseExcerpt } from './VerseExcerpt';

interface ReferenceCardProps {
  reference: VerseReference;
  scope: SearchScope;
}

/** Offers the verse that the query names, in the section of the chosen scope. */
export function ReferenceCard({ reference, scope }: ReferenceCardProps): ReactElement {
  const defaultLanguage = useSettings((settings) => settings.defaultLanguage);
  const label = `Go to ${formatReference(reference)}`;

  function openVerse(): void {
    Keyboard.dismiss();
    router.push(getScopeHref(scope, defaultLanguage, reference));
  }

  return (
    <Touchable aria-label={label} onPress={openVerse} style={[useCardStyle(true), styles.card]}>
      <Icon glyph={BookOpen} />
      <View style={styles.labels}>
        <AppText variant="strongLabel" color="accent">
          {label}
        </AppText>
        <VerseExcerpt verseId={formatVerseId(reference)} />
      </View>
      <Icon glyph={ChevronRight} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: GUTTER,
    marginBottom: LIST_GAP,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  labels: { flex: 1, gap: 2 },
});
