import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { BlockContent } from '@/data/tafseer';
import { useIsVersePlaying } from '@/features/audio/usePlayback';
import { useIsVerseBookmarked } from '@/features/bookmarks/useBookmarks';
import { useHasNote } from '@/features/notes/useNotes';
import { useArabicFontSize } from '@/features/preferences/settingsStore';
import { ROW_MARGINS, SCRIPT_OVERHANG } from '@/features/reader/readerLayout';
import { useReaderState } from '@/features/reader/readerStore';
import { VerseMarks } from '@/features/reader/VerseMarks';
import { openVerseActions } from '@/features/verseActions/verseActionSheet';
import { formatVerseOrnament } from '@/quran/hafs';
import { getTafseerSection } from '@/quran/sections';
import type { Verse } from '@/quran/types';
import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/theme/ThemeContext';
import { GUTTER, RADII, TOUCH_TARGET } from '@/theme/tokens';

import { BlockToolbar } from './BlockToolbar';
import { getVerseParagraphIndex, type VerseGroupRow } from './tafseerRows';

// The card of a block's Arabic verses is drawn in slices, one per row of the list,
// so that a block of 69 verses renders only those on screen.

function useSliceColors(): ViewStyle {
  const { colors } = useTheme();
  return { backgroundColor: colors.cardFill, borderColor: colors.cardBorder };
}

export function BlockHeader({ block }: { block: BlockContent }): ReactElement {
  return <BlockToolbar block={block} style={[styles.slice, styles.topSlice, useSliceColors()]} />;
}

interface BlockVerseProps {
  verse: Verse;
  onOpenActions: (verse: Verse) => void;
}

function VerseSpan({ verse, onOpenActions }: BlockVerseProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const isPlaying = useIsVersePlaying(verse.id);
  const isBookmarked = useIsVerseBookmarked(verse.id);
  return (
    <Text
      role="link"
      aria-label={`Actions for verse ${verse.id}${isPlaying ? ', playing' : ''}`}
      onPress={() => onOpenActions(verse)}
      onLongPress={() => {
        haptics.playImpact();
        onOpenActions(verse);
      }}
      style={isPlaying && { backgroundColor: colors.accentTint, color: colors.accent }}
    >
      {`${verse.arabic}\u00a0`}
      <Text style={{ color: isBookmarked ? colors.bookmark : colors.accent }}>
        {`${formatVerseOrnament(verse.number)} `}
      </Text>
    </Text>
  );
}

function MarkedVerseChip({ verse, onOpenActions }: BlockVerseProps): ReactElement | null {
  const { colors } = useTheme();
  const isBookmarked = useIsVerseBookmarked(verse.id);
  const hasNote = useHasNote(verse.id);
  if (!isBookmarked && !hasNote) return null;
  return (
    <Touchable onPress={() => onOpenActions(verse)} style={styles.chipTarget}>
      <View style={[styles.chip, { borderColor: colors.cardBorder }]}>
        <VerseMarks verseId={verse.id} />
        <AppText variant="caption" color="secondaryText">{`Verse ${verse.number}`}</AppText>
      </View>
    </Touchable>
  );
}

export function VerseGroup({ row }: { row: VerseGroupRow }): ReactElement {
  const { block, verses, isLast } = row;
  const fontSize = useArabicFontSize();
  const sliceColors = useSliceColors();
  const jumpToLocation = useReaderState((state) => state.jumpToLocation);

  function openActions(verse: Verse): void {
    const { chapter, number } = verse;
    const section = getTafseerSection(block.language);
    const paragraphIndex = getVerseParagraphIndex(block, number);
    openVerseActions({
      verse,
      section,
      onOpenCommentary: () => jumpToLocation({ section, chapter, number, paragraphIndex }),
    });
  }

  return (
    <View style={[styles.slice, isLast && styles.bottomSlice, sliceColors]}>
      <AppText
        variant="quran"
        fontSize={fontSize}
        aria-label={verses.map((verse) => verse.arabicSimple).join('. ')}
        style={styles.verses}
      >
        {verses.map((verse) => (
          <VerseSpan key={verse.id} verse={verse} onOpenActions={openActions} />
        ))}
      </AppText>
      <View style={styles.chips}>
        {verses.map((verse) => (
          <MarkedVerseChip key={verse.id} verse={verse} onOpenActions={openActions} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { ...ROW_MARGINS, paddingHorizontal: GUTTER, borderLeftWidth: 1, borderRightWidth: 1 },
  topSlice: {
    paddingTop: 4,
    paddingRight: 4,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  bottomSlice: {
    marginBottom: 12,
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  // Android ignores padding when it finds the touched span, and would pick a neighbouring verse.
  verses: Platform.OS === 'android' ? { overflow: 'visible' } : SCRIPT_OVERHANG,
  chips: { flexDirection: 'row-reverse', flexWrap: 'wrap', columnGap: 8 },
  chipTarget: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: RADII.chip,
  },
});
