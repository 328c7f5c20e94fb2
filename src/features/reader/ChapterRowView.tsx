import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TouchableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { StarBadge } from '@/components/StarBadge';
import { getChapter } from '@/data/chapters';
import { CHAPTER_COUNT } from '@/quran/references';
import { LIST_GAP } from '@/theme/tokens';

import { ChapterHeading } from './ChapterHeading';
import { OrnamentRule } from './OrnamentRule';
import { ROW_MARGINS } from './readerLayout';
import type { ChapterRow } from './readerRows';
import { useReaderState } from './readerStore';

interface ChapterLinkProps {
  label: string;
  chapterId: number;
  isEarlier?: boolean;
}

function ChapterLink({ label, chapterId, isEarlier = false }: ChapterLinkProps): ReactElement {
  const jumpToVerse = useReaderState((state) => state.jumpToVerse);
  const { nameLatin } = getChapter(chapterId);
  return (
    <TouchableCard
      aria-label={`${label}, ${nameLatin}`}
      onPress={() => jumpToVerse({ chapter: chapterId, number: 1 })}
      style={styles.link}
    >
      <StarBadge number={chapterId} />
      <View style={styles.linkText}>
        <AppText variant="sectionLabel" color="secondaryText">
          {label}
        </AppText>
        <AppText variant="cardTitle">{nameLatin}</AppText>
      </View>
      <Icon glyph={isEarlier ? ChevronUp : ChevronDown} />
    </TouchableCard>
  );
}

function ChapterEnd({ chapterId }: { chapterId: number }): ReactElement {
  return (
    <>
      <View style={styles.end}>
        <OrnamentRule />
        <AppText variant="caption" color="secondaryText">
          {`End of ${getChapter(chapterId).nameLatin}`}
        </AppText>
      </View>
      {chapterId < CHAPTER_COUNT ? (
        <ChapterLink label="Next chapter" chapterId={chapterId + 1} />
      ) : (
        <ChapterLink label="Begin again" chapterId={1} isEarlier />
      )}
    </>
  );
}

/** One of the rows at the two ends of a chapter. */
export function ChapterRowView({ row }: { row: ChapterRow }): ReactElement {
  switch (row.type) {
    case 'previousChapter':
      return <ChapterLink label="Previous chapter" chapterId={row.chapter - 1} isEarlier />;
    case 'chapterHeading':
      return <ChapterHeading chapterId={row.chapter} />;
    case 'chapterEnd':
      return <ChapterEnd chapterId={row.chapter} />;
  }
}

const styles = StyleSheet.create({
  link: {
    ...ROW_MARGINS,
    marginBottom: LIST_GAP,
    paddingVertical: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  linkText: { flex: 1, gap: 2 },
  end: { alignItems: 'center', gap: 6, paddingTop: 16, paddingBottom: 22 },
});
