import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { TranslationExcerpt } from '@/components/TranslationExcerpt';
import { useVerse } from '@/data/useVerse';
import { useSettings } from '@/features/preferences/settingsStore';
import { getTranslation } from '@/quran/sections';
import type { VerseId } from '@/quran/types';
import { ARABIC_FONT_SIZES, GUTTER, LIST_GAP } from '@/theme/tokens';

interface NoteVerseCardProps {
  verseId: VerseId;
  /** Shows one line of each text. A tap then closes the keyboard, as on any scroll view. */
  isCompact: boolean;
}

export function NoteVerseCard({ verseId, isCompact }: NoteVerseCardProps): ReactElement | null {
  const verse = useVerse(verseId).data;
  const language = useSettings((settings) => settings.defaultLanguage);
  if (!verse) return null;

  // React Native reads 0 lines as no limit.
  const lineCount = isCompact ? 1 : 0;
  return (
    <Card style={styles.card}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <AppText
          variant="quran"
          fontSize={ARABIC_FONT_SIZES.small}
          numberOfLines={lineCount}
          aria-label={verse.arabicSimple}
        >
          {verse.arabic}
        </AppText>
        <TranslationExcerpt
          language={language}
          text={getTranslation(verse, language)}
          lineCount={lineCount}
        />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { maxHeight: '32%', marginBottom: LIST_GAP, padding: 0, overflow: 'hidden' },
  content: { paddingHorizontal: GUTTER, paddingVertical: 10, gap: 2 },
});
