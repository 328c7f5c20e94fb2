import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TouchableCard } from '@/components/Card';
import { EntryHeading } from '@/components/EntryHeading';
import { formatDay } from '@/components/formatDay';
import { formatReference, getChapter } from '@/data/chapters';
import type { NoteSummary } from '@/data/notes';
import { getNoteHref } from '@/features/navigation/hrefs';
import { getVerseReference } from '@/quran/references';
import { isRightToLeft } from '@/quran/textDirection';
import { useTheme } from '@/theme/ThemeContext';
import { LIST_GAP, RADII } from '@/theme/tokens';

export function NoteRow({ note }: { note: NoteSummary }): ReactElement {
  const reference = getVerseReference(note.verseId);
  const day = formatDay(note.updatedAt);
  const firstLine = note.firstLine || 'Empty draft';
  const labelParts = [formatReference(reference), note.isDraft && 'Draft', day, firstLine];

  function openEditor(): void {
    Keyboard.dismiss();
    router.push(getNoteHref(reference));
  }

  return (
    <TouchableCard
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={openEditor}
      style={styles.card}
    >
      <EntryHeading
        name={getChapter(reference.chapter).nameLatin}
        number={note.verseId}
        detail={day}
        badge={note.isDraft && <DraftBadge />}
      />
      <AppText
        variant={isRightToLeft(firstLine) ? 'urdu' : 'detail'}
        fontSize={15}
        color={note.firstLine ? 'text' : 'secondaryText'}
        numberOfLines={2}
      >
        {firstLine}
      </AppText>
    </TouchableCard>
  );
}

function DraftBadge(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.accentTint }]}>
      <AppText variant="strongDetail" fontSize={12} color="accent">
        Draft
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: LIST_GAP, paddingVertical: 13, gap: 6 },
  badge: { paddingHorizontal: 9, paddingVertical: 2, borderRadius: RADII.chip },
});
