import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { formatReference, getChapter } from '@/data/chapters';
import type { Position } from '@/data/lastPosition';
import { useVerse } from '@/data/useVerse';
import { getMushafHref, getReaderHref } from '@/features/navigation/hrefs';
import { useLastPosition } from '@/features/position/positionStore';
import { useSettings } from '@/features/preferences/settingsStore';
import { getVerseReference } from '@/quran/references';
import { SECTION_TITLES } from '@/quran/sections';
import { BRAND_COLORS } from '@/theme/palettes';
import { RADII } from '@/theme/tokens';

function getPositionHref({ section, verseId, page, paragraphIndex }: Position): string {
  if (section === 'mushaf') return getMushafHref(page ?? 1);
  return getReaderHref(section, getVerseReference(verseId), paragraphIndex);
}

export function ContinueReadingCard(): ReactElement {
  const lastPosition = useLastPosition();
  const defaultLanguage = useSettings((settings) => settings.defaultLanguage);
  const position = lastPosition ?? {
    section: defaultLanguage,
    verseId: '1:1',
    page: null,
    paragraphIndex: null,
  };
  const verse = useVerse(position.verseId).data;

  const reference = getVerseReference(position.verseId);
  const heading = lastPosition ? 'Continue reading' : 'Start reading';
  const title = lastPosition ? formatReference(reference) : getChapter(1).nameLatin;
  const details = [
    SECTION_TITLES[position.section],
    position.page && `Page ${position.page}`,
    verse && `Juz ${verse.juz}`,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      aria-label={`${heading}, ${title}, ${details}`}
      onPress={() => router.push(getPositionHref(position))}
      style={styles.card}
    >
      <CardGradient />
      <View style={styles.row}>
        <View style={styles.labels}>
          <AppText variant="sectionLabel" style={styles.secondaryText}>
            {heading}
          </AppText>
          <AppText variant="title" style={[styles.text, styles.title]}>
            {title}
          </AppText>
          <AppText variant="caption" style={styles.secondaryText}>
            {details}
          </AppText>
        </View>
        <View aria-hidden style={styles.arrow}>
          <ArrowRight color={BRAND_COLORS.green} size={22} strokeWidth={1.8} />
        </View>
      </View>
      <AppText variant="quran" fontSize={22} numberOfLines={1} style={styles.text}>
        {verse?.arabic ?? '\u00a0'}
      </AppText>
    </Touchable>
  );
}

function CardGradient(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="continueReading" x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={BRAND_COLORS.green} />
            <Stop offset={1} stopColor={BRAND_COLORS.darkGreen} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#continueReading)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 18,
    paddingTop: 16,
    paddingBottom: 10,
    borderRadius: RADII.card,
    backgroundColor: BRAND_COLORS.green,
    overflow: 'hidden',
    gap: 6,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  labels: { flex: 1 },
  title: { marginTop: 6 },
  text: { color: BRAND_COLORS.paper },
  secondaryText: { color: BRAND_COLORS.paleGreen },
  arrow: {
    width: 44,
    height: 44,
    borderRadius: RADII.circle,
    backgroundColor: BRAND_COLORS.paper,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
