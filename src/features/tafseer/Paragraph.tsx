import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ROW_MARGINS } from '@/features/reader/readerLayout';
import { useTheme } from '@/theme/ThemeContext';
import { RADII } from '@/theme/tokens';

import { ParagraphText } from './ParagraphText';
import { findRangeOfParagraph, selectParagraph } from './passage';
import { usePassageSelection } from './PassageContext';
import type { ParagraphRow } from './tafseerRows';

/** A paragraph of commentary, which becomes a checkbox while a passage is being selected. */
export function Paragraph({ row }: { row: ParagraphRow }): ReactElement {
  const { block, paragraph, paragraphIndex, isLast } = row;
  const { colors } = useTheme();
  const { selection, setSelection } = usePassageSelection();
  const text = (
    <ParagraphText paragraph={paragraph} language={block.language} isSelectable={!selection} />
  );
  const style = [styles.paragraph, isLast && styles.lastParagraph];

  if (!selection) {
    return (
      <View testID={`paragraph-${block.id}-${paragraphIndex}`} style={style}>
        {text}
      </View>
    );
  }

  const range = findRangeOfParagraph(selection, block.id, paragraphIndex);
  return (
    <Pressable
      role="checkbox"
      aria-checked={range !== null}
      onPress={() => setSelection(selectParagraph(selection, block, paragraphIndex))}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {range && (
        <View
          style={[
            styles.highlight,
            paragraphIndex === range.firstIndex && styles.highlightStart,
            paragraphIndex === range.lastIndex && styles.highlightEnd,
            { backgroundColor: colors.accentTint, borderColor: colors.accent },
          ]}
        />
      )}
      {text}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  paragraph: { ...ROW_MARGINS, paddingVertical: 7, paddingHorizontal: 6 },
  pressed: { opacity: 0.7 },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -4,
    right: -4,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  highlightStart: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.chip,
    borderTopRightRadius: RADII.chip,
  },
  highlightEnd: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.chip,
    borderBottomRightRadius: RADII.chip,
  },
  lastParagraph: { marginBottom: 22 },
});
