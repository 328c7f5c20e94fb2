import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { useIsPlayerOpen, usePlayingVerseId } from '@/features/audio/usePlayback';
import { getVerseIndex, getVerseReference } from '@/quran/references';
import type { VerseId } from '@/quran/types';

interface PlaybackFollowOptions {
  /** The verse at which the screen opened. Following starts off if another one is playing. */
  openedVerseId: VerseId;
  /** Brings a verse into view. */
  showVerse: (verseId: VerseId) => void;
}

export interface PlaybackFollow {
  /** The playing verse while the view does not follow it, otherwise null. */
  unfollowedVerseId: VerseId | null;
  stopFollowing: () => void;
  resumeFollowing: () => void;
}

function isNextVerse(previousId: VerseId, verseId: VerseId): boolean {
  const previousIndex = getVerseIndex(getVerseReference(previousId));
  return getVerseIndex(getVerseReference(verseId)) === previousIndex + 1;
}

/** Keeps the playing verse in view until `stopFollowing`. A seek or a new playback resumes it. */
export function usePlaybackFollow({
  openedVerseId,
  showVerse,
}: PlaybackFollowOptions): PlaybackFollow {
  const playingVerseId = usePlayingVerseId();
  const isPlayerOpen = useIsPlayerOpen();
  const isFocused = useIsFocused();
  const [isFollowing, setIsFollowing] = useState(playingVerseId === openedVerseId);
  const [lastPlayedId, setLastPlayedId] = useState(playingVerseId);

  if (!isPlayerOpen && lastPlayedId !== null) setLastPlayedId(null);
  if (playingVerseId !== null && playingVerseId !== lastPlayedId) {
    setLastPlayedId(playingVerseId);
    const isUserChoice = lastPlayedId === null || !isNextVerse(lastPlayedId, playingVerseId);
    if (isUserChoice && isFocused) setIsFollowing(true);
  }

  const followedVerseId = isFollowing && isFocused ? playingVerseId : null;
  const showFollowedVerse = useEffectEvent(showVerse);
  useEffect(() => {
    if (followedVerseId !== null) showFollowedVerse(followedVerseId);
  }, [followedVerseId]);

  return {
    unfollowedVerseId: isFollowing ? null : playingVerseId,
    stopFollowing: useCallback(() => setIsFollowing(false), []),
    resumeFollowing: useCallback(() => setIsFollowing(true), []),
  };
}
