import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { StarBadge } from '@/components/StarBadge';
import { Touchable } from '@/components/Touchable';
import { formatChapterSummary } from '@/data/chapters';
import { ChapterDownloadButton } from '@/features/audio/ChapterDownloadButton';
import { getReaderHref } from '@/features/navigation/hrefs';
import type { Chapter, TextSection } from '@/quran/types';
import { COMPACT_MAX_FONT_SCALE, GUTTER, LIST_GAP } from '@/theme/tokens';

interface ChapterRowProps {
  chapter: Chapter;
  section: TextSection;
}

export function ChapterRow({ chapter, section }: ChapterRowProps): ReactElement {
  const summary = formatChapterSummary(chapter);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${chapter.nameLatin}, chapter ${chapter.id}, ${summary}`}
        onPress={() => router.push(getReaderHref(section, { chapter: chapter.id, number: 1 }))}
        style={styles.link}
      >
        <StarBadge number={chapter.id} />
        <View style={styles.labels}>
          <AppText variant="strongLabel" maxFontScale={COMPACT_MAX_FONT_SCALE}>
            {chapter.nameLatin}
          </AppText>
          <AppText variant="caption" color="secondaryText" maxFontScale={COMPACT_MAX_FONT_SCALE}>
            {summary}
          </AppText>
        </View>
        <AppText variant="arabic" maxFontScale={1}>
          {chapter.nameArabic}
        </AppText>
      </Touchable>
      <ChapterDownloadButton chapter={chapter.id} idleColor="secondaryText" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: GUTTER,
    marginBottom: LIST_GAP,
    padding: 0,
    paddingRight: 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  link: {
    flex: 1,
    paddingLeft: 12,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  labels: { flex: 1 },
});
