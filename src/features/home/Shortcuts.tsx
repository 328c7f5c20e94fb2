import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Download from 'lucide-react-native/icons/download';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { COMPACT_MAX_FONT_SCALE, TOUCH_TARGET } from '@/theme/tokens';

const SHORTCUTS = [
  { label: 'Bookmarks', glyph: Bookmark, href: '/bookmarks' },
  { label: 'Notes', glyph: NotebookPen, href: '/notes' },
  { label: 'Downloads', glyph: Download, href: '/downloads' },
  { label: 'Settings', glyph: Settings, href: '/settings' },
];

export function Shortcuts(): ReactElement {
  return (
    <Card style={styles.card}>
      {SHORTCUTS.map(({ label, glyph, href }) => (
        <Touchable key={label} onPress={() => router.navigate(href)} style={styles.shortcut}>
          <Icon glyph={glyph} />
          <AppText variant="caption" fontSize={12} maxFontScale={COMPACT_MAX_FONT_SCALE}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 4, flexDirection: 'row' },
  shortcut: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    paddingVertical: 9,
    alignItems: 'center',
    gap: 4,
  },
});
