import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import type { BlockContent } from '@/data/tafseer';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/tokens';

import { formatBlockTitle } from './passage';
import { PassageButtons } from './PassageButtons';

interface BlockToolbarProps {
  block: BlockContent;
  style: StyleProp<ViewStyle>;
}

/** A block's reference and its actions. */
export function BlockToolbar({ block, style }: BlockToolbarProps): ReactElement {
  const title = formatBlockTitle(block);
  return (
    <View role="toolbar" aria-label={title} style={[styles.toolbar, style]}>
      <AppText
        role="heading"
        variant="sectionLabel"
        color="accent"
        maxFontScale={COMPACT_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <PassageButtons block={block} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  title: { flexGrow: 1, flexShrink: 1, marginRight: 6 },
});
