import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { useBarStyle } from '@/components/useBarStyle';
import { useShowVerse } from '@/features/navigation/useShowVerse';
import { useTheme } from '@/theme/ThemeContext';
import { RADII, TAB_BAR_HEIGHT, TOUCH_TARGET } from '@/theme/tokens';

import { getAudioSession } from './audioSession';
import { PlayerTimeline } from './PlayerTimeline';
import { useTrack } from './usePlayback';

export function MiniPlayer(): ReactElement | null {
  const { colors } = useTheme();
  const barStyle = useBarStyle();
  const showVerse = useShowVerse();
  const track = useTrack((currentTrack) => currentTrack);
  if (!track) return null;
  const { playback } = getAudioSession();
  return (
    <View style={[barStyle, styles.bar]}>
      <Touchable
        aria-label={track.isPlaying ? 'Pause' : 'Play'}
        onPress={() => playback.togglePlayback()}
        style={[styles.toggle, { backgroundColor: colors.accent }]}
      >
        {track.isStream && track.isPlaying && track.isBuffering ? (
          <ActivityIndicator aria-hidden color={colors.onAccent} />
        ) : (
          <Icon glyph={track.isPlaying ? Pause : Play} color="onAccent" size={20} isFilled />
        )}
      </Touchable>
      <PlayerTimeline
        track={track}
        onPress={() => showVerse({ chapter: track.chapter, number: track.verseNumber ?? 1 })}
        onSeek={(positionMs) => void playback.seekTo(positionMs)}
      />
      <IconButton
        label="Close player"
        glyph={X}
        color="secondaryText"
        onPress={() => playback.close()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TAB_BAR_HEIGHT,
    paddingLeft: 6,
    paddingRight: 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  toggle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginRight: 10,
    borderRadius: RADII.circle,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
