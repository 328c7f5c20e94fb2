import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/components/bottomInset';
import { IconButton } from '@/components/IconButton';
import { StarBadge } from '@/components/StarBadge';
import { MUSHAF_PAGE_COUNT } from '@/quran/references';
import { useTheme } from '@/theme/ThemeContext';
import { MAX_CONTENT_WIDTH, TOUCH_TARGET } from '@/theme/tokens';

const TOP_PADDING = 6;

interface MushafFooterProps {
  page: number;
  onSelectPage: (page: number) => void;
  /** Marks the edge behind which a long page scrolls. */
  hasDivider: boolean;
  /** Shown in place of the page number, where it covers no text. */
  action: ReactNode;
}

/** The next page lies to the left, as in a printed Mushaf. */
export function MushafFooter({
  page,
  onSelectPage,
  hasDivider,
  action,
}: MushafFooterProps): ReactElement {
  const { colors } = useTheme();
  const borderTopColor = hasDivider ? colors.divider : 'transparent';
  return (
    <View style={[styles.footer, { borderTopColor, marginBottom: useBottomInset() }]}>
      <View style={styles.pageButton}>
        {page < MUSHAF_PAGE_COUNT && (
          <IconButton
            label="Next page"
            glyph={ChevronLeft}
            color="secondaryText"
            onPress={() => onSelectPage(page + 1)}
          />
        )}
      </View>
      <View style={styles.middle}>
        {action ?? (
          <View aria-hidden>
            <StarBadge number={page} />
          </View>
        )}
      </View>
      <View style={styles.pageButton}>
        {page > 1 && (
          <IconButton
            label="Previous page"
            glyph={ChevronRight}
            color="secondaryText"
            onPress={() => onSelectPage(page - 1)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    height: TOUCH_TARGET + TOP_PADDING,
    paddingTop: TOP_PADDING,
    borderTopWidth: StyleSheet.hairlineWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
  },
  pageButton: { width: TOUCH_TARGET },
  middle: { flex: 1, alignItems: 'center' },
});
