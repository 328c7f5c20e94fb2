import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  quran: 'UthmanicHafs',
  arabic: 'Amiri',
  urdu: 'NotoNastaliqUrdu',
  serif: 'NewsreaderSemiBold',
} as const;

interface TextVariant {
  fontSize: number;
  /** In multiples of the font size. */
  lineHeightRatio: number;
  maxFontScale: number;
  style: TextStyle;
}

function defineVariant(
  fontSize: number,
  lineHeightRatio: number,
  maxFontScale: number,
  style: TextStyle = {},
): TextVariant {
  return { fontSize, lineHeightRatio, maxFontScale, style };
}

const SERIF: TextStyle = { fontFamily: FONT_FAMILIES.serif };
const SEMIBOLD: TextStyle = { fontWeight: '600' };
const RIGHT_TO_LEFT: TextStyle = { textAlign: 'right', writingDirection: 'rtl' };

export const TEXT_VARIANTS = {
  screenTitle: defineVariant(32, 1.3, 1.1, SERIF),
  title: defineVariant(24, 1.3, 1.5, SERIF),
  cardTitle: defineVariant(20, 1.3, 1.5, SERIF),
  body: defineVariant(16, 1.625, 2),
  label: defineVariant(16, 1.375, 2),
  strongLabel: defineVariant(16, 1.375, 2, SEMIBOLD),
  detail: defineVariant(14.5, 1.52, 2),
  strongDetail: defineVariant(14.5, 1.4, 2, SEMIBOLD),
  caption: defineVariant(13, 1.4, 2),
  sectionLabel: defineVariant(12, 1.35, 2, {
    ...SEMIBOLD,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  }),
  tabLabel: defineVariant(11, 1.3, 1.1),
  quran: defineVariant(28, 1.9, 1.5, { ...RIGHT_TO_LEFT, fontFamily: FONT_FAMILIES.quran }),
  arabic: defineVariant(22, 1.9, 1.5, { ...RIGHT_TO_LEFT, fontFamily: FONT_FAMILIES.arabic }),
  urdu: defineVariant(18, 2.3, 2, { ...RIGHT_TO_LEFT, fontFamily: FONT_FAMILIES.urdu }),
} satisfies Record<string, TextVariant>;

export type TextVariantName = keyof typeof TEXT_VARIANTS;
