import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { useIsVersePlaying } from '@/features/audio/usePlayback';
import type { VerseId } from '@/quran/types';
import { useTheme } from '@/theme/ThemeContext';
import { TEXT_VARIANTS } from '@/theme/typography';

import { getWordGapEm, type PageLayout } from './pageLayout';
import {
  getOverhangEm,
  groupByVerse,
  measureWords,
  NATURAL_GAP_EM,
  type Line,
  type Word,
} from './pageLines';

interface VerseHandlers {
  onPressVerse: (verseId: VerseId) => void;
  onOpenVerseActions: (verseId: VerseId) => void;
}

interface TextLineProps extends VerseHandlers {
  line: Line;
  layout: PageLayout;
  selectedVerseId: VerseId | null;
}

/** A row of words, because Android's text justification does not work from right to left. */
export function TextLine({
  line,
  layout,
  selectedVerseId,
  ...handlers
}: TextLineProps): ReactElement {
  const { fontSize, lineWidth, lineHeight } = layout;
  const gapEm = getWordGapEm(line, lineWidth / fontSize);
  // Each word has half a gap on either side, so the row extends half a gap past each margin.
  const width = (measureWords(line.words, gapEm) + gapEm) * fontSize;
  return (
    <View testID="mushaf-line" style={[styles.line, { width, height: lineHeight }]}>
      {groupByVerse(line.words).map((segment) => (
        <VerseWords
          key={segment.verseId}
          {...segment}
          {...handlers}
          fontSize={fontSize}
          isSelected={segment.verseId === selectedVerseId}
        />
      ))}
    </View>
  );
}

/** The one line that cannot wrap, so it shrinks where it would not fit. */
export function BasmalaLine({ line, layout }: { line: Line; layout: PageLayout }): ReactElement {
  const widthEm = measureWords(line.words, NATURAL_GAP_EM) + NATURAL_GAP_EM;
  const fontSize = Math.min(layout.fontSize, layout.lineWidth / widthEm);
  return (
    <View style={[styles.words, { width: widthEm * fontSize, height: layout.lineHeight }]}>
      <Words words={line.words} fontSize={fontSize} />
    </View>
  );
}

interface WordsProps {
  words: Word[];
  fontSize: number;
}

interface VerseWordsProps extends WordsProps, VerseHandlers {
  verseId: VerseId;
  isSelected: boolean;
}

function VerseWords({
  verseId,
  words,
  fontSize,
  isSelected,
  onPressVerse,
  onOpenVerseActions,
}: VerseWordsProps): ReactElement {
  const { colors } = useTheme();
  const isPlaying = useIsVersePlaying(verseId);
  return (
    <Pressable
      testID={`mushaf-verse-${verseId}`}
      accessible={false}
      tabIndex={-1}
      onPress={() => onPressVerse(verseId)}
      onLongPress={() => onOpenVerseActions(verseId)}
      style={[styles.words, { flexGrow: words.length }]}
    >
      {(isSelected || isPlaying) && (
        <View
          testID={`mushaf-highlight-${verseId}`}
          style={[styles.highlight, { backgroundColor: colors.accentTint }]}
        />
      )}
      <Words words={words} fontSize={fontSize} />
    </Pressable>
  );
}

function Words({ words, fontSize }: WordsProps): ReactElement[] {
  const { colors } = useTheme();
  // The explicit height keeps the tallest marks unclipped in a line that is lower than the text.
  const lineHeight = Math.round(fontSize * TEXT_VARIANTS.quran.lineHeightRatio);
  return words.map(({ text, isOrnament }, index) => {
    const overhang = Math.ceil(getOverhangEm(text) * fontSize);
    const style = [
      styles.word,
      { fontSize, lineHeight, height: lineHeight, color: isOrnament ? colors.accent : colors.text },
      // Phones clip text to its view. The negative margin cancels the padding in the layout.
      { paddingHorizontal: overhang, marginHorizontal: -overhang },
    ];
    return (
      <Text key={index} allowFontScaling={false} style={style}>
        {text}
      </Text>
    );
  });
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row-reverse' },
  words: {
    flexDirection: 'row-reverse',
    justifyContent: 'space-around',
    alignItems: 'center',
    userSelect: 'none',
  },
  highlight: { position: 'absolute', top: 1, bottom: 1, left: 0, right: 0, borderRadius: 8 },
  word: { ...TEXT_VARIANTS.quran.style, includeFontPadding: false, overflow: 'visible' },
});
