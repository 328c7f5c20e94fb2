import type { ReactElement } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { StarBadge } from '@/components/StarBadge';
import { Touchable } from '@/components/Touchable';
import { useKeyboardHeight } from '@/components/useKeyboardHeight';
import { useTheme } from '@/theme/ThemeContext';
import { GUTTER, RADII } from '@/theme/tokens';

import type { Destination } from './destinations';

const BASE_ROW_HEIGHT = 60;
const MAX_FONT_SCALE = 1.5;
/** Rows kept visible above the current one when the list opens. */
const LEADING_ROW_COUNT = 2;

interface DestinationListProps {
  destinations: readonly Destination[];
  currentIndex?: number;
  onSelect: (destination: Destination) => void;
}

/** The scrolling part of a tall sheet. Rows have one height, so it opens exactly at the current. */
export function DestinationList({
  destinations,
  currentIndex = -1,
  onSelect,
}: DestinationListProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const paddingBottom = Math.max(useKeyboardHeight(), useSafeAreaInsets().bottom) + GUTTER;
  const rowHeight = Math.round(BASE_ROW_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE));
  return (
    <FlatList
      data={destinations}
      keyExtractor={({ title }) => title}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      initialScrollIndex={Math.max(currentIndex - LEADING_ROW_COUNT, 0)}
      initialNumToRender={12}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      style={styles.list}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      renderItem={({ item, index }) => (
        <Touchable
          aria-label={`${item.title}, ${item.subtitle}`}
          onPress={() => onSelect(item)}
          style={[
            styles.row,
            { height: rowHeight },
            index === currentIndex && { backgroundColor: colors.accentTint },
          ]}
        >
          <StarBadge number={item.badgeNumber} />
          <View style={styles.labels}>
            <AppText variant="strongLabel" numberOfLines={1} maxFontScale={MAX_FONT_SCALE}>
              {item.title}
            </AppText>
            <AppText
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              maxFontScale={MAX_FONT_SCALE}
            >
              {item.subtitle}
            </AppText>
          </View>
          {item.arabicName && (
            <AppText variant="arabic" maxFontScale={1}>
              {item.arabicName}
            </AppText>
          )}
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginTop: 8 },
  content: { paddingHorizontal: 10 },
  row: {
    paddingHorizontal: 10,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  labels: { flex: 1 },
});
