import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderBar } from '@/components/HeaderBar';
import { IconButton } from '@/components/IconButton';
import { getChapter } from '@/data/chapters';
import { useIsPageBookmarked, useTogglePageBookmark } from '@/features/bookmarks/useBookmarks';
import { goBack } from '@/features/navigation/goBack';
import type { Verse } from '@/quran/types';
import { MAX_CONTENT_WIDTH } from '@/theme/tokens';

import { openDisplaySheet } from './displaySheet';
import { openGoToPage, type GoToPageProps } from './goToPageSheet';

interface MushafHeaderProps extends Omit<GoToPageProps, 'currentChapter'> {
  page: number;
  /** The verse whose chapter and juz are named. Undefined until the page has loaded. */
  verse: Verse | undefined;
}

export function MushafHeader({ page, verse, ...handlers }: MushafHeaderProps): ReactElement {
  const isBookmarked = useIsPageBookmarked(page);
  const toggleBookmark = useTogglePageBookmark();
  return (
    <View style={styles.header}>
      <HeaderBar
        title={`Page ${page}`}
        subtitle={verse ? `${getChapter(verse.chapter).nameLatin} · Juz ${verse.juz}` : 'Mushaf'}
        onBack={goBack}
        titleAction={{
          label: 'Go to page',
          onPress: () => openGoToPage({ currentChapter: verse?.chapter, ...handlers }),
        }}
      >
        <IconButton label="Display" glyph={ALargeSmall} onPress={openDisplaySheet} />
        <IconButton
          label={isBookmarked ? 'Remove page bookmark' : 'Bookmark page'}
          glyph={Bookmark}
          color={isBookmarked ? 'bookmark' : 'accent'}
          isFilled={isBookmarked}
          onPress={() => toggleBookmark(page)}
        />
      </HeaderBar>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
