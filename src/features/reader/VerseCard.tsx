import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useCardStyle } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { StarBadge } from '@/components/StarBadge';
import { useIsVersePlaying } from '@/features/audio/usePlayback';
import {
  useArabicFontSize,
  useSettings,
  useTextSizeFactor,
} from '@/features/preferences/settingsStore';
import { openVerseActions } from '@/features/verseActions/verseActionSheet';
import { getTranslation } from '@/quran/sections';
import type { Language, Verse } from '@/quran/types';
import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/theme/ThemeContext';
import { GUTTER, LIST_GAP } from '@/theme/tokens';

import { ROW_MARGINS, SCRIPT_OVERHANG } from './readerLayout';
import { useUrduOverhang } from './useUrduOverhang';
import { VerseMarks } from './VerseMarks';

/** Keeps the pressed outline from flashing under a finger that is starting to scroll. */
const PRESS_DELAY_MS = 120;
const LONG_PRESS_DELAY_MS = 280;

interface VerseCardProps {
  verse: Verse;
  language: Language;
}

/** Each text is `accessible`, or TalkBack would read the card's label in place of its content. */
export const VerseCard = memo(function VerseCard({
  verse,
  language,
}: VerseCardProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const isPlaying = useIsVersePlaying(verse.id);
  const cardStyle = useCardStyle(isPlaying);
  const arabicFontSize = useArabicFontSize();
  const sizeFactor = useTextSizeFactor();
  const urduOverhang = useUrduOverhang(sizeFactor);
  const showsTransliteration = useSettings((settings) => settings.showTransliteration);
  const showsRomanUrdu = useSettings((settings) => settings.showRomanUrdu && language === 'ur');

  function openActions(): void {
    openVerseActions({ verse, section: language });
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      role="article"
      aria-label={`Verse ${verse.id}${isPlaying ? ', playing' : ''}`}
      unstable_pressDelay={PRESS_DELAY_MS}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={() => {
        haptics.playImpact();
        openActions();
      }}
      style={({ pressed }) => [cardStyle, styles.card, pressed && { borderColor: colors.accent }]}
    >
      <View style={styles.header}>
        <View style={styles.badge}>
          <StarBadge
            number={verse.number}
            size={34}
            color={isPlaying ? 'accent' : 'secondaryText'}
          />
        </View>
        <VerseMarks verseId={verse.id} />
        <IconButton
          label={`Actions for verse ${verse.id}`}
          glyph={Ellipsis}
          color="secondaryText"
          onPress={openActions}
        />
      </View>
      <AppText
        accessible
        variant="quran"
        fontSize={arabicFontSize}
        aria-label={verse.arabicSimple}
        style={styles.arabic}
      >
        {verse.arabic}
      </AppText>
      {showsTransliteration && (
        <AppText accessible variant="detail" color="secondaryText" sizeFactor={sizeFactor}>
          {verse.transliteration}
        </AppText>
      )}
      <Divider style={styles.divider} />
      <AppText
        accessible
        variant={language === 'ur' ? 'urdu' : 'body'}
        sizeFactor={sizeFactor}
        style={language === 'ur' && urduOverhang}
      >
        {getTranslation(verse, language)}
      </AppText>
      {showsRomanUrdu && (
        <AppText
          accessible
          variant="detail"
          fontSize={15}
          style={styles.romanUrdu}
          color="secondaryText"
          sizeFactor={sizeFactor}
        >
          {verse.romanUrdu}
        </AppText>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  card: { ...ROW_MARGINS, marginBottom: LIST_GAP, paddingTop: 6, cursor: 'auto' },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: 4 - GUTTER },
  badge: { flex: 1, alignItems: 'flex-start', marginLeft: -2 },
  arabic: { ...SCRIPT_OVERHANG, marginBottom: 4 - SCRIPT_OVERHANG.paddingVertical },
  romanUrdu: { marginTop: 6 },
  divider: { marginTop: 12, marginBottom: 10 },
});
