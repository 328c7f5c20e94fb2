import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Star } from '@/components/StarBadge';
import { getChapter } from '@/data/chapters';
import { useTheme } from '@/theme/ThemeContext';
import { TEXT_VARIANTS } from '@/theme/typography';

const MAXIMUM_HEIGHT = 60;

interface ChapterBandProps {
  chapter: number;
  width: number;
  lineHeight: number;
}

/** The framed chapter name, one line high. */
export function ChapterBand({ chapter, width, lineHeight }: ChapterBandProps): ReactElement {
  const { colors } = useTheme();
  const height = Math.min(lineHeight * 0.88, MAXIMUM_HEIGHT);
  const fontSize = height * 0.48;
  const textHeight = Math.round(fontSize * TEXT_VARIANTS.arabic.lineHeightRatio);
  const rule = <View style={[styles.rule, { backgroundColor: colors.accent }]} />;
  const star = <Star size={height * 0.56} />;
  return (
    <View style={[styles.line, { width, height: lineHeight }]}>
      <View
        style={[
          styles.band,
          { height, backgroundColor: colors.accentTint, borderColor: colors.accent },
        ]}
      >
        <View style={[styles.innerBorder, { borderColor: colors.accent }]} />
        {star}
        {rule}
        <Text
          allowFontScaling={false}
          style={[
            styles.name,
            { color: colors.accent, fontSize, lineHeight: textHeight, height: textHeight },
          ]}
        >
          سورة {getChapter(chapter).nameArabic}
        </Text>
        {rule}
        {star}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
  band: {
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  innerBorder: { position: 'absolute', inset: 2, borderWidth: 1, borderRadius: 6, opacity: 0.3 },
  rule: { flex: 1, height: 1, opacity: 0.4 },
  name: { ...TEXT_VARIANTS.arabic.style, includeFontPadding: false },
});
