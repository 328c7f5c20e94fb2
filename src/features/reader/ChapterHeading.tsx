import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { formatChapterSummary, getChapter } from '@/data/chapters';
import { useVerse } from '@/data/useVerse';
import { useArabicFontSize } from '@/features/preferences/settingsStore';
import { hasOpeningBasmala } from '@/quran/references';
import { LIST_GAP } from '@/theme/tokens';

import { OrnamentRule } from './OrnamentRule';
import { ROW_MARGINS, SCRIPT_OVERHANG } from './readerLayout';

function Basmala(): ReactElement {
  const basmala = useVerse('1:1').data;
  const fontSize = useArabicFontSize();
  return (
    <View style={styles.basmala}>
      <OrnamentRule />
      <AppText
        accessible
        variant="quran"
        fontSize={fontSize}
        sizeFactor={0.93}
        aria-label={basmala?.arabicSimple}
        style={[styles.script, styles.centered]}
      >
        {basmala?.arabic ?? ' '}
      </AppText>
    </View>
  );
}

export function ChapterHeading({ chapterId }: { chapterId: number }): ReactElement {
  const chapter = getChapter(chapterId);
  return (
    <Card role="article" aria-label={`Chapter ${chapterId}`} style={styles.card}>
      <AppText
        accessible
        variant="arabic"
        fontSize={32}
        color="accent"
        style={[styles.script, styles.centered]}
      >
        {`سورة ${chapter.nameArabic}`}
      </AppText>
      <AppText accessible role="heading" variant="title" style={styles.centered}>
        {chapter.nameLatin}
      </AppText>
      <AppText accessible variant="caption" color="secondaryText" style={styles.centered}>
        {`${chapter.nameEnglish} · ${formatChapterSummary(chapter)}`}
      </AppText>
      {hasOpeningBasmala(chapterId) && <Basmala />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...ROW_MARGINS, marginBottom: LIST_GAP, paddingTop: 14 },
  centered: { textAlign: 'center' },
  script: SCRIPT_OVERHANG,
  basmala: { marginTop: 10, marginBottom: -4, gap: 4 },
});
