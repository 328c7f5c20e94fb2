import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { Newsreader_600SemiBold } from '@expo-google-fonts/newsreader/600SemiBold';
import { NotoNastaliqUrdu_400Regular } from '@expo-google-fonts/noto-nastaliq-urdu/400Regular';

import hafsFont from '../../assets/generated/uthmanic-hafs.ttf';
import { FONT_FAMILIES } from './typography';

export const FONT_SOURCES: Record<string, number> = {
  [FONT_FAMILIES.quran]: hafsFont,
  [FONT_FAMILIES.arabic]: Amiri_400Regular,
  [FONT_FAMILIES.urdu]: NotoNastaliqUrdu_400Regular,
  [FONT_FAMILIES.serif]: Newsreader_600SemiBold,
};
