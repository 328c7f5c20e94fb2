import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, GUTTER, LIST_GAP, TOUCH_TARGET } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { useBarStyle } from './useBarStyle';

/** Below this window width, four buttons leave a full-size title too little room. */
const NARROW_WIDTH = 360;

interface HeaderBarProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  /** Makes the title a button. `label` follows the title in its accessible name. */
  titleAction?: { label: string; onPress: () => void };
  /** Icon buttons at the bar's end. */
  children?: ReactNode;
}

/** The floating header of a stack screen. */
export function HeaderBar({
  title,
  subtitle,
  onBack,
  titleAction,
  children,
}: HeaderBarProps): ReactElement {
  const barStyle = useBarStyle('header');
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const maxFontScale = isNarrow ? 1 : COMPACT_MAX_FONT_SCALE;
  const titles = (
    <>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="cardTitle"
          fontSize={isNarrow ? 16 : undefined}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
          maxFontScale={maxFontScale}
          style={styles.title}
        >
          {title}
        </AppText>
        {titleAction && <Icon glyph={ChevronDown} color="secondaryText" size={16} />}
      </View>
      {subtitle && (
        <AppText
          variant="caption"
          fontSize={12}
          color="secondaryText"
          numberOfLines={1}
          maxFontScale={maxFontScale}
          style={styles.subtitle}
        >
          {subtitle}
        </AppText>
      )}
    </>
  );
  return (
    <View style={[barStyle, styles.bar, isNarrow && styles.narrowBar]}>
      <IconButton label="Back" glyph={ChevronLeft} color="text" onPress={onBack} />
      {titleAction ? (
        <Touchable
          aria-label={[title, subtitle, titleAction.label].filter(Boolean).join(', ')}
          onPress={titleAction.onPress}
          style={styles.titles}
        >
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    marginTop: 6,
    marginBottom: LIST_GAP,
    marginHorizontal: GUTTER,
    padding: 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  narrowBar: { marginHorizontal: GUTTER / 2 },
  titles: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flexShrink: 1, paddingTop: 3 },
  subtitle: { marginTop: -4, marginBottom: 2 },
});
