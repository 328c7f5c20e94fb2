import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { AudioDownload } from '@/data/audioDownloads';

import { isUnavailable } from './audioManifest';
import { getAudioSession } from './audioSession';
import { getStoredByteCount, type Downloads } from './downloadRules';
import { describeDownload } from './downloadStatus';

/** Renders the caller only when the selected value changes, not on every progress event. */
export function useDownloads<Value>(selectValue: (downloads: Downloads) => Value): Value {
  return useStore(getAudioSession().queue.store, ({ downloads }) => selectValue(downloads));
}

export function useDownload(chapter: number): AudioDownload | undefined {
  return useDownloads((downloads) => downloads.get(chapter));
}

export function useDownloadDescription(download: AudioDownload): string {
  return useStore(getAudioSession().queue.store, ({ connection }) =>
    describeDownload(download, connection),
  );
}

/** Includes partial files. */
export function useDownloadedByteCount(): number {
  return useDownloads(getStoredByteCount);
}

/** Showing a chapter as unavailable also refreshes a stale manifest. */
export function useIsChapterUnavailable(chapter: number): boolean {
  const { manifest } = getAudioSession();
  const isChapterUnavailable = useStore(manifest.store, (state) => isUnavailable(state, chapter));
  useEffect(() => {
    if (isChapterUnavailable) void manifest.refreshIfStale();
  }, [manifest, chapter, isChapterUnavailable]);
  return isChapterUnavailable;
}
