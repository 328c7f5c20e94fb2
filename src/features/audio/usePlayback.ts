import { useStore } from 'zustand';

import { formatVerseId } from '@/quran/references';
import type { VerseId } from '@/quran/types';

import { getAudioSession } from './audioSession';
import type { Track } from './playback';

/** Renders the caller only when the selected value changes, not on every playback tick. */
export function useTrack<Value>(selectValue: (track: Track | null) => Value): Value {
  return useStore(getAudioSession().playback.store, ({ track }) => selectValue(track));
}

function getPlayingVerseId(track: Track | null): VerseId | null {
  if (!track?.verseNumber) return null;
  return formatVerseId({ chapter: track.chapter, number: track.verseNumber });
}

/** Stays set while paused. Null when the player is closed or the chapter has no timings. */
export function usePlayingVerseId(): VerseId | null {
  return useTrack(getPlayingVerseId);
}

export function useIsVersePlaying(verseId: VerseId): boolean {
  return useTrack((track) => getPlayingVerseId(track) === verseId);
}

export function useIsPlayerOpen(): boolean {
  return useTrack((track) => track !== null);
}
