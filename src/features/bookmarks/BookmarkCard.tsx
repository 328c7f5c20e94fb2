import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { TouchableCard } from '@/components/Card';
import { EntryHeading } from '@/components/EntryHeading';
import { IconButton } from '@/components/IconButton';
import type { Bookmark } from '@/data/bookmarks';
import { useDatabase } from '@/data/DatabaseContext';
import { LIST_GAP } from '@/theme/tokens';

import { removeBookmark } from './bookmarkStore';
import { SwipeToDelete } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete bookmark' }];

interface BookmarkCardProps {
  bookmark: Bookmark;
  href: string;
  name: string;
  number: string;
  detail: string;
  /** Shows a delete button beside the card. */
  isEditing: boolean;
  children: ReactNode;
}

export function BookmarkCard({
  bookmark,
  href,
  name,
  number,
  detail,
  isEditing,
  children,
}: BookmarkCardProps): ReactElement {
  const database = useDatabase();
  const deleteBookmark = (): Promise<void> => removeBookmark(database, bookmark);
  const swipeDistance = useSharedValue(0);

  function openBookmark(): void {
    if (swipeDistance.get() === 0) router.push(href);
  }

  return (
    <View style={styles.row}>
      <View style={styles.cardColumn}>
        <SwipeToDelete itemId={bookmark.id} distance={swipeDistance} onDelete={deleteBookmark}>
          <TouchableCard
            aria-label={`${name} ${number}, ${detail}`}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => void deleteBookmark()}
            onPress={openBookmark}
            style={styles.card}
          >
            <EntryHeading name={name} number={number} detail={detail} />
            {children}
          </TouchableCard>
        </SwipeToDelete>
      </View>
      {isEditing && (
        <IconButton
          label={`Delete bookmark ${name} ${number}`}
          glyph={Trash}
          color="error"
          onPress={() => void deleteBookmark()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: LIST_GAP, flexDirection: 'row', alignItems: 'center', gap: 4 },
  cardColumn: { flex: 1 },
  card: { paddingVertical: 12 },
});
