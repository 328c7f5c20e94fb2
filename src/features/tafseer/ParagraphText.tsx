import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText, useTextStyle } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { useTextSizeFactor } from '@/features/preferences/settingsStore';
import { SCRIPT_OVERHANG } from '@/features/reader/readerLayout';
import { useUrduOverhang } from '@/features/reader/useUrduOverhang';
import type { Language, TafseerParagraph } from '@/quran/types';
import { formatVerseLabel, splitLeadingVerseLabel, type VerseLabel } from '@/quran/verseLabels';
import { useTheme } from '@/theme/ThemeContext';
import { RADII } from '@/theme/tokens';

import { splitQuotations } from './quotations';
import { SelectableText } from './SelectableText';

interface TextProps {
  text: string;
  sizeFactor: number;
  isSelectable: boolean;
}

function Quotation({ text, ...textProps }: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.quotation, { backgroundColor: colors.accentTint }]}>
      <SelectableText variant="arabic" style={styles.script} {...textProps}>
        {text}
      </SelectableText>
      <View style={[styles.quotationEdge, { backgroundColor: colors.accent }]} />
    </View>
  );
}

function VerseLabelRule({ label }: { label: VerseLabel }): ReactElement {
  const { colors } = useTheme();
  const noun = label.fromVerse === label.toVerse ? 'Verse' : 'Verses';
  return (
    <View style={styles.labelRule}>
      <Divider style={styles.labelLine} />
      <View style={[styles.label, { backgroundColor: colors.accentTint }]}>
        <AppText role="heading" variant="sectionLabel" color="accent">
          {`${noun} ${formatVerseLabel(label)}`}
        </AppText>
      </View>
    </View>
  );
}

function UrduProse({ text, ...textProps }: TextProps): ReactElement {
  const { label, remainder } = splitLeadingVerseLabel(text);
  const { fontFamily, fontSize, color } = useTextStyle({
    variant: 'arabic',
    fontSize: 20,
    color: 'accent',
    sizeFactor: textProps.sizeFactor,
  });
  const overhang = useUrduOverhang(textProps.sizeFactor);
  const quotationStyle = { fontFamily, fontSize, color };
  return (
    <>
      {label && <VerseLabelRule label={label} />}
      <SelectableText variant="urdu" style={overhang} {...textProps}>
        {splitQuotations(remainder).map((span, spanIndex) =>
          span.isQuotation ? (
            <Text key={spanIndex} style={quotationStyle}>
              {span.text}
            </Text>
          ) : (
            span.text
          ),
        )}
      </SelectableText>
    </>
  );
}

interface ParagraphTextProps {
  paragraph: TafseerParagraph;
  language: Language;
  isSelectable: boolean;
}

export function ParagraphText({
  paragraph: { kind, text },
  language,
  isSelectable,
}: ParagraphTextProps): ReactElement {
  const textProps = { sizeFactor: useTextSizeFactor(), isSelectable };
  if (kind === 'quotation') return <Quotation text={text} {...textProps} />;
  if (language === 'ur') return <UrduProse text={text} {...textProps} />;
  if (kind === 'body') return <SelectableText {...textProps}>{text}</SelectableText>;
  return (
    <AppText
      role="heading"
      variant="cardTitle"
      fontSize={22}
      sizeFactor={textProps.sizeFactor}
      selectable={isSelectable}
      style={styles.heading}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  script: SCRIPT_OVERHANG,
  heading: { marginTop: 10, marginBottom: -2 },
  quotation: {
    paddingVertical: 8,
    paddingLeft: 14,
    paddingRight: 17,
    borderTopLeftRadius: RADII.chip,
    borderBottomLeftRadius: RADII.chip,
  },
  quotationEdge: { position: 'absolute', top: 0, right: 0, bottom: 0, width: 3, borderRadius: 2 },
  labelRule: { flexDirection: 'row', alignItems: 'center', gap: 10, marginBottom: 8 },
  labelLine: { flex: 1 },
  label: { paddingVertical: 5, paddingHorizontal: 10, borderRadius: RADII.chip },
});
