import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import type { VerseId } from '@/quran/types';
import { useTheme } from '@/theme/ThemeContext';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/tokens';

interface FollowPillProps {
  verseId: VerseId;
  onPress: () => void;
}

/** Offers to return to the playing verse. */
export function FollowPill({ verseId, onPress }: FollowPillProps): ReactElement {
  const { shadows } = useTheme();
  return (
    <Button
      label={`Follow recitation · ${verseId}`}
      glyph={AudioLines}
      onPress={onPress}
      maxFontScale={COMPACT_MAX_FONT_SCALE}
      style={[styles.pill, { boxShadow: shadows.header }]}
    />
  );
}

const styles = StyleSheet.create({ pill: { alignSelf: 'center' } });
