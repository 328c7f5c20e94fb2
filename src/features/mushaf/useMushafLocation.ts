import { useCallback, useRef, useState } from 'react';

import { showToast } from '@/components/toastStore';
import { useDatabase } from '@/data/DatabaseContext';
import { selectVerse } from '@/data/verses';
import { usePlaybackFollow, type PlaybackFollow } from '@/features/reader/usePlaybackFollow';
import type { VerseId } from '@/quran/types';

import { usePrefetchPage } from './usePageContent';

export interface MushafLocation {
  page: number;
  /** The highlighted verse, apart from the playing one. */
  selectedVerseId: VerseId | null;
  /** The verse to scroll to, on a page that scrolls. */
  targetVerseId: VerseId | null;
}

interface MushafNavigation {
  location: MushafLocation;
  follow: PlaybackFollow;
  handleManualScroll: () => void;
  goToPage: (page: number) => void;
  goToVerse: (verseId: VerseId) => void;
  setSelection: (verseId: VerseId | null) => void;
  toggleSelection: (verseId: VerseId) => void;
}

/** Holds where the Mushaf is. It follows the recitation until the user moves it. */
export function useMushafLocation(
  initialLocation: MushafLocation,
  openedVerseId: VerseId,
): MushafNavigation {
  const database = useDatabase();
  const prefetchPage = usePrefetchPage();
  const latestTargetRef = useRef(initialLocation);
  const [location, setLocation] = useState(initialLocation);

  /** Loads the page first, so that it replaces the current one without a blank frame between. */
  async function moveTo(target: MushafLocation): Promise<void> {
    latestTargetRef.current = target;
    await prefetchPage(target.page);
    if (latestTargetRef.current === target) setLocation(target);
  }

  function showVerse(verseId: VerseId, selectedVerseId: VerseId | null): void {
    selectVerse(database, verseId).then(
      ({ mushafPage }) => moveTo({ page: mushafPage, selectedVerseId, targetVerseId: verseId }),
      () => showToast({ tone: 'error', message: 'That page could not be opened.' }),
    );
  }

  const follow = usePlaybackFollow({
    openedVerseId,
    showVerse: (verseId) => showVerse(verseId, null),
  });
  const { stopFollowing } = follow;

  return {
    location,
    follow,
    handleManualScroll: useCallback(() => {
      stopFollowing();
      // Following again must scroll back, also to the verse that was the last target.
      setLocation((current) => ({ ...current, targetVerseId: null }));
    }, [stopFollowing]),
    goToPage(page) {
      stopFollowing();
      void moveTo({ page, selectedVerseId: null, targetVerseId: null });
    },
    goToVerse(verseId) {
      stopFollowing();
      showVerse(verseId, verseId);
    },
    setSelection: useCallback(
      (selectedVerseId) => setLocation((current) => ({ ...current, selectedVerseId })),
      [],
    ),
    toggleSelection: useCallback(
      (verseId) =>
        setLocation((current) => ({
          ...current,
          selectedVerseId: current.selectedVerseId === verseId ? null : verseId,
        })),
      [],
    ),
  };
}
