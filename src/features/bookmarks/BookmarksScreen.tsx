import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useBottomInset } from '@/components/bottomInset';
import { IconButton } from '@/components/IconButton';
import type { Option } from '@/components/options';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { EmptyState } from '@/components/states';
import type { Bookmark } from '@/data/bookmarks';
import { getChaptersHref, getMushafHref } from '@/features/navigation/hrefs';
import { useSettings } from '@/features/preferences/settingsStore';
import { GUTTER, LIST_GAP } from '@/theme/tokens';

import { PageBookmarkRow, VerseBookmarkRow } from './bookmarkRows';
import { useBookmarkList } from './useBookmarkList';

type BookmarkKind = Bookmark['kind'];

const KIND_OPTIONS: Option<BookmarkKind>[] = [
  { value: 'verse', label: 'Verses' },
  { value: 'page', label: 'Pages' },
];

export function BookmarksScreen(): ReactElement {
  const [kind, setKind] = useState<BookmarkKind>('verse');
  const [isEditing, setIsEditing] = useState(false);
  const { bookmarks, isPreloading } = useBookmarkList(kind);
  const paddingBottom = useBottomInset() + GUTTER;
  const isEmpty = bookmarks.length === 0;
  if (isEmpty && isEditing) setIsEditing(false);

  return (
    <Screen>
      <ScreenTitle
        title="Bookmarks"
        trailing={
          !isEmpty && (
            <IconButton
              label={isEditing ? 'Done' : 'Edit'}
              glyph={isEditing ? Check : Pencil}
              onPress={() => setIsEditing(!isEditing)}
            />
          )
        }
      />
      <SegmentedControl
        label="Bookmark type"
        optionRole="tab"
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
        style={styles.tabs}
      />
      {isEmpty && <EmptyBookmarks kind={kind} />}
      {!isEmpty && !isPreloading && (
        <FlashList
          key={kind}
          data={bookmarks}
          keyExtractor={(bookmark) => bookmark.id}
          renderItem={({ item }) =>
            item.kind === 'verse' ? (
              <VerseBookmarkRow bookmark={item} isEditing={isEditing} />
            ) : (
              <PageBookmarkRow bookmark={item} isEditing={isEditing} />
            )
          }
          // Otherwise a new or restored first entry would be added out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
        />
      )}
    </Screen>
  );
}

function EmptyBookmarks({ kind }: { kind: BookmarkKind }): ReactElement {
  const defaultLanguage = useSettings((settings) => settings.defaultLanguage);
  return kind === 'verse' ? (
    <EmptyState
      glyph={BookmarkIcon}
      message="No bookmarks yet. Long-press a verse to add one."
      action={{
        label: 'Start reading',
        onPress: () => router.navigate(getChaptersHref(defaultLanguage)),
      }}
    />
  ) : (
    <EmptyState
      glyph={BookmarkIcon}
      message="No page bookmarks yet. Tap the bookmark icon in the Mushaf to add one."
      action={{ label: 'Open the Mushaf', onPress: () => router.push(getMushafHref(1)) }}
    />
  );
}

const styles = StyleSheet.create({ tabs: { marginHorizontal: GUTTER, marginBottom: LIST_GAP } });
