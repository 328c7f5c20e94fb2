import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useBarOffset, useDockedBarHeight } from '@/components/bottomInset';
import { BottomFade } from '@/components/BottomFade';
import { FloatingSlot } from '@/components/FloatingSlot';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useBarStyle } from '@/components/useBarStyle';
import { TAB_BAR_HEIGHT } from '@/theme/tokens';

export const TABS = [
  { routeName: 'index', label: 'Home', glyph: House },
  { routeName: 'chapters', label: 'Chapters', glyph: BookOpen },
  { routeName: 'search', label: 'Search', glyph: Search },
  { routeName: 'bookmarks', label: 'Bookmarks', glyph: Bookmark },
  { routeName: 'settings', label: 'Settings', glyph: Settings },
];

export function TabBar({ state, emitter, navigateToTab }: BottomTabBarProps): ReactElement {
  const barStyle = useBarStyle();
  const bottom = useBarOffset(false);
  const dockedBarHeight = useDockedBarHeight();
  return (
    <>
      <BottomFade height={bottom + TAB_BAR_HEIGHT + dockedBarHeight} />
      <FloatingSlot bottom={bottom}>
        <View role="tablist" aria-label="Main" style={[barStyle, styles.bar]}>
          {state.routes.map((route, index) => {
            const tab = TABS.find(({ routeName }) => routeName === route.name);
            if (!tab) return null;
            const isSelected = index === state.index;
            const color = isSelected ? 'accent' : 'secondaryText';
            return (
              <Touchable
                key={route.name}
                role="tab"
                aria-selected={isSelected}
                style={styles.tab}
                onPress={() => {
                  emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                  if (!isSelected) navigateToTab(route.key);
                }}
              >
                <Icon glyph={tab.glyph} color={color} />
                <AppText
                  variant="tabLabel"
                  color={color}
                  numberOfLines={1}
                  style={isSelected && styles.selectedLabel}
                >
                  {tab.label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </FloatingSlot>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: TAB_BAR_HEIGHT, paddingHorizontal: 6, flexDirection: 'row' },
  tab: { flexGrow: 1, minWidth: 48, alignItems: 'center', justifyContent: 'center', gap: 2 },
  selectedLabel: { fontWeight: '600' },
});
