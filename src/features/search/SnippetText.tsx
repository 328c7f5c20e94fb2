import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText, type TextAppearance } from '@/components/AppText';
import { useTextSizeFactor } from '@/features/preferences/settingsStore';
import type { SearchItem, TextScope } from '@/quran/searchResults';
import { isRightToLeft } from '@/quran/textDirection';
import { useTheme } from '@/theme/ThemeContext';
import { ARABIC_FONT_SIZES } from '@/theme/tokens';
import { FONT_FAMILIES } from '@/theme/typography';

import { splitSnippetSpans } from './snippetSpans';

export function SnippetText({ item }: { item: SearchItem }): ReactElement {
  const { colors } = useTheme();
  const sizeFactor = useTextSizeFactor();
  const spans = splitSnippetSpans(item.snippet);
  const appearance = getAppearance(item.scope, spans.map(({ text }) => text).join(''));
  const matchStyle = [
    styles.match,
    { color: colors.accent, backgroundColor: colors.accentTint },
    // The Arabic and Urdu fonts have one weight.
    appearance.variant === 'body' && styles.bold,
  ];
  return (
    <AppText {...appearance} sizeFactor={sizeFactor}>
      {spans.map(({ text, isMatch, isQuotation }, index) => (
        <Text key={index} style={[isMatch && matchStyle, isQuotation && styles.quotation]}>
          {text}
        </Text>
      ))}
    </AppText>
  );
}

function getAppearance(scope: TextScope, text: string): TextAppearance {
  if (scope === 'ar') return { variant: 'quran', fontSize: ARABIC_FONT_SIZES.small };
  if (scope === 'ur' || scope === 'tafseerUr') return { variant: 'urdu', fontSize: 17 };
  // The English commentary has paragraphs in Arabic.
  return isRightToLeft(text) ? { variant: 'arabic', fontSize: 20 } : { variant: 'body' };
}

const styles = StyleSheet.create({
  match: { borderRadius: 4 },
  bold: { fontWeight: '600' },
  quotation: { fontFamily: FONT_FAMILIES.arabic },
});
