import Bookmark from 'lucide-react-native/icons/bookmark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useIsVerseBookmarked } from '@/features/bookmarks/useBookmarks';
import { useHasNote } from '@/features/notes/useNotes';
import type { VerseId } from '@/quran/types';

/** The icons of a verse's note and bookmark. */
export function VerseMarks({ verseId }: { verseId: VerseId }): ReactElement {
  const hasNote = useHasNote(verseId);
  const isBookmarked = useIsVerseBookmarked(verseId);
  return (
    <View style={styles.marks}>
      {hasNote && (
        <View accessible role="img" aria-label={`${verseId} has a note`}>
          <Icon glyph={NotebookPen} size={19} />
        </View>
      )}
      {isBookmarked && (
        <View accessible role="img" aria-label={`${verseId} is bookmarked`}>
          <Icon glyph={Bookmark} color="bookmark" size={19} isFilled />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ marks: { flexDirection: 'row', gap: 8 } });
