import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ROW_MARGINS } from '@/features/reader/readerLayout';
import { useTheme } from '@/theme/ThemeContext';

import { ParagraphText } from './ParagraphText';
import { isParagraphSelected, selectParagraph } from './passage';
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

  if (!selection) return <View style={style}>{text}</View>;

  const isSelected = isParagraphSelected(selection, block.id, paragraphIndex);
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => setSelection(selectParagraph(selection, block, paragraphIndex))}
      style={({ pressed }) => [
        style,
        (isSelected || pressed) && { backgroundColor: colors.bookmarkTint },
      ]}
    >
      {text}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  paragraph: { ...ROW_MARGINS, paddingVertical: 7, paddingHorizontal: 6 },
  lastParagraph: { marginBottom: 22 },
});
