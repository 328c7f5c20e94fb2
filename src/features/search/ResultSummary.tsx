import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { formatCount } from '@/components/formatCount';
import { Icon } from '@/components/Icon';
import { useTheme } from '@/theme/ThemeContext';
import { COMPACT_MAX_FONT_SCALE, RADII } from '@/theme/tokens';

import type { SearchPage } from './searchContent';

interface ResultSummaryProps {
  results: SearchPage | null;
  isLoading: boolean;
}

/** The state of the search: its progress, or the count and source of its results. */
export function ResultSummary({ results, isLoading }: ResultSummaryProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="status" aria-live="polite" style={styles.summary}>
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors.accent} />}
      {(isLoading || results) && (
        <AppText variant="caption" color="secondaryText" maxFontScale={COMPACT_MAX_FONT_SCALE}>
          {isLoading || !results ? 'Searching…' : formatResultCount(results.total)}
        </AppText>
      )}
      {!isLoading && results?.isOffline && (
        <View style={[styles.badge, { backgroundColor: colors.bookmarkTint }]}>
          <Icon glyph={CloudOff} color="text" size={14} />
          <AppText variant="caption" fontSize={12.5} maxFontScale={COMPACT_MAX_FONT_SCALE}>
            Offline results
          </AppText>
        </View>
      )}
    </View>
  );
}

function formatResultCount(total: number): string {
  return total === 1 ? '1 result' : `${formatCount(total)} results`;
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    paddingVertical: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
});
